import { type Operation, resetOperationStatus } from '../outbox/operation';
import { findRefusedPhoto, listRecordPhotos, setRecordPhoto } from '../recordPhotos';
import type { Transaction } from '../storage/transaction';
import type { WorkspaceStore } from '../workspaceStore';
import { rebaseChanges } from './rebase';
import { releasePhotos } from './releasePhotos';

export function requeueOperations(
  store: WorkspaceStore,
  transaction: Transaction,
  operations: readonly Operation[],
): void {
  for (const { id } of operations) {
    const operation = store.outbox.getOperation(id);
    if (operation && operation.status !== 'pending') {
      store.outbox.putOperation(transaction, resetOperationStatus(operation));
    }
  }
}

/** Queues failed, rejected or offered `operations` again. */
export function retryOperations(
  store: WorkspaceStore,
  operations: readonly Operation[],
): Promise<void> {
  return store.runTransaction((transaction) => requeueOperations(store, transaction, operations));
}

/** Queues an operation again without its refused photo. A photo that it was replacing stays. */
export function retryWithoutPhoto(store: WorkspaceStore, operationId: string): Promise<void> {
  return store.runTransaction((transaction) => {
    const operation = store.outbox.getOperation(operationId);
    const photo = operation && findRefusedPhoto(operation.record, operation.problem?.field);
    if (!operation || !photo) {
      return;
    }
    const replacedPhoto = (operation.base ? listRecordPhotos(operation.base) : []).find(
      ({ slot, storageKey }) => slot === photo.slot && storageKey !== photo.storageKey,
    );
    const record = setRecordPhoto(operation.record, photo.slot, replacedPhoto ?? null);
    releasePhotos(store, transaction, operation.record);
    store.outbox.putOperation(transaction, { ...resetOperationStatus(operation), record });
    rebaseChanges(store, transaction, store.outbox.listChanges(record.id).slice(1), {
      oldVersion: record.version,
      newBase: record,
    });
  });
}
