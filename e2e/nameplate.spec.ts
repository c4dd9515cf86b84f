import { drawNameplate } from '../dev/demo/drawNameplate';
import { signIn } from './support/app';
import { openCapture, PUMP_NAMEPLATE, takePhoto } from './support/capture';
import { expect, test } from './support/fixtures';

test.use({ analyzer: 'real' });

test('a photographed nameplate becomes an asset for one credit', async ({ page, owner }) => {
  await owner.setPlan('free', 2);
  await owner.createInventory({ name: 'Plant A' });
  await signIn(page, owner);
  await openCapture(page);
  await expect(page.getByText('2 credits')).toBeVisible();

  await page.getByRole('button', { name: 'Add nameplate photo' }).click();
  await takePhoto(page, await drawNameplate(PUMP_NAMEPLATE));
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Analyse · 1 credit' }).click();

  const serialNumberField = page.getByRole('textbox', { name: 'Serial number' });
  await expect(serialNumberField).toHaveValue(PUMP_NAMEPLATE.serialNumber, { timeout: 120_000 });
  await expect(page.getByRole('textbox', { name: 'Brand' })).toHaveValue(/veltrona/i);
  await expect(page.getByRole('textbox', { name: 'Model' })).toHaveValue(/CP ?40-160/);
  const confirmButtons = page.getByRole('button', { name: /^Confirm/ });
  while ((await confirmButtons.count()) > 0) await confirmButtons.first().click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page).toHaveURL(/\/asset\/[\w-]+$/);

  await page.goto('/');
  await openCapture(page);
  await expect(page.getByText('1 credit', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Plant A' }).click();
  await page.getByRole('button', { name: /veltrona/i }).click();
  await expect(page.getByText(PUMP_NAMEPLATE.serialNumber).first()).toBeVisible();
});
