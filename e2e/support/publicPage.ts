import { randomBytes } from 'node:crypto';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type { WorkspaceClient } from '../../dev/server/WorkspaceClient';

export const REPORT_TEXT = 'Oil runs from the output shaft and the housing is too hot to touch.';

/** Creates a public asset, and returns it with the URL of its label. */
export async function createLabeledAsset(owner: WorkspaceClient, overrides = {}) {
  const { id: inventoryId } = await owner.createInventory();
  const { id: locationId } = await owner.createLocation({ inventoryId, name: 'Line 1' });
  const asset = await owner.createAsset({ inventoryId, locationId, isPublic: true, ...overrides });
  return { asset, url: `${owner.apiUrl}/q/${asset.qrToken}` };
}

export function getDescriptionField(page: Page) {
  return page.getByRole('textbox', { name: 'What is wrong?' });
}

export function attachPhoto(page: Page, buffer: Buffer, mimeType = 'image/jpeg') {
  const name = mimeType.replace('image/', 'photo.');
  return page.getByLabel('Photo').setInputFiles({ name, mimeType, buffer });
}

/** Returns a JPEG of over 9 MB, 4032 by 3024 pixels, whose EXIF orientation makes it upright. */
export function createLargePhoto() {
  const raw = { width: 4032, height: 3024, channels: 3 } as const;
  return sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 88 })
    .toBuffer();
}

export async function exhaustReportLimit(page: Page, url: string) {
  for (let index = 0; index < 5; index += 1) {
    await page.request.post(`${url}/incidents`, {
      multipart: { priority: 'low', description: 'It rattles' },
    });
  }
}
