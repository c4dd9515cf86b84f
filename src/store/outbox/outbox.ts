import type { LocalRecord } from '../localRecords';
import type { Revisions } from '../revisions';
import type { JsonStorage } from '../storage/jsonStorage';
import { loadStoredMap, type StoredMap } from '../storage/storedMap';
import type { Transaction } from '../storage/transaction';
import { listChangedIds, type Operation, type SideEffect } from './operation';

/** What one operation does to one record. */
export interface PendingChange {
  operation: Operation;
  /** Set if the record is changed as a side effect, and is not `operation.record`. */
  sideEffect?: SideEffect;
}

export function loadOperations(storage: JsonStorage): Promise<StoredMap<Operation>> {
  return loadStoredMap(storage, 'outbox');
}

function forEachChange(
  operation: Operation,
  visitChange: (recordId: string, change: PendingChange) => void,
): void {
  visitChange(operation.record.id, { operation });
  for (const sideEffect of operation.sideEffects) {
    sideEffect.recordIds.forEach((recordId) => visitChange(recordId, { operation, sideEffect }));
  }
}

/** The operations that the server has not acknowledged, indexed by the records that they change. */
export class Outbox {
  private readonly changesByRecordId = new Map<string, PendingChange[]>();
  private lastSequence = 0;

  constructor(
    private readonly operations: StoredMap<Operation>,
    private readonly revisions: Revisions,
  ) {
    for (const operation of this.listOperations()) {
      this.lastSequence = Math.max(this.lastSequence, operation.sequence);
      forEachChange(operation, (recordId, change) =>
        this.changesByRecordId.set(recordId, [...this.listChanges(recordId), change]),
      );
    }
  }

  get operationCount(): number {
    return this.operations.entries.size;
  }

  get changedIds(): Pick<ReadonlySet<string>, 'has'> {
    return this.changesByRecordId;
  }

  allocateSequence(): number {
    this.lastSequence += 1;
    return this.lastSequence;
  }

  getOperation(operationId: string): Operation | undefined {
    return this.operations.entries.get(operationId);
  }

  /** Returns all operations, oldest first. */
  listOperations(): readonly Operation[] {
    return this.revisions.memoize('operations', ['outbox'], () =>
      [...this.operations.entries.values()].sort(
        (first, second) => first.sequence - second.sequence,
      ),
    );
  }

  /** Returns the changes to one record, oldest first. */
  listChanges(recordId: string): readonly PendingChange[] {
    return this.changesByRecordId.get(recordId) ?? [];
  }

  /** Returns the operations whose `record` is `recordId`, oldest first. */
  listRecordOperations(recordId: LocalRecord['id']): Operation[] {
    return this.listChanges(recordId)
      .filter(({ sideEffect }) => !sideEffect)
      .map(({ operation }) => operation);
  }

  /** Adds `operation`, or replaces the one with its id. */
  putOperation(transaction: Transaction, operation: Operation): void {
    this.removeOperation(transaction, operation.id);
    this.operations.setValue(transaction, operation.id, operation);
    forEachChange(operation, (recordId, change) => {
      const changes = [...this.listChanges(recordId), change].sort(
        (first, second) => first.operation.sequence - second.operation.sequence,
      );
      transaction.setEntry(this.changesByRecordId, recordId, changes);
    });
    this.markChanged(transaction, operation);
  }

  removeOperation(transaction: Transaction, operationId: string): void {
    const operation = this.getOperation(operationId);
    if (!operation) {
      return;
    }
    this.operations.setValue(transaction, operationId, undefined);
    for (const recordId of listChangedIds(operation)) {
      const changes = this.listChanges(recordId).filter((each) => each.operation !== operation);
      transaction.setEntry(this.changesByRecordId, recordId, changes.length ? changes : undefined);
    }
    this.markChanged(transaction, operation);
  }

  private markChanged(transaction: Transaction, operation: Operation): void {
    this.revisions.markChanged('outbox', transaction);
    for (const { collection } of [operation, ...operation.sideEffects]) {
      this.revisions.markChanged(collection, transaction);
    }
  }
}
