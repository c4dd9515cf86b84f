import { drawEquipment } from '../../dev/demo/drawEquipment';
import { signIn } from '../support/app';
import { takeAppScreenshots } from '../support/appScreenshots';
import { test } from '../support/fixtures';

const SYNC_URL = /\/sync(\?|$)/;

const INVENTORIES = [
  { name: 'North warehouse', clientLabel: 'Harbour Foods', siteKind: 'warehouse' },
  { name: 'Head office', siteKind: 'office' },
  { name: 'Retrofit of bottling line 3 and the compressed air network', siteKind: 'project' },
];

test('Inventories, its forms and Settings', async ({ page, context, owner }) => {
  await owner.setPlan('pro', 10);
  const { id: inventoryId } = await owner.createInventory({ clientLabel: 'Harbour Foods' });
  for (const fields of INVENTORIES) await owner.createInventory(fields);
  for (const color of ['#2f6f9f', '#3f7d5a', '#a8552c']) {
    const equipment = await drawEquipment('motor', color);
    const asset = await owner.setPhotos(await owner.createAsset({ inventoryId }), { equipment });
    await owner.requestAnalysis(asset.id);
  }

  await signIn(page, owner);
  await page.getByText('3 captures are ready').waitFor();
  await takeAppScreenshots(page, 'inventories');

  await context.setOffline(true);
  await page.getByRole('button', { name: 'New inventory' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Cold store');
  await takeAppScreenshots(page, 'inventories-new');

  await page.getByRole('button', { name: 'Close' }).click();
  await takeAppScreenshots(page, 'inventories-discard');

  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Create inventory' }).click();
  await page.getByRole('button', { name: 'Search assets' }).scrollIntoViewIfNeeded();
  await takeAppScreenshots(page, 'inventories-offline');

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByText('Inventory created.').waitFor({ state: 'detached' });
  await takeAppScreenshots(page, 'settings');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await takeAppScreenshots(page, 'settings-sign-out');
});

test('Inventories without rows, and at the limit', async ({ page, owner }) => {
  await page.route(SYNC_URL, () => {});
  await signIn(page, owner);
  await page.getByRole('progressbar').waitFor();
  await takeAppScreenshots(page, 'inventories-loading');

  await page.route(/\/sync(\?|$)/, (route) => route.fulfill({ status: 500, json: {} }));
  await page.reload();
  await page.getByText('couldn’t be loaded').waitFor();
  await takeAppScreenshots(page, 'inventories-error');

  await page.unrouteAll();
  await page.reload();
  await page.getByText('Create your first inventory.').waitFor();
  await takeAppScreenshots(page, 'inventories-empty');

  for (const fields of INVENTORIES.slice(0, 2)) await owner.createInventory(fields);
  await page.getByText('Head office').waitFor();
  await page.getByRole('button', { name: 'New inventory' }).click();
  await takeAppScreenshots(page, 'inventories-limit');
});

test('Inventories and closed links for a viewer', async ({ page, owner }) => {
  await owner.setPlan('pro', 10);
  await owner.createInventory();
  await signIn(page, await owner.addMember({ role: 'viewer' }));
  await page.getByText('Plant A').waitFor();
  await takeAppScreenshots(page, 'inventories-viewer');

  await page.goto('/inventory/new');
  await page.getByText('You have read access').waitFor();
  await takeAppScreenshots(page, 'no-permission');

  await page.goto('/unknown');
  await page.getByText('This link leads nowhere').waitFor();
  await takeAppScreenshots(page, 'not-found');
});
