import { expect, type Page } from '@playwright/test';

import type { WorkspaceClient } from '../../dev/server/WorkspaceClient';
import { openDashboard } from './dashboard';

/** Opens the upload page of a new inventory, and returns the inventory's id. */
export async function openUploadPage(page: Page, client: WorkspaceClient) {
  const inventory = await client.createInventory();
  await openDashboard(page, client, `/import?inventoryId=${inventory.id}`);
  return inventory.id;
}

export async function chooseFile(page: Page, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

export async function uploadCsv(page: Page, lines: string[], encoding: BufferEncoding = 'utf8') {
  await chooseFile(page, 'register.csv', Buffer.from(lines.join('\r\n'), encoding));
  await expect(page.getByRole('heading', { name: 'Check the import' })).toBeVisible();
}

/** Drops a file that holds `text`, `repeatCount` times. */
export async function dropFile(page: Page, text: string, repeatCount = 1) {
  const dataTransfer = await page.evaluateHandle(
    (file) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([file.text.repeat(file.repeatCount)], 'register.csv'));
      return transfer;
    },
    { text, repeatCount },
  );
  await page.getByText('Drop a spreadsheet here').dispatchEvent('drop', { dataTransfer });
}

export function getCommitButton(page: Page) {
  return page.getByRole('button', { name: /^Import [\d,]+ rows?$/ });
}

export function getTargetSelect(page: Page, columnName: string) {
  return page.getByRole('combobox', { name: `Import “${columnName}” as` });
}

export async function finishImport(page: Page) {
  await getCommitButton(page).click();
  await page.getByRole('heading', { name: 'Import finished' }).waitFor({ timeout: 120_000 });
}

/** Changes the import in each `GET /imports/:id` response, to hold a state that is short or rare. */
export async function overrideImport(page: Page, changes: object) {
  await page.route('**/imports/*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...changes } });
  });
}
