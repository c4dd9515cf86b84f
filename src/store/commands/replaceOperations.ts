import { listChangedKeys } from '@platemark/core/conflicts/merge';

import { type LocalRecord, toLocalRecord } from '../localRecords';
import {
  getReviewedAnalysisId,
  getSubjectId,
  type NewOperation,
  type Operation,
} from '../outbox/operation';
import type { Transaction } from '../storage/transaction';
import type { WorkspaceStore } from '../workspaceStore';
import { enqueueOperation } from './enqueue';
import { releasePhotos } from './releasePhotos';

/**
 * Replaces `refusedOperation` and the later operations on its record by the fewest that turn `base`
 * into `record`. The server must not have applied any of them.
 */
export function replaceOperations(
  store: WorkspaceStore,
  transaction: Transaction,
  refusedOperation: Operation,
  { base, record }: Pick<Operation, 'base' | 'record'>,
): void {
  const { outbox } = store;
  const { collection } = refusedOperation;
  const operations = outbox.listOperations().filter((each) => getSubjectId(each) === record.id);
  const ownOperations = outbox.listRecordOperations(record.id);
  const activeBase: LocalRecord | null = base && { ...base, deletedAt: null };
  const activeRecord = toLocalRecord(collection, { ...record, deletedAt: null });

  function enqueueReplacement(operation: Omit<NewOperation, 'collection'>): void {
    const replaced = ownOperations.findLast(({ action }) => action === operation.action);
    const sideEffects = replaced?.sideEffects ?? [];
    enqueueOperation(store, transaction, { collection, sideEffects, ...operation });
  }

  for (const operation of ownOperations) {
    outbox.removeOperation(transaction, operation.id);
    releasePhotos(store, transaction, operation.record);
  }
  if (activeBase && base?.deletedAt) {
    enqueueReplacement({ action: 'restore', base, record: activeBase });
  }
  if (!activeBase || listChangedKeys(collection, activeBase, activeRecord).length > 0) {
    enqueueReplacement({ action: 'save', base: activeBase, record: activeRecord, sideEffects: [] });
  }
  // Analysis requests, label bindings and reviews keep their order, after the record's values.
  for (const operation of operations) {
    const { sideEffects } = operation;
    if (operation.collection !== collection) {
      outbox.putOperation(transaction, { ...operation, sequence: outbox.allocateSequence() });
    } else if (getReviewedAnalysisId(operation)) {
      enqueueReplacement({ action: 'save', base: activeRecord, record: activeRecord, sideEffects });
    }
  }
  if (record.deletedAt) {
    enqueueReplacement({ action: 'delete', base: activeRecord, record });
  }
}
