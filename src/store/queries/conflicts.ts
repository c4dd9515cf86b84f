import type { Collection } from '@platemark/core/api/records';
import type { RecordVersions } from '@platemark/core/conflicts/merge';

import type { LocalRecord } from '../localRecords';
import { combineOperations } from '../outbox/combineOperations';
import { getCommonAncestor, type Operation } from '../outbox/operation';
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
  const [operation, ...laterOperations] = store.outbox.listRecordOperations(recordId);
  if (operation?.status !== 'conflict') {
    return undefined;
  }
  const { collection } = operation;
  const base = getCommonAncestor(operation);
  return store.revisions.memoize(`conflict/${recordId}`, [collection], () => {
    const server = store.cache.getRecord(collection, recordId);
    const local = combineOperations(operation, laterOperations);
    const changedAt = (laterOperations.at(-1) ?? operation).createdAt;
    return server && { collection, operation, base, server, local, changedAt };
  });
}

export function listAssetConflictOperations(store: WorkspaceStore): readonly Operation[] {
  return store.revisions.memoize('assetConflictOperations', ['outbox'], () =>
    store.outbox
      .listOperations()
      .filter(({ collection, status }) => collection === 'assets' && status === 'conflict'),
  );
}
