import { StorageError } from '@platemark/core/errors/storageError';

import {
  buildAsset,
  buildFolder,
  buildInventory,
  buildLocation,
  INVENTORY_ID,
} from '@/testing/builders';
import { startSyncDevice } from '@/testing/startSyncDevice';

import {
  deleteFolder,
  deleteLocation,
  deleteRecords,
  restoreFolder,
  restoreRecords,
} from '../commands/deleteRecords';
import { saveAsset } from '../commands/saveAsset';
import { saveRecord, saveRecords } from '../commands/saveRecords';
import { getLocalValue, setLocalValue } from '../localValues';
import { countAssets, listInventorySummaries } from '../queries/inventories';
import { getRecord, listDeletedRecords, listRecords } from '../queries/records';
import { getStorageName } from '../workspaceStore';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function startOfflineDevice(records = {}) {
  const device = await startSyncDevice({ ...records, isOnline: false });
  return { device, storage: device.dependencies.openStorage(getStorageName(device.session)) };
}

describe('saving', () => {
  it('keeps an asset across a restart', async () => {
    const { device } = await startOfflineDevice();
    const asset = await device.createAsset();

    await device.restartApp();

    expect(listRecords(device.store, 'assets')).toEqual([asset]);
  });

  it('stores an asset, its analysis request and the removal of its draft in one write', async () => {
    const { device, storage } = await startOfflineDevice();
    await setLocalValue(device.store, 'draft', { name: 'Pump' });
    const setMany = jest.spyOn(storage, 'setMany');
    jest.spyOn(storage, 'removeMany').mockRejectedValue(new Error('app stopped'));

    await device.createAsset({}, { requestAnalysis: true, localValues: { draft: undefined } });
    await device.restartApp();

    expect(setMany).toHaveBeenCalledTimes(1);
    expect(device.store.outbox.operationCount).toBe(2);
    expect(getLocalValue(device.store, 'draft')).toBeUndefined();
  });

  it('does not show a change before it is stored', async () => {
    const { device, storage } = await startOfflineDevice();
    jest.spyOn(storage, 'setMany').mockReturnValue(new Promise(() => {}));

    void saveAsset(device.store, buildAsset(), null);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(listRecords(device.store, 'assets')).toEqual([]);
  });

  it('rejects and shows nothing as saved when the storage write fails', async () => {
    const { device, storage } = await startOfflineDevice();
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));

    await expect(device.createAsset()).rejects.toThrow(StorageError);

    expect(listRecords(device.store, 'assets')).toEqual([]);
    expect(countAssets(device.store, INVENTORY_ID)).toBe(0);
  });

  it('succeeds when it is repeated after a failed write', async () => {
    const { device, storage } = await startOfflineDevice();
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));
    const values = buildAsset();
    await saveAsset(device.store, values, null).catch(() => {});

    await saveAsset(device.store, values, null);

    expect(listRecords(device.store, 'assets')).toHaveLength(1);
  });

  it('queues one operation when the same new asset is saved twice', async () => {
    const { device } = await startOfflineDevice();
    const values = buildAsset();

    await Promise.all([
      saveAsset(device.store, values, null),
      saveAsset(device.store, values, null),
    ]);

    expect(device.store.outbox.operationCount).toBe(1);
  });

  it('keeps a change that this device made while the form was open', async () => {
    const formBase = buildAsset();
    const { device } = await startOfflineDevice({ assets: [formBase] });
    await device.editAsset(formBase.id, { condition: 'poor' });

    const saved = await saveRecord(device.store, 'assets', { ...formBase, name: 'Pump' }, formBase);

    expect(saved).toMatchObject({ name: 'Pump', condition: 'poor' });
  });

  it('updates the search text', async () => {
    const asset = buildAsset();
    const { device } = await startOfflineDevice({ assets: [asset] });

    const saved = await saveRecord(device.store, 'assets', { ...asset, name: 'Étagère' }, asset);

    expect(saved.searchText).toContain('etagere');
  });

  it('writes one key, whatever the length of the outbox', async () => {
    const { device, storage } = await startOfflineDevice();
    const edits = Array.from({ length: 500 }, () => ({ values: buildAsset(), base: null }));
    await saveRecords(device.store, 'assets', edits);
    const setMany = jest.spyOn(storage, 'setMany');

    await device.createAsset();

    expect(setMany.mock.calls.flatMap(([entries]) => Object.keys(entries))).toHaveLength(1);
  });
});

