import type { SyncPage } from '@platemark/core/api/sync';

import { COLLECTIONS } from '@/store/collections';
import { requeueOperations } from '@/store/commands/retry';
import type { LocalRecord } from '@/store/localRecords';
import type { Metadata } from '@/store/metadata';

import { prepareRecords } from '../cacheRecords';
import { deleteUnreferencedPhotos } from '../photoCleanup';
import type { SyncContext } from '../syncContext';
import { evictInventories } from './evictInventories';
import { keepRolledBackRecord } from './recovery';

export interface PullResult {
  page?: SyncPage;
  metadata: Partial<Metadata>;
  evictedInventoryIds?: readonly string[];
}

/** Stores a page, its cursor and its evictions in one transaction. */
export async function storePullResult(
  context: SyncContext,
  { page, metadata, evictedInventoryIds = [] }: PullResult,
): Promise<void> {
  const { store } = context;
  const hasEvictions = evictedInventoryIds.length > 0;
  const recordLists: LocalRecord[][] = await Promise.all(
    COLLECTIONS.map((collection) => prepareRecords(store, collection, page?.[collection] ?? [])),
  );
  if (hasEvictions) {
    await store.cache.loadRecords('labels');
  }

  await store.runTransaction((transaction) => {
    const { isRecovering } = store.getMetadata();
    COLLECTIONS.forEach((collection, index) =>
      recordLists[index]?.forEach((record) => {
        if (isRecovering) {
          keepRolledBackRecord(store, transaction, collection, record);
        }
        store.cache.putRecord(transaction, collection, record);
      }),
    );
    if (hasEvictions) {
      evictInventories(store, transaction, evictedInventoryIds);
    }
    if (metadata.currentMember?.role === 'viewer') {
      // A viewer cannot resolve these, and the server's refusal lists them as discarded.
      const refusedOperations = store.outbox
        .listOperations()
        .filter(({ status }) => status === 'conflict' || status === 'rejected');
      requeueOperations(store, transaction, refusedOperations);
    }
    store.updateMetadata(transaction, metadata);
  });
  if (hasEvictions) {
    await deleteUnreferencedPhotos(context);
  }
}
