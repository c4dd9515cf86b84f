import type { Page } from '@playwright/test';

import { backdateAssets } from '../../dev/demo/backdateAssets';
import { createDemoData } from '../../dev/demo/createDemoData';
import { drawEquipment } from '../../dev/demo/drawEquipment';
import { readSignInCode } from '../../dev/server/signIn';
import { WorkspaceClient } from '../../dev/server/WorkspaceClient';
import { createPlant } from '../dashboard/arrange';
import { pressButton } from '../support/app';
import {
  chooseMenuItem,
  fillAssetForm,
  getAssetNames,
  getPanel,
  openDashboard,
  pressDialogButton,
  test,
} from '../support/dashboard';
import {
  DASHBOARD_PHONE_VIEWPORT,
  DASHBOARD_VIEWPORTS,
  takeScreenshots,
} from '../support/screenshots';

// The states that `SCENARIOS` leaves out, because they give axe no new component to check.

function captureState(page: Page, stateName: string) {
  return takeScreenshots(page, `dashboard-${stateName}`, DASHBOARD_VIEWPORTS);
}

test('dashboard: a workspace in use', async ({ page, owner, server }) => {
  await owner.setPlan('pro', 45);
  const inventoryId = await createDemoData(owner);
  await backdateAssets(server.databaseUrl, owner.session.workspaceId);
  await openDashboard(page, owner);
  await page.getByText('By type').waitFor();
  await page.setViewportSize(DASHBOARD_PHONE_VIEWPORT);
  await page.getByText('Open incidents by priority').scrollIntoViewIfNeeded();
  await takeScreenshots(page, 'dashboard-overview-end', [DASHBOARD_PHONE_VIEWPORT]);
  await pressButton(page, 'Navigation');
  await takeScreenshots(page, 'dashboard-drawer', DASHBOARD_VIEWPORTS.slice(0, -1));
  await openDashboard(page, owner, '/assets?query=pump&condition=good');
  await getAssetNames(page).first().waitFor();
  await captureState(page, 'search');
  await openDashboard(page, owner, `/assets?inventoryId=${inventoryId}&query=turbine`);
  await page.getByText('No assets found').waitFor();
  await captureState(page, 'search-empty');

  await openDashboard(page, owner, '/audits');
  await page.getByText('Insurance check').waitFor();
  await captureState(page, 'audits-finished');

  await openDashboard(page, await owner.addMember({ role: 'viewer' }), '/incidents');
  await page.getByRole('link', { name: /^Hopper gearmotor/ }).click();
  await getPanel(page).getByText('Last seen').waitFor();
  await captureState(page, 'viewer');
});

test('dashboard: long names', async ({ page, server }) => {
  const owner = await WorkspaceClient.signIn(server.apiUrl, {
    email: 'facilities.and.maintenance.department@northgate-engineering.example.com',
    workspaceName: 'Northgate Facilities and Industrial Maintenance Services (Northern Region)',
  });
  const { id: inventoryId } = await owner.createInventory({
    name: 'Riverside frozen food production and distribution centre, phase two',
    clientLabel: 'Harbour Foods Manufacturing and Logistics International',
  });
  const { id: folderId } = await owner.createFolder({
    inventoryId,
    name: 'Kälteanlagenmaschinenraumerweiterungsgebäude',
  });
  const { id: locationId } = await owner.createLocation({
    inventoryId,
    folderId,
    name: 'Mezzanine above the spiral freezer, behind the ammonia separator',
  });
  const asset = await owner.createAsset({
    inventoryId,
    locationId,
    name: 'Air handling unit with heat recovery for the packing room, north wing, second floor',
    brand: 'Mitsubishi Heavy Industries Thermal Systems',
    serialNumber: 'SN-2027-000481516234-2718281828-REV-C',
    tag: 'HARBOUR-FOODS-RIVERSIDE-004815',
  });
  await owner.setPhotos(asset, { equipment: await drawEquipment('condenser', '#1779b5') });
  const description = 'The fan rattles at full speed, and the casing is warm. '.repeat(5);
  await owner.createIncident({ assetId: asset.id, priority: 'high', description });

  await openDashboard(page, owner);
  await page.getByText('By type').waitFor();
  await captureState(page, 'long-overview');
  await openDashboard(page, owner, `/assets?inventoryId=${inventoryId}&locationId=${locationId}`);
  await getAssetNames(page).waitFor();
  await captureState(page, 'long-assets');
  await getAssetNames(page).click();
  await getPanel(page).getByText('Edited').waitFor();
  await captureState(page, 'long-asset-panel');
  await openDashboard(page, owner, '/incidents');
  await page.getByRole('link', { name: /^Air handling/ }).waitFor();
  await captureState(page, 'long-incidents');
});

