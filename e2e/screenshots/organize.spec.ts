import { createDemoData } from '../../dev/demo/createDemoData';
import { pressButton, signIn } from '../support/app';
import { takeAppScreenshots } from '../support/appScreenshots';
import { test } from '../support/fixtures';

test('inventory detail, asset detail, search and recently deleted', async ({
  page,
  context,
  owner,
}) => {
  await owner.setPlan('pro', 40);
  await createDemoData(owner);
  await signIn(page, owner);

  await pressButton(page, 'Search assets');
  await takeAppScreenshots(page, 'search-empty');
  await page.getByRole('searchbox').fill('pump 2');
  await takeAppScreenshots(page, 'search');
  await pressButton(page, 'Back');

  await pressButton(page, /^Riverside plant/);
  await takeAppScreenshots(page, 'inventory-detail');
  await pressButton(page, 'More actions');
  await takeAppScreenshots(page, 'inventory-menu');
  await pressButton(page, 'Reorder folders and locations');
  await takeAppScreenshots(page, 'reorder');
  await pressButton(page, 'Close');
  await pressButton(page, 'Type');
  await page.getByRole('checkbox', { name: 'Pump' }).click();
  await takeAppScreenshots(page, 'filter');
  await pressButton(page, 'Clear');

  await pressButton(page, /^Production hall/);
  await takeAppScreenshots(page, 'folder');
  await pressButton(page, 'Add folder or location');
  await takeAppScreenshots(page, 'add-menu');
  await pressButton(page, /^Add location/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Line 3');
  await takeAppScreenshots(page, 'location-form');
  await pressButton(page, 'Add location');
  await pressButton(page, /^Line 3, Location/);
  await takeAppScreenshots(page, 'location-empty');
  await pressButton(page, 'Back');

  await pressButton(page, 'Select assets');
  await page.getByRole('checkbox', { name: 'Mixer motor' }).click();
  await page.getByRole('checkbox', { name: 'Line 2 control cabinet' }).click();
  await takeAppScreenshots(page, 'selection');
  await pressButton(page, 'Delete');
  await takeAppScreenshots(page, 'delete-assets');
  await pressButton(page, 'Delete 2 assets');
  await pressButton(page, 'Dismiss');

  await pressButton(page, /^Conveyor drive motor/);
  await page.getByRole('button', { name: 'Show full history' }).waitFor();
  await takeAppScreenshots(page, 'asset-detail');
  await context.setOffline(true);
  await pressButton(page, 'Move');
  await page.getByRole('radio', { name: /^Line 2/ }).click();
  await pressButton(page, 'Move');
  await takeAppScreenshots(page, 'location-picker');
  await page.getByRole('searchbox').fill('Roo');
  await takeAppScreenshots(page, 'location-picker-search');
  await pressButton(page, 'Close');
  await pressButton(page, 'Show full history');
  await takeAppScreenshots(page, 'history');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete folder');
  await takeAppScreenshots(page, 'delete-folder');
  await pressButton(page, 'Delete folder');
  await takeAppScreenshots(page, 'inventory-offline');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Recently deleted');
  await takeAppScreenshots(page, 'recently-deleted');
});
