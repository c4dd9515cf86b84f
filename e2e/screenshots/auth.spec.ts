import { generateEmail, readSignInCode } from '../../dev/server/signIn';
import { takeAppScreenshots } from '../support/appScreenshots';
import { test } from '../support/fixtures';

test('Sign in', async ({ page, owner }) => {
  const email = generateEmail('invited');
  await owner.setPlan('pro', 10);
  await owner.createRecord('/members', { email, role: 'editor' });

  await page.goto('/');
  await page.getByRole('button', { name: 'Send code' }).waitFor();
  await takeAppScreenshots(page, 'sign-in-email');

  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.fill('408');
  await takeAppScreenshots(page, 'sign-in-code');

  await codeField.fill('408125');
  await page.getByRole('alert').waitFor();
  await takeAppScreenshots(page, 'sign-in-wrong-code');

  await codeField.fill(await readSignInCode(owner.apiUrl, email));
  await page.getByText('You are invited').waitFor();
  await takeAppScreenshots(page, 'sign-in-invitation');

  await page.getByRole('button', { name: 'Create my own workspace' }).click();
  await takeAppScreenshots(page, 'sign-in-workspace');
});
