import sharp from 'sharp';

import { pressButton } from '../support/app';
import {
  chooseMenuItem,
  expect,
  fillAssetForm,
  getPanel,
  openDashboard,
  pressDialogButton,
  test,
} from '../support/dashboard';
import { createPlant, reloadAsset } from './arrange';

test('a new workspace gets an inventory, a folder, a location and an asset', async ({
  page,
  owner,
}) => {
  async function submitName(name: string) {
    await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
    await page.keyboard.press('Enter');
  }
  await openDashboard(page, owner);

  await page.getByRole('main').getByRole('button', { name: 'New inventory' }).click();
  await submitName('Plant A');
  await chooseMenuItem(page, 'Organise', 'Add folder');
  await submitName('Utilities');
  await page.getByRole('link', { name: 'Utilities' }).click();
  await page.getByRole('heading', { name: 'Utilities' }).waitFor();
  await chooseMenuItem(page, 'Organise', 'Add location');
  await submitName('Roof');
  await page.getByRole('link', { name: 'Roof' }).click();
  await page.getByRole('heading', { name: 'Roof' }).waitFor();
  await pressButton(page, 'Add asset');
  await submitName('Condenser');

  await expect(getPanel(page)).toContainText('Condenser');
  await expect(getPanel(page)).toContainText('Plant A › Utilities › Roof');
});

