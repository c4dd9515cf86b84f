import { getInventoryId } from '../localRecords';
import { getSubjectId, type Operation } from '../outbox/operation';
import type { WorkspaceStore } from '../workspaceStore';

export type SyncState = 'local' | 'uploading' | 'synced' | 'conflict' | 'failed';

/** Counts records, so an asset with its edits, analysis request and label counts once. */
export interface SyncSummary {
  /** The most urgent state among the records. */
  syncState: SyncState;
  pendingCount: number;
  failedCount: number;
  conflictCount: number;
  /** The sum of the three counts. */
  unsentCount: number;
}

export type OperationGroup = [Operation, ...Operation[]];

export function groupOperations<Key>(
  operations: readonly Operation[],
  getKey: (operation: Operation) => Key,
): Map<Key, OperationGroup> {
  const groups = new Map<Key, OperationGroup>();
  for (const operation of operations) {
    const key = getKey(operation);
    const group = groups.get(key);
    if (group) {
      group.push(operation);
    } else {
      groups.set(key, [operation]);
    }
  }
  return groups;
}

function getOperationsState(operations: readonly Operation[]): SyncState {
  if (operations.some(({ status }) => status === 'conflict')) {
    return 'conflict';
  }
  if (operations.some(({ status }) => status !== 'pending')) {
    return 'failed';
  }
  return operations.length > 0 ? 'local' : 'synced';
}

export function getSyncState(store: WorkspaceStore, recordId: string): SyncState {
  const operations = store.outbox.listChanges(recordId).map(({ operation }) => operation);
  const syncState = getOperationsState(operations);
  const isUploading = operations.some(({ id }) => id === store.uploadingOperationId);
  return syncState === 'local' && isUploading ? 'uploading' : syncState;
}

function summarizeOperations(operations: readonly Operation[]): SyncSummary {
  const states = [...groupOperations(operations, getSubjectId).values()].map(getOperationsState);
  const countState = (state: SyncState): number => states.filter((each) => each === state).length;
  return {
    syncState: getOperationsState(operations),
    pendingCount: countState('local'),
    failedCount: countState('failed'),
    conflictCount: countState('conflict'),
    unsentCount: states.length,
  };
}

/** Returns the operations on an inventory and its contents, oldest first. */
export function listInventoryOperations(
  store: WorkspaceStore,
  inventoryId: string,
): readonly Operation[] {
  const groups = store.revisions.memoize('operationsByInventory', ['outbox'], () =>
    groupOperations(store.outbox.listOperations(), ({ collection, record }) =>
      getInventoryId(collection, record),
    ),
  );
  return groups.get(inventoryId) ?? [];
}

/** Summarises the unsent work of one inventory, or without `inventoryId` of the workspace. */
export function getSyncSummary(store: WorkspaceStore, inventoryId?: string): SyncSummary {
  return store.revisions.memoize(`syncSummary/${inventoryId}`, ['outbox'], () =>
    summarizeOperations(
      inventoryId ? listInventoryOperations(store, inventoryId) : store.outbox.listOperations(),
    ),
  );
}
