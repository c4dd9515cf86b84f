import { drawNameplate } from '../../dev/demo/drawNameplate';
import { pressButton } from '../support/app';
import { PUMP_NAMEPLATE } from '../support/capture';
import { chooseMenuItem, expect, openDashboard, test } from '../support/dashboard';
import { createCapture, reloadAsset } from './arrange';

test('a doubtful serial number shows its source and uncertain characters, and blocks Save', async ({
  page,
  owner,
}) => {
  await createCapture(owner, (await owner.createInventory()).id);

  await openDashboard(page, owner, '/review');

  await expect(page.getByRole('img', { name: 'Serial number on the photo' })).toBeVisible();
  await expect(page.locator('mark')).toHaveText('B0');
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('Enter alone confirms and saves each capture in turn', async ({ page, owner }) => {
  const { id: inventoryId } = await owner.createInventory();
  const captures = [
    await createCapture(owner, inventoryId),
    await createCapture(owner, inventoryId),
  ];
  await openDashboard(page, owner, '/review');

  for (const capture of captures) {
    await page.getByText(`· Motor ${capture.tag}`).waitFor();
    await expect(page.getByRole('textbox', { name: 'Serial number' })).toBeFocused();
    await page.keyboard.press('Enter');
    await page.keyboard.press('Enter');
  }

  await expect(page.getByText('Nothing to review')).toBeVisible();
  expect((await owner.pullPage()).assets).toMatchObject([
    { serialNumber: '48B0-2291' },
    { serialNumber: '48B0-2291' },
  ]);
});

test('a click on a recognised line fills a field', async ({ page, owner }) => {
  await createCapture(owner, (await owner.createInventory()).id);
  await openDashboard(page, owner, '/review');

  await pressButton(page, 'Fill name from the photo');
  await pressButton(page, 'CP 40-160');

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('CP 40-160');
});

test('the arrow keys and Enter choose a recognised line', async ({ page, owner }) => {
  await createCapture(owner, (await owner.createInventory()).id);
  await openDashboard(page, owner, '/review');

  await page.getByRole('button', { name: 'Fill barcode from the photo' }).press('Enter');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');

  await expect(page.locator(':focus')).toHaveAccessibleName('Barcode');
  await expect(page.locator(':focus')).toHaveValue('CP 40-160');
});

test('reanalysis replaces only the values that the user picks', async ({ page, owner }) => {
  const { id: inventoryId } = await owner.createInventory();
  const asset = await owner.createAsset({ inventoryId, brand: 'Siemens', model: 'CP 40' });
  await owner.setPhotos(asset, { nameplate: await drawNameplate(PUMP_NAMEPLATE) });
  await openDashboard(page, owner, `/assets?assetId=${asset.id}`);
  await chooseMenuItem(page, 'More actions', 'Reanalyse');
  await pressButton(page, 'Analyse · 1 credit');

  await page.getByRole('radio', { name: 'CP 40-160 New' }).check();
  await pressButton(page, 'Confirm serial number');
  await pressButton(page, 'Save');

  await page.getByText('Nothing to review').waitFor();
  expect(await reloadAsset(owner, asset)).toMatchObject({ brand: 'Siemens', model: 'CP 40-160' });
});

test('a held Enter key confirms once and does not save', async ({ page, owner }) => {
  await createCapture(owner, (await owner.createInventory()).id);
  await openDashboard(page, owner, '/review');
  await expect(page.getByRole('textbox', { name: 'Serial number' })).toBeFocused();

  await page.keyboard.down('Enter');
  await page.keyboard.down('Enter');

  await expect(page.getByText('Serial number: checked')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save' })).toHaveAttribute('aria-busy', 'false');
});
