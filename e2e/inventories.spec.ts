import { signIn } from './support/app';
import { expect, test } from './support/fixtures';

test('a new inventory appears with 0 assets and reaches the server', async ({ page, owner }) => {
  await signIn(page, owner);

  await page.getByRole('button', { name: 'New inventory' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Plant A');
  await page.getByRole('button', { name: 'Create inventory' }).click();

  const row = page.getByRole('button', { name: 'Plant A' });
  await expect(row).toContainText('0 assets');
  await expect(row).toContainText('Synced');
  expect((await owner.pullPage()).inventories).toMatchObject([{ name: 'Plant A' }]);
});

test('a free plan at its limit warns and creates no inventory', async ({ page, owner }) => {
  await owner.createInventory({ name: 'Plant A' });
  await owner.createInventory({ name: 'Plant B' });
  await signIn(page, owner);

  await page.getByRole('button', { name: 'New inventory' }).click();

  const warning = page.getByRole('dialog', { name: 'Inventory limit reached' });
  await expect(warning).toContainText('2 of 2 inventories used');
  await expect(warning.getByRole('button', { name: 'Upgrade plan' })).toBeVisible();
  expect((await owner.pullPage()).inventories).toHaveLength(2);
});
