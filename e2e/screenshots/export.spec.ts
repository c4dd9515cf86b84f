import { signIn } from '../support/app';
import { takeAppScreenshots } from '../support/appScreenshots';
import { expect, test } from '../support/fixtures';

test('export', async ({ page, context, owner }) => {
  const { id: inventoryId } = await owner.createInventory({ name: 'Plant A' });
  const hall = await owner.createFolder({ inventoryId, name: 'Production hall' });
  await owner.createFolder({ inventoryId, parentId: hall.id, name: 'Line 1' });
  await owner.createFolder({ inventoryId, name: 'Warehouse' });
  for (let index = 0; index < 12; index += 1) {
    await owner.createAsset({ inventoryId, folderId: hall.id });
  }
  const pressButton = (name: string) => page.getByRole('button', { name }).click();
  const pollUrl = `${owner.apiUrl}/exports/*`;
  const overrideJob = (changes: object) =>
    page.route(pollUrl, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), ...changes } });
    });

  await signIn(page, owner);
  await pressButton('Plant A');
  await pressButton('Export');
  await page.getByRole('switch', { name: 'Include photos' }).click();
  await takeAppScreenshots(page, 'export');

  await pressButton('What to export');
  await takeAppScreenshots(page, 'export-scope');
  await page.getByRole('radio', { name: 'Production hall', exact: true }).click();

  await overrideJob({ status: 'queued', progress: 0.62 });
  await pressButton('Create report');
  await expect(page.getByText('62%')).toBeVisible();
  await takeAppScreenshots(page, 'export-progress');

  await overrideJob({ status: 'failed' });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await takeAppScreenshots(page, 'export-failed');

  await page.unroute(pollUrl);
  await pressButton('Retry');
  await expect(page.getByText('Your report is ready')).toBeVisible();
  await takeAppScreenshots(page, 'export-ready');

  await pressButton('Close');
  await context.setOffline(true);
  await pressButton('Add folder or location');
  await page.getByRole('dialog').getByRole('button', { name: 'Add folder' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Yard');
  await page.getByRole('dialog').getByRole('button', { name: 'Add folder' }).click();
  await pressButton('Export');
  await expect(page.getByText('1 change is only on this phone')).toBeVisible();
  await takeAppScreenshots(page, 'export-offline');
});
