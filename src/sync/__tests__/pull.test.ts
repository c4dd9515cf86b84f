import { COLLECTIONS } from '@/store/collections';
import { saveRecord } from '@/store/commands/saveRecords';
import { countAssets } from '@/store/queries/inventories';
import { listRecords } from '@/store/queries/records';
import { getStorageName } from '@/store/workspaceStore';
import {
  buildAnalysis,
  buildAsset,
  buildFolder,
  buildIncident,
  buildInventory,
  buildLabel,
  buildLocation,
  INVENTORY_ID,
  TIMESTAMP,
} from '@/testing/builders';
import { startSyncDevice, waitUntilIdle } from '@/testing/startSyncDevice';

import { cacheRecords } from '../cacheRecords';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function delayResponse(_request, forward) {
  const response = await forward();
  await new Promise((resolve) => setTimeout(resolve, 1_000));
  return response;
}

describe('triggers', () => {
  it('pulls on a live notice', async () => {
    const device = await startSyncDevice();

    device.server.setRecord('assets', buildAsset());
    await waitUntilIdle();

    expect(countAssets(device.store, INVENTORY_ID)).toBe(1);
  });

  it.each([
    ['on launch', (device) => device.restartApp()],
    ['after 5 minutes', () => jest.advanceTimersByTimeAsync(300_000)],
    [
      'on a return to the foreground',
      ({ dependencies }) => [false, true].forEach(dependencies.device.setIsForeground),
    ],
  ])('pulls %s', async (_trigger, triggerPull) => {
    const device = await startSyncDevice();
    device.server.changeListeners.clear();
    device.server.setRecord('assets', buildAsset());

    await triggerPull(device);
    await waitUntilIdle();

    expect(countAssets(device.store, INVENTORY_ID)).toBe(1);
  });

  it('answers the notices that arrive during a pull with one more pull', async () => {
    const device = await startSyncDevice();
    const initialPullCount = device.server.listRequests(/sync/).length;
    device.server.interceptRequests(/sync/, delayResponse);

    for (let index = 0; index < 3; index += 1) {
      device.server.setRecord('assets', buildAsset());
      await waitUntilIdle();
    }
    await jest.advanceTimersByTimeAsync(10_000);

    expect(device.server.listRequests(/sync/)).toHaveLength(initialPullCount + 2);
    expect(countAssets(device.store, INVENTORY_ID)).toBe(3);
  });
});

describe('the cache', () => {
  it('shows an unsent edit over a pulled change', async () => {
    const asset = buildAsset();
    const device = await startSyncDevice({ assets: [asset] });
    device.server.interceptRequests(/^PUT/, () => new Promise(() => {}));
    await device.editAsset(asset.id, { name: 'Mine' });

    device.server.updateRecord('assets', asset.id, { name: 'Theirs' });
    await device.engine.pullChanges();

    expect(await device.getAsset(asset.id)).toMatchObject({ name: 'Mine', version: 1 });
  });

  it('keeps a tombstone when a lower version arrives late', async () => {
    const asset = buildAsset({ version: 1 });
    const tombstone = { ...asset, version: 2, deletedAt: TIMESTAMP };
    const device = await startSyncDevice({ assets: [tombstone] });

    await cacheRecords(device.store, 'assets', [asset]);

    expect(await device.getAsset(asset.id)).toEqual(tombstone);
  });

  it('keeps an asset that arrives on a page before its inventory', async () => {
    const device = await startSyncDevice({ inventories: [], isOnline: false });
    device.server.pageSize = 1;
    device.server.setRecord('assets', buildAsset());
    device.server.setRecord('inventories', buildInventory());

    await device.setIsOnline(true);

    expect(countAssets(device.store, INVENTORY_ID)).toBe(1);
  });

  it('keeps an inventory that is acknowledged while an older page is in flight', async () => {
    const device = await startSyncDevice({ inventories: [] });
    device.server.interceptRequests(/sync/, delayResponse);
    void device.engine.pullChanges();
    await waitUntilIdle();

    await saveRecord(device.store, 'inventories', buildInventory(), null);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(listRecords(device.store, 'inventories')).toHaveLength(1);
  });
});

