import type { Collection } from '@platemark/core/api/records';

import type { LocalRecord } from '../localRecords';
import type { NewOperation } from '../outbox/operation';
import { getRecord } from '../queries/records';
import type { Transaction } from '../storage/transaction';
import type { WorkspaceStore } from '../workspaceStore';

export function enqueueOperation(
  store: WorkspaceStore,
  transaction: Transaction,
  operation: NewOperation,
): void {
  store.outbox.putOperation(transaction, {
    sequence: store.outbox.allocateSequence(),
    createdAt: store.getTimestamp(),
    sideEffects: [],
    status: 'pending',
    ...operation,
    id: store.generateUuid(),
  });
}

/**
 * Returns `base` with the changes that this device has made since `base` was read. It never has a
 * version that was pulled in the meantime, so the server still detects a colleague's change.
 */
export function advanceBase<C extends Collection>(
  store: WorkspaceStore,
  collection: C,
  base: LocalRecord<C>,
): LocalRecord<C> {
  const acknowledgement = store.acknowledgements.get(base.id);
  const isSuperseded =
    acknowledgement &&
    base.version >= acknowledgement.baseVersion &&
    base.version < acknowledgement.record.version;
  const acknowledged = isSuperseded ? (acknowledgement.record as LocalRecord<C>) : base;
  const current = getRecord(store, collection, base.id);
  return current?.version === acknowledged.version ? current : acknowledged;
}