test('a large, rotated photo is uploaded upright and scaled down', async ({ page, owner }) => {
  const asset = await owner.createAsset({ inventoryId: (await owner.createInventory()).id });
  const create = { width: 4000, height: 3000, channels: 3, background: 'gray' } as const;
  const buffer = await sharp({ create }).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await fillAssetForm(page, owner, asset.id, {});

  await page
    .getByLabel('Add equipment photo')
    .setInputFiles({ name: 'motor.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByLabel('Replace equipment photo').waitFor();
  await pressDialogButton(page, 'Save');

  await page.getByText('Asset saved.').waitFor();
  expect((await reloadAsset(owner, asset)).photos).toMatchObject([
    { slot: 'equipment', width: 1200, height: 1600 },
  ]);
});

test('a file that is no photo is refused with the accepted formats', async ({ page, owner }) => {
  const asset = await owner.createAsset({ inventoryId: (await owner.createInventory()).id });
  await fillAssetForm(page, owner, asset.id, {});

  await page
    .getByLabel('Add detail photo')
    .setInputFiles({ name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('notes') });

  await expect(page.getByRole('alert')).toContainText('Choose a JPEG or PNG photo.');
});

test('an invalid value is named at its field', async ({ page, owner }) => {
  const asset = await owner.createAsset({ inventoryId: (await owner.createInventory()).id });
  await fillAssetForm(page, owner, asset.id, { 'Purchase cost': 'about 900' });

  await pressDialogButton(page, 'Save');

  await expect(page.getByLabel('Purchase cost')).toHaveAccessibleDescription(/^Enter a number/);
});

test('a half-typed date is pointed out instead of being cleared', async ({ page, owner }) => {
  const { id: inventoryId } = await owner.createInventory();
  const customFields = { purchaseDate: '2024-07-13' };
  const asset = await owner.createAsset({ inventoryId, customFields });
  await fillAssetForm(page, owner, asset.id, {});
  await page.getByLabel('Purchase date').press('Backspace');

  await pressDialogButton(page, 'Save');

  await expect(page.getByLabel('Purchase date')).toBeFocused();
  expect(await reloadAsset(owner, asset)).toMatchObject({ customFields });
});

test('a serial number that another asset has gives a warning', async ({ page, owner }) => {
  const { inventoryId } = await createPlant(owner);
  await owner.createAsset({ inventoryId, name: 'Feed pump', serialNumber: 'AB-123' });
  const asset = await owner.createAsset({ inventoryId });

  await fillAssetForm(page, owner, asset.id, { 'Serial number': 'ab123' });

  await expect(page.getByRole('dialog')).toContainText('Possible duplicate: Feed pump');
});

test('a duplicate warning links to the asset, also in another inventory', async ({
  page,
  owner,
}) => {
  const { id: inventoryId } = await owner.createInventory({ name: 'Plant B' });
  const { tag } = await owner.createAsset({ inventoryId, name: 'Feed pump' });
  const asset = await owner.createAsset({ inventoryId: (await owner.createInventory()).id });
  await fillAssetForm(page, owner, asset.id, { Tag: tag });

  const newTab = page.context().waitForEvent('page');
  await page.getByRole('link', { name: 'Open it in a new tab' }).click();

  await expect(getPanel(await newTab).getByRole('heading', { level: 2 })).toHaveText('Feed pump');
});

test('closing an edited form asks first and can keep the text', async ({ page, owner }) => {
  const asset = await owner.createAsset({ inventoryId: (await owner.createInventory()).id });
  await fillAssetForm(page, owner, asset.id, { Brand: 'Veltrona' });

  await page.keyboard.press('Escape');
  await pressDialogButton(page, 'Keep editing');

  await expect(page.getByRole('textbox', { name: 'Brand' })).toHaveValue('Veltrona');
});

test('a save without a connection keeps the form, and succeeds when repeated', async ({
  page,
  owner,
}) => {
  const asset = await owner.createAsset({ inventoryId: (await owner.createInventory()).id });
  await fillAssetForm(page, owner, asset.id, { Brand: 'Veltrona' });
  await page.context().setOffline(true);
  await pressDialogButton(page, 'Save');
  await page.getByRole('dialog').getByText('No connection').waitFor();

  await page.context().setOffline(false);
  await pressDialogButton(page, 'Save');

  await expect(getPanel(page)).toContainText('Brand: Veltrona');
});

test('a stale edit opens the field picker and keeps the chosen values', async ({ page, owner }) => {
  const asset = await owner.createAsset({ inventoryId: (await owner.createInventory()).id });
  await fillAssetForm(page, owner, asset.id, { Brand: 'Veltrona', Model: 'CP 40' });
  await owner.updateAsset(asset, { brand: 'Siemens', serialNumber: '1635201' });

  await pressDialogButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Save these values' })).toBeDisabled();
  await page.getByRole('radio', { name: 'Siemens' }).check();
  await pressDialogButton(page, 'Save these values');

  await page.getByText('Asset saved.').waitFor();
  expect(await reloadAsset(owner, asset)).toMatchObject({
    brand: 'Siemens',
    model: 'CP 40',
    serialNumber: '1635201',
  });
});

test('an edit of an asset that was deleted meanwhile can restore it', async ({ page, owner }) => {
  const asset = await owner.createAsset({ inventoryId: (await owner.createInventory()).id });
  await fillAssetForm(page, owner, asset.id, { Brand: 'Veltrona' });
  await owner.http.delete(`/assets/${asset.id}?version=${asset.version}`);

  await pressDialogButton(page, 'Save');
  await pressDialogButton(page, 'Restore and save');

  await page.getByText('Asset saved.').waitFor();
  expect(await reloadAsset(owner, asset)).toMatchObject({ brand: 'Veltrona', deletedAt: null });
});

test('a deleted folder leaves its assets at the top level', async ({ page, owner }) => {
  const { inventoryId, folderId, listPath } = await createPlant(owner);
  const asset = await owner.createAsset({ inventoryId, folderId });
  await openDashboard(page, owner, `${listPath}&folderId=${folderId}`);

  await chooseMenuItem(page, 'Organise', 'Delete folder');
  await pressDialogButton(page, 'Delete folder');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Plant A');
  expect(await reloadAsset(owner, asset)).toMatchObject({ folderId: null, deletedAt: null });
});

for (const kind of ['folder', 'location'] as const) {
  test(`Undo returns assets to a deleted ${kind}`, async ({ page, owner }) => {
    const { listPath, ...position } = await createPlant(owner);
    const asset = await owner.createAsset(position);
    await openDashboard(page, owner, `${listPath}&${kind}Id=${position[`${kind}Id`]}`);
    await chooseMenuItem(page, 'Organise', `Delete ${kind}`);
    await pressDialogButton(page, `Delete ${kind}`);

    await pressButton(page, 'Undo');

    await expect.poll(() => reloadAsset(owner, asset)).toMatchObject(position);
  });
}
