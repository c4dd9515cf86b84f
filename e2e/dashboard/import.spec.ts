import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect, expectAccessible, openDashboard, test } from '../support/dashboard';
import {
  chooseFile,
  dropFile,
  finishImport,
  getCommitButton,
  openUploadPage,
  overrideImport,
  uploadCsv,
} from '../support/import';
import { readSheetRows } from '../support/workbook';

const PLAIN_LINES = ['Tag,Name,Brand', 'A-1,Feed pump,Grundfos', 'A-2,Exhaust fan,Systemair'];

const LINES_WITH_ONE_INVALID_ROW = [
  'Tag,Name,Purchase cost',
  'A-1,Feed pump,120',
  'A-2,Exhaust fan,',
  'A-3,Boiler,ask the supplier',
  'A-4,Chiller,900',
  'A-5,Lathe,75',
];

function getCount(page: Page, name: string) {
  return page.getByRole('region', { name }).getByRole('strong');
}

test.describe('upload', () => {
  test('an editor imports a register from the asset table', async ({ page, owner }) => {
    const inventory = await owner.createInventory();
    await openDashboard(page, owner, `/assets?inventoryId=${inventory.id}`);

    await page.getByRole('link', { name: 'Import' }).first().click();
    await uploadCsv(page, PLAIN_LINES);
    await finishImport(page);
    await page.getByRole('link', { name: 'Open inventory' }).click();

    await expect(page.getByRole('row', { name: 'Feed pump' })).toContainText('A-1');
    await expect(page.getByRole('row', { name: 'Exhaust fan' })).toContainText('A-2');
  });

  test('a dropped file opens its preview', async ({ page, owner }) => {
    await openUploadPage(page, owner);

    await dropFile(page, PLAIN_LINES.join('\n'));

    await expect(getCommitButton(page)).toHaveText('Import 2 rows');
  });

  test('a file past the size limit is refused without a request', async ({ page, owner }) => {
    await openUploadPage(page, owner);
    await page.context().setOffline(true);

    await dropFile(page, 'x', 60 * 1024 * 1024 + 1);

    await expect(page.getByText('The file is larger than 60 MB')).toBeVisible();
  });

  test('an unreadable file shows the reason from the server', async ({ page, owner }) => {
    await openUploadPage(page, owner);

    await chooseFile(page, 'register.pdf', Buffer.from('%PDF-1.7'));

    await expect(page.getByRole('alert')).toContainText('Save it as CSV');
  });

  test('a viewer is offered no import', async ({ page, owner }) => {
    await owner.setPlan('pro', 0);
    const inventory = await owner.createInventory();
    const viewer = await owner.addMember({ role: 'viewer' });

    await openDashboard(page, viewer, `/assets?inventoryId=${inventory.id}`);
    await expect(page.getByRole('link', { name: 'Import' })).toBeHidden();

    await openDashboard(page, viewer, `/import?inventoryId=${inventory.id}`);
    await expect(page.getByText('This page is for editors')).toBeVisible();
  });
});

test.describe('questions', () => {
  test('one unambiguous date settles the order of its column', async ({ page, owner }) => {
    await openUploadPage(page, owner);

    await uploadCsv(page, [
      'Name,Purchase date',
      'Boiler,31/12/2023',
      'Fan,03/04/2023',
      'Pump,N/A',
    ]);
    await finishImport(page);

    const { assets } = await owner.pullPage();
    const fields = Object.fromEntries(assets.map(({ name, customFields }) => [name, customFields]));
    expect(fields).toEqual({
      Boiler: { purchaseDate: '2023-12-31' },
      Fan: { purchaseDate: '2023-04-03' },
      Pump: {},
    });
  });

  test('an ambiguous date order must be answered', async ({ page, owner }) => {
    await openUploadPage(page, owner);
    await uploadCsv(page, ['Name,Purchase date', 'Fan,03/04/2023']);
    await expect(getCommitButton(page)).toBeDisabled();

    await page.getByRole('radio', { name: '4 March 2023' }).check();
    await finishImport(page);

    const { assets } = await owner.pullPage();
    expect(assets).toMatchObject([{ customFields: { purchaseDate: '2023-03-04' } }]);
  });

  test('the answer about a decimal mark can be changed', async ({ page, owner }) => {
    await openUploadPage(page, owner);
    await uploadCsv(page, ['Name;Purchase cost', 'Fan;1,250']);
    await page.getByRole('radio', { name: 'Decimal comma' }).check();
    await expect(getCommitButton(page)).toBeEnabled();

    await page.getByRole('radio', { name: 'Decimal point' }).check();
    await finishImport(page);

    const { assets } = await owner.pullPage();
    expect(assets).toMatchObject([{ customFields: { purchaseCost: 1250 } }]);
  });

  test('an uncertain encoding is chosen by its sample cells', async ({ page, owner }) => {
    const asciiLines = Array.from({ length: 499 }, (_, index) => `A-${index},Pump ${index}`);
    await openUploadPage(page, owner);
    await uploadCsv(page, ['Tag,Name', ...asciiLines, 'B-1,Coin sorter £2'], 'latin1');
    const question = page.getByRole('group', { name: 'encoding is uncertain' });
    await expect(getCommitButton(page)).toBeDisabled();

    await question.getByRole('radio', { name: 'Western European Coin sorter £2' }).check();
    await finishImport(page);

    const { data } = await owner.http.get('/assets', { params: { query: 'sorter' } });
    expect(data.items).toMatchObject([{ name: 'Coin sorter £2' }]);
  });
});

