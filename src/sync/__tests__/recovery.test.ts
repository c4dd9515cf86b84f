import { restoreRecords } from '@/store/commands/deleteRecords';
import { discardOperations } from '@/store/commands/discard';
import { bindLabel } from '@/store/commands/labels';
import { keepMergedRecord } from '@/store/commands/resolveConflict';
import { retryOperations } from '@/store/commands/retry';
import { saveRecord } from '@/store/commands/saveRecords';
import { getConflict } from '@/store/queries/conflicts';
import {
  buildAsset,
  buildInventory,
  buildLabel,
  buildLocation,
  TIMESTAMP,
} from '@/testing/builders';
import { startSyncDevice, waitUntilIdle } from '@/testing/startSyncDevice';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function uploadOfferedRecords({ store }) {
  await retryOperations(store, store.outbox.listOperations());
  await waitUntilIdle();
}

async function loseUploadedAsset() {
  const device = await startSyncDevice({ assets: [buildAsset({ name: 'In the backup' })] });
  const restoreBackup = device.server.createBackup();
  await saveRecord(device.store, 'inventories', buildInventory({ id: 'lost' }), null);
  const photos = [await device.takePhoto()];
  const asset = await device.createAsset({ inventoryId: 'lost', photos });
  await device.setIsOnline(false);
  restoreBackup();
  return { device, asset };
}

describe('an edit that the backup lacks', () => {
  const asset = buildAsset({ name: 'In the backup' });
  const getServerAsset = ({ server }) => server.getRecord('assets', asset.id);

  /** The device stays offline. */
  async function loseUploadedEdit() {
    const device = await startSyncDevice({ assets: [asset] });
    const restoreBackup = device.server.createBackup();
    await device.editAsset(asset.id, { name: 'After the backup' });
    await device.setIsOnline(false);
    restoreBackup();
    return device;
  }

  async function discardOffers({ store }) {
    const offers = store.outbox.listOperations().filter(({ status }) => status === 'offered');
    await discardOperations(store, offers, 'by_user');
    await waitUntilIdle();
  }

  it('is offered, without being sent', async () => {
    const device = await loseUploadedEdit();

    await device.setIsOnline(true);

    expect(device.store.outbox.listOperations()).toMatchObject([
      { status: 'offered', base: { name: 'In the backup' }, record: { name: 'After the backup' } },
    ]);
  });

  it('is uploaded together with a later unsent edit', async () => {
    const device = await loseUploadedEdit();
    await device.editAsset(asset.id, { brand: 'Mycom' });
    await device.setIsOnline(true);

    await uploadOfferedRecords(device);

    expect(getServerAsset(device)).toMatchObject({ name: 'After the backup', brand: 'Mycom' });
  });

  it("gives way to the backup's lower version when it is discarded", async () => {
    const device = await loseUploadedEdit();
    await device.setIsOnline(true);

    await discardOffers(device);

    expect(await device.getAsset(asset.id)).toMatchObject({ name: 'In the backup', version: 1 });
  });

  it('is discarded without a later unsent edit', async () => {
    const device = await loseUploadedEdit();
    await device.editAsset(asset.id, { brand: 'Mycom' });
    await device.setIsOnline(true);

    await discardOffers(device);

    expect(getServerAsset(device)).toMatchObject({ name: 'In the backup', brand: 'Mycom' });
  });

  it.each([
    ['an edit', { name: 'After the restore' }],
    ['a deletion', { deletedAt: TIMESTAMP }],
  ])('conflicts with %s that was made after the restore', async (_name, changes) => {
    const device = await loseUploadedEdit();
    device.server.updateRecord('assets', asset.id, changes);
    await device.setIsOnline(true);

    await uploadOfferedRecords(device);

    expect(getConflict(device.store, asset.id)).toMatchObject({
      base: null,
      local: { name: 'After the backup' },
      server: changes,
    });
  });

  it('replaces a change that was made after the restore if the user chooses it', async () => {
    const device = await loseUploadedEdit();
    device.server.updateRecord('assets', asset.id, { name: 'After the restore', brand: 'Mycom' });
    await device.setIsOnline(true);
    await uploadOfferedRecords(device);

    const choices = { name: 'local', brand: 'server' };
    await keepMergedRecord(device.store, getConflict(device.store, asset.id), choices);
    await waitUntilIdle();

    expect(getServerAsset(device)).toMatchObject({ name: 'After the backup', brand: 'Mycom' });
  });

  it('still conflicts with such a change after a rejection and another edit', async () => {
    const device = await loseUploadedEdit();
    device.server.updateRecord('assets', asset.id, { name: 'After the restore' });
    await device.setIsOnline(true);
    device.server.updateRecord('inventories', asset.inventoryId, { deletedAt: TIMESTAMP });
    await uploadOfferedRecords(device);
    device.server.updateRecord('inventories', asset.inventoryId, { deletedAt: null });
    await device.editAsset(asset.id, { brand: 'Mycom' });

    await uploadOfferedRecords(device);

    expect(getConflict(device.store, asset.id)?.server.name).toBe('After the restore');
  });

  it('gives way to a change that was made after the restore when it is discarded', async () => {
    const device = await loseUploadedEdit();
    device.server.updateRecord('assets', asset.id, { name: 'After the restore' });
    await device.setIsOnline(true);
    await device.editAsset(asset.id, { brand: 'Mycom' });

    await discardOffers(device);

    expect(getServerAsset(device)).toMatchObject({ name: 'After the restore', brand: 'Mycom' });
  });

  it('conflicts with a change that was made after it was offered', async () => {
    const device = await loseUploadedEdit();
    await device.setIsOnline(true);
    device.server.updateRecord('assets', asset.id, { name: 'After the offer' });

    await uploadOfferedRecords(device);

    expect(device.store.outbox.listOperations()).toMatchObject([{ status: 'conflict' }]);
  });

  it('is not merged away by a push that comes before the pull', async () => {
    const location = buildLocation();
    const device = await startSyncDevice({ locations: [location] });
    const restoreBackup = device.server.createBackup();
    const edited = device.server.updateRecord('locations', location.id, { name: 'Line 2' });
    await waitUntilIdle();
    restoreBackup();
    await saveRecord(device.store, 'locations', { ...edited, note: 'Badge needed' }, edited);
    await waitUntilIdle();

    await uploadOfferedRecords(device);

    expect(device.server.listRecords('locations')).toMatchObject([
      { name: 'Line 2', note: 'Badge needed' },
    ]);
  });
});

