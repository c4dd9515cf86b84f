import type { Page } from '@playwright/test';

import { backdateAssets } from '../../dev/demo/backdateAssets';
import { createDemoData } from '../../dev/demo/createDemoData';
import { drawEquipment } from '../../dev/demo/drawEquipment';
import { drawNameplate } from '../../dev/demo/drawNameplate';
import { generateEmail, readSignInCode } from '../../dev/server/signIn';
import type { TemporaryServer } from '../../dev/server/temporaryServer';
import type { WorkspaceClient } from '../../dev/server/WorkspaceClient';
import { pressButton } from '../support/app';
import { createHallAudit } from '../support/audits';
import { PUMP_NAMEPLATE } from '../support/capture';
import {
  chooseMenuItem,
  fillAssetForm,
  getAssetNames,
  getPanel,
  openDashboard,
  pressDialogButton,
} from '../support/dashboard';
import { createCapture, createPlant } from './arrange';

/** Called on each page and dialog that a scenario reaches. */
type InspectState = (stateName: string) => Promise<void>;

async function inspectAndClose(page: Page, inspectState: InspectState, stateName: string) {
  const overlay = page.getByRole('dialog').or(page.getByRole('menu'));
  await overlay.waitFor();
  await inspectState(stateName);
  await page.keyboard.press('Escape');
}

async function visitSignIn(page: Page, owner: WorkspaceClient, inspectState: InspectState) {
  const email = generateEmail('editor');
  await owner.setPlan('pro', 10);
  await owner.createRecord('/members', { email, role: 'editor' });
  await page.goto(`${owner.apiUrl}/dashboard/`);
  await page.getByLabel('E-mail').fill(email);
  await inspectState('sign-in');
  await pressButton(page, 'Send code');
  await page.getByLabel('6-digit code').fill('123');
  await inspectState('sign-in-code');
  await page.getByLabel('6-digit code').fill(await readSignInCode(owner.apiUrl, email));
  await page.getByText('You are invited').waitFor();
  await inspectState('invitation');
  await pressButton(page, 'Create my own workspace');
  await page.getByLabel('Workspace name').fill('Eastfield Services');
  await inspectState('workspace-name');
  await pressButton(page, 'Create workspace');
  await page.getByText('Create your first inventory.').waitFor();
  await inspectState('overview-empty');
  await pressButton(page, '1 invitation');
  await inspectAndClose(page, inspectState, 'workspaces');
  await page.getByRole('button', { name: 'New inventory' }).first().click();
  await inspectAndClose(page, inspectState, 'new-inventory');
  await page.getByRole('link', { name: 'To review' }).click();
  await page.getByText('Nothing to review').waitFor();
  await inspectState('review-empty');
}

async function visitPages(
  page: Page,
  owner: WorkspaceClient,
  inspectState: InspectState,
  server: TemporaryServer,
) {
  await owner.setPlan('pro', 45);
  await createDemoData(owner);
  await backdateAssets(server.databaseUrl, owner.session.workspaceId);
  await openDashboard(page, owner);
  await page.getByText('By type').waitFor();
  await inspectState('overview');
  await page.getByRole('navigation').getByRole('link', { name: 'Riverside plant' }).click();
  await getAssetNames(page).first().waitFor();
  await inspectState('assets');
  await pressButton(page, 'Columns');
  await inspectAndClose(page, inspectState, 'columns');
  await page.getByRole('link', { name: 'Hopper gearmotor' }).click();
  await getPanel(page).getByText('Edited').waitFor();
  await inspectState('asset-panel');
  await pressButton(page, 'Enlarge nameplate photo');
  await inspectAndClose(page, inspectState, 'photo');
  await pressButton(page, 'Edit');
  await inspectAndClose(page, inspectState, 'asset-form');
  await page.getByRole('link', { name: /^Incidents/ }).click();
  await page.getByText('A forklift').waitFor();
  await inspectState('incidents');
  await page.getByRole('button', { name: 'Resolve', exact: true }).first().click();
  await inspectAndClose(page, inspectState, 'resolve-incident');
}

async function visitListDialogs(page: Page, owner: WorkspaceClient, inspectState: InspectState) {
  const { inventoryId, folderId, listPath } = await createPlant(owner);
  await owner.createInventory({ name: 'Plant B' });
  for (const name of ['Feed pump', 'Mixer motor', 'Flue fan'])
    await owner.createAsset({ inventoryId, folderId, name });
  await openDashboard(page, owner, `${listPath}&folderId=${folderId}`);
  await pressButton(page, 'New inventory');
  await inspectAndClose(page, inspectState, 'inventory-limit');
  await pressButton(page, 'Northgate Facilities');
  await inspectAndClose(page, inspectState, 'account-menu');
  await page.getByRole('button', { name: 'Location' }).first().click();
  await inspectAndClose(page, inspectState, 'location-picker');
  await chooseMenuItem(page, 'Organise', 'Add folder');
  await inspectAndClose(page, inspectState, 'new-folder');
  await chooseMenuItem(page, 'Organise', 'Rename folder');
  await inspectAndClose(page, inspectState, 'rename-folder');
  await chooseMenuItem(page, 'Organise', 'Add location');
  await inspectAndClose(page, inspectState, 'new-location');
  await chooseMenuItem(page, 'Organise', 'Delete folder');
  await page.getByText('Keep 3 assets').waitFor();
  await inspectAndClose(page, inspectState, 'delete-folder');
  await pressButton(page, 'Export');
  await inspectState('export');
  await pressDialogButton(page, 'Create report');
  await page.getByText('Your report is ready').waitFor();
  await inspectAndClose(page, inspectState, 'export-ready');
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await page.getByText('3 selected').waitFor();
  await inspectState('selection');
  for (const buttonName of ['Move', 'Set condition', 'Print labels', 'Delete']) {
    await pressButton(page, buttonName);
    await inspectAndClose(page, inspectState, buttonName.toLowerCase().replace(' ', '-'));
  }
}

