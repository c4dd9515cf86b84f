import { randomBytes } from 'node:crypto';

import { deriveTag } from '@platemark/core/assets/qrToken';
import { toBuffer as renderQrCode } from 'qrcode';

import { drawEquipment } from '../../dev/demo/drawEquipment';
import { pressButton, signIn } from '../support/app';
import { takeAppScreenshots } from '../support/appScreenshots';
import { showToCamera, waitForCameraPreview } from '../support/camera';
import { test } from '../support/fixtures';
import { createLabeledAsset, REPORT_TEXT } from '../support/publicPage';

test.beforeEach(async ({ page, owner }) => {
  const { asset, url } = await createLabeledAsset(owner, { brand: 'Veltrona', model: 'M3 160' });
  const buffer = await drawEquipment('motor', '#2f6f8f');
  await owner.setPhotos(asset, { equipment: buffer });
  const cabinet = await owner.createAsset({
    inventoryId: asset.inventoryId,
    name: 'Mill 7 control cabinet',
  });
  await owner.createIncident({
    assetId: cabinet.id,
    priority: 'medium',
    description: 'The door no longer locks.',
  });
  const photo = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
  await page.request.post(`${url}/incidents`, {
    multipart: {
      priority: 'critical',
      description: REPORT_TEXT,
      reporterContact: '020 7946 0123',
      photo,
    },
  });
  await signIn(page, owner);
});

test('incidents', async ({ page }) => {
  await page.getByRole('tab', { name: 'Incidents, 2' }).click();
  await takeAppScreenshots(page, 'incidents');
  await page.getByRole('radio', { name: 'Resolved' }).click();
  await takeAppScreenshots(page, 'incidents-empty');
  await page.getByRole('radio', { name: 'Open' }).click();
  await pressButton(page, /Oil runs/);
  await takeAppScreenshots(page, 'incident-detail');
  await pressButton(page, 'Start work');
  await takeAppScreenshots(page, 'incident-note');
  await pressButton(page, 'Start work');
  await pressButton(page, 'Dismiss');
  await pressButton(page, /^Conveyor drive motor/);
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await takeAppScreenshots(page, 'asset-incidents');
  await pressButton(page, 'Report incident');
  await takeAppScreenshots(page, 'incident-report');
});

test('labels', async ({ page }) => {
  await pressButton(page, /^Plant A/);
  await pressButton(page, /^Conveyor drive motor/);
  await pressButton(page, /^QR label/);
  await takeAppScreenshots(page, 'label');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Select assets');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Public record');
  await takeAppScreenshots(page, 'label-public-record');
  await pressButton(page, 'Close');
  await pressButton(page, 'Print QR labels');
  await pressButton(page, 'Start at label: increase');
  await takeAppScreenshots(page, 'label-sheet');
  await page.getByRole('combobox', { name: 'Label paper' }).click();
  await page.getByRole('radio', { name: 'Label roll' }).click();
  await page.getByRole('radio', { name: 'Blank labels' }).click();
  await takeAppScreenshots(page, 'label-sheet-blank');
});

test('scan', async ({ page, owner }) => {
  const token = randomBytes(16).toString('base64url');
  await owner.createRecord('/labels', { token });
  await showToCamera(page, await drawEquipment('motor', '#2f6f8f'));
  await page.getByRole('tab', { name: 'Scan' }).click();
  await waitForCameraPreview(page);
  await takeAppScreenshots(page, 'scan');
  await showToCamera(page, await renderQrCode('https://example.com/manual', { margin: 16 }));
  await page.getByText('No asset has this code').waitFor();
  await takeAppScreenshots(page, 'scan-foreign');
  await pressButton(page, 'Type a tag');
  await page.getByRole('textbox', { name: 'Tag' }).fill(deriveTag(token));
  await takeAppScreenshots(page, 'scan-tag');
  await pressButton(page, 'Find');
  await takeAppScreenshots(page, 'scan-blank');
  await pressButton(page, 'Link to an existing asset');
  await takeAppScreenshots(page, 'scan-choice');
  await pressButton(page, 'Close');
  await pressButton(page, 'Capture a new asset');
  await page.getByRole('button', { name: 'Remove printed label' }).scrollIntoViewIfNeeded();
  await takeAppScreenshots(page, 'scan-capture');
});
