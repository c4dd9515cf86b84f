import { updateCaptureDraft } from '@/store/captureDraft';
import { discardOperations } from '@/store/commands/discard';
import { saveAsset } from '@/store/commands/saveAsset';
import { getFormDraft, getFormDraftKey, listFormDrafts } from '@/store/formDrafts';
import { allocateOriginalPath } from '@/store/photoFiles';
import { getSyncState } from '@/store/queries/syncState';
import { buildAsset, buildLocalPhoto } from '@/testing/builders';
import { startSyncDevice, waitUntilIdle } from '@/testing/startSyncDevice';

import { eraseWorkspaceData } from '../eraseLocalData';
import { openWorkspace } from '../openWorkspace';
import { replaceFormDraft } from '../replaceFormDraft';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const asset = buildAsset();

async function storeOriginal({ dependencies, store }) {
  const localPath = allocateOriginalPath(store);
  await dependencies.files.importFile('file:///cache/camera.jpg', localPath);
  return buildLocalPhoto({ localPath });
}

function storeDraft(device, photos, base = asset) {
  return replaceFormDraft(device, { form: 'retake', base }, photos && { photos });
}

describe('a draft that is saved after a restart', () => {
  async function restartAndSave(device, assetId) {
    await device.restartApp();
    const { base } = getFormDraft(device.store, 'retake', assetId);
    await saveAsset(device.store, { ...base, name: 'Edited' }, base);
    await waitUntilIdle();
  }

  it("conflicts with a colleague's change that was pulled in between", async () => {
    const device = await startSyncDevice({ assets: [asset] });
    await storeDraft(device, []);
    device.server.updateRecord('assets', asset.id, { brand: 'Mycom' });

    await restartAndSave(device, asset.id);

    expect(getSyncState(device.store, asset.id)).toBe('conflict');
  });

  it("conflicts with a colleague's change that has its version after a database restore", async () => {
    const device = await startSyncDevice({ assets: [asset] });
    const restoreBackup = device.server.createBackup();
    const base = device.server.updateRecord('assets', asset.id, { model: 'N160' });
    await storeDraft(device, [], base);
    await device.setIsOnline(false);
    restoreBackup();
    device.server.updateRecord('assets', asset.id, { brand: 'Mycom' });
    await device.setIsOnline(true);
    await discardOperations(device.store, device.store.outbox.listOperations(), 'by_user');

    await restartAndSave(device, asset.id);

    expect(getSyncState(device.store, asset.id)).toBe('conflict');
  });

  it("does not conflict with this device's upload of its base", async () => {
    const device = await startSyncDevice({ isOnline: false });
    const base = await device.createAsset({ photos: [await device.takePhoto()] });
    await storeDraft(device, base.photos, base);
    await device.setIsOnline(true);

    await restartAndSave(device, base.id);

    expect(device.server.getRecord('assets', base.id).name).toBe('Edited');
  });
});

it("replaces a draft's text by the value that another form has saved since", async () => {
  const device = await startSyncDevice({ assets: [asset] });
  const input = { texts: { serialNumber: '2WO57', brand: 'Crown' }, decimalSeparator: '.' };
  await replaceFormDraft(device, { form: 'review', base: asset }, input);

  await device.editAsset(asset.id, { serialNumber: '2W057' });

  const { texts } = getFormDraft(device.store, 'review', asset.id).input;
  expect(texts).toEqual({ serialNumber: '2W057', brand: 'Crown' });
});

it('hides a draft from another user of the device', async () => {
  const device = await startSyncDevice();
  await storeDraft(device, []);

  const { store } = await openWorkspace(device.dependencies, {
    ...device.session,
    userId: 'other',
  });

  expect(listFormDrafts(store)).toEqual([]);
});

describe("the file of a draft's photo", () => {
  async function createDraftWithPhoto() {
    const device = await startSyncDevice({ assets: [asset], isOnline: false });
    const photo = await storeOriginal(device);
    await storeDraft(device, [photo]);
    return { device, photo, hasFile: () => device.dependencies.files.hasFile(photo.localPath) };
  }

  it('is deleted when the photo is replaced', async () => {
    const { device, hasFile } = await createDraftWithPhoto();

    await storeDraft(device, [await storeOriginal(device)]);

    expect(hasFile()).toBe(false);
  });

  it('is deleted with the draft', async () => {
    const { device, hasFile } = await createDraftWithPhoto();

    await storeDraft(device, undefined);

    expect(hasFile()).toBe(false);
  });

  it('stays when a stale form discards a photo that was saved', async () => {
    const { device, photo, hasFile } = await createDraftWithPhoto();
    const localValues = { [getFormDraftKey('retake', asset.id)]: undefined };
    await device.editAsset(asset.id, { photos: [photo] }, { localValues });
    await storeDraft(device, [photo]);

    await storeDraft(device, undefined);

    expect(hasFile()).toBe(true);
  });

  it('is deleted with its workspace', async () => {
    const { device, hasFile } = await createDraftWithPhoto();
    await device.engine.stop();

    await eraseWorkspaceData(device.dependencies, device.session);

    expect(hasFile()).toBe(false);
  });
});

describe('the clean-up after a launch', () => {
  const waitForCleanup = () => jest.advanceTimersByTimeAsync(60_000);
  const saveWithPhoto = (device, photo) => device.createAsset({ photos: [photo] });

  async function isKeptAfterRestart(deviceOptions, referToPhoto) {
    const device = await startSyncDevice(deviceOptions);
    const photo = await storeOriginal(device);
    await referToPhoto(device, photo);
    await device.restartApp();
    await waitForCleanup();
    return device.dependencies.files.hasFile(photo.localPath);
  }

  it('deletes an original that nothing refers to', async () => {
    expect(await isKeptAfterRestart({}, () => {})).toBe(false);
  });

  it.each([
    ['an unsent change', { isOnline: false }, saveWithPhoto],
    ['an uploaded change', {}, saveWithPhoto],
    ['a discarded change', { role: 'viewer' }, saveWithPhoto],
    ["a form's draft", {}, (device, photo) => storeDraft(device, [photo])],
    [
      "a report's draft",
      {},
      (device, { localPath: photoLocalPath }) =>
        replaceFormDraft(device, { form: 'report', base: asset }, { photoLocalPath }),
    ],
    [
      'the capture in progress',
      {},
      ({ store }, photo) => updateCaptureDraft(store, {}, { photos: [photo] }),
    ],
  ])('keeps the original of %s', async (_name, deviceOptions, referToPhoto) => {
    expect(await isKeptAfterRestart(deviceOptions, referToPhoto)).toBe(true);
  });

  it.each([
    ['another user', { userId: 'other' }],
    ['another workspace', { workspaceId: 'other' }],
  ])('keeps an original of %s', async (_name, partition) => {
    const { dependencies, session } = await startSyncDevice();
    const otherWorkspace = await openWorkspace(dependencies, { ...session, ...partition });
    const { localPath } = await storeOriginal(otherWorkspace);

    await waitForCleanup();

    expect(dependencies.files.hasFile(localPath)).toBe(true);
  });

  it('keeps an original that an open form has not stored yet', async () => {
    const device = await startSyncDevice();
    const { localPath } = await storeOriginal(device);

    await waitForCleanup();

    expect(device.dependencies.files.hasFile(localPath)).toBe(true);
  });
});
