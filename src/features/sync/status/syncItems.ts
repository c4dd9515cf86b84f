import { getInventoryId } from '@/store/localRecords';
import { getSubjectId, isOperationOn, type Operation } from '@/store/outbox/operation';
import { groupOperations, type OperationGroup } from '@/store/queries/syncState';
import type { WorkspaceStore } from '@/store/workspaceStore';

export type SyncItemKind =
  | 'conflict'
  | 'failed'
  | 'rejected'
  /** All unsent work of an inventory that is deleted or over the plan's limit. */
  | 'refusedInventory'
  /** All records and edits that a restored database lacks. */
  | 'offered'
  | 'pending'
  | 'discarded';

/** One row of Sync status. */
export interface SyncItem {
  key: string;
  kind: SyncItemKind;
  operations: OperationGroup;
  /** The operation that determines `kind`. */
  cause: Operation;
}

export type SyncSections = Record<'attention' | 'discarded' | 'waiting', SyncItem[]>;

export function getOperationInventoryId({ collection, record }: Operation): string | null {
  return getInventoryId(collection, record);
}

export function isBlankLabelOperation(operation: Operation): boolean {
  return isOperationOn(operation, 'labels') && operation.record.assetId === null;
}

export function countSubjects(operations: readonly Operation[]): number {
  return new Set(operations.map(getSubjectId)).size;
}

function isInventoryRefusal({ problem }: Operation): boolean {
  return problem?.code === 'limit_reached' || problem?.code === 'inventory_deleted';
}

function getSubjectKey(operation: Operation): string {
  return isBlankLabelOperation(operation) ? 'blankLabels' : getSubjectId(operation);
}

/** Returns the rows that the operations of `item` would have while waiting for upload. */
export function splitBySubject({ operations }: SyncItem): SyncItem[] {
  return [...groupOperations(operations, getSubjectKey)].map(([key, group]) => ({
    key,
    kind: 'pending',
    operations: group,
    cause: group[0],
  }));
}

function listUnsentItems(operations: readonly Operation[]): SyncItem[] {
  const refusedInventoryIds = new Set(
    operations.filter(isInventoryRefusal).map(getOperationInventoryId),
  );
  const groups = groupOperations(operations, (operation) => {
    const inventoryId = getOperationInventoryId(operation);
    if (refusedInventoryIds.has(inventoryId)) {
      return `refused/${inventoryId}`;
    }
    return operation.status === 'offered' ? 'offered' : getSubjectKey(operation);
  });

  return [...groups].map(([key, group]) => {
    const refusal = group.find(isInventoryRefusal);
    const cause = refusal ?? group.find(({ status }) => status !== 'pending') ?? group[0];
    return { key, kind: refusal ? 'refusedInventory' : cause.status, operations: group, cause };
  });
}

/** Newest first. The operations that were discarded together for one record share a row. */
function listDiscardedItems({ discardedChanges: { entries } }: WorkspaceStore): SyncItem[] {
  const operations = [...entries.values()]
    .sort(
      (first, second) =>
        second.discardedAt.localeCompare(first.discardedAt) ||
        first.operation.sequence - second.operation.sequence,
    )
    .map(({ operation }) => operation);
  const groups = groupOperations(
    operations,
    (operation) => `${entries.get(operation.id)?.discardedAt}/${getSubjectKey(operation)}`,
  );
  return [...groups].map(([key, group]) => ({
    key,
    kind: 'discarded',
    operations: group,
    cause: group[0],
  }));
}

export function getSyncSections(store: WorkspaceStore): SyncSections {
  return store.revisions.memoize('syncSections', ['outbox'], () => {
    const items = listUnsentItems(store.outbox.listOperations());
    return {
      attention: items.filter(({ kind }) => kind !== 'pending'),
      discarded: listDiscardedItems(store),
      waiting: items.filter(({ kind }) => kind === 'pending'),
    };
  });
}
