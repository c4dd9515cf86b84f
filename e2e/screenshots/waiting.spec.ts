import { randomUUID } from 'node:crypto';

import { drawNameplate } from '../../dev/demo/drawNameplate';
import { pressButton, signIn } from '../support/app';
import { takeAppScreenshots } from '../support/appScreenshots';
import { PUMP_NAMEPLATE } from '../support/capture';
import { test } from '../support/fixtures';
import { rewriteSyncPages } from '../support/sync';

test('a running analysis', async ({ page, owner }) => {
  const { id: inventoryId } = await owner.createInventory();
  const asset = await owner.createAsset({ inventoryId });
  await owner.setPhotos(asset, { nameplate: await drawNameplate(PUMP_NAMEPLATE) });
  await owner.requestAnalysis(asset.id);
  await page.route(`${owner.apiUrl}/analyses/**`, () => {});
  await rewriteSyncPages(page, owner.apiUrl, (syncPage) => ({
    ...syncPage,
    analyses: syncPage.analyses.map((analysis) => ({ ...analysis, status: 'running' })),
  }));
  await signIn(page, owner);

  await page.getByRole('tab', { name: 'To review' }).click();
  await page.getByText(asset.name).waitFor();
  await takeAppScreenshots(page, 'to-review-running');
  await page.goto(`/asset/${asset.id}/review`);
  await page.getByRole('button', { name: 'Later' }).waitFor();
  await takeAppScreenshots(page, 'review-running');
});

test('screens before the first pull', async ({ page, owner }) => {
  await page.route(/\/sync(\?|$)/, () => {});
  await signIn(page, owner);
  const urlsByName = {
    'inventory-loading': `/inventory/${randomUUID()}`,
    'asset-loading': `/asset/${randomUUID()}`,
    'incidents-loading': '/incidents',
  };
  for (const [name, url] of Object.entries(urlsByName)) {
    await page.goto(url);
    await page.getByRole('progressbar').waitFor();
    await takeAppScreenshots(page, name);
  }
});

test('screens that wait for the server', async ({ page, owner }) => {
  await signIn(page, owner);
  await page.getByRole('tab', { name: 'To review' }).waitFor();
  await page.route(`${owner.apiUrl}/{auth/session,billing}`, () => {});
  await pressButton(page, 'Settings');
  await pressButton(page, /^Plan and credits/);
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
  await takeAppScreenshots(page, 'plan-loading');
  await page.goto('/settings/workspaces');
  await page.getByRole('progressbar').waitFor();
  await takeAppScreenshots(page, 'workspaces-loading');
});
