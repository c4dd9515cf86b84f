import { createExport, getExportFilePath, waitForExport } from '@platemark/core/api/exports';

import { expect, pressDialogButton, test } from '../support/dashboard';
import {
  chooseFile,
  finishImport,
  getCommitButton,
  getTargetSelect,
  openUploadPage,
  uploadCsv,
} from '../support/import';

const LINES = ['Tag,Name,Supplier', 'A-1,Feed pump,Grundfos'];

test('a column imports into the target that the user chooses', async ({ page, owner }) => {
  await openUploadPage(page, owner);
  await uploadCsv(page, LINES);

  await getTargetSelect(page, 'Supplier').selectOption('Brand');
  await finishImport(page);

  expect((await owner.pullPage()).assets).toMatchObject([{ brand: 'Grundfos' }]);
});

test('two columns with one target block the import until one changes', async ({ page, owner }) => {
  await openUploadPage(page, owner);
  await uploadCsv(page, LINES);

  await getTargetSelect(page, 'Supplier').selectOption('Name');
  await expect(getTargetSelect(page, 'Supplier')).toHaveAccessibleDescription(
    '“Name” and “Supplier” go to the same field.',
  );
  await expect(getCommitButton(page)).toBeHidden();

  await getTargetSelect(page, 'Name').selectOption('Don’t import');
  await expect(getCommitButton(page)).toBeEnabled();
});

test('an unknown condition word takes the meaning that the user gives it', async ({
  page,
  owner,
}) => {
  await openUploadPage(page, owner);
  await uploadCsv(page, ['Name,Survey result', 'Feed pump,Amber']);

  await getTargetSelect(page, 'Survey result').selectOption('Condition');
  await page.getByRole('button', { name: 'Options for “Survey result”' }).click();
  await page.getByRole('combobox', { name: '“Amber” means' }).selectOption('Fair');
  await pressDialogButton(page, 'Apply');
  await finishImport(page);

  expect((await owner.pullPage()).assets).toMatchObject([{ condition: 'fair' }]);
});

test('folder columns nest in the order that the user gives them', async ({ page, owner }) => {
  await openUploadPage(page, owner);
  await uploadCsv(page, ['Name,Building,Floor,Room', 'Feed pump,Hall,Basement,Store']);

  await page.getByRole('button', { name: 'Options for “Floor”' }).click();
  await page.getByRole('combobox', { name: 'Folder level' }).selectOption('Level 1');
  await pressDialogButton(page, 'Apply');

  await page.getByRole('button', { name: 'First assets' }).click();
  await expect(page.getByRole('cell', { name: 'Basement › Hall' })).toBeVisible();
});

test('without a header row the first row is data', async ({ page, owner }) => {
  await openUploadPage(page, owner);
  await uploadCsv(page, LINES);

  await page.getByRole('combobox', { name: 'Header row' }).selectOption('No header row');

  await expect(getCommitButton(page)).toHaveText('Import 2 rows');
});

test('another separator gives other columns', async ({ page, owner }) => {
  await openUploadPage(page, owner);
  await uploadCsv(page, LINES);

  await page.getByRole('combobox', { name: 'Separator' }).selectOption('Semicolon');

  await expect(page.getByRole('rowheader')).toContainText(['Tag,Name,Supplier']);
});

test('another encoding keeps the mapping', async ({ page, owner }) => {
  await openUploadPage(page, owner);
  await uploadCsv(page, ['Name,Supplier', 'Fan,Müller'], 'latin1');
  await getTargetSelect(page, 'Supplier').selectOption('Brand');

  await page.getByRole('combobox', { name: 'Encoding' }).selectOption('Western European');
  await finishImport(page);

  expect((await owner.pullPage()).assets).toMatchObject([{ brand: 'Müller' }]);
});

test('choosing a sheet without rows says so', async ({ page, owner }) => {
  const inventoryId = await openUploadPage(page, owner);
  await owner.createAsset({ inventoryId });
  const job = await createExport(owner.http, { inventoryId, format: 'xlsx', includePhotos: false });
  await waitForExport(owner.http, job.id);
  const { data } = await owner.http.get(getExportFilePath(job.id), { responseType: 'arraybuffer' });
  await chooseFile(page, 'export.xlsx', data);
  await expect(getTargetSelect(page, 'Serial number')).toBeVisible();

  await page.getByRole('combobox', { name: 'Sheet' }).selectOption('Incidents');

  await expect(page.getByRole('heading', { name: 'No rows to import' })).toBeVisible();
  await expect(getCommitButton(page)).toBeDisabled();
});

test('a choice made without a connection is kept for the retry', async ({ page, owner }) => {
  await openUploadPage(page, owner);
  await uploadCsv(page, LINES);
  await page.route('**/imports/*/preview', (route) => route.abort(), { times: 1 });
  await getTargetSelect(page, 'Supplier').selectOption('Brand');

  await page.getByRole('button', { name: 'Try again' }).click();
  await finishImport(page);

  expect((await owner.pullPage()).assets).toMatchObject([{ brand: 'Grundfos' }]);
});

test('a reload shows the preview without a second upload', async ({ page, owner }) => {
  await openUploadPage(page, owner);
  await uploadCsv(page, LINES);

  await page.reload();

  await expect(getCommitButton(page)).toHaveText('Import 1 row');
});

test('leaving a changed preview asks first', async ({ page, owner }) => {
  await openUploadPage(page, owner);
  await uploadCsv(page, LINES);
  await getTargetSelect(page, 'Supplier').selectOption('Brand');

  await page.getByRole('link', { name: 'Choose another file' }).click();

  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
});
