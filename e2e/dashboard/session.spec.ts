import type { Page } from '@playwright/test';

import { generateEmail, readSignInCode } from '../../dev/server/signIn';
import { WorkspaceClient } from '../../dev/server/WorkspaceClient';
import { pressButton, submitSignInCode } from '../support/app';
import {
  chooseMenuItem,
  expect,
  expireSession,
  fillAssetForm,
  getAssetNames,
  getPanel,
  openDashboard,
  pressDialogButton,
  refocusTab,
  setSessionCookie,
  test,
} from '../support/dashboard';
import { createPlant, reloadAsset } from './arrange';

/** Types a brand into an asset's form, and then lets the session expire. */
async function expireSessionDuringEdit(page: Page, owner: WorkspaceClient) {
  const asset = await owner.createAsset({ inventoryId: (await owner.createInventory()).id });
  await fillAssetForm(page, owner, asset.id, { Brand: 'Veltrona' });
  await expireSession(page);
  return asset;
}

test('a new user signs in by code and names a workspace', async ({ page, server }) => {
  await page.goto(`${server.apiUrl}/dashboard`);

  await submitSignInCode(page, server.apiUrl, generateEmail('owner'));
  await page.getByLabel('Workspace name').fill('Eastfield Services');
  await pressButton(page, 'Create workspace');

  await expect(page.getByRole('button', { name: 'Eastfield Services' })).toBeVisible();
  await expect(page.getByText('Create your first inventory.')).toBeVisible();
});

test('signing in opens the page that was requested', async ({ page, owner }) => {
  await page.goto(`${owner.apiUrl}/dashboard/incidents`);

  await submitSignInCode(page, owner.apiUrl, owner.session.email);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Incidents');
});

test('an invited user accepts the invitation while signing in', async ({ page, owner }) => {
  const email = generateEmail('editor');
  await owner.setPlan('pro', 10);
  await owner.createRecord('/members', { email, role: 'editor' });
  await page.goto(`${owner.apiUrl}/dashboard/`);

  await submitSignInCode(page, owner.apiUrl, email);
  await pressButton(page, 'Accept invitation to Northgate Facilities');

  await expect(page.getByRole('banner')).toContainText('Northgate Facilities');
});

test('a user joins a second workspace and switches back', async ({ page, owner }) => {
  const email = generateEmail('contractor');
  const contractor = await WorkspaceClient.signIn(owner.apiUrl, {
    email,
    workspaceName: 'Eastfield',
  });
  await owner.setPlan('pro', 10);
  await owner.createInventory();
  await owner.createRecord('/members', { email, role: 'editor' });
  await openDashboard(page, contractor);

  await pressButton(page, '1 invitation');
  await pressButton(page, 'Accept invitation to Northgate Facilities');
  await expect(page.getByRole('link', { name: 'Plant A' })).toBeVisible();

  await chooseMenuItem(page, 'Northgate Facilities', 'Switch workspace');
  await pressButton(page, 'Switch to Eastfield');
  await expect(page.getByText('Create your first inventory.')).toBeVisible();
});

test('signing out revokes the session', async ({ page, owner }) => {
  await openDashboard(page, owner);

  await chooseMenuItem(page, 'Northgate Facilities', 'Sign out');

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect(owner.pullPage()).rejects.toMatchObject({ status: 401 });
});

test('an edit survives an expired session, and is saved after signing in', async ({
  page,
  owner,
}) => {
  const asset = await expireSessionDuringEdit(page, owner);

  await pressButton(page, 'Send code');
  const codeField = page.getByLabel('6-digit code');
  await codeField.waitFor();
  await codeField.fill(await readSignInCode(owner.apiUrl, owner.session.email));
  await pressDialogButton(page, 'Save');

  await expect(page.getByText('Asset saved.')).toBeVisible();
  expect(await reloadAsset(owner, asset)).toMatchObject({ brand: 'Veltrona' });
});

test('another user who signs in after an expiry sees nothing of the edit', async ({
  page,
  owner,
}) => {
  await expireSessionDuringEdit(page, owner);
  const email = generateEmail('contractor');
  const otherUser = await WorkspaceClient.signIn(owner.apiUrl, {
    email,
    workspaceName: 'Eastfield',
  });

  await setSessionCookie(page, otherUser);
  await refocusTab(page);

  await expect(page.getByRole('button', { name: 'Eastfield' })).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/Conveyor drive motor|Plant A|Edit asset/);
});

test('a viewer can browse and export, and has no edit control', async ({ page, owner }) => {
  const { inventoryId, listPath } = await createPlant(owner);
  const asset = await owner.createAsset({ inventoryId });
  await owner.createIncident({ assetId: asset.id, priority: 'high', description: 'Leaks oil' });
  await owner.setPlan('pro', 10);

  await openDashboard(
    page,
    await owner.addMember({ role: 'viewer' }),
    `${listPath}&assetId=${asset.id}`,
  );

  await expect(getPanel(page)).toContainText('Leaks oil');
  await expect(getAssetNames(page)).toHaveText([asset.name]);
  await expect(page.locator('main header').locator('a, button')).toHaveText(['Export']);
  await expect(getPanel(page).getByRole('button')).toHaveAccessibleName('Close details');
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await expect(page.getByRole('navigation')).not.toContainText(/To review|New inventory/);
});

test('a viewer who follows a link to Review is refused', async ({ page, owner }) => {
  await owner.setPlan('pro', 10);

  await openDashboard(page, await owner.addMember({ role: 'viewer' }), '/review');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('No permission');
});
