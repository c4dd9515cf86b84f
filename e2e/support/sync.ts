import type { SyncPage } from '@platemark/core/api/sync';
import type { Page } from '@playwright/test';

/** Drops every API request while the device still reports a network. Pages can still be loaded. */
export async function blockApi(page: Page, apiUrl: string) {
  await page.route(`${apiUrl}/**`, (route) => route.abort());
}

export async function unblockApi(page: Page) {
  await page.unrouteAll();
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
}

/** Shows the app a server state that a test cannot arrange or that would not last. */
export async function rewriteSyncPages(
  page: Page,
  apiUrl: string,
  rewritePage: (syncPage: SyncPage) => SyncPage,
) {
  await page.route(
    ({ href }) => href.startsWith(`${apiUrl}/sync`),
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: rewritePage(await response.json()) });
    },
  );
}

/** Fills text fields, by label, in the asset's form and saves it. */
export async function editAssetFields(page: Page, assetId: string, texts: Record<string, string>) {
  await page.goto(`/asset/${assetId}/edit`);
  for (const [name, text] of Object.entries(texts)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.waitForURL(({ pathname }) => !pathname.endsWith('/edit'));
}
