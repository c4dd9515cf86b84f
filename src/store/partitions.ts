import type { AppDependencies } from '@/services/dependencies';

import { loadOperations } from './outbox/outbox';
import { openJsonStorage } from './storage/jsonStorage';
import { getStorageName, type Partition } from './workspaceStore';

/** Has one key, `<userId>/<workspaceId>`, for each partition on this device. */
const INDEX_STORAGE_NAME = 'partitions';

type StorageDependencies = Pick<AppDependencies, 'openStorage'>;

function getIndexKey({ userId, workspaceId }: Partition): string {
  return `${userId}/${workspaceId}`;
}

export function registerPartition(
  { openStorage }: StorageDependencies,
  partition: Partition,
): Promise<void> {
  return openStorage(INDEX_STORAGE_NAME).setItem(getIndexKey(partition), getStorageName(partition));
}

export async function removePartition(
  { openStorage }: StorageDependencies,
  partition: Partition,
): Promise<void> {
  await openStorage(getStorageName(partition)).clear();
  await openStorage(INDEX_STORAGE_NAME).removeItem(getIndexKey(partition));
}

/** Returns the workspaces that `userId` has opened on this device. */
export async function listWorkspaceIds(
  { openStorage }: StorageDependencies,
  userId: string,
): Promise<string[]> {
  const prefix = `${userId}/`;
  const keys = await openStorage(INDEX_STORAGE_NAME).getAllKeys();
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

/** Returns a workspace in which the user has unsent work, checking `workspaceId` first. */
export async function findWorkspaceWithUnsentWork(
  { openStorage }: StorageDependencies,
  { userId, workspaceId: preferredId }: Partition,
): Promise<string | undefined> {
  const knownIds = await listWorkspaceIds({ openStorage }, userId);
  for (const workspaceId of new Set([preferredId, ...knownIds])) {
    const storage = await openJsonStorage(openStorage(getStorageName({ userId, workspaceId })));
    const operations = await loadOperations(storage);
    if (operations.entries.size > 0) {
      return workspaceId;
    }
  }
  return undefined;
}
