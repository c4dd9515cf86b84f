import { execFileSync } from 'node:child_process';

import { pressButton } from '../support/app';
import { createHallAudit } from '../support/audits';
import { expect, getPanel, openDashboard, test } from '../support/dashboard';

test('the results of an audit follow the scans as they arrive', async ({ page, owner }) => {
  const { audit, pump, scanInLine1 } = await createHallAudit(owner);
  await openDashboard(page, owner, `/audits/${audit.id}`);
  await expect(page.getByRole('rowheader')).toHaveText(['Centrifugal pump', 'Extraction fan']);

  await scanInLine1(pump.id);

  await expect(page.getByRole('rowheader')).toHaveText(['Extraction fan']);
});

test('an asset shows where an audit last saw it, and links to that audit', async ({
  page,
  owner,
}) => {
  const { press } = await createHallAudit(owner);
  await openDashboard(page, owner, `/assets?assetId=${press.id}`);

  await getPanel(page)
    .getByRole('link', { name: /^Last seen .* Line 1 · You$/ })
    .click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Annual count');
});

test('a viewer downloads the report of an audit', async ({ page, owner }) => {
  await owner.setPlan('pro', 0);
  await createHallAudit(owner);
  await openDashboard(page, await owner.addMember({ role: 'viewer' }), '/audits');
  await page.getByRole('link', { name: 'Annual count' }).click();
  await pressButton(page, 'Audit report');
  await pressButton(page, 'Create report');

  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download' }).click();

  const text = execFileSync('pdftotext', ['-layout', await (await download).path(), '-']);
  expect(text.toString()).toMatch(/Misplaced \(1\)[^]*Hydraulic press[^]*Unexpected \(1\)/);
});