it('offers nothing for an asset that the backup has and a colleague has edited since', async () => {
  const asset = buildAsset({ version: 2 });
  const device = await startSyncDevice({ assets: [asset], isOnline: false });
  device.server.createBackup()();
  device.server.updateRecord('assets', asset.id, { name: 'After the restore' });

  await device.setIsOnline(true);

  expect(device.store.outbox.operationCount).toBe(0);
});

it('asks before it restores an asset that the backup holds as deleted', async () => {
  const asset = buildAsset({ deletedAt: TIMESTAMP });
  const device = await startSyncDevice({ assets: [asset] });
  const restoreBackup = device.server.createBackup();
  await restoreRecords(device.store, 'assets', [asset]);
  await waitUntilIdle();
  restoreBackup();
  await device.engine.pullChanges();

  await uploadOfferedRecords(device);

  expect(getConflict(device.store, asset.id)).toMatchObject({ local: { deletedAt: null } });
});

it('offers a lost asset whose inventory the backup holds as deleted', async () => {
  const inventory = buildInventory({ deletedAt: TIMESTAMP });
  const device = await startSyncDevice({ inventories: [inventory] });
  const restoreBackup = device.server.createBackup();
  device.server.updateRecord('inventories', inventory.id, { deletedAt: null });
  const asset = await device.createAsset();
  restoreBackup();

  await device.engine.pullChanges();

  expect(device.store.outbox.listRecordOperations(asset.id)).toMatchObject([{ status: 'offered' }]);
});

it("keeps the replacement of a lost asset's label as its current one", async () => {
  const blankLabel = buildLabel();
  const device = await startSyncDevice({ labels: [blankLabel] });
  const restoreBackup = device.server.createBackup();
  const asset = await device.createAsset();
  await bindLabel(device.store, blankLabel.token, asset);
  const { id: assetId, inventoryId, qrToken: token } = asset;
  device.server.setRecord('labels', buildLabel({ assetId, inventoryId, token }));
  await waitUntilIdle();
  restoreBackup();
  await device.engine.pullChanges();

  await uploadOfferedRecords(device);

  expect(device.server.getRecord('assets', asset.id).qrToken).toBe(blankLabel.token);
});

it('offers the records that the restored database lacks, without sending them', async () => {
  const { device, asset } = await loseUploadedAsset();

  await device.setIsOnline(true);

  expect(device.store.outbox.listOperations()).toMatchObject([
    { status: 'offered', record: { id: 'lost' } },
    { status: 'offered', record: { id: asset.id } },
  ]);
  expect(device.server.getRecord('assets', asset.id)).toBeUndefined();
});

it('uploads an offered asset with its token and photo', async () => {
  const { device, asset } = await loseUploadedAsset();
  await device.setIsOnline(true);

  await uploadOfferedRecords(device);

  expect(device.server.getRecord('assets', asset.id)).toMatchObject({
    qrToken: asset.qrToken,
    photos: [{ slot: 'nameplate' }],
  });
});

it('keeps an unsent edit of a record that the restored database lacks', async () => {
  const { device, asset } = await loseUploadedAsset();
  await device.editAsset(asset.id, { name: 'Edited offline' });
  await device.setIsOnline(true);

  await uploadOfferedRecords(device);

  expect(device.server.getRecord('assets', asset.id).name).toBe('Edited offline');
});

it('continues a recovery that a restart interrupted', async () => {
  const { device } = await loseUploadedAsset();
  const stopBlocking = device.server.interceptRequests(/sync/, ({ params }, forward) =>
    params.since ? forward() : new Promise(() => {}),
  );
  await device.setIsOnline(true);
  stopBlocking();

  await device.restartApp();

  expect(device.store.outbox.operationCount).toBe(2);
});
