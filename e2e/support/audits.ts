import type { Asset, Audit } from '@platemark/core/api/records';
import { buildLabelUrl } from '@platemark/core/labels/labelUrl';
import { expect, type Page } from '@playwright/test';
import { toBuffer } from 'qrcode';

import type { WorkspaceClient } from '../../dev/server/WorkspaceClient';
import { pressButton } from './app';
import { showToCamera } from './camera';

/** Creates Plant A with four assets in the two lines of its hall, and one in its yard. */
export async function createAuditSite(owner: WorkspaceClient) {
  const { id: inventoryId } = await owner.createInventory({ clientLabel: 'Harbour Foods' });
  const hall = await owner.createFolder({ inventoryId, name: 'Production hall' });
  const line1 = await owner.createLocation({ inventoryId, folderId: hall.id, name: 'Line 1' });
  const line2 = await owner.createLocation({ inventoryId, folderId: hall.id, name: 'Line 2' });
  const yard = await owner.createLocation({ inventoryId, name: 'Yard' });
  const createAsset = (name: string, serialNumber: string, locationId: string) =>
    owner.createAsset({ inventoryId, name, serialNumber, locationId });
  return {
    inventoryId,
    hallPath: [hall.id],
    line1Path: [hall.id, line1.id],
    line2Path: [hall.id, line2.id],
    motor: await createAsset('Conveyor drive motor', '2W057K40-006', line1.id),
    pump: await createAsset('Centrifugal pump', '48B7-2291', line1.id),
    press: await createAsset('Hydraulic press', '8127-0442', line2.id),
    fan: await createAsset('Extraction fan', 'J19F00812', line2.id),
    generator: await createAsset('Standby generator', 'PE4045T81', yard.id),
  };
}

/** Creates an audit of the hall, in progress, that has each of the four outcomes. */
export async function createHallAudit(owner: WorkspaceClient) {
  const site = await createAuditSite(owner);
  const { inventoryId, line1Path, line2Path } = site;
  const audit = await owner.createRecord<Audit>('/audits', {
    inventoryId,
    name: 'Annual count',
    nodePath: site.hallPath,
    expectedCount: 4,
  });
  const references = { inventoryId, auditId: audit.id };
  await owner.createRecord('/audit-chunks', {
    ...references,
    assetGroups: [
      { nodePath: line1Path, assetIds: [site.motor.id, site.pump.id] },
      { nodePath: line2Path, assetIds: [site.press.id, site.fan.id] },
    ],
  });
  const scanInLine1 = (assetId: string) =>
    owner.createRecord('/audit-observations', {
      ...references,
      kind: 'scan',
      assetId,
      nodePath: line1Path,
    });
  for (const { id } of [site.motor, site.press, site.generator]) await scanInLine1(id);
  return { ...site, audit, scanInLine1 };
}

export async function setCurrentLocation(page: Page, name: string) {
  await pressButton(page, /^You are in/);
  await page.getByRole('dialog').getByRole('radio', { name }).last().click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function showQrCode(page: Page, text: string) {
  await showToCamera(page, await toBuffer(text, { width: 900, margin: 40 }));
}

/** Shows the asset's label to the open scanner, and waits for its result. */
export async function scanLabel(page: Page, asset: Asset) {
  await showQrCode(page, buildLabelUrl('https://platemark.example.test', asset.qrToken));
  await expect(page.getByText(asset.tag).filter({ visible: true })).toBeVisible();
}
