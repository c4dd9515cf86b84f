import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { pressButton } from './support/app';
import { expectAccessible } from './support/dashboard';
import { expect, test } from './support/fixtures';
import {
  attachPhoto,
  createLabeledAsset,
  createLargePhoto,
  exhaustReportLimit,
  getDescriptionField,
  REPORT_TEXT,
} from './support/publicPage';

const HEIC_FILE = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

async function fillReportForm(page: Page, owner) {
  await page.goto((await createLabeledAsset(owner)).url);
  await getDescriptionField(page).fill(REPORT_TEXT);
}

async function expectAccessibleState(page: Page, expectedText: string) {
  await expect(page.getByText(expectedText)).toBeVisible();
  await expectAccessible(page);
}

test('the page loads under 50 kB before fonts, all from its own server', async ({
  page,
  owner,
}) => {
  const { url } = await createLabeledAsset(owner);
  const responses = [];
  page.on('response', (response) => responses.push(response));

  await page.goto(url);
  await page.evaluate(() => document.fonts.ready);

  const bodies = await Promise.all(
    responses.filter((each) => !each.url().endsWith('.ttf')).map((each) => each.body()),
  );
  expect(Buffer.concat(bodies).length).toBeLessThan(50_000);
  expect(responses.filter((each) => !each.ok() || !each.url().startsWith(owner.apiUrl))).toEqual(
    [],
  );
});

test('a 9 MB photo is scaled in the browser and arrives upright', async ({ page, owner }) => {
  const photo = await createLargePhoto();
  expect(photo.length).toBeGreaterThan(9_000_000);
  await fillReportForm(page, owner);
  await attachPhoto(page, photo);

  await pressButton(page, 'Send report');

  await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();
  const [{ photoKey }] = (await owner.pullPage()).incidents;
  const { data } = await owner.http.get(`/photos/${photoKey}`, { responseType: 'arraybuffer' });
  expect(await sharp(data).metadata()).toMatchObject({ width: 1200, height: 1600 });
});

test('a HEIC photo that the browser cannot read gets the accepted formats', async ({
  page,
  owner,
}) => {
  await fillReportForm(page, owner);

  await attachPhoto(page, HEIC_FILE, 'image/heic');

  await expect(page.getByText('Choose another photo: JPEG or PNG, up to 5 MB')).toBeVisible();
  await expect(getDescriptionField(page)).toHaveValue(REPORT_TEXT);
});

test('a report that fails without coverage can be sent again', async ({ page, context, owner }) => {
  await fillReportForm(page, owner);
  await context.setOffline(true);
  await pressButton(page, 'Send report');
  await expect(page.getByRole('alert')).toContainText('Check your connection');

  await context.setOffline(false);
  await pressButton(page, 'Send report');

  await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();
  expect((await owner.pullPage()).incidents).toMatchObject([{ description: REPORT_TEXT }]);
});

test('no state of the page has an accessibility violation', async ({ page, owner }) => {
  await fillReportForm(page, owner);
  await expectAccessibleState(page, 'Conveyor drive motor');
  await pressButton(page, 'Send report');
  await expectAccessibleState(page, 'Your reference');

  const { asset, url } = await createLabeledAsset(owner, { isPublic: false });
  await exhaustReportLimit(page, url);
  await page.goto(url);
  await getDescriptionField(page).fill(REPORT_TEXT);
  await pressButton(page, 'Send report');
  await expectAccessibleState(page, 'Too many reports');

  await owner.http.delete(`/assets/${asset.id}?version=${asset.version}`);
  await page.goto(url);
  await expectAccessibleState(page, 'no longer available');
  await page.goto(`${owner.apiUrl}/q/unknown`);
  await expectAccessibleState(page, 'not registered yet');
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('a 9 MB photo is refused, and the kept text can be sent', async ({ page, owner }) => {
    await fillReportForm(page, owner);
    await attachPhoto(page, await createLargePhoto());
    await pressButton(page, 'Send report');
    await expect(page.getByRole('alert')).toContainText('That photo is too large');

    await pressButton(page, 'Send report');

    await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();
    expect((await owner.pullPage()).incidents).toMatchObject([{ description: REPORT_TEXT }]);
  });
});
