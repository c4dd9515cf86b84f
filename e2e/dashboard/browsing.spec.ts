import { pressButton } from '../support/app';
import {
  chooseMenuItem,
  expect,
  getAssetNames,
  getPanel,
  openDashboard,
  pressDialogButton,
  test,
} from '../support/dashboard';
import { createPlant } from './arrange';

test('a figure on the overview opens its list', async ({ page, owner }) => {
  const { inventoryId } = await createPlant(owner);
  await owner.createAsset({ inventoryId, name: 'Worn pump', condition: 'poor' });
  await owner.createAsset({ inventoryId, name: 'Good pump' });
  await openDashboard(page, owner);

  await page.getByRole('link', { name: 'Poor or out of service 1 50% of assets' }).click();

  await expect(getAssetNames(page)).toHaveText(['Worn pump']);
});

test('a folder in the tree lists the assets below it', async ({ page, owner }) => {
  const { inventoryId, locationId } = await createPlant(owner);
  await owner.createAsset({ inventoryId, locationId, name: 'Mixer' });
  await owner.createAsset({ inventoryId, name: 'Forklift' });
  await openDashboard(page, owner);

  await page.getByRole('link', { name: 'Production hall 1' }).click();

  await expect(getAssetNames(page)).toHaveText(['Mixer']);
});

test('the keyboard searches, moves through the rows and closes the panel', async ({
  page,
  owner,
}) => {
  const { inventoryId } = await createPlant(owner);
  for (const name of ['Feed pump', 'Brine pump', 'Mixer'])
    await owner.createAsset({ inventoryId, name });
  await openDashboard(page, owner);

  await page.keyboard.type('/pump');
  await expect(getAssetNames(page)).toHaveText(['Brine pump', 'Feed pump']);
  await expect(getAssetNames(page).locator('mark')).toHaveText(['pump', 'pump']);

  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(getPanel(page)).toContainText('Brine pump');

  await page.keyboard.press('ArrowDown');
  await expect(getPanel(page)).toContainText('Feed pump');

  await page.keyboard.press('Escape');
  await expect(getPanel(page)).toBeHidden();
});

test('a filter survives a reload', async ({ page, owner }) => {
  const { inventoryId, listPath } = await createPlant(owner);
  await owner.createAsset({ inventoryId, name: 'Feed pump', typeId: owner.getTypeId('Pump') });
  await owner.createAsset({ inventoryId, name: 'Mixer motor' });
  await openDashboard(page, owner, listPath);

  await chooseMenuItem(page, 'Type', 'Pump');
  await page.reload();

  await expect(getAssetNames(page)).toHaveText(['Feed pump']);
});

test('a custom field can be shown as a column and sorted by', async ({ page, owner }) => {
  const { inventoryId, listPath } = await createPlant(owner);
  for (const purchaseCost of [900, 1200, 80]) {
    await owner.createAsset({ inventoryId, customFields: { purchaseCost } });
  }
  await openDashboard(page, owner, listPath);

  await chooseMenuItem(page, 'Columns', 'Purchase cost');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Purchase cost');

  await expect(page.locator('tbody td:last-child')).toHaveText([/80\.00/, /900\.00/, /1,200\.00/]);
});

test('scrolling loads further pages and renders only the rows in view', async ({ page, owner }) => {
  const { inventoryId, listPath } = await createPlant(owner);
  const form = new FormData();
  const names = Array.from({ length: 450 }, (_, index) => `Pump ${100 + index}`);
  form.append('inventoryId', inventoryId);
  form.append('file', new Blob([['Name', ...names].join('\n')]), 'register.csv');
  const { id, mapping } = (await owner.http.post('/imports', form)).data;
  await owner.http.post(`/imports/${id}/commit`, { mapping });
  await openDashboard(page, owner, `${listPath}&sort=name`);
  await page.getByText('450 assets').waitFor();

  await getAssetNames(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    expect(await getAssetNames(page).last().textContent()).toBe('Pump 549');
  }).toPass();

  expect(await getAssetNames(page).count()).toBeLessThan(40);
});

test('a colleague’s change appears without a reload', async ({ page, owner }) => {
  const { inventoryId, listPath } = await createPlant(owner);
  const asset = await owner.createAsset({ inventoryId, name: 'Pump' });
  await openDashboard(page, owner, `${listPath}&assetId=${asset.id}`);
  await getPanel(page).getByText('Added').waitFor();

  await owner.updateAsset(asset, { name: 'Feed pump' });

  await expect(getAssetNames(page)).toHaveText(['Feed pump']);
  await expect(getPanel(page)).toContainText('Name: Pump → Feed pump');
});

test('a list that failed to load can be retried', async ({ page, owner }) => {
  const { inventoryId, listPath } = await createPlant(owner);
  await owner.createAsset({ inventoryId, name: 'Mixer' });
  await page.route(
    ({ pathname }) => pathname === '/assets',
    (route) => route.abort(),
  );
  await openDashboard(page, owner, listPath);
  await page.getByRole('heading', { name: 'No connection' }).waitFor();

  await page.unrouteAll();
  await pressButton(page, 'Try again');

  await expect(getAssetNames(page)).toHaveText(['Mixer']);
});

test('a folder downloads as an Excel report', async ({ page, owner }) => {
  const { inventoryId, folderId, listPath } = await createPlant(owner);
  await owner.createAsset({ inventoryId, folderId });
  await owner.createAsset({ inventoryId });
  await openDashboard(page, owner, `${listPath}&folderId=${folderId}`);

  await pressButton(page, 'Export');
  await page.getByRole('radio', { name: 'Excel' }).check();
  await pressDialogButton(page, 'Create report');
  await expect(page.getByRole('dialog', { name: 'Your report is ready' })).toContainText('1 asset');
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download' }).click();

  expect((await downloadEvent).suggestedFilename()).toMatch(/^Plant A.*\.xlsx$/);
});

test('an incident is resolved with a note', async ({ page, owner }) => {
  const { id: assetId } = await owner.createAsset({
    inventoryId: (await owner.createInventory()).id,
  });
  await owner.createIncident({ assetId, priority: 'high', description: 'Leaks oil' });
  await openDashboard(page, owner, '/incidents');

  await pressButton(page, 'Resolve');
  await page.getByLabel('Note').fill('Seal replaced');
  await pressDialogButton(page, 'Resolve');

  await expect(page.getByText('No open incidents')).toBeVisible();
  expect((await owner.pullPage()).incidents).toMatchObject([
    { status: 'resolved', note: 'Seal replaced' },
  ]);
});
