import { deleteFolder, deleteRecords } from '@/store/commands/deleteRecords';
import { acceptDeletion, keepMergedRecord } from '@/store/commands/resolveConflict';
import { saveRecord } from '@/store/commands/saveRecords';
import { getConflict } from '@/store/queries/conflicts';
import { getSyncState } from '@/store/queries/syncState';
import {
  buildAnalysis,
  buildAsset,
  buildAssetType,
  buildFieldDefinition,
  buildFolder,
  buildLocation,
  TIMESTAMP,
} from '@/testing/builders';
import { startSyncDevice, waitUntilIdle } from '@/testing/startSyncDevice';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const asset = buildAsset({ name: 'Compressor', condition: 'good' });

async function createAssetConflict(localChanges, serverChanges, saveOptions?) {
  const analyses = [buildAnalysis({ id: 'analysis', assetId: asset.id })];
  const device = await startSyncDevice({ assets: [asset], analyses, isOnline: false });
  await device.editAsset(asset.id, localChanges, saveOptions);
  device.server.updateRecord('assets', asset.id, serverChanges);
  await device.setIsOnline(true);
  return { device, conflict: getConflict(device.store, asset.id) };
}

describe('an asset edited on both sides', () => {
  it('keeps both versions, even when different fields changed', async () => {
    const { conflict } = await createAssetConflict({ condition: 'fair' }, { name: 'Renamed' });

    expect(conflict).toMatchObject({
      local: { name: 'Compressor', condition: 'fair' },
      server: { name: 'Renamed', condition: 'good' },
    });
  });

  it('is still in conflict after a restart', async () => {
    const { device } = await createAssetConflict({ condition: 'fair' }, { condition: 'poor' });

    await device.restartApp();

    expect(getSyncState(device.store, asset.id)).toBe('conflict');
  });

  it('is listed as discarded once its author is a viewer', async () => {
    const { device } = await createAssetConflict({ condition: 'fair' }, { condition: 'poor' });
    device.server.currentMember = { ...device.server.currentMember, role: 'viewer' };

    await device.restartApp();

    expect(device.listDiscardedChanges()).toMatchObject([
      { reason: 'no_permission', operation: { record: { condition: 'fair' } } },
    ]);
  });

  it('uploads the chosen value with the one-sided changes', async () => {
    const { device, conflict } = await createAssetConflict(
      { condition: 'fair', brand: 'Mycom' },
      { condition: 'poor', model: 'N160' },
    );

    await keepMergedRecord(device.store, conflict, { condition: 'server' });
    await waitUntilIdle();

    expect(device.server.getRecord('assets', asset.id)).toMatchObject({
      condition: 'poor',
      brand: 'Mycom',
      model: 'N160',
    });
  });

  it('is in conflict again if the server changes after the user saw it', async () => {
    const { device, conflict } = await createAssetConflict({ name: 'Mine' }, { name: 'Theirs' });
    device.server.updateRecord('assets', asset.id, { name: 'Theirs again' });
    await waitUntilIdle();

    await keepMergedRecord(device.store, conflict, { name: 'local' });
    await waitUntilIdle();

    expect(getConflict(device.store, asset.id).server.name).toBe('Theirs again');
  });

  it('still marks the analysis of a conflicting review as reviewed', async () => {
    const { device, conflict } = await createAssetConflict(
      { brand: 'Mycom' },
      { brand: 'Atlas' },
      { reviewedAnalysisId: 'analysis' },
    );

    await keepMergedRecord(device.store, conflict, { brand: 'server' });
    await waitUntilIdle();

    expect(device.server.getRecord('analyses', 'analysis').reviewedAt).not.toBeNull();
  });

  it('does not take the old values of a long-open form for local changes', async () => {
    const device = await startSyncDevice({ assets: [asset] });
    device.server.updateRecord('assets', asset.id, { brand: 'Mycom' });
    await waitUntilIdle();
    await device.setIsOnline(false);
    await device.editAsset(asset.id, { condition: 'fair' });
    await saveRecord(device.store, 'assets', { ...asset, model: 'N160' }, asset);
    device.server.updateRecord('assets', asset.id, { name: 'Renamed' });

    await device.setIsOnline(true);

    expect(getConflict(device.store, asset.id).local).toMatchObject({
      brand: 'Mycom',
      condition: 'fair',
      model: 'N160',
    });
  });

  it("is in conflict when the phone made the server's change and another", async () => {
    const { device } = await createAssetConflict(
      { condition: 'fair', brand: 'Mycom' },
      { condition: 'fair' },
    );

    expect(getSyncState(device.store, asset.id)).toBe('conflict');
  });

  it('needs no choice when both sides made the same change', async () => {
    const { device } = await createAssetConflict({ condition: 'fair' }, { condition: 'fair' });

    expect(getSyncState(device.store, asset.id)).toBe('synced');
  });
});