describe('counts', () => {
  it('include unsent creations and deletions without loading an asset', async () => {
    const assets = [buildAsset(), buildAsset(), buildAsset()];
    const { device } = await startOfflineDevice({ assets });
    await deleteRecords(device.store, 'assets', assets.slice(0, 2));
    await device.createAsset({}, { requestAnalysis: true });

    await device.restartApp();

    expect(listInventorySummaries(device.store)).toMatchObject([
      { assetCount: 2, pendingCount: 3 },
    ]);
    expect(device.store.cache.isLoaded('assets')).toBe(false);
  });
});

it('lists Plant 2 before Plant 10', async () => {
  const inventories = ['Plant 10', 'Plant 2'].map((name) => buildInventory({ id: name, name }));
  const { store } = await startSyncDevice({ inventories });

  const names = listInventorySummaries(store).map(({ inventory }) => inventory.name);

  expect(names).toEqual(['Plant 2', 'Plant 10']);
});

describe('deleting', () => {
  const folder = buildFolder();
  const location = buildLocation({ folderId: folder.id });
  const asset = buildAsset({ folderId: folder.id, locationId: location.id });
  const records = { folders: [folder], locations: [location], assets: [asset] };

  it('moves the assets of a folder to the root', async () => {
    const { device } = await startOfflineDevice(records);

    await deleteFolder(device.store, folder, []);

    expect(listRecords(device.store, 'locations')).toEqual([]);
    expect(listRecords(device.store, 'assets')).toMatchObject([
      { folderId: null, locationId: null },
    ]);
  });

  it('deletes the named assets with their folder', async () => {
    const { device } = await startOfflineDevice(records);

    await deleteFolder(device.store, folder, [asset.id]);

    expect(listDeletedRecords(device.store, 'assets')).toMatchObject([{ id: asset.id }]);
    expect(countAssets(device.store, INVENTORY_ID)).toBe(0);
  });

  it('restores what was deleted with a folder', async () => {
    const { device } = await startOfflineDevice(records);
    await deleteFolder(device.store, folder, [asset.id]);

    await restoreFolder(device.store, folder);

    expect(listRecords(device.store, 'locations')).toEqual([location]);
    expect(listRecords(device.store, 'assets')).toEqual([asset]);
  });

  it('moves the assets of a location to its folder', async () => {
    const { device } = await startOfflineDevice(records);

    await deleteLocation(device.store, location);

    expect(await device.getAsset(asset.id)).toMatchObject({
      folderId: folder.id,
      locationId: null,
    });
  });

  it('can be undone with the record that was deleted', async () => {
    const { device } = await startOfflineDevice(records);
    await deleteRecords(device.store, 'assets', [asset]);

    await restoreRecords(device.store, 'assets', [asset]);

    expect(await device.getAsset(asset.id)).toEqual(asset);
  });

  it('hides the contents of an inventory', async () => {
    const { device } = await startOfflineDevice(records);
    const inventory = getRecord(device.store, 'inventories', INVENTORY_ID);

    await deleteRecords(device.store, 'inventories', [inventory]);

    expect(listRecords(device.store, 'folders')).toEqual([]);
  });
});

it('loads every asset of an inventory that spans many shards', async () => {
  const assets = Array.from({ length: 2_650 }, () => buildAsset());
  const { device } = await startOfflineDevice({ assets });

  await device.store.cache.loadRecords('assets', INVENTORY_ID);

  const loadedIds = listRecords(device.store, 'assets').map(({ id }) => id);
  expect(loadedIds).toEqual(assets.map(({ id }) => id));
});

it('refuses to open data of a later format version', async () => {
  const { device, storage } = await startOfflineDevice();
  await storage.setItem('metadata/current', JSON.stringify({ formatVersion: 2 }));

  await expect(device.restartApp()).rejects.toThrow('formatVersion is 2, expected 1');
});
