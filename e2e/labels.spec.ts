import type { Page } from '@playwright/test';
import { toBuffer as renderQrCode } from 'qrcode';

import { drawEquipment } from '../dev/demo/drawEquipment';
import { pressButton, signIn } from './support/app';
import { showToCamera } from './support/camera';
import { openCapture } from './support/capture';
import { expect, test } from './support/fixtures';
import { decodeQrCodes, rasterizePdf, readSharedPdf } from './support/labels';
import {
  attachPhoto,
  createLabeledAsset,
  getDescriptionField,
  REPORT_TEXT,
} from './support/publicPage';
import { blockApi } from './support/sync';

async function openAsset(page: Page) {
  await pressButton(page, /^Plant A/);
  await pressButton(page, /^Conveyor drive motor/);
}

test('a report from a printed label appears as open in the running app', async ({
  page,
  browser,
  owner,
}) => {
  await createLabeledAsset(owner);
  await signIn(page, owner);
  await pressButton(page, /^Plant A/);
  await pressButton(page, 'Print QR labels');
  await pressButton(page, 'Share PDF');
  const [{ text: labelUrl }] = await decodeQrCodes(rasterizePdf(await readSharedPdf(page), 203));
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Incidents' }).click();
  await expect(page.getByRole('heading', { name: 'No open incidents' })).toBeVisible();

  const publicPage = await browser.newPage();
  await publicPage.goto(labelUrl);
  await expect(publicPage.getByRole('heading', { name: 'Conveyor drive motor' })).toBeVisible();
  await getDescriptionField(publicPage).fill(REPORT_TEXT);
  await publicPage.getByRole('radio', { name: 'High' }).check();
  await attachPhoto(publicPage, await drawEquipment('motor', '#2f6f8f'));
  await pressButton(publicPage, 'Send report');
  const reference = await publicPage.getByText(/^[\dA-F]{8}$/).innerText();
  await publicPage.close();

  await expect(page.getByText('1 open, 0 in progress')).toBeVisible();
  await pressButton(page, /High.*Oil runs/);
  await expect(page.getByText(reference)).toBeVisible();
  const photo = page.getByRole('button', { name: 'View incident photo' }).locator('img').last();
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
});

test('a confirmed deletion removes the asset from the list and from its QR page', async ({
  page,
  owner,
}) => {
  const { url } = await createLabeledAsset(owner);
  await signIn(page, owner);
  await openAsset(page);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete asset');
  await expect(page.getByRole('dialog', { name: /^Delete/ })).toBeVisible();
  await expect(await page.request.get(url)).toBeOK();

  await pressButton(page, 'Delete asset');

  await expect(page.getByRole('heading', { name: 'No assets here yet' })).toBeVisible();
  await expect.poll(async () => (await page.request.get(url)).status()).toBe(410);
  await page.goto(url);
  await expect(page.getByRole('heading', { name: 'no longer available' })).toBeVisible();
});

test('a label with an earlier base URL opens its asset without the server', async ({
  page,
  owner,
}) => {
  const { asset } = await createLabeledAsset(owner);
  await signIn(page, owner);
  await expect(page.getByRole('button', { name: /^Plant A.*1 asset/ })).toBeVisible();
  await blockApi(page, owner.apiUrl);
  await showToCamera(page, await renderQrCode(`https://old.example.com/q/${asset.qrToken}`));

  await page.getByRole('tab', { name: 'Scan' }).click();

  await expect(page.getByRole('heading', { name: 'Conveyor drive motor' })).toBeVisible();
});

test('a blank label that is scanned during Capture becomes the label of the asset', async ({
  page,
  owner,
}) => {
  await owner.createInventory();
  await signIn(page, owner);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Print blank labels');
  await page.getByRole('combobox', { name: 'Label paper' }).click();
  await page.getByRole('radio', { name: 'Label roll' }).click();
  await pressButton(page, 'Share PDF');
  const labelImage = rasterizePdf(await readSharedPdf(page), 300);
  const [{ text: labelUrl }] = await decodeQrCodes(labelImage);
  const getPageStatus = async () => (await page.request.get(labelUrl)).status();
  expect(await getPageStatus()).toBe(404);
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await openCapture(page);
  await showToCamera(page, labelImage);
  await pressButton(page, /^Use a printed label/);
  await page.getByRole('button', { name: 'Remove printed label' }).waitFor();
  await pressButton(page, 'Enter manually');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Sump pump');
  await pressButton(page, 'Save');

  await expect.poll(getPageStatus).toBe(200);
  const [asset] = (await owner.pullPage()).assets;
  expect(labelUrl).toBe(`${owner.apiUrl}/q/${asset.qrToken}`);
});
