import { getSubtreeIds } from '@platemark/core/tree/subtree';

import { deleteFolder } from '@/store/commands/deleteRecords';
import { dismissDiscardedChanges } from '@/store/commands/discard';
import { redirectUnsentRecords } from '@/store/commands/redirect';
import { saveRecord } from '@/store/commands/saveRecords';
import { getPermissions } from '@/store/queries/permissions';
import { getSyncState } from '@/store/queries/syncState';
import { getInventoryTree } from '@/store/queries/tree';
import {
  buildAsset,
  buildFolder,
  buildInventory,
  buildLocation,
  INVENTORY_ID,
  TIMESTAMP,
} from '@/testing/builders';
import { ProblemResponse } from '@/testing/fakeServer/FakeDatabase';
import { startSyncDevice, waitUntilIdle } from '@/testing/startSyncDevice';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('401', () => {
  it('ends the session and keeps the outbox', async () => {
    const device = await startSyncDevice();
    device.server.interceptRequests(/^PUT/, () => {
      throw new ProblemResponse(401, 'unauthenticated');
    });

    const asset = await device.createAsset();

    expect(device.onUnauthorized).toHaveBeenCalled();
    expect(getSyncState(device.store, asset.id)).toBe('local');
  });

  it('is not predicted from a device clock that is years ahead', async () => {
    const device = await startSyncDevice();
    jest.setSystemTime(new Date('2099-01-01'));
    await device.restartApp();

    const asset = await device.createAsset();

    expect(device.onUnauthorized).not.toHaveBeenCalled();
    expect(getSyncState(device.store, asset.id)).toBe('synced');
  });
});

describe('403', () => {
  async function captureAsDemotedEditor() {
    const device = await startSyncDevice({ role: 'editor', isOnline: false });
    const location = await saveRecord(device.store, 'locations', buildLocation(), null);
    const photo = await device.takePhoto();
    const asset = await device.createAsset({ locationId: location.id, photos: [photo] });
    device.server.currentMember = { ...device.server.currentMember, role: 'viewer' };
    await device.setIsOnline(true);
    return { device, location, asset, photo };
  }

  it('removes the change from the screens', async () => {
    const { device, asset } = await captureAsDemotedEditor();

    expect(await device.getAsset(asset.id)).toBeUndefined();
    expect(getPermissions(device.store).canEdit).toBe(false);
  });

  it('lists the change and its dependents, with their photos, also after a restart', async () => {
    const { device, location, asset, photo } = await captureAsDemotedEditor();

    await device.restartApp();

    const records = device.listDiscardedChanges().map(({ operation }) => operation.record);
    expect(records).toEqual(expect.arrayContaining([location, asset]));
    expect(device.dependencies.files.hasFile(photo.localPath)).toBe(true);
  });

  it('forgets a discarded change that the user dismisses', async () => {
    const { device } = await captureAsDemotedEditor();
    const operations = device.listDiscardedChanges().map(({ operation }) => operation);

    await dismissDiscardedChanges(device.store, operations);

    expect(device.listDiscardedChanges()).toEqual([]);
  });

  it('keeps a discarded folder deletion out of a later edit of its asset', async () => {
    const folder = buildFolder();
    const asset = buildAsset({ folderId: folder.id });
    const device = await startSyncDevice({ folders: [folder], assets: [asset], isOnline: false });
    device.server.interceptRequests(/^DELETE/, () => {
      throw new ProblemResponse(403, 'forbidden');
    });
    await deleteFolder(device.store, folder, []);
    await device.editAsset(asset.id, { name: 'Edited' });

    await device.setIsOnline(true);

    expect(device.server.getRecord('assets', asset.id)).toMatchObject({
      name: 'Edited',
      folderId: folder.id,
    });
  });
});

it('discards a change that is answered with 404', async () => {
  const asset = buildAsset();
  const device = await startSyncDevice({ role: 'editor', assets: [asset], isOnline: false });
  await device.editAsset(asset.id, { name: 'Edited' });
  device.server.currentMember = { ...device.server.currentMember, inventoryIds: [] };

  await device.setIsOnline(true);

  expect(device.listDiscardedChanges()).toMatchObject([
    { reason: 'no_permission', operation: { record: { name: 'Edited' } } },
  ]);
});

