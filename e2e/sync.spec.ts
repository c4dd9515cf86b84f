import { drawEquipment } from '../dev/demo/drawEquipment';
import { signIn } from './support/app';
import { addLibraryPhoto } from './support/capture';
import { DASHBOARD_VIEWPORT, fillAssetForm, pressDialogButton } from './support/dashboard';
import { expect, test } from './support/fixtures';
import { blockApi, editAssetFields, unblockApi } from './support/sync';

test('an asset saved with 3 photos in airplane mode is local, and synced within a minute of reconnecting', async ({
  page,
  context,
  owner,
}) => {
  const photo = await drawEquipment('motor', '#2f6f9f');
  await owner.createInventory();
  await signIn(page, owner);
  await page.getByRole('button', { name: 'Plant A' }).click();
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Add asset' }).last().click();
  for (const slotLabel of ['Equipment', 'Nameplate', 'Detail']) {
    await addLibraryPhoto(page, slotLabel, photo);
  }
  await page.getByRole('button', { name: 'Enter manually' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Conveyor drive motor');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.waitForURL('/asset/*');
  await page.getByRole('button', { name: 'Back' }).click();
  const row = page.getByRole('button', { name: 'Conveyor drive motor' });
  await expect(row).toContainText('On phone');

  await context.setOffline(false);

  await expect(row).not.toContainText(/On phone|Uploading/, { timeout: 60_000 });
  const { assets } = await owner.pullPage();
  expect(assets).toMatchObject([{ name: 'Conveyor drive motor' }]);
  expect(assets[0].photos).toHaveLength(3);
});

test('an asset edited in the dashboard and offline is marked as a conflict and opens the picker', async ({
  browser,
  page,
  owner,
}) => {
  const asset = await owner.createAsset({ inventoryId: (await owner.createInventory()).id });
  await signIn(page, owner);
  const inventoryRow = page.getByRole('button', { name: 'Plant A', includeHidden: true });
  await expect(inventoryRow).toContainText('1 asset');
  await blockApi(page, owner.apiUrl);
  await editAssetFields(page, asset.id, { Brand: 'Hyundai', Model: 'HLS447' });
  const dashboard = await browser.newPage({ viewport: DASHBOARD_VIEWPORT });
  await fillAssetForm(dashboard, owner, asset.id, { Brand: 'Siemens', 'Serial number': '1635201' });
  await pressDialogButton(dashboard, 'Save');
  await dashboard.getByText('Asset saved.').waitFor();
  await dashboard.close();

  await unblockApi(page);

  await expect(page.getByRole('heading', { name: 'Choose what to keep' })).toBeVisible();
  await expect(inventoryRow).toContainText('1 conflict');

  await page.getByRole('radio', { name: 'Hyundai' }).click();
  await page.getByRole('button', { name: 'Save these values' }).click();

  await expect(inventoryRow).toContainText('Synced');
  expect((await owner.pullPage()).assets).toMatchObject([
    { brand: 'Hyundai', model: 'HLS447', serialNumber: '1635201' },
  ]);
});

test('a colleague’s asset appears without a refresh', async ({ page, owner }) => {
  const { id: inventoryId } = await owner.createInventory();
  await signIn(page, owner);
  const inventoryRow = page.getByRole('button', { name: 'Plant A' });
  await expect(inventoryRow).toContainText('0 assets');

  await owner.createAsset({ inventoryId });

  await expect(inventoryRow).toContainText('1 asset');
});

test('a thumbnail that was seen still shows after a restart without the server', async ({
  page,
  owner,
}) => {
  const asset = await owner.createAsset({ inventoryId: (await owner.createInventory()).id });
  await owner.setPhotos(asset, { equipment: await drawEquipment('motor', '#2f6f9f') });
  await signIn(page, owner);
  await page.getByRole('button', { name: 'Plant A' }).click();
  const thumbnail = page.getByRole('button', { name: asset.name }).locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 320);

  await blockApi(page, owner.apiUrl);
  await page.reload();

  await expect(page.getByRole('button', { name: /^Offline/ })).toBeVisible();
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 320);
});
