import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { WorkspaceClient } from '../../dev/server/WorkspaceClient';
import { test as base } from './fixtures';

export { expect };

export const DASHBOARD_VIEWPORT = { width: 1440, height: 900 };

export const test = base.extend({ viewport: DASHBOARD_VIEWPORT });

export async function setSessionCookie(page: Page, { apiUrl, session }: WorkspaceClient) {
  await page
    .context()
    .addCookies([{ name: 'platemark_session', value: session.token, url: apiUrl }]);
}

/** Signals that the user has returned to the tab, which makes the dashboard check its session. */
export async function refocusTab(page: Page) {
  await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
}

export async function expireSession(page: Page) {
  await page.context().clearCookies();
  await refocusTab(page);
  await page.getByRole('dialog', { name: 'Sign in again' }).waitFor();
}

/** Opens `path` of the dashboard that the server serves, in the session of `client`. */
export async function openDashboard(page: Page, client: WorkspaceClient, path = '/') {
  await setSessionCookie(page, client);
  await page.goto(`${client.apiUrl}/dashboard${path}`);
  await page.getByRole('heading', { level: 1 }).waitFor();
}

export function getPanel(page: Page) {
  return page.getByRole('complementary', { name: 'Asset details' });
}

/** The names in the asset table, from top to bottom. */
export function getAssetNames(page: Page) {
  return page.getByRole('rowheader');
}

/** Presses a button of the topmost dialog. */
export function pressDialogButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export async function chooseMenuItem(page: Page, menuName: string, itemName: string) {
  await page.getByRole('button', { name: menuName, exact: true }).click();
  await page.getByRole('menu').getByText(itemName, { exact: true }).click();
}

/** Opens the asset's form and fills text fields by label, without saving. */
export async function fillAssetForm(
  page: Page,
  client: WorkspaceClient,
  assetId: string,
  texts: Record<string, string>,
) {
  await openDashboard(page, client, `/assets?assetId=${assetId}`);
  await getPanel(page).getByRole('button', { name: 'Edit' }).click();
  for (const [name, text] of Object.entries(texts)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

/** Runs every axe rule in light, and in dark the rules that depend on colour. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // Legacy mode analyses within the page instead of opening a second one.
    const axe = new AxeBuilder({ page }).setLegacyMode();
    const { violations } = await (
      colorScheme === 'dark' ? axe.withRules(['color-contrast', 'link-in-text-block']) : axe
    ).analyze();
    const summaries = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html}`),
    );
    expect.soft(summaries, `axe violations in ${colorScheme}`).toEqual([]);
  }
}
