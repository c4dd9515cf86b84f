import type { Inventory } from '@platemark/core/api/records';
import { sortByName } from '@platemark/core/search/sortByKey';

import type { Operation } from '../outbox/operation';
import type { WorkspaceStore } from '../workspaceStore';
import { listRecords } from './records';
import { getSyncSummary, listInventoryOperations, type SyncSummary } from './syncState';

export interface InventorySummary extends SyncSummary {
  inventory: Inventory;
  assetCount: number;
}

interface ExistenceChange {
  wasActive: boolean;
  isActive: boolean;
}

/** Returns, by asset id, whether each asset is active before and after `operations`. */
function getExistenceChanges(operations: readonly Operation[]): Map<string, ExistenceChange> {
  const changes = new Map<string, ExistenceChange>();
  function addChange(id: string, wasActive: boolean, isActive: boolean): void {
    changes.set(id, { wasActive: changes.get(id)?.wasActive ?? wasActive, isActive });
  }

  for (const { collection, base, record, sideEffects } of operations) {
    if (collection === 'assets') {
      addChange(record.id, base?.deletedAt === null, record.deletedAt === null);
    }
    for (const sideEffect of sideEffects) {
      const { deletedAt } = sideEffect.patch;
      if (sideEffect.collection === 'assets' && deletedAt !== undefined) {
        sideEffect.recordIds.forEach((id) => addChange(id, deletedAt !== null, deletedAt === null));
      }
    }
  }
  return changes;
}

/** Corrects the stored counter by the outbox, so that counting loads no asset. */
export function countAssets(store: WorkspaceStore, inventoryId: string): number {
  const { cache } = store;
  const isLoaded = cache.isLoaded('assets', inventoryId);
  let assetCount = cache.listManifests('assets', inventoryId)[0]?.counters.active ?? 0;
  for (const [id, change] of getExistenceChanges(listInventoryOperations(store, inventoryId))) {
    const isCounted = isLoaded
      ? cache.getRecord('assets', id)?.deletedAt === null
      : change.wasActive;
    assetCount += Number(change.isActive) - Number(isCounted);
  }
  return Math.max(assetCount, 0);
}

/** Returns the inventories that are not deleted, by name. */
export function listInventorySummaries(store: WorkspaceStore): readonly InventorySummary[] {
  return store.revisions.memoize('inventorySummaries', ['inventories', 'assets', 'outbox'], () =>
    sortByName(listRecords(store, 'inventories')).map((inventory) => ({
      inventory,
      assetCount: countAssets(store, inventory.id),
      ...getSyncSummary(store, inventory.id),
    })),
  );
}

/** Whether no interrupted or running download has left out a part of the inventory. */
export function isInventoryDownloaded(store: WorkspaceStore, inventoryId: string): boolean {
  const { backfillCursors, lastPulledAt } = store.getMetadata();
  return lastPulledAt !== null && !(inventoryId in backfillCursors);
}
