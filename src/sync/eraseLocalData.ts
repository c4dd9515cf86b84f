import { EXPORT_DIRECTORY } from '@/store/exportFiles';
import { listWorkspaceIds, removePartition } from '@/store/partitions';
import { getOriginalDirectory, getThumbnailDirectory } from '@/store/photoFiles';
import { listReferencedPaths } from '@/store/photoReferences';
import { getStorageName, openWorkspaceStore, type Partition } from '@/store/workspaceStore';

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
  const paths = [
    ...listReferencedPaths(store),
    ...files.listFiles(getOriginalDirectory(store)),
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
