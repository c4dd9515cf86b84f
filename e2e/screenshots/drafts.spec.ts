import { drawEquipment } from '../../dev/demo/drawEquipment';
import { pressButton, signIn } from '../support/app';
import { addLibraryPhoto } from '../support/capture';
import { test } from '../support/fixtures';
import { takeScreenshots } from '../support/screenshots';

test('forms that a restart interrupted', async ({ page, owner }) => {
  const { id: inventoryId } = await owner.createInventory();
  const name = 'Cooling water circulation pump, east roof plant room';
  const asset = await owner.createAsset({ inventoryId, name });
  await signIn(page, owner);

  await page.goto(`/asset/${asset.id}/edit`);
  await page.getByRole('textbox', { name: 'Brand', exact: true }).fill('Veltrona');
  await addLibraryPhoto(page, 'Equipment', await drawEquipment('pump', '#2f6f9f'));
  await page.goto(`/asset/${asset.id}/report`);
  await page.getByRole('textbox', { name: 'What is wrong?' }).fill('The shaft seal leaks.');
  await page.reload();
  await page.getByRole('button', { name: 'Discard changes' }).waitFor();
  await takeScreenshots(page, 'draft-report');

  await page.goto('/');
  await page.getByText('Unfinished edit').waitFor();
  await takeScreenshots(page, 'draft-inventories');

  await page.goto(`/asset/${asset.id}/edit`);
  await page.getByRole('button', { name: 'Discard changes' }).waitFor();
  await takeScreenshots(page, 'draft-edit');
  await pressButton(page, 'Discard changes');
  await takeScreenshots(page, 'draft-discard');
});
