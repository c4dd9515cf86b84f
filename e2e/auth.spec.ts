import { generateEmail } from '../dev/server/signIn';
import { signIn, submitSignInCode } from './support/app';
import { expect, test } from './support/fixtures';

test('a new user signs up with an e-mailed code and names a workspace', async ({
  page,
  server,
}) => {
  await page.goto('/');

  await submitSignInCode(page, server.apiUrl, generateEmail('new'));
  await page.getByRole('textbox', { name: 'Workspace name' }).fill('Harbour Maintenance');
  await page.getByRole('button', { name: 'Create workspace' }).click();

  await expect(page.getByText('Create your first inventory.')).toBeVisible();
  await expect(page.getByText('Harbour Maintenance')).toBeVisible();
});

test('an invited user accepts and sees the shared inventory', async ({ page, owner }) => {
  const email = generateEmail('invited');
  await owner.setPlan('pro', 10);
  await owner.createInventory({ name: 'Plant A' });
  await owner.createRecord('/members', { email, role: 'editor' });
  await page.goto('/');

  await submitSignInCode(page, owner.apiUrl, email);
  await page.getByRole('button', { name: 'Accept invitation to Northgate Facilities' }).click();

  await expect(page.getByRole('button', { name: 'Plant A' })).toBeVisible();
});

test('the session survives a restart', async ({ page, owner }) => {
  await signIn(page, owner);

  await page.reload();

  await expect(page.getByText('Create your first inventory.')).toBeVisible();
});

test('after signing out, a link into the app asks for a sign-in', async ({ page, owner }) => {
  await signIn(page, owner);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Send code' }).waitFor();

  await page.goto('/settings');

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});