describe('an edit of an asset that the server has deleted', () => {
  it('can restore the asset with the edit', async () => {
    const { device, conflict } = await createAssetConflict(
      { name: 'Edited' },
      { deletedAt: TIMESTAMP },
    );

    await keepMergedRecord(device.store, conflict, {});
    await waitUntilIdle();

    expect(device.server.getRecord('assets', asset.id)).toMatchObject({
      name: 'Edited',
      deletedAt: null,
    });
  });

  it('can accept the deletion, which lists the edit as discarded', async () => {
    const { device, conflict } = await createAssetConflict(
      { name: 'Edited' },
      { deletedAt: TIMESTAMP },
    );

    await acceptDeletion(device.store, conflict);

    expect(await device.getAsset(asset.id)).toMatchObject({ deletedAt: TIMESTAMP });
    expect(device.listDiscardedChanges()).toMatchObject([{ reason: 'deleted' }]);
  });
});

describe('a deletion of an asset', () => {
  async function deleteChangedAsset(serverChanges) {
    const device = await startSyncDevice({ assets: [asset], isOnline: false });
    await deleteRecords(device.store, 'assets', [asset]);
    device.server.updateRecord('assets', asset.id, serverChanges);
    await device.setIsOnline(true);
    return device;
  }

  it('asks if the server has edited the asset', async () => {
    const device = await deleteChangedAsset({ name: 'Renamed' });

    expect(getSyncState(device.store, asset.id)).toBe('conflict');
  });

  it('is sent when the user confirms it', async () => {
    const device = await deleteChangedAsset({ name: 'Renamed' });

    await acceptDeletion(device.store, getConflict(device.store, asset.id));
    await waitUntilIdle();

    expect(device.server.getRecord('assets', asset.id).deletedAt).not.toBeNull();
  });

  it('needs no choice if the server has deleted the asset too', async () => {
    const device = await deleteChangedAsset({ deletedAt: TIMESTAMP });

    expect(device.store.outbox.operationCount).toBe(0);
  });
});

it('reports no conflict between a folder deletion and a later edit on the same device', async () => {
  const folder = buildFolder();
  const assets = [{ ...asset, folderId: folder.id }];
  const device = await startSyncDevice({ folders: [folder], assets, isOnline: false });
  await deleteFolder(device.store, folder, []);
  await device.editAsset(asset.id, { name: 'Edited' });

  await device.setIsOnline(true);

  expect(device.server.getRecord('assets', asset.id)).toMatchObject({
    name: 'Edited',
    folderId: null,
  });
});

describe('other records', () => {
  async function editLocationOnBothSides(localChanges, serverChanges) {
    const location = buildLocation();
    const device = await startSyncDevice({ locations: [location], isOnline: false });
    await saveRecord(device.store, 'locations', { ...location, ...localChanges }, location);
    device.server.updateRecord('locations', location.id, serverChanges);
    await device.setIsOnline(true);
    return { device, location };
  }

  it('merges changes to different fields without asking', async () => {
    const { device } = await editLocationOnBothSides({ name: 'Line 2' }, { note: 'Badge needed' });

    expect(device.server.listRecords('locations')).toMatchObject([
      { name: 'Line 2', note: 'Badge needed' },
    ]);
  });

  it('asks when the same field changed', async () => {
    const { device, location } = await editLocationOnBothSides(
      { name: 'Mine' },
      { name: 'Theirs' },
    );

    expect(getSyncState(device.store, location.id)).toBe('conflict');
  });

  it('asks when a second offline edit changed the same field', async () => {
    const location = buildLocation();
    const device = await startSyncDevice({ locations: [location], isOnline: false });
    const edited = await saveRecord(
      device.store,
      'locations',
      { ...location, note: 'A' },
      location,
    );
    await saveRecord(device.store, 'locations', { ...edited, name: 'Mine' }, edited);
    device.server.updateRecord('locations', location.id, { name: 'Theirs' });

    await device.setIsOnline(true);

    expect(getSyncState(device.store, location.id)).toBe('conflict');
  });

  it('keeps the fields that each side added to an asset type', async () => {
    const assetType = buildAssetType();
    const device = await startSyncDevice({ assetTypes: [assetType], isOnline: false });
    const fieldDefs = [buildFieldDefinition({ key: 'voltage' })];
    await saveRecord(device.store, 'assetTypes', { ...assetType, fieldDefs }, assetType);
    device.server.updateRecord('assetTypes', assetType.id, {
      fieldDefs: [buildFieldDefinition({ key: 'power' })],
    });

    await device.setIsOnline(true);

    expect(device.server.getRecord('assetTypes', assetType.id).fieldDefs).toMatchObject([
      { key: 'voltage' },
      { key: 'power' },
    ]);
  });
});
