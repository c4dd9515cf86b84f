import { drawEquipment } from '../../dev/demo/drawEquipment';
import { drawNameplate } from '../../dev/demo/drawNameplate';
import { signIn } from '../support/app';
import { takeAppScreenshots } from '../support/appScreenshots';
import { showToCamera, waitForCameraPreview } from '../support/camera';
import { addLibraryPhoto, openCapture, PUMP_NAMEPLATE, takePhoto } from '../support/capture';
import { test } from '../support/fixtures';

test.beforeEach(async ({ page, owner }) => {
  await owner.createInventory();
  await signIn(page, owner);
});

test('capture with the camera', async ({ page, context }) => {
  const nameplateImage = await drawNameplate(PUMP_NAMEPLATE);
  await openCapture(page);
  await takeAppScreenshots(page, 'capture-empty');
  await page.getByRole('combobox', { name: 'Asset type' }).click();
  await takeAppScreenshots(page, 'capture-type-list');
  await page.getByRole('radio', { name: 'Motor' }).click();

  await page.getByRole('button', { name: 'Add equipment photo' }).click();
  await takePhoto(page, await drawEquipment('motor', '#1f4f7a'));
  await showToCamera(page, nameplateImage);
  await takeAppScreenshots(page, 'capture-camera');
  await takePhoto(page, nameplateImage);
  await page.getByRole('button', { name: 'Retake' }).waitFor();
  await takeAppScreenshots(page, 'capture-nameplate-check');
  await page.getByRole('button', { name: 'Done' }).click();
  await takeAppScreenshots(page, 'capture-filled');
  await page.getByRole('button', { name: 'Replace nameplate photo' }).click();
  await takeAppScreenshots(page, 'capture-replace');

  await page.goto('/');
  await page.getByRole('button', { name: 'Continue capture' }).click();
  await takeAppScreenshots(page, 'capture-restored');
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Analyse · 1 credit' }).click();
  await page.getByText('Queued until you are online').waitFor();
  await takeAppScreenshots(page, 'capture-queued');
});

test('capture without camera or credits', async ({ page, context, owner }) => {
  const [inventory] = (await owner.pullPage()).inventories;
  await owner.createAsset({ inventoryId: inventory.id, serialNumber: 'AB-123' });
  await owner.setPlan('free', 0);
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openCapture(page);
  await page.getByText('No credits left').waitFor();
  await takeAppScreenshots(page, 'capture-no-credits');

  await page.getByRole('button', { name: 'Enter manually' }).click();
  await takeAppScreenshots(page, 'capture-manual');
  await page.getByRole('textbox', { name: 'Serial number' }).fill('ab123');
  await takeAppScreenshots(page, 'capture-duplicate');
  await page.getByRole('button', { name: 'Scan serial number' }).click();
  await takeAppScreenshots(page, 'capture-scanner-denied');
});

test('edit an asset and view its photos', async ({ page, owner }) => {
  const [inventory] = (await owner.pullPage()).inventories;
  const customFields = { voltage: '400 V', purchaseDate: '2024-07-13', purchaseCost: 1250.5 };
  const asset = await owner.createAsset({ inventoryId: inventory.id, customFields });
  await owner.setPhotos(asset, {
    equipment: await drawEquipment('motor', '#1f4f7a'),
    nameplate: await drawNameplate(PUMP_NAMEPLATE),
  });

  await page.goto(`/asset/${asset.id}/photo?slot=nameplate`);
  await page.getByRole('img', { name: 'Nameplate photo' }).waitFor();
  await takeAppScreenshots(page, 'photo-viewer');
  await page.goto(`/asset/${asset.id}`);
  await page.getByRole('button', { name: 'More actions' }).click();
  await takeAppScreenshots(page, 'asset-menu');
  await page.goto(`/asset/${asset.id}/review`);
  await page.getByRole('button', { name: 'Analyse · 1 credit' }).waitFor();
  await takeAppScreenshots(page, 'review-request');
  await page.goto(`/asset/${asset.id}/edit`);
  await addLibraryPhoto(page, 'Detail', await drawEquipment('motor', '#7a2f1f'));
  await takeAppScreenshots(page, 'edit-asset');
  await page.getByRole('textbox', { name: 'Purchase cost' }).fill('12 €');
  await page.getByRole('button', { name: 'Save' }).click();
  await takeAppScreenshots(page, 'edit-asset-invalid');
  await page.getByRole('button', { name: 'Scan barcode' }).click();
  await waitForCameraPreview(page);
  await takeAppScreenshots(page, 'edit-asset-scanner');
});

test('asset types', async ({ page }) => {
  await page.goto('/settings/asset-types');
  await page.getByRole('button', { name: 'Pump' }).waitFor();
  await takeAppScreenshots(page, 'asset-types');
  await page.getByRole('button', { name: 'Pump' }).click();
  await takeAppScreenshots(page, 'asset-type');
  await page.getByRole('button', { name: 'Add field' }).click();
  await page.getByRole('radio', { name: 'Choice' }).click();
  await takeAppScreenshots(page, 'asset-type-field');
});
