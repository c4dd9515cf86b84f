import type { AppDependencies } from '@/services/dependencies';

import { loadOperations } from './outbox/outbox';
import { openJsonStorage } from './storage/jsonStorage';
import { getStorageName, type Partition } from './workspaceStore';

/** Has one key, `<userId>/<workspaceId>`, for each partition on this device. */
const INDEX_STORAGE_NAME = 'partitions';

type StorageDependencies = Pick<AppDependencies, 'openStorage'>;

export function registerPartition(
  { openStorage }: StorageDependencies,
  partition: Partition,
): Promise<void> {
  const key = `${partition.userId}/${partition.workspaceId}`;
  return openStorage(INDEX_STORAGE_NAME).setItem(key, getStorageName(partition));
}

/** Returns a workspace in which the user has unsent work, checking `workspaceId` first. */
export async function findWorkspaceWithUnsentWork(
  { openStorage }: StorageDependencies,
  { userId, workspaceId: preferredId }: Partition,
): Promise<string | undefined> {
  const prefix = `${userId}/`;
  const keys = await openStorage(INDEX_STORAGE_NAME).getAllKeys();
  const knownIds = keys
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length));

  for (const workspaceId of new Set([preferredId, ...knownIds])) {
    const storage = await openJsonStorage(openStorage(getStorageName({ userId, workspaceId })));
    const operations = await loadOperations(storage);
    if (operations.entries.size > 0) {
      return workspaceId;
    }
  }
  return undefined;
}
