import type { Collection } from '@platemark/core/api/records';
import { mergeVersions } from '@platemark/core/conflicts/merge';

import { COLLECTION_CONFIGS } from '../collections';
import { type LocalRecord, type RecordValues, toLocalRecord } from '../localRecords';
import { combineOperations } from '../outbox/combineOperations';
import type { SideEffect } from '../outbox/operation';
import { getRecord } from '../queries/records';
import type { Transaction } from '../storage/transaction';
import type { WorkspaceStore } from '../workspaceStore';
import { advanceBase, enqueueOperation } from './enqueue';
import { replaceOperations } from './replaceOperations';

export interface RecordEdit<C extends Collection> {
  values: RecordValues<C>;
  /** The record that the form opened with, or null to create one. */
  base: LocalRecord<C> | null;
}

/** Predicts the properties that the server assigns to a new record. */
function completeNewRecord<C extends Collection>(
  store: WorkspaceStore,
  collection: C,
  values: RecordValues<C>,
): LocalRecord<C> {
  const timestamp = store.getTimestamp();
  const record: object = {
    ...(!COLLECTION_CONFIGS[collection].isPerInventory && { workspaceId: store.workspaceId }),
    ...(collection === 'inventories' && { createdBy: store.userId }),
    createdAt: timestamp,
    ...values,
    version: 0,
    updatedAt: timestamp,
    deletedAt: null,
  };
  return record as LocalRecord<C>;
}

export function enqueueSave<C extends Collection>(
  store: WorkspaceStore,
  transaction: Transaction,
  collection: C,
  { values, base: formBase }: RecordEdit<C>,
  sideEffects: SideEffect[] = [],
): LocalRecord<C> {
  // Creating a record again, as a repeated tap on Save does, edits it.
  const editedRecord = formBase ?? getRecord(store, collection, values.id);
  const base = editedRecord ? advanceBase(store, collection, editedRecord) : null;
  const merged =
    editedRecord && base
      ? mergeVersions(collection, {
          base: editedRecord,
          local: { ...editedRecord, ...values },
          server: base,
        })
      : completeNewRecord(store, collection, values);
  if (merged === base && sideEffects.length === 0) {
    return base;
  }

  const record = toLocalRecord(collection, { ...merged, updatedAt: store.getTimestamp() });
  enqueueOperation(store, transaction, { action: 'save', collection, base, record, sideEffects });

  // This edit may correct what the server rejected, so it must not wait behind the rejection.
  // A diverged operation stays, because its replacement would overwrite `base` without a conflict.
  const [oldest, ...laterOperations] = store.outbox.listRecordOperations(record.id);
  if (oldest?.status === 'rejected' && !oldest.isDiverged) {
    replaceOperations(store, transaction, oldest, {
      base: oldest.base,
      record: combineOperations(oldest, laterOperations),
    });
  }
  return record;
}

/** Stores all edits or none, and resolves to the saved records. */
export function saveRecords<C extends Collection>(
  store: WorkspaceStore,
  collection: C,
  edits: readonly RecordEdit<C>[],
): Promise<LocalRecord<C>[]> {
  return store.runTransaction((transaction) =>
    edits.map((edit) => enqueueSave(store, transaction, collection, edit)),
  );
}

/**
 * Stores the differences between `base` and `values`, and resolves to the saved record, which is
 * the `base` of an undo. `base` is the record that the form opened with, or null to create one.
 */
export function saveRecord<C extends Collection>(
  store: WorkspaceStore,
  collection: C,
  values: RecordValues<C>,
  base: LocalRecord<C> | null,
): Promise<LocalRecord<C>> {
  return store.runTransaction((transaction) =>
    enqueueSave(store, transaction, collection, { values, base }),
  );
}
