import { ROOT_POSITION } from '@platemark/core/tree/types';

import {
  appendObservation,
  finishAudit,
  startAudit,
  undoObservations,
} from '@/store/commands/audits';
import { listRedirectableOperations } from '@/store/commands/redirect';
import { getAuditEvaluation } from '@/store/queries/audits';
import { getSyncSummary } from '@/store/queries/syncState';
import { buildAudit, buildAuditChunk, buildObservation } from '@/testing/auditBuilders';
import { buildAsset, INVENTORY_ID, TIMESTAMP } from '@/testing/builders';
import { ProblemResponse } from '@/testing/fakeServer/FakeDatabase';
import { startSyncDevice } from '@/testing/startSyncDevice';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const asset = buildAsset();
const audit = buildAudit({ expectedCount: 1 });
const newAudit = { inventoryId: INVENTORY_ID, name: 'Spot check', scope: ROOT_POSITION };
const tick = { kind: 'manual', assetId: asset.id, code: null, nodePath: [] };

function startOfflineDevice() {
  const auditChunks = [buildAuditChunk([{ nodePath: [], assetIds: [asset.id] }])];
  return startSyncDevice({ assets: [asset], audits: [audit], auditChunks, isOnline: false });
}

describe('an audit of 50,000 assets that is started offline', () => {
  const assets = Array.from({ length: 50_000 }, (_, index) => ({
    ...asset,
    id: String(index).padStart(36, '0'),
  }));

  it('survives a restart and uploads its whole list in requests under 1 MB', async () => {
    const device = await startSyncDevice({ assets, isOnline: false });
    await startAudit(device.store, newAudit);
    await device.restartApp();

    await device.setIsOnline(true);

    const chunks = device.server.listRecords('auditChunks');
    const assetIds = chunks
      .flatMap((chunk) => chunk.assetGroups)
      .flatMap((group) => group.assetIds);
    expect(new Set(assetIds).size).toBe(50_000);
    expect(Math.max(...chunks.map((chunk) => JSON.stringify(chunk).length))).toBeLessThan(1e6);
  }, 180_000);
});

it('does not expect an asset that is added after the start', async () => {
  const device = await startOfflineDevice();
  const startedAudit = await startAudit(device.store, newAudit);

  await device.createAsset();

  expect([...getAuditEvaluation(device.store, startedAudit).expectedPaths.keys()]).toEqual([
    asset.id,
  ]);
});

it('counts an audit and its list as one unsent change', async () => {
  const { store } = await startOfflineDevice();

  await startAudit(store, newAudit);

  expect(getSyncSummary(store).unsentCount).toBe(1);
});

it('sends no chunk or observation before the server has their audit', async () => {
  const device = await startOfflineDevice();
  await appendObservation(device.store, await startAudit(device.store, newAudit), tick);
  device.server.interceptRequests(/^PUT \/audits/, () => {
    throw new ProblemResponse(503, 'service_unavailable');
  });

  await device.setIsOnline(true);

  expect(device.server.listRequests(/^PUT \/audit-/)).toEqual([]);
});

it('appends one observation for a double tap', async () => {
  const { store } = await startOfflineDevice();

  await Promise.all([appendObservation(store, audit, tick), appendObservation(store, audit, tick)]);

  expect(store.outbox.operationCount).toBe(1);
});

it('uploads an undone observation together with its undo', async () => {
  const device = await startOfflineDevice();
  const observation = await appendObservation(device.store, audit, tick);
  await undoObservations(device.store, audit, [observation]);

  await device.setIsOnline(true);

  expect(device.server.listRecords('auditObservations')).toMatchObject([
    { id: observation.id },
    { kind: 'undo', undoneObservationId: observation.id },
  ]);
});

it('keeps the first finish without a conflict when two people finish', async () => {
  const device = await startOfflineDevice();
  device.server.updateRecord('audits', audit.id, { finishedAt: TIMESTAMP });
  await finishAudit(device.store, audit);

  await device.setIsOnline(true);

  expect(device.server.getRecord('audits', audit.id).finishedAt).toBe(TIMESTAMP);
  expect(device.store.outbox.operationCount).toBe(0);
});

it('does not send an observation to another inventory with its new asset', async () => {
  const device = await startOfflineDevice();
  const { id: assetId } = await device.createAsset();
  await appendObservation(device.store, audit, { ...tick, assetId });

  const operations = listRedirectableOperations(device.store, INVENTORY_ID);

  expect(operations).toMatchObject([{ collection: 'assets' }]);
});

it('offers only the user’s own observations to a restored database', async () => {
  const device = await startOfflineDevice();
  const restoreBackup = device.server.createBackup();
  device.server.setRecord('auditObservations', buildObservation({ assetId: asset.id }));
  const { id } = await appendObservation(device.store, audit, tick);
  await device.setIsOnline(true);

  restoreBackup();
  await device.restartApp();

  expect(device.store.outbox.listOperations()).toMatchObject([
    { status: 'offered', record: { id } },
  ]);
});
