import { signIn } from './support/app';
import { expect, test } from './support/fixtures';
import { readSheetRows } from './support/workbook';

test('an Excel export of 10 assets has 10 rows with the custom columns of their type', async ({
  page,
  owner,
}) => {
  const { id: inventoryId } = await owner.createInventory({ name: 'Plant A' });
  for (let index = 0; index < 10; index += 1) {
    await owner.createAsset({ inventoryId, customFields: { voltage: '400 V', power: '5.5 kW' } });
  }
  await signIn(page, owner);
  await page.getByRole('button', { name: 'Plant A' }).click();
  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('radio', { name: 'Excel' }).click();

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Create report' }).click();
  const download = await downloadEvent;

  const [headers, ...rows] = readSheetRows(await download.path());
  expect(download.suggestedFilename()).toMatch(/^Plant A [\d-]+\.xlsx$/);
  expect(headers).toEqual(expect.arrayContaining(['Voltage', 'Power']));
  expect(rows).toEqual(Array(10).fill(expect.arrayContaining(['400 V', '5.5 kW'])));
});
