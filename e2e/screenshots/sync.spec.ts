import type { Page } from '@playwright/test';

import { drawEquipment, type EquipmentShape } from '../../dev/demo/drawEquipment';
import type { WorkspaceClient } from '../../dev/server/WorkspaceClient';
import { signIn } from '../support/app';
import { takeAppScreenshots } from '../support/appScreenshots';
import { addLibraryPhoto } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { blockApi, editAssetFields, rewriteSyncPages, unblockApi } from '../support/sync';

async function createAssetWithPhoto(
  owner: WorkspaceClient,
  inventoryId: string,
  name: string,
  shape: EquipmentShape,
) {
  const asset = await owner.createAsset({ inventoryId, name });
  return owner.setPhotos(asset, { equipment: await drawEquipment(shape, '#2f6f9f') });
}

async function captureAsset(page: Page, inventoryId: string, name: string, shape: EquipmentShape) {
  await page.goto(`/capture?inventoryId=${inventoryId}`);
  await addLibraryPhoto(page, 'Equipment', await drawEquipment(shape, '#b8862b'));
  await page.getByRole('button', { name: 'Enter manually' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.waitForURL('/asset/*');
  return page.url().split('/').at(-1);
}

function answerWithProblem(page: Page, url: string, status: number, code: string) {
  return page.route(url, (route) =>
    route.fulfill({ status, contentType: 'application/problem+json', json: { status, code } }),
  );
}

test('sync status', async ({ page, owner }) => {
  const { id: inventoryId } = await owner.createInventory();
  const warehouse = await owner.createInventory({ name: 'North warehouse', siteKind: 'warehouse' });
  const compressor = await createAssetWithPhoto(
    owner,
    inventoryId,
    'Screw compressor 2',
    'compressor',
  );
  const transformer = await createAssetWithPhoto(owner, inventoryId, 'Transformer T2', 'cabinet');
  await page.clock.install();
  await signIn(page, owner);
  await page.getByRole('button', { name: 'Sync status' }).click();
  await page.getByText('Everything is synced').waitFor();
  await takeAppScreenshots(page, 'sync-empty');

  await blockApi(page, owner.apiUrl);
  await editAssetFields(page, compressor.id, {
    Brand: 'Mycom',
    Model: 'N160',
    'Serial number': '1635201',
  });
  await editAssetFields(page, transformer.id, { Brand: 'Eaton' });
  const pumpId = await captureAsset(
    page,
    inventoryId,
    'Cooling water circulation pump, east roof plant room',
    'pump',
  );
  await captureAsset(page, warehouse.id, 'Conveyor drive motor', 'motor');
  await page.goto('/');
  await page.getByRole('button', { name: /^Offline/ }).waitFor();
  await takeAppScreenshots(page, 'sync-banner');
  await page.getByRole('button', { name: /^Offline/ }).click();
  await takeAppScreenshots(page, 'sync-offline');

  await owner.updateAsset(compressor, { brand: 'Mayekawa', model: 'N160 VSD', condition: 'poor' });
  await owner.http.delete(`/inventories/${warehouse.id}?version=${warehouse.version}`);
  await page.unrouteAll();
  await page.route(`${owner.apiUrl}/assets/${compressor.id}`, () => {});
  await page.getByRole('button', { name: 'Sync now' }).click();
  await page.getByRole('progressbar', { name: /Uploading 1 of/ }).waitFor();
  await takeAppScreenshots(page, 'sync-uploading');

  await page.goto('about:blank');
  await page.unrouteAll();
  await answerWithProblem(page, `${owner.apiUrl}/assets/${transformer.id}`, 500, 'internal_error');
  await answerWithProblem(page, `${owner.apiUrl}/assets/${pumpId}`, 403, 'forbidden');
  await page.goto('/sync');
  await page.getByRole('radio', { name: 'Mycom' }).click();
  await page.getByText('No permission. Your change').waitFor();
  await page.clock.fastForward('00:10');
  await takeAppScreenshots(page, 'conflict');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(async () => {
    await page.clock.fastForward('10:00');
    await expect(page.getByText('Server did not answer')).toBeVisible({ timeout: 1_000 });
  }).toPass();
  await takeAppScreenshots(page, 'sync-problems');

  await page.getByRole('button', { name: 'North warehouse' }).click();
  await expect(page.getByText('Send to another inventory', { exact: true })).toBeInViewport();
  await takeAppScreenshots(page, 'sync-inventory-deleted');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /Cooling water/ }).click();
  await expect(page.getByText('Ask the owner for access')).toBeInViewport();
  await takeAppScreenshots(page, 'sync-discarded');
});

test('conflict with a deletion and a photo', async ({ page, owner }) => {
  const { id: inventoryId } = await owner.createInventory();
  const asset = await createAssetWithPhoto(owner, inventoryId, 'Hopper gearmotor', 'motor');
  await signIn(page, owner);
  await expect(page.getByRole('button', { name: 'Plant A' })).toContainText('1 asset');
  await blockApi(page, owner.apiUrl);
  await editAssetFields(page, asset.id, { Brand: 'SEW' });
  const { version } = await owner.setPhotos(asset, {
    equipment: await drawEquipment('motor', '#3f7f4f'),
  });
  await owner.http.delete(`/assets/${asset.id}?version=${version}`);

  await unblockApi(page);
  await page.getByRole('button', { name: 'Restore it' }).waitFor();
  await takeAppScreenshots(page, 'conflict-deleted');
  await page.getByRole('button', { name: /Equipment photo/ }).click();
  await takeAppScreenshots(page, 'conflict-photo');
});

test('the offer after a database restore', async ({ page, owner }) => {
  const { id: inventoryId } = await owner.createInventory();
  await createAssetWithPhoto(owner, inventoryId, 'Hopper gearmotor', 'motor');
  await createAssetWithPhoto(owner, inventoryId, 'Screw compressor 2', 'compressor');
  await signIn(page, owner);
  await expect(page.getByRole('button', { name: 'Plant A' })).toContainText('2 assets');
  await rewriteSyncPages(page, owner.apiUrl, (syncPage) => ({
    ...syncPage,
    syncEpoch: 'restored',
    assets: [],
  }));

  await page.goto('/sync');
  await page.getByText('2 changes only on this phone').waitFor();
  await takeAppScreenshots(page, 'sync-offered');
  await page.getByText('2 changes only on this phone').click();
  await expect(page.getByText('Upload again', { exact: true })).toBeInViewport();
  await expect(page.getByText('Hopper gearmotor')).toBeVisible();
  await takeAppScreenshots(page, 'sync-offered-sheet');
});
