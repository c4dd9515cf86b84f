import { PHOTO_SLOTS } from '@platemark/core/assets/photos';

import { reportIncident } from '@/store/commands/incidents';
import { saveAsset } from '@/store/commands/saveAsset';
import { saveRecord } from '@/store/commands/saveRecords';
import { getSyncState } from '@/store/queries/syncState';
import { buildAsset, buildFolder, buildInventory, buildLocation } from '@/testing/builders';
import { ProblemResponse } from '@/testing/fakeServer/FakeDatabase';
import { startSyncDevice, waitUntilIdle } from '@/testing/startSyncDevice';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function answerServerError() {
  throw new ProblemResponse(500, 'internal_error');
}

describe('order', () => {
  it('sends parents, then photos, then the asset, then its analysis', async () => {
    const device = await startSyncDevice({ isOnline: false });
    const inventoryId = 'new-inventory';
    await saveRecord(device.store, 'inventories', buildInventory({ id: inventoryId }), null);
    const folder = await saveRecord(device.store, 'folders', buildFolder({ inventoryId }), null);
    const asset = await device.createAsset(
      { inventoryId, folderId: folder.id, photos: [await device.takePhoto()] },
      { requestAnalysis: true },
    );

    await device.setIsOnline(true);

    expect(device.server.listRequests(/^(PUT|POST)/).map(({ route }) => route)).toEqual([
      `PUT /inventories/${inventoryId}`,
      `PUT /folders/${folder.id}`,
      'POST /photos',
      `PUT /assets/${asset.id}`,
      `POST /assets/${asset.id}/analyses`,
    ]);
  });

  it('sends other records while one keeps failing', async () => {
    const device = await startSyncDevice();
    device.server.interceptRequests(/^PUT \/assets\/failing/, answerServerError);
    await device.createAsset({ id: 'failing' });

    const otherAsset = await device.createAsset();

    expect(getSyncState(device.store, otherAsset.id)).toBe('synced');
  });

  it('holds back a later edit of a failing record', async () => {
    const asset = buildAsset();
    const device = await startSyncDevice({ assets: [asset] });
    device.server.interceptRequests(/^PUT/, answerServerError);
    await device.editAsset(asset.id, { name: 'First' });

    await device.editAsset(asset.id, { name: 'Second' });

    expect(device.server.listRequests(/^PUT/).map(({ body }) => body.name)).toEqual(['First']);
  });

  it('holds back an asset until its new location exists', async () => {
    const device = await startSyncDevice();
    device.server.interceptRequests(/^PUT \/locations/, answerServerError);
    const location = await saveRecord(device.store, 'locations', buildLocation(), null);

    await device.createAsset({ locationId: location.id });

    expect(device.server.listRequests(/^PUT \/assets/)).toEqual([]);
  });

  it('sends an asset while a rename of its location keeps failing', async () => {
    const location = buildLocation();
    const device = await startSyncDevice({ locations: [location] });
    device.server.interceptRequests(/^PUT \/locations/, answerServerError);
    await saveRecord(device.store, 'locations', { ...location, name: 'Line 2' }, location);

    const asset = await device.createAsset({ locationId: location.id });

    expect(getSyncState(device.store, asset.id)).toBe('synced');
  });
});

describe('versions', () => {
  it('sends each offline edit with the version that its predecessor received', async () => {
    const device = await startSyncDevice({ isOnline: false });
    const asset = await device.createAsset();
    await device.editAsset(asset.id, { name: 'Second' });
    await device.editAsset(asset.id, { name: 'Third' });

    await device.setIsOnline(true);

    expect(device.server.listRequests(/^PUT/).map(({ body }) => body.version)).toEqual([0, 1, 2]);
  });

  it('accepts a form that was opened before the record was uploaded', async () => {
    const device = await startSyncDevice({ isOnline: false });
    const formBase = await device.createAsset({ photos: [await device.takePhoto()] });
    await device.setIsOnline(true);

    await saveAsset(device.store, { ...formBase, name: 'Edited' }, formBase);
    await waitUntilIdle();

    expect(device.server.getRecord('assets', formBase.id)).toMatchObject({ name: 'Edited' });
    expect(device.server.listRequests(/^POST \/photos/)).toHaveLength(1);
  });

  it('reports a conflict for a form that was opened before a pulled change', async () => {
    const formBase = buildAsset();
    const device = await startSyncDevice({ assets: [formBase] });
    device.server.updateRecord('assets', formBase.id, { name: 'From a colleague' });
    await waitUntilIdle();

    await saveAsset(device.store, { ...formBase, name: 'From the form' }, formBase);
    await waitUntilIdle();

    expect(getSyncState(device.store, formBase.id)).toBe('conflict');
  });

  it('repeats a sent operation unchanged after a later edit', async () => {
    const device = await startSyncDevice();
    const stopFailing = device.server.interceptRequests(/^PUT/, answerServerError);
    const asset = await device.createAsset({ name: 'First' });
    await device.editAsset(asset.id, { name: 'Second' });
    stopFailing();

    await jest.advanceTimersByTimeAsync(5_000);

    const [firstRequest, repeatedRequest, laterRequest] = device.server.listRequests(/^PUT/);
    expect(repeatedRequest).toEqual(firstRequest);
    expect(laterRequest.idempotencyKey).not.toBe(firstRequest.idempotencyKey);
  });
});

