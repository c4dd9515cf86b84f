import { COLLECTIONS } from '@/store/collections';
import { setNoCreditAnalysis } from '@/store/commands/analyses';
import { requeueOperations } from '@/store/commands/retry';
import { getInventoryId } from '@/store/localRecords';
import { listInventoryOperations } from '@/store/queries/syncState';
import type { Transaction } from '@/store/storage/transaction';
import type { WorkspaceStore } from '@/store/workspaceStore';

/** Returns every inventory of which the cache holds any record. */
export function listCachedInventoryIds({ cache }: WorkspaceStore): string[] {
  const manifests = COLLECTIONS.flatMap((collection) => cache.listManifests(collection));
  const inventoryIds = new Set([
    ...cache.listRecords('inventories').map(({ id }) => id),
    ...manifests.flatMap(({ inventoryId }) => inventoryId ?? []),
  ]);
  return [...inventoryIds];
}

/** Removes the inventories and their contents from the cache. The labels must be loaded. */
export function evictInventories(
  store: WorkspaceStore,
  transaction: Transaction,
  inventoryIds: readonly string[],
): void {
  const { cache } = store;
  const evictedIds = new Set<string | null>(inventoryIds);

  COLLECTIONS.flatMap((collection) => cache.listManifests(collection))
    .filter(({ inventoryId }) => evictedIds.has(inventoryId))
    .forEach((manifest) => cache.removeSegment(transaction, manifest));
  for (const collection of ['inventories', 'labels'] as const) {
    cache.rewriteRecords(transaction, collection, (record) =>
      evictedIds.has(getInventoryId(collection, record)) ? null : record,
    );
  }
  for (const [assetId, { analysis }] of [...store.noCreditAnalyses.entries]) {
    if (evictedIds.has(analysis.inventoryId)) {
      setNoCreditAnalysis(store, transaction, assetId, undefined);
    }
  }
  // The user can no longer resolve these, and the server's refusal lists them as discarded.
  const operations = inventoryIds.flatMap((id) => listInventoryOperations(store, id));
  requeueOperations(store, transaction, operations);
}
