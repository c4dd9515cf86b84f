import { requestAnalyses } from '@/store/commands/analyses';
import { countAvailableCredits, getOpenAnalysis, listOpenAnalyses } from '@/store/queries/analyses';
import { buildAnalysis, buildAsset, buildPhoto, TIMESTAMP } from '@/testing/builders';
import { startSyncDevice, waitUntilIdle } from '@/testing/startSyncDevice';

import { openWorkspace } from '../openWorkspace';
import { pollAnalysis } from '../pollAnalysis';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

it('lists an analysis that is requested offline as queued', async () => {
  const device = await startSyncDevice({ isOnline: false });

  const asset = await device.createAsset({}, { requestAnalysis: true });

  expect(listOpenAnalyses(device.store)).toMatchObject([{ asset, analysis: { status: 'queued' } }]);
});

it('counts unsent and running analyses against the balance', async () => {
  const analyses = [buildAnalysis({ status: 'running' })];
  const device = await startSyncDevice({ workspace: { credits: 5 }, analyses, isOnline: false });

  await device.createAsset({}, { requestAnalysis: true });

  expect(countAvailableCredits(device.store)).toBe(3);
});

it('does not queue a second analysis for an asset that has an unfinished one', async () => {
  const device = await startSyncDevice({ workspace: { credits: 5 }, isOnline: false });
  const asset = await device.createAsset({}, { requestAnalysis: true });

  await requestAnalyses(device.store, [asset]);

  expect(countAvailableCredits(device.store)).toBe(4);
});

it('removes an analysis from the list as soon as its review is saved', async () => {
  const asset = buildAsset();
  const analysis = buildAnalysis({ assetId: asset.id });
  const device = await startSyncDevice({ assets: [asset], analyses: [analysis], isOnline: false });
  await device.store.cache.loadRecords('analyses');

  await device.editAsset(asset.id, {}, { reviewedAnalysisId: analysis.id });

  expect(listOpenAnalyses(device.store)).toEqual([]);
});

it('reviews the analysis that the server returned in place of the requested one', async () => {
  const asset = buildAsset();
  const device = await startSyncDevice({ assets: [asset], isOnline: false });
  await requestAnalyses(device.store, [asset]);
  const reviewedAnalysisId = getOpenAnalysis(device.store, asset.id).id;
  await device.editAsset(asset.id, {}, { reviewedAnalysisId });
  device.server.setRecord('analyses', buildAnalysis({ assetId: asset.id, status: 'running' }));

  await device.setIsOnline(true);

  expect(device.server.listRecords('analyses')).toMatchObject([{ reviewedAt: expect.any(String) }]);
});

it('drops the request for an asset that was deleted meanwhile', async () => {
  const asset = buildAsset();
  const device = await startSyncDevice({ assets: [asset], isOnline: false });
  await requestAnalyses(device.store, [asset]);
  device.server.updateRecord('assets', asset.id, { deletedAt: TIMESTAMP });

  await device.setIsOnline(true);

  expect(device.store.outbox.operationCount).toBe(0);
});

it('polls an analysis every 3 s', async () => {
  const analysis = buildAnalysis({ status: 'running' });
  const device = await startSyncDevice({ analyses: [analysis] });
  await device.engine.stop();
  const workspace = await openWorkspace(device.dependencies, device.session);
  pollAnalysis(workspace, analysis.id);
  device.server.updateRecord('analyses', analysis.id, { status: 'done' });

  await jest.advanceTimersByTimeAsync(3_000);

  expect(getOpenAnalysis(workspace.store, analysis.assetId).status).toBe('done');
});

describe('without a credit', () => {
  async function captureWithoutCredit() {
    const device = await startSyncDevice({ workspace: { credits: 0 } });
    const asset = await device.createAsset({}, { requestAnalysis: true });
    return { device, asset };
  }

  it('keeps the asset waiting and does not retry', async () => {
    const { device, asset } = await captureWithoutCredit();

    await device.restartApp();

    expect(getOpenAnalysis(device.store, asset.id).status).toBe('no_credit');
    expect(device.server.listRequests(/analyses$/)).toHaveLength(1);
  });

  it('analyses on request after credits are bought', async () => {
    const { device, asset } = await captureWithoutCredit();
    device.server.workspace = { ...device.server.workspace, credits: 50 };

    await requestAnalyses(device.store, [asset]);
    await waitUntilIdle();

    expect(getOpenAnalysis(device.store, asset.id)).toMatchObject({ status: 'queued', version: 1 });
  });

  it('ends the wait when the values are entered manually', async () => {
    const { device, asset } = await captureWithoutCredit();
    const reviewedAnalysisId = getOpenAnalysis(device.store, asset.id).id;

    await device.editAsset(asset.id, { name: 'Entered manually' }, { reviewedAnalysisId });

    expect(listOpenAnalyses(device.store)).toEqual([]);
    expect(device.server.listRequests(/^PUT/).at(-1).body).not.toHaveProperty('reviewedAnalysisId');
  });
});

describe('changing photos before the review', () => {
  async function startWithAnalysis(status = 'done') {
    const asset = buildAsset({ photos: [buildPhoto()] });
    const analysis = buildAnalysis({ assetId: asset.id, status });
    const device = await startSyncDevice({ assets: [asset], analyses: [analysis] });
    return { device, asset, analysis };
  }

  it.each(['running', 'done'])('closes an analysis that is %s on the server', async (status) => {
    const { device, asset, analysis } = await startWithAnalysis(status);

    await device.editAsset(asset.id, { photos: [await device.takePhoto()] });

    expect(device.server.getRecord('analyses', analysis.id).reviewedAt).not.toBeNull();
  });

  it('replaces the old proposals by a queued analysis at once, also offline', async () => {
    const { device, asset } = await startWithAnalysis();
    await device.setIsOnline(false);

    await device.editAsset(asset.id, { photos: [await device.takePhoto()] });

    expect(getOpenAnalysis(device.store, asset.id)).toMatchObject({ status: 'queued', version: 0 });
  });

  it('requests only one analysis if the first was not sent yet', async () => {
    const device = await startSyncDevice({ isOnline: false });
    const photos = [await device.takePhoto()];
    const asset = await device.createAsset({ photos }, { requestAnalysis: true });
    await device.editAsset(asset.id, { photos: [await device.takePhoto()] });

    await device.setIsOnline(true);

    expect(device.server.listRecords('analyses')).toMatchObject([{ reviewedAt: null }]);
  });

  it('queues no analysis when no photo is left', async () => {
    const { device, asset } = await startWithAnalysis();

    await device.editAsset(asset.id, { photos: [] });

    expect(getOpenAnalysis(device.store, asset.id)).toBeUndefined();
  });

  it('keeps the analysis when a photo is only added', async () => {
    const { device, asset, analysis } = await startWithAnalysis();

    await device.editAsset(asset.id, {
      photos: [...asset.photos, await device.takePhoto('detail')],
    });

    expect(getOpenAnalysis(device.store, asset.id).id).toBe(analysis.id);
  });
});
