import { drawEquipment } from '../../dev/demo/drawEquipment';
import { drawNameplate } from '../../dev/demo/drawNameplate';
import { signIn } from '../support/app';
import { takeAppScreenshots } from '../support/appScreenshots';
import { PUMP_NAMEPLATE } from '../support/capture';
import { test } from '../support/fixtures';

test.use({ analyzer: 'real' });

test('to review and review', async ({ page, owner }) => {
  const inventory = await owner.createInventory();
  const nameplate = await drawNameplate({ ...PUMP_NAMEPLATE, serialNumber: '48B0O-2I91' });
  async function analyzeAsset(values: object, images: Record<string, Buffer>) {
    const asset = await owner.createAsset({ inventoryId: inventory.id });
    await owner.updateAsset(await owner.setPhotos(asset, images), values);
    await owner.requestAnalysis(asset.id);
  }
  await signIn(page, owner);
  await page.getByRole('tab', { name: 'To review' }).click();
  await takeAppScreenshots(page, 'to-review-empty');

  await analyzeAsset({ name: '' }, { nameplate });
  const customFields = { voltage: '230 V', power: '5.5 kW' };
  await analyzeAsset({ name: 'Cooling water pump', model: 'CP 40', customFields }, { nameplate });
  await analyzeAsset({}, { equipment: await drawEquipment('motor', '#1f4f7a') });
  await page.getByText('Unreadable').waitFor({ timeout: 180_000 });
  await takeAppScreenshots(page, 'to-review');

  await page.getByRole('button', { name: 'Review 2 captures' }).click();
  await page.getByText('1 of 2').waitFor();
  await takeAppScreenshots(page, 'review');
  await page.getByRole('button', { name: 'Fill serial number from the photo' }).click();
  await takeAppScreenshots(page, 'review-line-picker');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Later' }).click();
  await page.getByRole('radio', { name: 'New: CP' }).click();
  await takeAppScreenshots(page, 'review-reanalysis');
  await page.getByRole('button', { name: 'Later' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await page.getByRole('button', { name: 'Select all' }).click();
  await takeAppScreenshots(page, 'to-review-selection');
  await page.getByRole('button', { name: 'Open Conveyor drive motor' }).click();
  await takeAppScreenshots(page, 'review-unreadable');
});
