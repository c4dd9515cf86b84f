import {
  isOperationOn,
  listChangedIds,
  listReferencedIds,
  type Operation,
} from '@/store/outbox/operation';
import type { Outbox } from '@/store/outbox/outbox';

/** Whether the server lacks the record `recordId` until another operation is acknowledged. */
function isMissingOnServer(outbox: Outbox, recordId: string, dependent: Operation): boolean {
  return outbox
    .listRecordOperations(recordId)
    .some(
      ({ action, base, sequence }) =>
        base === null || (action === 'restore' && sequence < dependent.sequence),
    );
}

/**
 * An operation waits for the earlier ones on the records that it changes, and for those that create
 * or restore a record that it refers to. An analysis also waits for its asset's photos.
 */
export function isBlocked(outbox: Outbox, operation: Operation): boolean {
  const hasEarlierChange = (recordId: string): boolean =>
    (outbox.listChanges(recordId)[0]?.operation.sequence ?? Infinity) < operation.sequence;
  return (
    listChangedIds(operation).some(hasEarlierChange) ||
    (isOperationOn(operation, 'analyses') && hasEarlierChange(operation.record.assetId)) ||
    listReferencedIds(operation).some((id) => isMissingOnServer(outbox, id, operation))
  );
}
