import { retryOperations } from '@/store/commands/retry';
import { saveRecord } from '@/store/commands/saveRecords';
import { buildAsset, buildInventory } from '@/testing/builders';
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

it('accepts the lower versions of a restored database', async () => {
  const asset = buildAsset({ name: 'In the backup' });
  const device = await startSyncDevice({ assets: [asset] });
  const restoreBackup = device.server.createBackup();
  await device.editAsset(asset.id, { name: 'After the backup' });

  restoreBackup();
  await device.engine.pullChanges();

  expect(await device.getAsset(asset.id)).toMatchObject({ name: 'In the backup', version: 1 });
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
