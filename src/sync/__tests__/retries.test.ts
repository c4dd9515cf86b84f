import { retryOperations } from '@/store/commands/retry';
import { getSyncState } from '@/store/queries/syncState';
import { ProblemResponse } from '@/testing/fakeServer/FakeDatabase';
import { HtmlResponse } from '@/testing/fakeServer/FakeServer';
import { startSyncDevice, waitUntilIdle } from '@/testing/startSyncDevice';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const HOUR_MS = 3_600_000;

async function createFailedAsset() {
  const device = await startSyncDevice();
  const attemptTimes: number[] = [];
  const startTime = Date.now();
  const stopFailing = device.server.interceptRequests(/^PUT/, () => {
    attemptTimes.push(Date.now() - startTime);
    throw new ProblemResponse(503, 'service_unavailable');
  });
  const asset = await device.createAsset({ name: 'Transformer T2' });
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  stopFailing();
  return { device, asset, attemptTimes };
}

it('retries after 5 s, 30 s, 2 min and 10 min', async () => {
  const { attemptTimes } = await createFailedAsset();

  expect(attemptTimes).toEqual([0, 5_000, 35_000, 155_000, 755_000]);
});

it('marks an item as failed after its last retry, and keeps its values', async () => {
  const { device, asset } = await createFailedAsset();

  expect(getSyncState(device.store, asset.id)).toBe('failed');
  expect(await device.getAsset(asset.id)).toMatchObject({ name: 'Transformer T2' });
});

it.each([
  ['Retry', ({ store }) => retryOperations(store, store.outbox.listOperations())],
  ['reconnection', (device) => device.setIsOnline(false).then(() => device.setIsOnline(true))],
  [
    'a return to the foreground',
    ({ dependencies }) => [false, true].forEach(dependencies.device.setIsForeground),
  ],
  ['a restart', (device) => device.restartApp()],
])('sends a failed item again on %s', async (_trigger, triggerRetry) => {
  const { device, asset } = await createFailedAsset();

  await triggerRetry(device);
  await waitUntilIdle();

  expect(getSyncState(device.store, asset.id)).toBe('synced');
});

describe.each([
  [
    'Wi-Fi without internet',
    () => {
      throw new Error('no route to host');
    },
  ],
  ['a captive portal that answers 200', () => new HtmlResponse(200)],
  ['a captive portal that answers 401', () => new HtmlResponse(401)],
  ['a captive portal that answers 403', () => new HtmlResponse(403)],
])('behind %s', (_network, answerRequest) => {
  it('is offline, stays signed in and uses no retry', async () => {
    const device = await startSyncDevice();
    device.server.interceptRequests(/./, answerRequest);

    const asset = await device.createAsset();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(device.status.getState().isOnline).toBe(false);
    expect(device.onUnauthorized).not.toHaveBeenCalled();
    expect(getSyncState(device.store, asset.id)).toBe('local');
  });

  it('uploads within 10 s of the server becoming reachable', async () => {
    const device = await startSyncDevice();
    const restoreNetwork = device.server.interceptRequests(/./, answerRequest);
    const asset = await device.createAsset();

    restoreNetwork();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getSyncState(device.store, asset.id)).toBe('synced');
  });
});

it('uses the retries when only one request keeps timing out', async () => {
  const device = await startSyncDevice();
  device.server.interceptRequests(/^PUT/, () => {
    throw new Error('timeout');
  });

  const asset = await device.createAsset();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(getSyncState(device.store, asset.id)).toBe('failed');
});

it('sends no request while the device has no network', async () => {
  const device = await startSyncDevice({ isOnline: false });
  const requestCount = device.server.listRequests(/./).length;

  await device.createAsset();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(device.server.listRequests(/./)).toHaveLength(requestCount);
});

it('backs off when the server refuses every photo key', async () => {
  const device = await startSyncDevice();
  device.server.interceptRequests(/^POST \/photos/, () => ({ storageKey: 'unknown' }));

  const asset = await device.createAsset({ photos: [await device.takePhoto()] });
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(getSyncState(device.store, asset.id)).toBe('failed');
});
