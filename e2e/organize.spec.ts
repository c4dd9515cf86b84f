import { pressButton, signIn } from './support/app';
import { expect, test } from './support/fixtures';

test('deleting an asset asks first, and Recently deleted restores it', async ({ page, owner }) => {
  const inventory = await owner.createInventory();
  await owner.createAsset({ inventoryId: inventory.id, name: 'Sump pump' });
  const getDeletedAt = async () => (await owner.pullPage()).assets[0].deletedAt;
  await signIn(page, owner);
  await pressButton(page, /^Plant A/);
  await pressButton(page, /^Sump pump/);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete asset');
  await expect(page.getByRole('dialog', { name: 'Delete “Sump pump”?' })).toBeVisible();
  expect(await getDeletedAt()).toBeNull();

  await pressButton(page, 'Delete asset');
  await expect(page.getByRole('heading', { name: 'No assets here yet' })).toBeVisible();
  await expect.poll(getDeletedAt).not.toBeNull();

  await pressButton(page, 'More actions');
  await pressButton(page, 'Recently deleted');
  await pressButton(page, 'Restore Sump pump');
  await expect.poll(getDeletedAt).toBeNull();
});

test('assets that are organised offline arrive in their new location', async ({
  page,
  context,
  owner,
}) => {
  const { id: inventoryId } = await owner.createInventory();
  for (const name of ['Feed pump', 'Sump pump', 'Mixer motor']) {
    await owner.createAsset({ inventoryId, name });
  }
  await signIn(page, owner);
  await pressButton(page, /^Plant A/);
  await expect(page.getByRole('button', { name: /^Mixer motor/ })).toBeVisible();
  await context.setOffline(true);

  await pressButton(page, 'Add folder or location');
  await pressButton(page, /^Add folder Groups/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Utilities');
  await pressButton(page, 'Add folder');

  await page.getByRole('searchbox').fill('pump');
  await expect(page.getByRole('heading', { name: 'Results 2' })).toBeVisible();
  await pressButton(page, 'Select assets');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Move');
  await pressButton(page, 'New location in Utilities');
  await page.getByRole('textbox', { name: 'Name' }).fill('Boiler house');
  await pressButton(page, 'Add location');
  await pressButton(page, 'Clear search');

  await pressButton(page, 'Utilities, Folder, 2 assets');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete folder');
  await expect(page.getByRole('radio', { name: 'Keep 2 assets' })).toBeChecked();
  await pressButton(page, 'Delete folder');
  await pressButton(page, 'Undo');
  await expect(page.getByRole('button', { name: 'Utilities, Folder, 2 assets' })).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByRole('button', { name: /pump, Boiler house, .*Good$/ })).toHaveCount(2);
  const [folder] = (await owner.pullPage()).folders;
  const response = await owner.http.get('/assets', {
    params: { folderId: folder.id, sort: 'name' },
  });
  expect(response.data.items).toMatchObject([{ name: 'Feed pump' }, { name: 'Sump pump' }]);
});

test('the later of two moves that form a cycle is refused, and no asset is hidden', async ({
  page,
  context,
  owner,
}) => {
  const { id: inventoryId } = await owner.createInventory();
  const hall = await owner.createFolder({ inventoryId, name: 'Hall' });
  const yard = await owner.createFolder({ inventoryId, name: 'Yard' });
  await owner.createAsset({ inventoryId, folderId: hall.id });
  await owner.createAsset({ inventoryId, folderId: yard.id });
  await signIn(page, owner);
  await pressButton(page, /^Plant A/);
  await pressButton(page, 'Hall, Folder, 1 asset');
  await context.setOffline(true);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Move folder');
  await page.getByRole('radio', { name: 'Yard' }).click();
  await owner.http.put(`/folders/${yard.id}`, { ...yard, parentId: hall.id });
  await context.setOffline(false);

  await page.getByRole('link', { name: 'Plant A' }).click();
  await pressButton(page, /^1 change needs you/);
  await expect(page.getByText('A folder can’t be moved into itself')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Folder, 2 assets/ })).toBeVisible();
});
