import { drawEquipment } from '../../dev/demo/drawEquipment';
import { generateEmail } from '../../dev/server/signIn';
import { WorkspaceClient } from '../../dev/server/WorkspaceClient';
import { pressButton, signIn } from '../support/app';
import { takeAppScreenshots } from '../support/appScreenshots';
import { test } from '../support/fixtures';

test('Members and their forms', async ({ page, owner }) => {
  const { id } = await owner.createInventory({ clientLabel: 'Harbour Foods' });
  await owner.createInventory({ name: 'Head office', siteKind: 'office' });
  await signIn(page, owner);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Members/);
  await takeAppScreenshots(page, 'members-free-plan');

  await owner.setPlan('pro', 10);
  await owner.addMember({ role: 'editor' });
  const email = 'maintenance@harbour-foods.example';
  await owner.createRecord('/members', { email, role: 'viewer', inventoryIds: [id] });
  await page.getByText(email).waitFor();
  await takeAppScreenshots(page, 'members');

  await page.getByText(email).click();
  await takeAppScreenshots(page, 'members-menu');

  await pressButton(page, 'Change access');
  await takeAppScreenshots(page, 'members-change-access');

  await pressButton(page, 'Close');
  await pressButton(page, 'Invite member');
  await takeAppScreenshots(page, 'members-invite');
});

test('Plan and credits', async ({ page, owner }) => {
  const { id: inventoryId } = await owner.createInventory();
  const equipment = await drawEquipment('motor', '#2f6f9f');
  const asset = await owner.setPhotos(await owner.createAsset({ inventoryId }), { equipment });
  await owner.requestAnalysis(asset.id);
  await signIn(page, owner);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Plan and credits/);
  await page.getByText('€4.99').waitFor();
  await takeAppScreenshots(page, 'plan');

  await pressButton(page, /^Buy 250 credits/);
  await pressButton(page, 'Leave pending');
  await takeAppScreenshots(page, 'plan-pending');

  await pressButton(page, 'Done');
  await pressButton(page, 'Restore purchases');
  await pressButton(page, 'Upgrade to Pro');
  await pressButton(page, 'Pay');
  await page.getByText('Pro plan').waitFor();
  await pressButton(page, 'Credit history');
  await page.getByText('Welcome credits').waitFor();
  await takeAppScreenshots(page, 'plan-credit-history');

  await page.evaluate(() => localStorage.setItem('platemark.dev.billing', 'none'));
  await page.goto('/settings/plan');
  await page.getByText('Contact provider').waitFor();
  await takeAppScreenshots(page, 'plan-contact');
});

test('Workspaces, Account and the crash screen', async ({ page, owner }) => {
  const options = { email: generateEmail('owner'), workspaceName: 'Harbour Foods' };
  const inviter = await WorkspaceClient.signIn(owner.apiUrl, options);
  await inviter.setPlan('pro', 10);
  await inviter.createRecord('/members', { email: owner.session.email, role: 'editor' });
  await owner.createAsset({ inventoryId: (await owner.createInventory()).id });
  await signIn(page, owner);
  await pressButton(page, 'Settings');
  await page.getByRole('button', { name: 'View invitation' }).waitFor();
  await takeAppScreenshots(page, 'account-invitation');

  await pressButton(page, 'View invitation');
  await page.getByText('Decline').waitFor();
  await takeAppScreenshots(page, 'account-workspaces');

  await pressButton(page, 'Back');
  await pressButton(page, /^Account/);
  await takeAppScreenshots(page, 'account');

  await pressButton(page, /^Currency/);
  await takeAppScreenshots(page, 'account-edit-workspace');

  await pressButton(page, 'Save');
  await pressButton(page, 'Delete account');
  await page.getByRole('checkbox').waitFor();
  await takeAppScreenshots(page, 'account-delete');

  await page.addInitScript(() => {
    const openDatabase = indexedDB.open.bind(indexedDB);
    indexedDB.open = (name, version) => {
      if (name.startsWith('workspace-')) throw new Error(`database ${name} is unreadable`);
      return openDatabase(name, version);
    };
  });
  await page.reload();
  await page.getByText('Something went wrong').waitFor();
  // Metro's development overlay would cover the screen.
  await page.addStyleTag({ content: 'body > :not(#root) { visibility: hidden !important }' });
  await takeAppScreenshots(page, 'crash');
});
