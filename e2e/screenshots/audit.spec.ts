import { pressButton, signIn } from '../support/app';
import { takeAppScreenshots } from '../support/appScreenshots';
import { createAuditSite, scanLabel, setCurrentLocation, showQrCode } from '../support/audits';
import { expect, test } from '../support/fixtures';

test('audit', async ({ page, owner }) => {
  const { motor, pump, press } = await createAuditSite(owner);
  await signIn(page, owner);
  await pressButton(page, /^Plant A/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'All audits');
  await takeAppScreenshots(page, 'audits-empty');

  await pressButton(page, 'New audit');
  await takeAppScreenshots(page, 'audit-new');

  await pressButton(page, 'Start audit');
  await expect(page.getByRole('radio', { name: '5 to find' })).toBeVisible();
  await takeAppScreenshots(page, 'audit-started');

  await setCurrentLocation(page, 'Line 1');
  await pressButton(page, `Tick off ${pump.name}`);
  await takeAppScreenshots(page, 'audit-ticked');

  await pressButton(page, 'Scan');
  await scanLabel(page, motor);
  await scanLabel(page, press);
  await takeAppScreenshots(page, 'audit-scan-misplaced');

  await showQrCode(page, 'RENTAL-20418');
  await expect(page.getByText('No asset has this code')).toBeVisible();
  await takeAppScreenshots(page, 'audit-scan-unknown');

  await pressButton(page, 'Record as unexpected');
  await pressButton(page, 'Close');
  await page.getByRole('radio', { name: '1 misplaced' }).click();
  await pressButton(page, new RegExp(`^${press.name}`));
  await takeAppScreenshots(page, 'audit-observations');

  await pressButton(page, 'Open asset');
  await expect(page.getByText(/^Last seen/)).toBeVisible();
  await takeAppScreenshots(page, 'audit-last-seen');

  await pressButton(page, 'Back');
  await pressButton(page, 'Finish');
  await takeAppScreenshots(page, 'audit-finish');

  await pressButton(page, 'Finish audit');
  await takeAppScreenshots(page, 'audit-finished');

  await pressButton(page, 'Create report');
  await takeAppScreenshots(page, 'audit-report');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Create report');
  await (await download).saveAs('screenshots/audit-report.pdf');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await takeAppScreenshots(page, 'audits');
});
