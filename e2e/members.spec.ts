import type { Page } from '@playwright/test';

import { drawEquipment } from '../dev/demo/drawEquipment';
import { generateEmail, readMail } from '../dev/server/signIn';
import { WorkspaceClient } from '../dev/server/WorkspaceClient';
import { pressButton, signIn } from './support/app';
import { expect, test } from './support/fixtures';

const WRITE_CONTROL_NAME =
  /^(add|analyse|asset types|capture|change|create|delete|duplicate|edit|invite|members|move|new|print|reanalyse|recently deleted|reopen|replace|report|resolve|restore|review|start|to review)\b/i;

async function arrangeViewer(owner: WorkspaceClient) {
  await owner.setPlan('pro', 10);
  const { id: inventoryId } = await owner.createInventory();
  await owner.createFolder({ inventoryId, name: 'Production hall' });
  const equipment = await drawEquipment('motor', '#2f6f9f');
  const asset = await owner.setPhotos(await owner.createAsset({ inventoryId }), { equipment });
  return { asset, viewer: await owner.addMember({ role: 'viewer' }) };
}

async function expectReadOnlyScreen(page: Page, loadedText: string) {
  await page.getByText(loadedText).filter({ visible: true }).first().waitFor();
  const writeControls = page
    .getByRole('button', { name: WRITE_CONTROL_NAME })
    .or(page.getByRole('tab', { name: WRITE_CONTROL_NAME }))
    .or(page.getByRole('switch'));
  await expect(writeControls).toHaveText([]);
}

test('a viewer has no edit, delete or capture control, and a direct write is refused', async ({
  page,
  owner,
}) => {
  const { asset, viewer } = await arrangeViewer(owner);

  await signIn(page, viewer);
  await expectReadOnlyScreen(page, 'Plant A');
  await pressButton(page, /^Plant A/);
  await expectReadOnlyScreen(page, asset.name);
  await pressButton(page, /^Conveyor drive motor/);
  await expectReadOnlyScreen(page, 'History');

  await expect(viewer.updateAsset(asset, { name: 'Changed' })).rejects.toMatchObject({
    status: 403,
  });
});

test('no link gives a viewer a control that changes anything', async ({ page, owner }) => {
  const { asset, viewer } = await arrangeViewer(owner);
  const description = 'Oil leak';
  const incident = await owner.createIncident({ assetId: asset.id, priority: 'high', description });
  await signIn(page, viewer);
  await page.getByText('Plant A').waitFor();

  for (const [path, loadedText] of Object.entries({
    '/incidents': description,
    [`/incident/${incident.id}`]: description,
    [`/asset/${asset.id}/label`]: asset.tag,
    [`/asset/${asset.id}/edit`]: 'You have read access',
    '/settings': 'Viewer',
  })) {
    await page.goto(path);

    await expectReadOnlyScreen(page, loadedText);
  }
});

test('an owner upgrades, invites a customer to one inventory and revokes them', async ({
  page,
  owner,
}) => {
  const email = generateEmail('customer');
  const inventory = await owner.createInventory();
  await owner.createInventory({ name: 'Plant B' });
  await signIn(page, owner);
  await pressButton(page, /^Plant A/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Members');

  await pressButton(page, 'See plans');
  await pressButton(page, 'Upgrade to Pro');
  await pressButton(page, 'Pay');
  await expect(page.getByText('2 of 25 used')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'Invite member');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await pressButton(page, 'Send invitation');
  await expect
    .poll(() => readMail(owner.apiUrl, email))
    .toMatchObject([{ subject: 'Join Northgate Facilities on Platemark' }]);

  const { workspaceId } = owner.session;
  const customer = await WorkspaceClient.signIn(owner.apiUrl, { email, workspaceId });
  expect((await customer.pullPage()).inventories).toEqual([inventory]);
  await expect(page.getByText('Invited', { exact: true })).toBeHidden();

  await page.getByRole('button', { name: email }).click();
  await pressButton(page, 'Revoke access');
  await page
    .getByRole('dialog', { name: 'Revoke access?' })
    .getByRole('button', { name: 'Revoke access' })
    .click();
  await expect(page.getByText('Access revoked.')).toBeVisible();
  await expect(customer.pullPage()).rejects.toMatchObject({ status: 403 });
});

test('an inventory arrives on a signed-in phone when granted, and leaves when revoked', async ({
  page,
  owner,
}) => {
  await owner.setPlan('pro', 10);
  const { id: inventoryId } = await owner.createInventory();
  await owner.createAsset({ inventoryId });
  const viewer = await owner.addMember({ role: 'viewer', inventoryIds: [] });
  async function setInventoryIds(inventoryIds: string[]) {
    const { currentMember } = await viewer.pullPage();
    await owner.http.put(`/members/${currentMember.id}`, { ...currentMember, inventoryIds });
  }
  const row = page.getByRole('button', { name: /^Plant A/ });
  await signIn(page, viewer);
  await page.getByText('Northgate Facilities').waitFor();

  await setInventoryIds([inventoryId]);
  await expect(row).toContainText('1 asset');

  await setInventoryIds([]);
  await expect(row).toBeHidden();
});

test('a user accepts an invitation, leaves that workspace and deletes their account', async ({
  page,
  owner,
}) => {
  await owner.setPlan('pro', 10);
  await owner.createInventory();
  const email = generateEmail('guest');
  const guest = await WorkspaceClient.signIn(owner.apiUrl, {
    email,
    workspaceName: 'Harbour Foods',
  });
  await owner.createRecord('/members', { email, role: 'editor' });
  await signIn(page, guest);

  await pressButton(page, 'View invitation');
  await pressButton(page, 'Accept invitation to Northgate Facilities');
  await expect(page.getByRole('button', { name: /^Plant A/ })).toBeVisible();

  await pressButton(page, 'Settings');
  await pressButton(page, /^Account/);
  await pressButton(page, 'Leave workspace');
  await page.getByRole('dialog').getByRole('button', { name: 'Leave workspace' }).click();
  await expect(page.getByText('Create your first inventory.')).toBeVisible();

  await pressButton(page, 'Settings');
  await pressButton(page, /^Account/);
  await pressButton(page, 'Delete account');
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Delete for good');
  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect(guest.pullPage()).rejects.toMatchObject({ status: 401 });
});
