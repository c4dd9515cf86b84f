import { drawEquipment } from '../dev/demo/drawEquipment';
import { drawNameplate } from '../dev/demo/drawNameplate';
import { signIn } from './support/app';
import {
  addLibraryPhoto,
  getCamera,
  openCapture,
  PUMP_NAMEPLATE,
  takePhoto,
} from './support/capture';
import { expect, test } from './support/fixtures';

let equipmentImage: Buffer;
let nameplateImage: Buffer;

test.beforeAll(async () => {
  equipmentImage = await drawEquipment('motor', '#1f4f7a');
  nameplateImage = await drawNameplate(PUMP_NAMEPLATE);
});

test.beforeEach(async ({ page, owner }) => {
  await owner.createInventory();
  await signIn(page, owner);
  await openCapture(page);
});

test('Save stays disabled until a low-confidence serial number is confirmed', async ({ page }) => {
  await addLibraryPhoto(page, 'Nameplate', nameplateImage);
  await page.getByRole('button', { name: 'Analyse · 1 credit' }).click();
  const saveButton = page.getByRole('button', { name: 'Save', exact: true });
  await expect(page.getByText('Check the serial number')).toBeVisible();
  await expect(saveButton).toBeDisabled();

  await page.getByRole('button', { name: 'Confirm serial number' }).click();

  await expect(saveButton).toBeEnabled();
});

test('an asset with three photos can replace one and cannot add one', async ({ page }) => {
  await page.getByRole('button', { name: 'Add equipment photo' }).click();
  for (const image of [equipmentImage, nameplateImage]) await takePhoto(page, image);
  await page.getByRole('button', { name: 'Use photo' }).click();
  await takePhoto(page, equipmentImage);
  const camera = getCamera(page);
  await expect(camera.getByText('An asset holds three photos')).toBeVisible();
  await expect(camera.getByRole('button', { name: 'Take photo' })).toBeDisabled();

  await camera.getByRole('radio', { name: 'Detail' }).click();
  await takePhoto(page, nameplateImage);
  await camera.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: /^Replace \w+ photo/ })).toHaveCount(3);
  await expect(page.getByRole('button', { name: /^Add \w+ photo|Library/ })).toHaveCount(0);
});

test('each further asset of a run takes three taps for two photos', async ({ page, owner }) => {
  const camera = getCamera(page);
  let tapCount = 0;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.evaluate('addEventListener("pointerdown", () => countTap(), true)');
  async function captureAsset(assetNumber: number) {
    tapCount = 0;
    await takePhoto(page, equipmentImage);
    await takePhoto(page, nameplateImage);
    await camera.getByRole('button', { name: 'Save and next' }).click();
    await expect(camera.getByText(`${assetNumber} saved`)).toBeVisible();
    return tapCount;
  }
  await page.getByRole('combobox', { name: 'Asset type' }).click();
  await page.getByRole('radio', { name: 'Pump' }).click();
  await page.getByRole('button', { name: 'Add equipment photo' }).click();
  await captureAsset(1);

  const tapCounts = [await captureAsset(2), await captureAsset(3)];

  expect(tapCounts).toEqual([3, 3]);
  const expectedAsset = {
    typeId: owner.getTypeId('Pump'),
    photos: [{ slot: 'equipment' }, { slot: 'nameplate' }],
  };
  await expect
    .poll(async () => (await owner.pullPage()).assets)
    .toMatchObject([expectedAsset, expectedAsset, expectedAsset]);
});
