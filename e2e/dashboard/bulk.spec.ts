import type { Page } from '@playwright/test';

import type { WorkspaceClient } from '../../dev/server/WorkspaceClient';
import { pressButton } from '../support/app';
import {
  expect,
  getAssetNames,
  openDashboard,
  pressDialogButton,
  test,
} from '../support/dashboard';
import { createPlant, reloadAsset } from './arrange';

async function selectTwoAssets(page: Page, owner: WorkspaceClient) {
  const { inventoryId, listPath } = await createPlant(owner);
  const pump = await owner.createAsset({ inventoryId, name: 'Pump' });
  const mixer = await owner.createAsset({ inventoryId, name: 'Mixer' });
  await openDashboard(page, owner, listPath);
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await page.getByText('2 selected').waitFor();
  return { pump, mixer };
}

test('selected assets move to a location', async ({ page, owner }) => {
  await selectTwoAssets(page, owner);

  await pressButton(page, 'Move');
  await pressDialogButton(page, 'Line 1');
  await pressDialogButton(page, 'Move');

  await expect(page.getByRole('cell', { name: 'Line 1' })).toHaveCount(2);
});

test('a bulk change keeps a colleague’s edit of another field', async ({ page, owner }) => {
  const { pump } = await selectTwoAssets(page, owner);
  await pressButton(page, 'Set condition');
  await page.getByRole('radio', { name: 'Poor' }).check();
  await owner.updateAsset(pump, { brand: 'Veltrona' });

  await pressDialogButton(page, 'Set condition');

  await page.getByText('Condition set to Poor.').waitFor();
  expect(await reloadAsset(owner, pump)).toMatchObject({ brand: 'Veltrona', condition: 'poor' });
});

test('a bulk delete skips and names an asset that a colleague changed', async ({ page, owner }) => {
  const { pump } = await selectTwoAssets(page, owner);
  await pressButton(page, 'Delete');
  await page.getByRole('dialog').waitFor();
  await owner.updateAsset(pump, { brand: 'Veltrona' });

  await pressDialogButton(page, 'Delete 2 assets');

  await expect(page.getByRole('dialog')).toContainText(/1 of 2 assets done.*Pump/);
  await pressDialogButton(page, 'Done');
  await expect(getAssetNames(page)).toHaveText(['Pump']);
});

test('Undo restores deleted assets', async ({ page, owner }) => {
  await selectTwoAssets(page, owner);
  await pressButton(page, 'Delete');
  await pressDialogButton(page, 'Delete 2 assets');
  await page.getByText('No assets here yet').waitFor();

  await pressButton(page, 'Undo');

  await expect(getAssetNames(page)).toHaveText(['Mixer', 'Pump']);
});

test('a search clears the selection', async ({ page, owner }) => {
  await selectTwoAssets(page, owner);

  await page.getByRole('searchbox').fill('pump');

  await expect(getAssetNames(page)).toHaveText(['Pump']);
  await expect(page.getByRole('group', { name: 'Selected assets' })).toBeHidden();
});

test('printing labels sends a sheet with each selected tag to the print window', async ({
  page,
  owner,
}) => {
  const printedTexts: string[] = [];
  await page.exposeFunction('recordPrint', (text: string) => printedTexts.push(text));
  await page.addInitScript(
    'window.print = () => window.top.recordPrint(document.body.textContent)',
  );
  const { pump, mixer } = await selectTwoAssets(page, owner);

  await pressButton(page, 'Print labels');
  await pressDialogButton(page, 'Print');

  await expect
    .poll(() => printedTexts)
    .toEqual([expect.stringMatching(new RegExp(`${mixer.tag}.*${pump.tag}`, 's'))]);
});
