import { saveAsset, type SaveAssetOptions } from '@/store/commands/saveAsset';
import type { LocalAsset, LocalPhoto } from '@/store/localRecords';
import { loadRecord } from '@/store/queries/records';
import { openWorkspace } from '@/sync/openWorkspace';

import { buildAsset, buildLocalPhoto } from './builders';
import { createTestDevice, type TestDeviceOptions } from './createTestDevice';

/** Requires fake timers. The fakes do no I/O, so all work that is not on a timer finishes. */
export function waitUntilIdle() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Runs the store and the sync engine of a test device, without React. Requires fake timers. */
export async function startSyncDevice(options: TestDeviceOptions = {}) {
  const { dependencies, server, session } = await createTestDevice(options);
  const onUnauthorized = jest.fn();

  async function startWorkspace() {
    const workspace = await openWorkspace(dependencies, session, { onUnauthorized });
    workspace.engine.start();
    await waitUntilIdle();
    return { engine: workspace.engine, status: workspace.status, store: workspace.store };
  }

  const device = {
    ...(await startWorkspace()),
    dependencies,
    onUnauthorized,
    server,
    session,

    /** Keeps only what is in storage. */
    async restartApp() {
      void device.engine.stop();
      Object.assign(device, await startWorkspace());
    },

    async setIsOnline(isOnline: boolean) {
      dependencies.device.setIsOnline(isOnline);
      await waitUntilIdle();
    },

    async takePhoto(slot: LocalPhoto['slot'] = 'nameplate') {
      const photo = buildLocalPhoto({ slot });
      await dependencies.files.importFile('file:///cache/camera.jpg', photo.localPath!);
      return photo;
    },

    async createAsset(values: Partial<LocalAsset> = {}, saveOptions?: SaveAssetOptions) {
      const asset = await saveAsset(device.store, buildAsset(values), null, saveOptions);
      await waitUntilIdle();
      return asset;
    },

    async editAsset(id: string, changes: Partial<LocalAsset>, saveOptions?: SaveAssetOptions) {
      const base = (await device.getAsset(id))!;
      await saveAsset(device.store, { ...base, ...changes }, base, saveOptions);
      await waitUntilIdle();
    },

    getAsset: (id: string) => loadRecord(device.store, 'assets', id),

    listDiscardedChanges: () => [...device.store.discardedChanges.entries.values()],
  };
  return device;
}