describe('interruptions', () => {
  it('creates an asset, an incident and an analysis once when each response is lost', async () => {
    const device = await startSyncDevice({ isOnline: false });
    const answeredRoutes = new Set();
    device.server.interceptRequests(/^PUT|analyses$/, async ({ route }, forward) => {
      const response = await forward();
      if (answeredRoutes.has(route)) return response;
      answeredRoutes.add(route);
      throw new Error('response lost');
    });
    const photos = [await device.takePhoto()];
    const asset = await device.createAsset({ photos }, { requestAnalysis: true });
    await reportIncident(device.store, asset, { priority: 'high', description: 'Oil leak' });

    await device.setIsOnline(true);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(answeredRoutes.size).toBe(3);
    expect(device.server.listRecords('assets')).toMatchObject([{ version: 1 }]);
    expect(device.server.listRecords('incidents')).toMatchObject([{ version: 1 }]);
    expect(device.server.listRecords('analyses')).toHaveLength(1);
    expect(device.store.outbox.operationCount).toBe(0);
  });

  it('uploads the remaining photos after the app stops at photo 70 of 150', async () => {
    const device = await startSyncDevice({ isOnline: false });
    for (let index = 0; index < 50; index += 1) {
      await device.createAsset({ photos: await Promise.all(PHOTO_SLOTS.map(device.takePhoto)) });
    }
    let photoCount = 0;
    const stopBlocking = device.server.interceptRequests(/^POST \/photos/, (_request, forward) =>
      ++photoCount <= 70 ? forward() : new Promise(() => {}),
    );
    await device.setIsOnline(true);
    stopBlocking();

    await device.restartApp();

    expect(device.server.listRecords('assets').flatMap(({ photos }) => photos)).toHaveLength(150);
    expect(device.server.storageKeys.size).toBe(150);
  });

  it('does not mark an asset as synced while one of its photos is unsent', async () => {
    const device = await startSyncDevice();
    device.server.interceptRequests(/^POST \/photos/, ({ body }, forward) =>
      body.get('slot') === 'detail' ? new Promise(() => {}) : forward(),
    );

    const asset = await device.createAsset({
      photos: await Promise.all(PHOTO_SLOTS.map(device.takePhoto)),
    });

    expect(getSyncState(device.store, asset.id)).toBe('uploading');
    expect(device.server.listRecords('assets')).toEqual([]);
  });
});

describe('progress', () => {
  async function startBlockedUpload() {
    const device = await startSyncDevice({ isOnline: false });
    await device.createAsset({ photos: [await device.takePhoto()] }, { requestAnalysis: true });
    await device.createAsset({ id: 'slow' });
    await device.createAsset();
    device.server.interceptRequests(/^PUT \/assets\/slow/, async (_request, forward) => {
      await new Promise((resolve) => setTimeout(resolve, 1_000));
      return forward();
    });
    await device.setIsOnline(true);
    return device;
  }

  it('counts an asset with its photos and analysis as one item', async () => {
    const device = await startBlockedUpload();

    expect(device.status.getState().uploadProgress).toEqual({ completedCount: 1, totalCount: 3 });
  });

  it('keeps the screen awake during an upload', async () => {
    const device = await startBlockedUpload();

    expect(device.dependencies.device.keepAwakeTags.size).toBe(1);
  });

  it('lets the screen sleep after an upload', async () => {
    const device = await startBlockedUpload();

    await jest.advanceTimersByTimeAsync(1_000);

    expect(device.dependencies.device.keepAwakeTags.size).toBe(0);
  });
});
