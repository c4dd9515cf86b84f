import type { LocalRecord } from '../localRecords';
import { rebaseOperation } from '../outbox/combineOperations';
import type { PendingChange } from '../outbox/outbox';
import { applyChanges } from '../queries/records';
import type { Transaction } from '../storage/transaction';
import type { WorkspaceStore } from '../workspaceStore';

/**
 * Applies consecutive `changes` of one record to `newBase`. It stops at an operation that was not
 * made from `oldVersion`, so that the server still checks that one against its own base.
 */
export function rebaseChanges(
  store: WorkspaceStore,
  transaction: Transaction,
  changes: readonly PendingChange[],
  { oldVersion, newBase }: { oldVersion: number; newBase: LocalRecord },
): void {
  let base = newBase;
  for (const change of changes) {
    if (change.sideEffect) {
      base = applyChanges(base, [change]) ?? base;
    } else if (change.operation.record.version === oldVersion) {
      const operation = rebaseOperation(change.operation, base);
      store.outbox.putOperation(transaction, operation);
      base = operation.record;
    } else {
      return;
    }
  }
}

/** Points the unsent reviews of analysis `oldId` at `newId`, or at no analysis if it is null. */
export function replaceReviewedAnalysis(
  store: WorkspaceStore,
  transaction: Transaction,
  oldId: string,
  newId: string | null,
): void {
  for (const { operation, sideEffect } of store.outbox.listChanges(oldId)) {
    if (sideEffect) {
      const sideEffects = newId ? [{ ...sideEffect, recordIds: [newId] }] : [];
      store.outbox.putOperation(transaction, { ...operation, sideEffects });
    }
  }
}
