import { drawEquipment } from '../../dev/demo/drawEquipment';
import { pressButton, signIn } from '../support/app';
import { takeAppScreenshots } from '../support/appScreenshots';
import { createHallAudit } from '../support/audits';
import { test } from '../support/fixtures';

test('screens of a viewer', async ({ page, owner }) => {
  await owner.setPlan('pro', 10);
  const { audit, motor } = await createHallAudit(owner);
  await owner.setPhotos(motor, { equipment: await drawEquipment('motor', '#2f6f9f') });
  await owner.createIncident({
    assetId: motor.id,
    priority: 'medium',
    description: 'The fan cover rattles.',
  });
  await signIn(page, await owner.addMember({ role: 'viewer' }));

  await page.getByRole('tab', { name: 'Incidents, 1' }).click();
  await takeAppScreenshots(page, 'viewer-incidents');
  await page.getByRole('tab', { name: 'Inventories' }).click();
  await pressButton(page, 'Settings');
  await takeAppScreenshots(page, 'viewer-settings');
  await pressButton(page, 'Back');
  await pressButton(page, /^Plant A/);
  await takeAppScreenshots(page, 'viewer-inventory');

  await page.goto(`/asset/${motor.id}`);
  await page.getByRole('heading', { name: motor.name }).waitFor();
  await takeAppScreenshots(page, 'viewer-asset');
  await page.goto(`/audit/${audit.id}`);
  await page.getByRole('radio', { name: '1 misplaced' }).waitFor();
  await takeAppScreenshots(page, 'viewer-audit');
});
