import type { Collection } from '@platemark/core/api/records';

import type { LocalRecord } from '../localRecords';
import { type Operation, resetOperationStatus, type SideEffect } from '../outbox/operation';
import { listInventoryOperations } from '../queries/syncState';
import type { WorkspaceStore } from '../workspaceStore';
import { enqueueOperation } from './enqueue';

const TREE_REFERENCES = new Set(['parentId', 'folderId', 'locationId']);

/** An audit describes its inventory, so it moves only if all of that inventory is new. */
const AUDIT_COLLECTIONS: Collection[] = ['audits', 'auditChunks', 'auditObservations'];

/** Returns the id of the folder, location or asset whose inventory `record` shares. */
function getAnchorId(record: LocalRecord): string {
  return ('assetId' in record && record.assetId) || record.id;
}

/** Returns the operations on the records of an inventory that the server has never stored. */
export function listRedirectableOperations(
  store: WorkspaceStore,
  inventoryId: string,
): Operation[] {
  const operations = listInventoryOperations(store, inventoryId).filter(
    ({ collection }) => collection !== 'inventories',
  );
  const newIds = new Set(operations.filter(({ base }) => !base).map(({ record }) => record.id));
  const isNewInventory = store.outbox.listRecordOperations(inventoryId)[0]?.base === null;
  return operations.filter(({ collection, record }) =>
    AUDIT_COLLECTIONS.includes(collection) ? isNewInventory : newIds.has(getAnchorId(record)),
  );
}

function moveRecord(record: LocalRecord, inventoryId: string, movedIds: Set<string>): LocalRecord {
  const clearedReferences = Object.entries(record)
    .filter(([name, id]) => TREE_REFERENCES.has(name) && !movedIds.has(id))
    .map(([name]) => [name, null]);
  return { ...record, ...Object.fromEntries(clearedReferences), inventoryId };
}

function restrictSideEffects(operation: Operation, isKept: (id: string) => boolean): SideEffect[] {
  return operation.sideEffects.map((sideEffect) => ({
    ...sideEffect,
    recordIds: sideEffect.recordIds.filter(isKept),
  }));
}

/**
 * Sends the new records of a refused or deleted inventory to another one, with their ids, tokens
 * and photos. The operations on the source inventory itself are dropped.
 */
export function redirectUnsentRecords(
  store: WorkspaceStore,
  sourceInventoryId: string,
  targetInventoryId: string,
): Promise<void> {
  return store.runTransaction((transaction) => {
    const operations = listRedirectableOperations(store, sourceInventoryId);
    const movedIds = new Set(operations.map(({ record }) => record.id));
    for (const { id } of [...operations, ...store.outbox.listRecordOperations(sourceInventoryId)]) {
      store.outbox.removeOperation(transaction, id);
    }
    for (const operation of operations) {
      enqueueOperation(store, transaction, {
        ...resetOperationStatus(operation),
        base: operation.base && moveRecord(operation.base, targetInventoryId, movedIds),
        record: moveRecord(operation.record, targetInventoryId, movedIds),
        sideEffects: restrictSideEffects(operation, (id) => movedIds.has(id)),
      });
    }
    // The operations that stay behind no longer change the moved records.
    for (const operation of listInventoryOperations(store, sourceInventoryId)) {
      const sideEffects = restrictSideEffects(operation, (id) => !movedIds.has(id));
      store.outbox.putOperation(transaction, { ...operation, sideEffects });
    }
  });
}
