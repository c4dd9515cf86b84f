import { getCaptureDraft } from '@/store/captureDraft';
import { EXPORT_DIRECTORY } from '@/store/exportFiles';
import { listWorkspaceIds, removePartition } from '@/store/partitions';
import { getThumbnailDirectory } from '@/store/photoFiles';
import { getStorageName, openWorkspaceStore, type Partition } from '@/store/workspaceStore';

import { listRetainedPhotos } from './photoCleanup';
import type { SyncDependencies } from './syncContext';

/** Deletes a partition's records, unsent work and files. Its sync engine must be stopped. */
export async function eraseWorkspaceData(
  dependencies: SyncDependencies,
  { userId, workspaceId }: Partition,
): Promise<void> {
  const { files, openStorage, random } = dependencies;
  const store = await openWorkspaceStore({
    userId,
    workspaceId,
    storage: openStorage(getStorageName({ userId, workspaceId })),
    generateUuid: random.generateUuid,
    getTimestamp: () => new Date().toISOString(),
  });
  const photos = [
    ...listRetainedPhotos(store),
    ...store.releasedPhotos.entries.values(),
    ...(getCaptureDraft(store)?.photos ?? []),
  ];
  const paths = [
    ...photos.flatMap(({ localPath }) => localPath ?? []),
    ...files.listFiles(getThumbnailDirectory(store)),
    ...files.listFiles(EXPORT_DIRECTORY),
  ];
  for (const path of paths) {
    await files.deleteFile(path);
  }
  await removePartition(dependencies, store);
}

export async function eraseUserData(dependencies: SyncDependencies, userId: string): Promise<void> {
  for (const workspaceId of await listWorkspaceIds(dependencies, userId)) {
    await eraseWorkspaceData(dependencies, { userId, workspaceId });
  }
}
