import type { Collection } from '@platemark/core/api/records';
import type { RecordVersions } from '@platemark/core/conflicts/merge';

import type { LocalRecord } from '../localRecords';
import type { Operation } from '../outbox/operation';
import type { WorkspaceStore } from '../workspaceStore';

export interface Conflict<C extends Collection = Collection> extends RecordVersions<
  LocalRecord<C>
> {
  collection: C;
  /** The operation that received the 409. */
  operation: Operation;
  /** When the record was last changed on this device. */
  changedAt: string;
}

/** Returns the record's conflict, if it has one and its cached version is loaded. */
export function getConflict(store: WorkspaceStore, recordId: string): Conflict | undefined {
  const operations = store.outbox.listRecordOperations(recordId);
  const [operation] = operations;
  const latest = operations.at(-1);
  if (operation?.status !== 'conflict' || !latest) {
    return undefined;
  }
  const { base, collection } = operation;
  const server = store.cache.getRecord(collection, recordId);
  return (
    server && {
      collection,
      operation,
      base,
      server,
      local: latest.record,
      changedAt: latest.createdAt,
    }
  );
}

export function listAssetConflictOperations(store: WorkspaceStore): readonly Operation[] {
  return store.revisions.memoize('assetConflictOperations', ['outbox'], () =>
    store.outbox
      .listOperations()
      .filter(({ collection, status }) => collection === 'assets' && status === 'conflict'),
  );
}