test('dashboard: empty, missing and loading', async ({ page, owner }) => {
  const { inventoryId, listPath } = await createPlant(owner);
  await openDashboard(page, owner, '/incidents');
  await page.getByRole('main').getByRole('heading', { level: 2 }).waitFor();
  await captureState(page, 'incidents-empty');
  await openDashboard(page, owner, listPath);
  await page.getByText('Add one here').waitFor();
  await captureState(page, 'assets-empty');
  await pressButton(page, 'Add asset');
  await pressDialogButton(page, 'Save');
  await captureState(page, 'new-asset-invalid');
  await pressDialogButton(page, 'Cancel');
  await chooseMenuItem(page, 'Organise', 'Delete inventory');
  await captureState(page, 'delete-inventory');

  const asset = await owner.createAsset({ inventoryId });
  await owner.http.delete(`/assets/${asset.id}?version=${asset.version}`);
  // A handler that never answers keeps the list loading.
  await page.route(
    ({ pathname }) => pathname === '/assets',
    () => undefined,
  );
  await openDashboard(page, owner, `${listPath}&assetId=${asset.id}`);
  await getPanel(page).getByRole('button', { name: 'Restore' }).waitFor();
  await captureState(page, 'loading-and-deleted-asset');
  await openDashboard(page, owner, `/assets?inventoryId=${asset.id}`);
  await captureState(page, 'inventory-missing');
});

test('dashboard: an interrupted edit', async ({ page, owner, context }) => {
  const { inventoryId } = await createPlant(owner);
  await owner.createAsset({ inventoryId, name: 'Feed pump', serialNumber: '48B7-2291' });
  const asset = await owner.createAsset({ inventoryId });
  await fillAssetForm(page, owner, asset.id, { 'Serial number': '48B7-2291' });
  await page.getByText('Possible duplicate').waitFor();
  await captureState(page, 'duplicate');

  await page.getByRole('textbox', { name: 'Serial number' }).fill('48B7-2292');
  await context.setOffline(true);
  await pressDialogButton(page, 'Save');
  await page.getByText('What you see may be out of date.').waitFor();
  await captureState(page, 'offline');

  await context.setOffline(false);
  await page.getByText('What you see may be out of date.').waitFor({ state: 'hidden' });
  await context.clearCookies();
  await pressDialogButton(page, 'Save');
  await page.getByRole('dialog', { name: 'Sign in again' }).waitFor();
  await captureState(page, 'session-expired');
  await pressButton(page, 'Send code');
  await page.getByLabel('6-digit code').waitFor();
  await captureState(page, 'session-expired-code');
  await page
    .getByLabel('6-digit code')
    .fill(await readSignInCode(owner.apiUrl, owner.session.email));
  await page.getByRole('dialog', { name: 'Edit asset' }).waitFor();
  await captureState(page, 'session-renewed');
  await pressDialogButton(page, 'Save');
  await page.getByText('Asset saved.').waitFor();
  await captureState(page, 'saved');

  await page.route('**/sync?*', (route) => route.abort());
  await owner.createAsset({ inventoryId });
  await pressButton(page, 'Close details');
  await page.getByText('What you see may be out of date.').waitFor();
  await captureState(page, 'disconnected');

  await page.route('**/auth/session', (route) => route.abort());
  await page.reload();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureState(page, 'start-offline');
});
