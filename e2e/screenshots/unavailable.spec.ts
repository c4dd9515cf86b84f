import { randomBytes, randomUUID } from 'node:crypto';

import { pressButton, signIn } from '../support/app';
import { takeAppScreenshots } from '../support/appScreenshots';
import { test } from '../support/fixtures';

test.beforeEach(async ({ page, owner }) => {
  await owner.setPlan('pro', 10);
  await signIn(page, owner);
});

test('missing and deleted records', async ({ page, owner }) => {
  const { id: inventoryId } = await owner.createInventory();
  await page.goto('/settings/deleted');
  await page.getByText('Nothing to restore').waitFor();
  await takeAppScreenshots(page, 'recently-deleted-empty');

  await page.goto('/search');
  await page.getByRole('searchbox').fill('turbine');
  await page.getByText('No assets found').waitFor();
  await takeAppScreenshots(page, 'search-no-match');

  const asset = await owner.createAsset({ inventoryId });
  await owner.http.delete(`/assets/${asset.id}?version=${asset.version}`);
  await page.goto(`/asset/${asset.id}`);
  await page.getByRole('button', { name: 'Restore' }).waitFor();
  await takeAppScreenshots(page, 'asset-deleted');

  await page.goto(`/incident/${randomUUID()}`);
  await page.getByText('This incident is not available').waitFor();
  await takeAppScreenshots(page, 'incident-missing');

  await page.goto(`/q/${randomBytes(16).toString('base64url')}`);
  await page.getByText('Not in your inventories').waitFor();
  await takeAppScreenshots(page, 'label-link-unknown');
});

test('screens that need the server or an inventory', async ({ page, context }) => {
  await pressButton(page, 'Capture');
  await page.getByText('Create an inventory first').waitFor();
  await takeAppScreenshots(page, 'capture-no-inventory');

  await page.goto('/settings/asset-types/new');
  await page.getByRole('textbox', { name: 'Name' }).waitFor();
  await takeAppScreenshots(page, 'asset-type-new');

  await page.goto('/settings');
  await page.getByRole('button', { name: /^Members/ }).waitFor();
  await context.setOffline(true);
  await pressButton(page, /^Members/);
  await takeAppScreenshots(page, 'members-offline');
  await pressButton(page, 'Back');
  await pressButton(page, /^Plan and credits/);
  await takeAppScreenshots(page, 'plan-offline');
});