it('keeps the outbox after plan_required, and sends it when the plan returns', async () => {
  const device = await startSyncDevice({ role: 'editor' });
  const restorePlan = device.server.interceptRequests(/^(PUT|GET \/sync)/, () => {
    throw new ProblemResponse(402, 'plan_required');
  });
  const asset = await device.createAsset();
  await jest.advanceTimersByTimeAsync(3_600_000);

  restorePlan();
  await jest.advanceTimersByTimeAsync(300_000);

  expect(getSyncState(device.store, asset.id)).toBe('synced');
});

describe('an inventory over the limit', () => {
  async function captureInRefusedInventory() {
    const device = await startSyncDevice({ workspace: { inventoryLimit: 1 }, isOnline: false });
    const inventoryId = 'refused';
    await saveRecord(device.store, 'inventories', buildInventory({ id: inventoryId }), null);
    const folder = await saveRecord(device.store, 'folders', buildFolder({ inventoryId }), null);
    const asset = await device.createAsset(
      { inventoryId, folderId: folder.id, photos: [await device.takePhoto()] },
      { requestAnalysis: true },
    );
    await device.setIsOnline(true);
    return { device, folder, asset };
  }

  it('waits for the user, with its reason', async () => {
    const { device } = await captureInRefusedInventory();

    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(device.server.listRequests(/^PUT/)).toHaveLength(1);
    expect(device.store.outbox.listOperations()[0].problem.code).toBe('limit_reached');
  });

  it('can send its records to another inventory with their ids and tokens', async () => {
    const { device, folder, asset } = await captureInRefusedInventory();

    await redirectUnsentRecords(device.store, 'refused', INVENTORY_ID);
    await waitUntilIdle();

    expect(device.server.listRecords('assets')).toMatchObject([
      { id: asset.id, qrToken: asset.qrToken, inventoryId: INVENTORY_ID, folderId: folder.id },
    ]);
    expect(device.server.listRecords('analyses')).toHaveLength(1);
    expect(device.store.outbox.operationCount).toBe(0);
  });
});

it('sends the new assets of a deleted inventory to the root of another', async () => {
  const location = buildLocation();
  const device = await startSyncDevice({
    inventories: [buildInventory(), buildInventory({ id: 'other' })],
    locations: [location],
    isOnline: false,
  });
  const asset = await device.createAsset({ locationId: location.id });
  device.server.updateRecord('inventories', INVENTORY_ID, { deletedAt: TIMESTAMP });
  await device.setIsOnline(true);

  await redirectUnsentRecords(device.store, INVENTORY_ID, 'other');
  await waitUntilIdle();

  expect(device.server.listRecords('assets')).toMatchObject([
    { id: asset.id, inventoryId: 'other', locationId: null },
  ]);
});

describe('two folders that are moved under each other', () => {
  async function createFolderCycle() {
    const [folderA, folderB] = [buildFolder({ name: 'A' }), buildFolder({ name: 'B' })];
    const device = await startSyncDevice({ folders: [folderA, folderB], isOnline: false });
    const values = { ...folderA, parentId: folderB.id };
    const movedFolder = await saveRecord(device.store, 'folders', values, folderA);
    device.server.updateRecord('folders', folderB.id, { parentId: folderA.id });
    await device.setIsOnline(true);
    return { device, movedFolder };
  }

  it('rejects the later move with its reason', async () => {
    const { device } = await createFolderCycle();

    expect(device.store.outbox.listOperations()).toMatchObject([
      { status: 'rejected', problem: { code: 'folder_cycle' } },
    ]);
  });

  it('keeps both folders reachable from the root', async () => {
    const { device } = await createFolderCycle();

    const tree = getInventoryTree(device.store, INVENTORY_ID);
    const reachableIds = tree.childFolders
      .get(null)
      .flatMap(({ id }) => [...getSubtreeIds(tree, id)]);

    expect(reachableIds).toHaveLength(2);
  });

  it('sends a correction in place of the rejected move', async () => {
    const { device, movedFolder } = await createFolderCycle();

    const values = { ...movedFolder, parentId: null, name: 'Renamed' };
    await saveRecord(device.store, 'folders', values, movedFolder);
    await waitUntilIdle();

    expect(device.server.getRecord('folders', movedFolder.id).name).toBe('Renamed');
    expect(device.store.outbox.operationCount).toBe(0);
  });
});
