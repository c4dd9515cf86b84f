import type { Page } from '@playwright/test';

import { showToCamera } from './camera';

export const PUMP_NAMEPLATE = {
  brand: 'Veltrona',
  product: 'Centrifugal pump',
  model: 'CP 40-160',
  serialNumber: '48B7-2291',
  ratings: [
    ['Voltage', '400 V'],
    ['Power', '7.5 kW'],
    ['Frequency', '50 Hz'],
    ['Year', '2019'],
  ] as [string, string][],
};

export function getCamera(page: Page) {
  return page.getByRole('dialog', { name: 'Camera' });
}

export async function openCapture(page: Page) {
  await page.getByRole('button', { name: 'Capture', exact: true }).click();
}

/** Takes a photo of `image` with the open camera. */
export async function takePhoto(page: Page, image: Buffer) {
  const shutter = getCamera(page).getByRole('button', { name: 'Take photo', disabled: false });
  await shutter.waitFor();
  await showToCamera(page, image);
  await shutter.click();
}

export async function addLibraryPhoto(page: Page, slotLabel: string, image: Buffer) {
  await page.getByRole('button', { name: 'Library' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: `${slotLabel} photo`, exact: true }).click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: image });
  await page.getByRole('button', { name: `Replace ${slotLabel} photo` }).waitFor();
}
