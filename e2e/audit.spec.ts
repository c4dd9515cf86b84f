import { configurePreview, pressButton, signIn } from './support/app';
import { createAuditSite, scanLabel, setCurrentLocation } from './support/audits';
import { expect, test } from './support/fixtures';
import { blockApi, unblockApi } from './support/sync';
import { readSheetRows } from './support/workbook';

test('two people audit offline and get one report with what each of them saw', async ({
  page: ownerPage,
  browser,
  owner,
}) => {
  test.slow();
  await owner.setPlan('pro', 0);
  const editor = await owner.addMember({ role: 'editor' });
  const { motor, pump, press, fan, generator } = await createAuditSite(owner);
  const editorContext = await browser.newContext();
  await configurePreview(editorContext, owner.apiUrl);
  const editorPage = await editorContext.newPage();

  await test.step('the owner starts an audit of the hall offline', async () => {
    await signIn(ownerPage, owner);
    await pressButton(ownerPage, /^Plant A/);
    await blockApi(ownerPage, owner.apiUrl);
    await pressButton(ownerPage, /^Production hall/);
    await pressButton(ownerPage, 'More actions');
    await pressButton(ownerPage, 'Audit this folder');
    await pressButton(ownerPage, 'Start audit');
    await expect(ownerPage.getByText('0 of 4 seen')).toBeVisible();
  });

  await test.step('the editor joins it, and both lose their connection', async () => {
    await unblockApi(ownerPage);
    await signIn(editorPage, editor);
    await pressButton(editorPage, /^Plant A/);
    await pressButton(editorPage, /^Audit in progress/);
    await expect(editorPage.getByRole('radio', { name: '4 to find' })).toBeVisible();
    await blockApi(ownerPage, owner.apiUrl);
    await blockApi(editorPage, owner.apiUrl);
  });

  await test.step('the editor ticks off two assets, and undoes one', async () => {
    await setCurrentLocation(editorPage, 'Line 1');
    await pressButton(editorPage, `Tick off ${motor.name}`);
    await pressButton(editorPage, `Tick off ${fan.name}`);
    await expect(editorPage.getByText('2 of 4 seen')).toBeVisible();
    await pressButton(editorPage, 'Undo');
    await expect(editorPage.getByText('1 of 4 seen')).toBeVisible();
  });

  await test.step('the owner scans three assets in Line 2, and finishes', async () => {
    await setCurrentLocation(ownerPage, 'Line 2');
    await pressButton(ownerPage, 'Scan');
    for (const asset of [press, pump, generator]) await scanLabel(ownerPage, asset);
    await pressButton(ownerPage, 'Close');
    await pressButton(ownerPage, 'Finish');
    await pressButton(ownerPage, 'Finish audit');
  });

  await test.step('the editor reconnects only after the finish has been uploaded', async () => {
    await unblockApi(ownerPage);
    await expect.poll(async () => (await owner.pullPage()).audits[0].finishedAt).not.toBeNull();
    await unblockApi(editorPage);
    for (const page of [ownerPage, editorPage]) {
      await expect(page.getByText(/^3 entries arrived after/)).toBeVisible();
      await expect(page.getByRole('radio', { name: '1 missing' })).toBeVisible();
    }
  });

  await editorContext.close();
  await pressButton(ownerPage, 'Create report');
  await ownerPage.getByRole('radio', { name: 'Excel' }).click();
  const download = ownerPage.waitForEvent('download');
  await pressButton(ownerPage, 'Create report');

  const [, ...rows] = readSheetRows(await (await download).path());
  const listCells = ({ tag, name, serialNumber }) => [tag, name, serialNumber];
  const [line1, line2] = ['Production hall › Line 1', 'Production hall › Line 2'];
  const ownerScan = [line2, owner.session.email, 'Scanned'];
  const editorTick = [line1, editor.session.email, 'Ticked off', 'Received after the finish'];
  expect(rows).toEqual([
    ['Missing', ...listCells(fan), line2],
    ['Misplaced', ...listCells(pump), line1, ...ownerScan],
    ['Unexpected', ...listCells(generator), ...ownerScan],
    ['Found', ...listCells(motor), line1, ...editorTick],
    ['Found', ...listCells(press), line2, ...ownerScan],
  ]);
});
