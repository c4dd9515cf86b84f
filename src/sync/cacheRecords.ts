import type { Collection, RecordsByCollection } from '@platemark/core/api/records';

import { getInventoryId, type LocalRecord, toLocalRecord } from '@/store/localRecords';
import type { WorkspaceStore } from '@/store/workspaceStore';

/** Loads the cache segments that `records` belong to, and returns the records ready for caching. */
export async function prepareRecords<C extends Collection>(
  store: WorkspaceStore,
  collection: C,
  records: readonly RecordsByCollection[C][],
): Promise<LocalRecord<C>[]> {
  const localRecords = records.map((record) => toLocalRecord(collection, record));
  for (const inventoryId of new Set(localRecords.map((each) => getInventoryId(collection, each)))) {
    await store.cache.loadRecords(collection, inventoryId ?? undefined);
  }
  return localRecords;
}

export async function prepareRecord<C extends Collection>(
  store: WorkspaceStore,
  collection: C,
  record: RecordsByCollection[C],
): Promise<LocalRecord<C>> {
  const localRecord = toLocalRecord(collection, record);
  await store.cache.loadRecords(collection, getInventoryId(collection, localRecord) ?? undefined);
  return localRecord;
}

/** Caches records that the server returned outside a pull, so that screens show them at once. */
export async function cacheRecords<C extends Collection>(
  store: WorkspaceStore,
  collection: C,
  records: readonly RecordsByCollection[C][],
): Promise<void> {
  const localRecords = await prepareRecords(store, collection, records);
  await store.runTransaction((transaction) =>
    localRecords.forEach((record) => store.cache.putRecord(transaction, collection, record)),
  );
}
