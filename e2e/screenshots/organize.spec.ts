import { createDemoData } from '../../dev/demo/createDemoData';
import { pressButton, signIn } from '../support/app';
import { test } from '../support/fixtures';
import { takeScreenshots } from '../support/screenshots';

test('inventory detail, asset detail, search and recently deleted', async ({
  page,
  context,
  owner,
}) => {
  await owner.setPlan('pro', 40);
  await createDemoData(owner);
  await signIn(page, owner);

  await pressButton(page, 'Search assets');
  await takeScreenshots(page, 'search-empty');
  await page.getByRole('searchbox').fill('pump 2');
  await takeScreenshots(page, 'search');
  await pressButton(page, 'Back');

  await pressButton(page, /^Riverside plant/);
  await takeScreenshots(page, 'inventory-detail');
  await pressButton(page, 'More actions');
  await takeScreenshots(page, 'inventory-menu');
  await pressButton(page, 'Reorder folders and locations');
  await takeScreenshots(page, 'reorder');
  await pressButton(page, 'Close');
  await pressButton(page, 'Type');
  await page.getByRole('checkbox', { name: 'Pump' }).click();
  await takeScreenshots(page, 'filter');
  await pressButton(page, 'Clear');

  await pressButton(page, /^Production hall/);
  await takeScreenshots(page, 'folder');
  await pressButton(page, 'Add folder or location');
  await takeScreenshots(page, 'add-menu');
  await pressButton(page, /^Add location/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Line 3');
  await takeScreenshots(page, 'location-form');
  await pressButton(page, 'Add location');
  await pressButton(page, /^Line 3, Location/);
  await takeScreenshots(page, 'location-empty');
  await pressButton(page, 'Back');

  await pressButton(page, 'Select assets');
  await page.getByRole('checkbox', { name: 'Mixer motor' }).click();
  await page.getByRole('checkbox', { name: 'Line 2 control cabinet' }).click();
  await takeScreenshots(page, 'selection');
  await pressButton(page, 'Delete');
  await takeScreenshots(page, 'delete-assets');
  await pressButton(page, 'Delete 2 assets');
  await pressButton(page, 'Dismiss');

  await pressButton(page, /^Conveyor drive motor/);
  await page.getByRole('button', { name: 'Show full history' }).waitFor();
  await takeScreenshots(page, 'asset-detail');
  await context.setOffline(true);
  await pressButton(page, 'Move');
  await page.getByRole('radio', { name: /^Line 2/ }).click();
  await pressButton(page, 'Move');
  await takeScreenshots(page, 'location-picker');
  await page.getByRole('searchbox').fill('Roo');
  await takeScreenshots(page, 'location-picker-search');
  await pressButton(page, 'Close');
  await pressButton(page, 'Show full history');
  await takeScreenshots(page, 'history');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete folder');
  await takeScreenshots(page, 'delete-folder');
  await pressButton(page, 'Delete folder');
  await takeScreenshots(page, 'inventory-offline');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Recently deleted');
  await takeScreenshots(page, 'recently-deleted');
});
