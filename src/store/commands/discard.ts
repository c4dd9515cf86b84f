import { getInventoryId } from '../localRecords';
import { listReferencedIds, type Operation, type SideEffect } from '../outbox/operation';
import { applyChanges } from '../queries/records';
import type { Transaction } from '../storage/transaction';
import type { DiscardReason, WorkspaceStore } from '../workspaceStore';
import { rebaseChanges, replaceReviewedAnalysis } from './rebase';
import { releasePhotos } from './releasePhotos';

function groupByReferencedId(operations: readonly Operation[]): Map<string, Operation[]> {
  const groups = new Map<string, Operation[]>();
  for (const operation of operations) {
    for (const id of listReferencedIds(operation)) {
      const group = groups.get(id) ?? [];
      group.push(operation);
      groups.set(id, group);
    }
  }
  return groups;
}

/** The user's later edits of its record do not depend on it. */
function isOfferedEdit({ status, base }: Operation): boolean {
  return status === 'offered' && base !== null;
}

/**
 * Returns, oldest first, the operations on the records of `roots` and those that need a record that
 * one of them creates.
 */
export function listWithDependents(
  { outbox }: WorkspaceStore,
  roots: readonly Operation[],
): Operation[] {
  const operations = new Set(
    roots.flatMap((root) =>
      isOfferedEdit(root) ? root : outbox.listRecordOperations(root.record.id),
    ),
  );
  let dependentsById: Map<string, Operation[]> | undefined;
  // Iterating a Set also visits the operations that are added during the iteration.
  for (const { base, record } of operations) {
    if (base === null) {
      dependentsById ??= groupByReferencedId(outbox.listOperations());
      outbox.listRecordOperations(record.id).forEach((each) => operations.add(each));
      dependentsById.get(record.id)?.forEach((each) => operations.add(each));
    }
  }
  return [...operations].sort((first, second) => first.sequence - second.sequence);
}

/** Takes the values of `sideEffect` out of the later operations on the record `recordId`. */
function revertSideEffect(
  store: WorkspaceStore,
  transaction: Transaction,
  sideEffect: SideEffect,
  recordId: string,
): void {
  const changes = store.outbox.listChanges(recordId);
  const index = changes.findIndex((change) => change.sideEffect === sideEffect);
  const laterChanges = changes.slice(index + 1);
  const nextBase = laterChanges.find((change) => !change.sideEffect)?.operation.base;
  const cachedRecord = store.cache.getRecord(sideEffect.collection, recordId);
  const previousRecord = applyChanges(cachedRecord, changes.slice(0, index));
  if (nextBase && previousRecord) {
    const previousValues = Object.entries(previousRecord).filter(
      ([key]) => key in sideEffect.patch,
    );
    rebaseChanges(store, transaction, laterChanges, {
      oldVersion: nextBase.version,
      newBase: { ...nextBase, ...Object.fromEntries(previousValues) },
    });
  }
}

/** Removes an operation that the server has not applied, and its traces in later operations. */
export function withdrawOperation(
  store: WorkspaceStore,
  transaction: Transaction,
  operation: Operation,
): void {
  for (const sideEffect of operation.sideEffects) {
    sideEffect.recordIds.forEach((id) => revertSideEffect(store, transaction, sideEffect, id));
  }
  store.outbox.removeOperation(transaction, operation.id);
  if (operation.base && isOfferedEdit(operation)) {
    rebaseChanges(store, transaction, store.outbox.listChanges(operation.record.id), {
      oldVersion: operation.record.version,
      newBase: operation.base,
    });
  }
  if (operation.collection === 'analyses') {
    replaceReviewedAnalysis(store, transaction, operation.record.id, null);
  }
}

/** Moves `operations` and their dependents from the outbox to the list of discarded changes. */
export async function discardOperations(
  store: WorkspaceStore,
  operations: readonly Operation[],
  reason: DiscardReason,
): Promise<void> {
  for (const { collection, record, sideEffects } of operations) {
    if (sideEffects.length > 0) {
      await store.cache.loadRecords('assets', getInventoryId(collection, record) ?? undefined);
    }
  }
  await store.runTransaction((transaction) => {
    const discardedAt = store.getTimestamp();
    const roots = operations.flatMap(({ id }) => store.outbox.getOperation(id) ?? []);
    for (const operation of listWithDependents(store, roots).reverse()) {
      withdrawOperation(store, transaction, operation);
      store.discardedChanges.setValue(transaction, operation.id, {
        operation,
        reason,
        discardedAt,
      });
    }
  });
}

export function dismissDiscardedChanges(
  store: WorkspaceStore,
  operations: readonly Operation[],
): Promise<void> {
  return store.runTransaction((transaction) => {
    for (const { id, record } of operations) {
      store.discardedChanges.setValue(transaction, id, undefined);
      releasePhotos(store, transaction, record);
    }
    store.revisions.markChanged('outbox', transaction);
  });
}