describe('the first pull', () => {
  async function pullTwoOfFourPages() {
    const assets = Array.from({ length: 37 }, () => buildAsset());
    const device = await startSyncDevice({ assets, hasPulled: false, isOnline: false });
    device.server.pageSize = 10;
    const stopBlocking = device.server.interceptRequests(/sync/, ({ params }, forward) =>
      params.since === '20' ? new Promise(() => {}) : forward(),
    );
    await device.setIsOnline(true);
    stopBlocking();
    return device;
  }

  it('reports its progress', async () => {
    const device = await pullTwoOfFourPages();

    expect(device.store.getMetadata()).toMatchObject({
      pullProgress: { completedCount: 20, totalCount: 40 },
      lastPulledAt: null,
    });
  });

  it('resumes after the last stored page', async () => {
    const device = await pullTwoOfFourPages();

    await device.restartApp();

    const cursors = device.server.listRequests(/sync/).map(({ params }) => params.since);
    expect(cursors).toEqual([null, '10', '20', '20', '30']);
    expect(countAssets(device.store, INVENTORY_ID)).toBe(37);
  });
});

it('stores a page and its cursor in one write', async () => {
  const device = await startSyncDevice();
  const storage = device.dependencies.openStorage(getStorageName(device.session));
  const setMany = jest.spyOn(storage, 'setMany');

  device.server.setRecord('assets', buildAsset());
  await waitUntilIdle();

  expect(setMany).toHaveBeenCalledTimes(1);
  expect(Object.keys(setMany.mock.calls[0][0])).toEqual(
    expect.arrayContaining(['metadata/current', `shards/assets/${INVENTORY_ID}/0`]),
  );
});

it('sends the cursor back with its microseconds', async () => {
  const nextCursor = '2026-03-02T09:15:00.123456Z';
  const device = await startSyncDevice();
  device.server.interceptRequests(/sync/, async (_request, forward) => ({
    ...(await forward()),
    nextCursor,
  }));
  await device.engine.pullChanges();

  await device.restartApp();

  expect(device.server.listRequests(/sync/).at(-1).params.since).toBe(nextCursor);
});

describe('access to an inventory that was last edited long ago', () => {
  async function grantAccess() {
    const inventoryId = 'restricted';
    const device = await startSyncDevice({
      role: 'viewer',
      hasPulled: false,
      isOnline: false,
      inventories: [buildInventory(), buildInventory({ id: inventoryId })],
      folders: [buildFolder({ inventoryId })],
      locations: [buildLocation({ inventoryId })],
      assets: [buildAsset({ inventoryId }), buildAsset({ inventoryId })],
      analyses: [buildAnalysis({ inventoryId })],
      incidents: [buildIncident({ inventoryId })],
      labels: [buildLabel({ inventoryId })],
    });
    async function setAccess(inventoryIds) {
      device.server.currentMember = { ...device.server.currentMember, inventoryIds };
      await device.setIsOnline(true);
      await device.engine.pullChanges();
    }
    device.server.pageSize = 3;
    await setAccess([INVENTORY_ID]);
    await setAccess([INVENTORY_ID, inventoryId]);
    return { device, setAccess };
  }

  async function readStoredText({ dependencies, session }) {
    const storage = dependencies.openStorage(getStorageName(session));
    return JSON.stringify(await storage.getMany(await storage.getAllKeys()));
  }

  it('brings all of its records when granted', async () => {
    const { device } = await grantAccess();

    const records = COLLECTIONS.flatMap((collection) => listRecords(device.store, collection));
    expect(records.filter(({ inventoryId }) => inventoryId === 'restricted')).toHaveLength(7);
    expect(listRecords(device.store, 'inventories')).toHaveLength(2);
  });

  it('removes all of its records from storage when revoked', async () => {
    const { device, setAccess } = await grantAccess();

    await setAccess([INVENTORY_ID]);

    expect(await readStoredText(device)).not.toContain('restricted');
  });

  it('ends for every inventory when the membership is revoked', async () => {
    const { device } = await grantAccess();
    device.server.currentMember = { ...device.server.currentMember, status: 'revoked' };

    await device.engine.pullChanges();

    expect(listRecords(device.store, 'inventories')).toEqual([]);
    expect(device.store.getMetadata().accessProblem).toBe('membership_revoked');
  });
});