async function visitFailures(page: Page, owner: WorkspaceClient, inspectState: InspectState) {
  const { inventoryId, listPath } = await createPlant(owner);
  const asset = await owner.createAsset({ inventoryId });
  await fillAssetForm(page, owner, asset.id, { Brand: 'Veltrona', Model: 'CP 40' });
  const editedAsset = await owner.updateAsset(asset, { brand: 'Siemens', condition: 'poor' });
  await pressDialogButton(page, 'Save');
  await page.getByText('Choose what to keep').waitFor();
  await inspectAndClose(page, inspectState, 'conflict');
  await pressDialogButton(page, 'Cancel');
  await inspectState('discard');
  await pressDialogButton(page, 'Discard');
  await chooseMenuItem(page, 'More actions', 'Delete asset');
  await page.getByRole('dialog').waitFor();
  await owner.updateAsset(editedAsset, { model: 'CP 50' });
  await pressDialogButton(page, 'Delete asset');
  await page.getByText('Changed by someone else').waitFor();
  await inspectAndClose(page, inspectState, 'skipped-assets');
  await owner.setPlan('pro', 10);
  const viewer = await owner.addMember({ role: 'viewer' });
  await page.route(
    ({ pathname }) => pathname === '/assets',
    (route) => route.abort(),
  );
  await openDashboard(page, viewer, `${listPath}&assetId=${asset.id}`);
  await page.getByText('No connection').waitFor();
  await inspectState('viewer-load-error');
  await openDashboard(page, viewer, '/review');
  await inspectState('no-permission');
  await openDashboard(page, viewer, '/missing');
  await inspectState('not-found');
  // An audit without counts makes the page throw while it renders.
  await page.route(
    ({ pathname }) => pathname === '/audits',
    (route) => route.fulfill({ json: { items: [{}] } }),
  );
  await openDashboard(page, viewer, '/audits');
  await page.getByText('This page couldn’t be shown').waitFor();
  await inspectState('crash');
  await owner.setPlan('free', 10);
  await openDashboard(page, viewer);
  await inspectState('no-access');
}

async function visitReview(page: Page, owner: WorkspaceClient, inspectState: InspectState) {
  const { inventoryId, locationId } = await createPlant(owner);
  const nameplate = await drawNameplate({ ...PUMP_NAMEPLATE, serialNumber: '48B0O-2I91' });
  const storedValues = { name: 'Cooling water pump', model: 'CP 40', locationId };
  await createCapture(owner, inventoryId, { name: '', locationId }, nameplate);
  await createCapture(owner, inventoryId, storedValues);
  await createCapture(owner, inventoryId, {}, await drawEquipment('motor', '#1f4f7a'));
  await openDashboard(page, owner, '/review');
  page.setDefaultTimeout(120_000);
  await page.getByRole('button', { name: 'Save' }).waitFor();
  await inspectState('review');
  await pressButton(page, 'Fill serial number from the photo');
  await inspectState('review-line-picker');
  await page.getByRole('link', { name: 'Later' }).click();
  await page.getByText('Changed values').waitFor();
  await inspectState('review-reanalysis');
  await page.getByRole('link', { name: 'Later' }).click();
  await page.getByText('Nothing could be read').waitFor();
  await inspectState('review-unreadable');
  await pressButton(page, 'Remove nameplate photo');
  await pressButton(page, 'Enter manually');
  await page.getByRole('button', { name: 'Save' }).waitFor();
  await inspectState('review-manual-entry');
}

async function visitAudits(page: Page, owner: WorkspaceClient, inspectState: InspectState) {
  await openDashboard(page, owner, '/audits');
  await page.getByText('No audits yet').waitFor();
  await inspectState('audits-empty');
  await createHallAudit(owner);
  await page.getByText('1 unexpected').waitFor();
  await inspectState('audits');
  await page.getByRole('link', { name: 'Annual count' }).click();
  await pressButton(page, /^Misplaced/);
  await page.getByRole('link', { name: 'Hydraulic press' }).waitFor();
  await inspectState('audit');
  await pressButton(page, 'Audit report');
  await inspectAndClose(page, inspectState, 'audit-report');
  await page.getByRole('link', { name: 'Hydraulic press' }).click();
  await getPanel(page).getByText('8127-0442').waitFor();
  await inspectState('audit-asset');
}

/** Together they reach every page and kind of dialog. They need the real analyzer. */
export const SCENARIOS = {
  'signing in': visitSignIn,
  'the pages': visitPages,
  'the dialogs of the list': visitListDialogs,
  'conflicts and failures': visitFailures,
  review: visitReview,
  audits: visitAudits,
};