test.describe('result', () => {
  test('the counts account for every row', async ({ page, owner }) => {
    const inventoryId = await openUploadPage(page, owner);
    await owner.createAsset({ inventoryId, tag: 'A-1', name: 'Feed pump' });
    await owner.createAsset({ inventoryId, tag: 'A-2', name: 'Exhaust fan' });

    await uploadCsv(page, LINES_WITH_ONE_INVALID_ROW);
    await finishImport(page);

    await expect(getCount(page, 'Created')).toHaveText('2');
    await expect(getCount(page, 'Updated')).toHaveText('1');
    await expect(getCount(page, 'Skipped')).toHaveText('1');
    await expect(getCount(page, 'Rejected')).toHaveText('1');
  });

  test('a rejected row is listed and downloads with its reason', async ({ page, owner }) => {
    await openUploadPage(page, owner);
    await uploadCsv(page, LINES_WITH_ONE_INVALID_ROW);
    await finishImport(page);

    const download = page.waitForEvent('download');
    await page.getByRole('link', { name: 'Download rejected rows' }).click();

    const reason = /“ask the supplier” cannot be read as a number/;
    await expect(page.getByRole('cell')).toHaveText(['4', 'Purchase cost', reason]);
    const [, ...rows] = readSheetRows(await (await download).path());
    expect(rows).toEqual([expect.arrayContaining(['Boiler', expect.stringMatching(reason)])]);
  });

  test('a repeated tag is listed as a warning', async ({ page, owner }) => {
    await openUploadPage(page, owner);

    await uploadCsv(page, [...PLAIN_LINES, 'A-1,Boiler,Viessmann']);
    await finishImport(page);

    await expect(page.getByRole('heading', { name: 'Warnings 1' })).toBeVisible();
    await expect(page.getByRole('table', { name: 'Warnings' })).toContainText('A-1');
  });

  test('progress shows after a reload and ends in the result', async ({ page, owner }) => {
    await openUploadPage(page, owner);
    await uploadCsv(page, PLAIN_LINES);
    await finishImport(page);
    await overrideImport(page, { status: 'running', processedCount: 1 });

    await page.reload();
    await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '50');
    await page.unrouteAll({ behavior: 'wait' });

    await expect(page.getByRole('heading', { name: 'Import finished' })).toBeVisible();
  });

  test('a stopped import can be continued', async ({ page, owner }) => {
    await openUploadPage(page, owner);
    await uploadCsv(page, PLAIN_LINES);
    await overrideImport(page, { status: 'failed', failureReason: 'server_error' });
    await page.reload();

    const response = page.waitForResponse('**/imports/*/resume');
    await page.getByRole('button', { name: 'Continue import' }).click();

    expect((await response).status()).toBe(202);
    await page.unrouteAll({ behavior: 'wait' });
  });

  test('an unknown import says how long imports are kept', async ({ page, owner }) => {
    await openDashboard(page, owner, `/import/${randomUUID()}`);

    await expect(page.getByText('Imports are kept for 7 days')).toBeVisible();
  });
});

test('every step passes axe in light and dark', async ({ page, owner }) => {
  await openUploadPage(page, owner);
  await uploadCsv(page, [...LINES_WITH_ONE_INVALID_ROW, 'A-6,Lüfter,40'], 'latin1');
  await expectAccessible(page);

  await page.getByRole('radio').first().check();
  await page.getByRole('button', { name: 'Options for “Purchase cost”' }).click();
  await expectAccessible(page);

  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'First assets' }).click();
  await expectAccessible(page);

  await finishImport(page);
  await page.getByRole('table', { name: 'Rejected rows' }).waitFor();
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Import another file' }).click();
  await page.getByRole('table', { name: 'Recent imports' }).waitFor();
  await expectAccessible(page);
});
