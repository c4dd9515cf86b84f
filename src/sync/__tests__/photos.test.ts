import { reportIncident } from '@/store/commands/incidents';
import { retryWithoutPhoto } from '@/store/commands/retry';
import { findOriginalPath, getThumbnailPath } from '@/store/photoFiles';
import { getSyncState } from '@/store/queries/syncState';
import { buildAsset, buildPhoto } from '@/testing/builders';
import { ProblemResponse } from '@/testing/fakeServer/FakeDatabase';
import { startSyncDevice, waitUntilIdle } from '@/testing/startSyncDevice';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const DAY_MS = 86_400_000;

async function restartAfterDays(device, dayCount) {
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
  await device.restartApp();
}

it('shows and uploads a queued photo after the document directory has moved', async () => {
  const device = await startSyncDevice({ isOnline: false });
  const { files } = device.dependencies;
  const { id } = await device.createAsset({ photos: [await device.takePhoto()] });
  files.getUri = (path) => `file:///moved-documents/${path}`;
  await device.restartApp();

  const [photo] = (await device.getAsset(id)).photos;
  const uri = files.getUri(findOriginalPath(device.store, files, photo));
  await device.setIsOnline(true);

  expect(uri).toMatch(/^file:\/\/\/moved-documents\/photos\/[\w-]+\.jpg$/);
  expect(device.server.getRecord('assets', id).photos).toHaveLength(1);
});

it('sends no local path to the server', async () => {
  const device = await startSyncDevice();

  await device.createAsset({ photos: [await device.takePhoto()] });

  expect(JSON.stringify(device.server.listRequests(/^PUT/))).not.toMatch(/localPath|searchText/);
});

it('uploads the photo of an incident before the incident', async () => {
  const asset = buildAsset();
  const device = await startSyncDevice({ assets: [asset] });
  const { localPath: photoLocalPath } = await device.takePhoto();

  await reportIncident(device.store, asset, {
    priority: 'high',
    description: 'Leak',
    photoLocalPath,
  });
  await waitUntilIdle();

  const [photoKey] = device.server.storageKeys;
  expect(device.server.listRecords('incidents')).toMatchObject([{ photoKey }]);
});

it('uploads a photo again if its key has expired', async () => {
  const device = await startSyncDevice();
  const stopFailing = device.server.interceptRequests(/^PUT/, () => {
    throw new ProblemResponse(500, 'internal_error');
  });
  const asset = await device.createAsset({ photos: [await device.takePhoto()] });
  device.server.storageKeys.clear();
  stopFailing();

  await restartAfterDays(device, 31);

  expect(device.server.listRequests(/^POST \/photos/)).toHaveLength(2);
  expect(getSyncState(device.store, asset.id)).toBe('synced');
});

describe('a photo that the server refuses', () => {
  async function replaceWithDamagedPhoto() {
    const asset = buildAsset({ photos: [buildPhoto()] });
    const device = await startSyncDevice({ assets: [asset] });
    const stopRefusing = device.server.interceptRequests(/^POST \/photos/, () => {
      throw new ProblemResponse(422, 'invalid_image');
    });
    await device.editAsset(asset.id, { name: 'Edited', photos: [await device.takePhoto()] });
    stopRefusing();
    return { device, asset };
  }

  it('can be left out, which keeps the photo that it was replacing', async () => {
    const { device, asset } = await replaceWithDamagedPhoto();

    await retryWithoutPhoto(device.store, device.store.outbox.listOperations()[0].id);
    await waitUntilIdle();

    expect(device.server.getRecord('assets', asset.id)).toMatchObject({
      name: 'Edited',
      photos: asset.photos,
    });
  });

  it('can be taken again', async () => {
    const { device, asset } = await replaceWithDamagedPhoto();

    await device.editAsset(asset.id, { photos: [await device.takePhoto()] });

    expect(getSyncState(device.store, asset.id)).toBe('synced');
  });
});

describe('clean-up', () => {
  async function capturePhoto(deviceOptions = {}, saveOptions = {}) {
    const device = await startSyncDevice(deviceOptions);
    const photo = await device.takePhoto();
    await device.createAsset({ photos: [photo] }, saveOptions);
    const { hasFile } = device.dependencies.files;
    return { device, hasFile, localPath: photo.localPath };
  }

  it('keeps an uploaded original for a week', async () => {
    const { device, hasFile, localPath } = await capturePhoto();

    await restartAfterDays(device, 6);

    expect(hasFile(localPath)).toBe(true);
  });

  it('replaces an older original by its thumbnail', async () => {
    const { device, hasFile, localPath } = await capturePhoto();

    await restartAfterDays(device, 8);

    const [storageKey] = device.server.storageKeys;
    expect(hasFile(localPath)).toBe(false);
    expect(hasFile(getThumbnailPath(device.store, storageKey))).toBe(true);
  });

  it('keeps an original whose analysis is not reviewed', async () => {
    const { device, hasFile, localPath } = await capturePhoto({}, { requestAnalysis: true });

    await restartAfterDays(device, 8);

    expect(hasFile(localPath)).toBe(true);
  });

  it('keeps the photo of a discarded change, however old', async () => {
    const { device, hasFile, localPath } = await capturePhoto({ role: 'viewer' });

    await restartAfterDays(device, 365);

    expect(hasFile(localPath)).toBe(true);
  });

  it('deletes the photos of an inventory that is no longer accessible', async () => {
    const { device, hasFile, localPath } = await capturePhoto({ role: 'editor' });
    const thumbnailPath = getThumbnailPath(device.store, [...device.server.storageKeys][0]);
    await device.dependencies.files.copyFile(localPath, thumbnailPath);
    device.server.currentMember = { ...device.server.currentMember, inventoryIds: [] };

    await device.engine.pullChanges();

    expect([localPath, thumbnailPath].filter(hasFile)).toEqual([]);
  });
});
