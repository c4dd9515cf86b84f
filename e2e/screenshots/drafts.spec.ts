import type { Page } from '@playwright/test';

import { drawEquipment } from '../../dev/demo/drawEquipment';
import { drawNameplate } from '../../dev/demo/drawNameplate';
import { pressButton, signIn } from '../support/app';
import { takeAppScreenshots } from '../support/appScreenshots';
import { addLibraryPhoto, getCamera, PUMP_NAMEPLATE, takePhoto } from '../support/capture';
import { test } from '../support/fixtures';

/** A form shows its input at once, while the photo is encoded and the draft is written. */
const STORAGE_DELAY_MS = 3_000;

async function restartApp(page: Page, url: string) {
  await page.waitForTimeout(STORAGE_DELAY_MS);
  await page.goto(url);
}

test('forms that a restart interrupted', async ({ page, owner }) => {
  const { id: inventoryId } = await owner.createInventory();
  const name = 'Cooling water circulation pump, east roof plant room';
  const asset = await owner.createAsset({ inventoryId, name });
  await owner.setPhotos(asset, { nameplate: await drawNameplate(PUMP_NAMEPLATE) });
  await owner.requestAnalysis(asset.id);
  await signIn(page, owner);

  await page.goto(`/asset/${asset.id}/edit`);
  await page.getByRole('textbox', { name: 'Brand', exact: true }).fill('Veltrona');
  await addLibraryPhoto(page, 'Equipment', await drawEquipment('pump', '#2f6f9f'));
  await restartApp(page, `/asset/${asset.id}/report`);
  await page.getByRole('textbox', { name: 'What is wrong?' }).fill('The shaft seal leaks.');
  await restartApp(page, page.url());
  await page.getByRole('button', { name: 'Discard changes' }).waitFor();
  await takeAppScreenshots(page, 'draft-report');

  await page.goto('/');
  await page.getByText('Unfinished edit').waitFor();
  await takeAppScreenshots(page, 'draft-inventories');

  await page.goto(`/asset/${asset.id}/edit`);
  await page.getByRole('button', { name: 'Replace equipment photo' }).waitFor();
  await takeAppScreenshots(page, 'draft-edit');
  await pressButton(page, 'Discard changes');
  await takeAppScreenshots(page, 'draft-discard');

  await page.goto(`/asset/${asset.id}/review`);
  await page.getByRole('textbox', { name: 'Brand', exact: true }).fill('Veltrona Pumps');
  await restartApp(page, page.url());
  await page.getByRole('button', { name: 'Discard changes' }).waitFor();
  await takeAppScreenshots(page, 'draft-review');
});

test('the notices and the date picker of Edit asset', async ({ page, owner }) => {
  const { id: inventoryId } = await owner.createInventory();
  const fieldDefs = [{ key: 'installed', label: 'Installed', kind: 'date', required: false }];
  const values = { name: 'Dated pump', icon: 'pump', fieldDefs };
  const { id: typeId } = await owner.createRecord<{ id: string }>('/asset-types', values);
  const asset = await owner.createAsset({ inventoryId, typeId });
  const nameplate = await drawNameplate(PUMP_NAMEPLATE);
  await owner.setPhotos(asset, { nameplate });
  await owner.requestAnalysis(asset.id);
  await signIn(page, owner);

  await page.goto(`/asset/${asset.id}/edit`);
  await page.getByLabel('Installed').first().click();
  await page.getByRole('button', { name: 'Done' }).waitFor();
  await takeAppScreenshots(page, 'date-picker');

  await page.reload();
  await pressButton(page, 'Replace nameplate photo');
  await pressButton(page, 'Retake');
  await takePhoto(page, nameplate);
  await getCamera(page).getByRole('button', { name: 'Done' }).click();
  await page.getByText('The analysis is of the old photos').waitFor();
  await takeAppScreenshots(page, 'edit-asset-retake');
});

test('retaken photos that a restart interrupted', async ({ page, owner }) => {
  const { id: inventoryId } = await owner.createInventory();
  const asset = await owner.createAsset({ inventoryId });
  await signIn(page, owner);
  await page.goto(`/asset/${asset.id}/review`);
  await addLibraryPhoto(page, 'Nameplate', await drawNameplate(PUMP_NAMEPLATE));

  await restartApp(page, page.url());
  await page.getByRole('button', { name: 'Discard changes' }).waitFor();
  await takeAppScreenshots(page, 'draft-retake');
});
