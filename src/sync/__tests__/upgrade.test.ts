import { getCaptureDraft } from '@/store/captureDraft';
import { listRecords } from '@/store/queries/records';
import { getStorageName } from '@/store/workspaceStore';
import { buildAsset } from '@/testing/builders';
import { startSyncDevice } from '@/testing/startSyncDevice';

// Written by the code of version 0.1.0. Never regenerate it: phones hold this format.
import storedData from './store-0.1.0.json';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const CACHED_ASSET_ID = '00000000-0000-4000-8000-000000000005';

/** The device is offline, and its storage and files hold only `storedData`. */
async function startUpgradedDevice() {
  const device = await startSyncDevice({
    assets: [buildAsset({ id: CACHED_ASSET_ID })],
    hasPulled: false,
    isOnline: false,
  });
  const { files, openStorage } = device.dependencies;
  for (const [key, value] of Object.entries(storedData.values)) {
    await openStorage(getStorageName(device.session)).setItem(key, JSON.stringify(value));
  }
  for (const path of storedData.filePaths) {
    await files.importFile('file:///cache/camera.jpg', path);
  }
  await device.restartApp();
  return device;
}

describe('a store that version 0.1.0 wrote', () => {
  it('shows its cache with its outbox laid over it', async () => {
    const { store } = await startUpgradedDevice();

    await store.cache.loadRecords('assets');

    expect(listRecords(store, 'assets')).toMatchObject([
      { name: 'Cached pump', brand: 'Mycom' },
      { name: 'Unsent motor' },
    ]);
  });

  it('uploads its edit, its capture with the photo, and its analysis request', async () => {
    const device = await startUpgradedDevice();

    await device.setIsOnline(true);

    expect(device.server.listRecords('assets')).toMatchObject([
      { brand: 'Mycom' },
      { name: 'Unsent motor', photos: [{ storageKey: expect.any(String) }] },
    ]);
    expect(device.server.listRecords('analyses')).toHaveLength(1);
  });

  it('keeps its capture in progress', async () => {
    const { store } = await startUpgradedDevice();

    expect(getCaptureDraft(store)).toMatchObject({
      photos: [{ slot: 'nameplate' }],
      texts: { name: 'Unfinished fan' },
    });
  });

  it('keeps its originals through the clean-up after the launch', async () => {
    const { dependencies } = await startUpgradedDevice();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(dependencies.files.listFiles('photos')).toEqual(storedData.filePaths);
  });
});
