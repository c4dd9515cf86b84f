import { drawEquipment } from '../../dev/demo/drawEquipment';
import { pressButton } from '../support/app';
import { test } from '../support/fixtures';
import {
  attachPhoto,
  createLabeledAsset,
  createLargePhoto,
  exhaustReportLimit,
  getDescriptionField,
  REPORT_TEXT,
} from '../support/publicPage';
import { takeScreenshots } from '../support/screenshots';

const TALL_VIEWPORTS = [
  { width: 320, height: 1150 },
  { width: 430, height: 1150 },
];

test('public page', async ({ page, owner }) => {
  const { asset, url } = await createLabeledAsset(owner);
  await page.goto(url);
  await takeScreenshots(page, 'public-form', TALL_VIEWPORTS);
  await getDescriptionField(page).fill(REPORT_TEXT);
  await page.getByRole('radio', { name: 'Critical' }).check();
  await pressButton(page, 'Send report');
  await page.getByText('Your reference').waitFor();
  await takeScreenshots(page, 'public-sent');

  await exhaustReportLimit(page, url);
  await page.goto(url);
  await getDescriptionField(page).fill(REPORT_TEXT);
  await page.getByRole('radio', { name: 'Critical' }).check();
  await attachPhoto(page, await drawEquipment('motor', '#2f6f8f'));
  await pressButton(page, 'Send report');
  await page.getByText('Too many reports').waitFor();
  await takeScreenshots(page, 'public-too-many', TALL_VIEWPORTS);

  await owner.http.delete(`/assets/${asset.id}?version=${asset.version}`);
  await page.goto(url);
  await takeScreenshots(page, 'public-deleted');
  await page.goto(`${owner.apiUrl}/q/unknown`);
  await takeScreenshots(page, 'public-unregistered');
});

test('public page with long names, offline', async ({ page, owner, context }) => {
  const name = 'Air handling unit with heat recovery, Kälteanlagenmaschinenraumerweiterung';
  await page.goto((await createLabeledAsset(owner, { name, condition: 'out_of_service' })).url);
  await getDescriptionField(page).fill(REPORT_TEXT);
  await context.setOffline(true);
  await pressButton(page, 'Send report');
  await page.getByRole('alert').waitFor();
  await takeScreenshots(page, 'public-long-offline', [
    ...TALL_VIEWPORTS,
    { width: 900, height: 1150 },
  ]);
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('private asset with a photo that is too large', async ({ page, owner }) => {
    await page.goto((await createLabeledAsset(owner, { isPublic: false })).url);
    await getDescriptionField(page).fill(REPORT_TEXT);
    await attachPhoto(page, await createLargePhoto());
    await pressButton(page, 'Send report');
    await page.getByRole('alert').waitFor();
    await takeScreenshots(page, 'public-too-large', TALL_VIEWPORTS);
  });
});
