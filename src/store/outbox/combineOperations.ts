import { mergeVersions } from '@platemark/core/conflicts/merge';

import { type LocalRecord, toLocalRecord } from '../localRecords';
import type { Operation } from './operation';

/** Returns `operation` as if it had been made from `base`. */
export function rebaseOperation(operation: Operation, base: LocalRecord): Operation {
  const { action, collection, record } = operation;
  const merged =
    action === 'save'
      ? mergeVersions(collection, { base: operation.base, local: record, server: base })
      : { ...base, deletedAt: record.deletedAt };
  return { ...operation, base, record: toLocalRecord(collection, merged) };
}

/**
 * Returns the record after all its operations. That is not always the last operation's record, whose
 * form may have been opened before the earlier changes were made.
 */
export function combineOperations(
  first: Operation,
  laterOperations: readonly Operation[],
): LocalRecord {
  return laterOperations.reduce(
    (record, operation) => rebaseOperation(operation, record).record,
    first.record,
  );
}
