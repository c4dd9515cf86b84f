import { type BrowserContext, expect, type Page } from '@playwright/test';

import { readSignInCode } from '../../dev/server/signIn';
import type { WorkspaceClient } from '../../dev/server/WorkspaceClient';
import { installCanvasCamera } from './camera';

export async function configurePreview(context: BrowserContext, apiUrl: string) {
  await context.addInitScript((url) => localStorage.setItem('platemark.dev.apiUrl', url), apiUrl);
  await context.addInitScript(installCanvasCamera);
}

export async function submitSignInCode(page: Page, apiUrl: string, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: 'code' });
  await codeField.waitFor();
  await codeField.fill(await readSignInCode(apiUrl, email));
}

/** Signs in as the user of `client`, and ends on Inventories. */
export async function signIn(page: Page, client: WorkspaceClient) {
  await page.goto('/');
  await submitSignInCode(page, client.apiUrl, client.session.email);
  await expect(page.getByRole('heading', { name: 'Inventories', exact: true })).toBeVisible();
}

/** A string must be the whole accessible name. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}
