import type { Collection } from '@platemark/core/api/records';

import { getInventoryId, type LocalRecord, toLocalRecord } from '../localRecords';
import type { PendingChange } from '../outbox/outbox';
import type { WorkspaceStore } from '../workspaceStore';

/** Keeps an overlaid record's identity until its changes or its cached version change. */
const overlaysByChanges = new WeakMap<
  readonly PendingChange[],
  { cachedRecord?: LocalRecord; record?: LocalRecord }
>();

export function applyChanges(
  cachedRecord: LocalRecord | undefined,
  changes: readonly PendingChange[],
): LocalRecord | undefined {
  return changes.reduce((record, { operation, sideEffect }) => {
    if (!sideEffect) {
      return operation.record;
    }
    return record && toLocalRecord(sideEffect.collection, { ...record, ...sideEffect.patch });
  }, cachedRecord);
}

/** Returns the cached record with the outbox laid over it. It may be deleted. */
export function getRecord<C extends Collection>(
  store: WorkspaceStore,
  collection: C,
  id: string,
): LocalRecord<C> | undefined {
  const cachedRecord = store.cache.getRecord(collection, id);
  const changes = store.outbox.listChanges(id);
  const [firstChange] = changes;
  if (!firstChange || (firstChange.sideEffect ?? firstChange.operation).collection !== collection) {
    return cachedRecord;
  }
  let overlay = overlaysByChanges.get(changes);
  if (!overlay || overlay.cachedRecord !== cachedRecord) {
    overlay = { cachedRecord, record: applyChanges(cachedRecord, changes) };
    overlaysByChanges.set(changes, overlay);
  }
  return overlay.record as LocalRecord<C> | undefined;
}

function listUncachedIds(
  store: WorkspaceStore,
  collection: Collection,
  inventoryId?: string,
): string[] {
  const ids = store.outbox
    .listOperations()
    .filter((operation) => operation.collection === collection)
    .filter(({ record }) => !inventoryId || getInventoryId(collection, record) === inventoryId)
    .map(({ record }) => record.id);
  return [...new Set(ids)].filter((id) => !store.cache.getRecord(collection, id));
}

/** Returns the loaded records, deleted ones included, in no particular order. */
export function listAllRecords<C extends Collection>(
  store: WorkspaceStore,
  collection: C,
  inventoryId?: string,
): readonly LocalRecord<C>[] {
  const { cache, outbox, revisions } = store;
  return revisions.memoize(`all/${collection}/${inventoryId}`, [collection], () => {
    const getOverlaid = (id: string): LocalRecord<C> | undefined =>
      getRecord(store, collection, id);
    return cache
      .listRecords(collection, inventoryId)
      .map((record) => (outbox.hasChanges(record.id) && getOverlaid(record.id)) || record)
      .concat(
        listUncachedIds(store, collection, inventoryId).flatMap((id) => getOverlaid(id) ?? []),
      );
  });
}

function excludeDeletedInventories<C extends Collection>(
  store: WorkspaceStore,
  collection: C,
  records: LocalRecord<C>[],
): LocalRecord<C>[] {
  if (collection === 'inventories') {
    return records;
  }
  const deletedIds = new Set<string | null>(
    listDeletedRecords(store, 'inventories').map(({ id }) => id),
  );
  return deletedIds.size === 0
    ? records
    : records.filter((record) => !deletedIds.has(getInventoryId(collection, record)));
}

function listByDeletion<C extends Collection>(
  store: WorkspaceStore,
  collection: C,
  inventoryId: string | undefined,
  isDeleted: boolean,
): readonly LocalRecord<C>[] {
  const key = `${isDeleted ? 'deleted' : 'active'}/${collection}/${inventoryId}`;
  return store.revisions.memoize(key, [collection, 'inventories'], () => {
    const records = listAllRecords(store, collection, inventoryId).filter(
      ({ deletedAt }) => (deletedAt !== null) === isDeleted,
    );
    return excludeDeletedInventories(store, collection, records);
  });
}

/** Returns the loaded records that are neither deleted nor in a deleted inventory. */
export function listRecords<C extends Collection>(
  store: WorkspaceStore,
  collection: C,
  inventoryId?: string,
): readonly LocalRecord<C>[] {
  return listByDeletion(store, collection, inventoryId, false);
}

/** Returns the loaded records that are deleted, except those in a deleted inventory. */
export function listDeletedRecords<C extends Collection>(
  store: WorkspaceStore,
  collection: C,
  inventoryId?: string,
): readonly LocalRecord<C>[] {
  return listByDeletion(store, collection, inventoryId, true);
}

/** Loads one inventory after another until the record is found. */
export async function loadRecord<C extends Collection>(
  store: WorkspaceStore,
  collection: C,
  id: string,
): Promise<LocalRecord<C> | undefined> {
  for (const { inventoryId } of store.cache.listManifests(collection)) {
    if (getRecord(store, collection, id)) {
      break;
    }
    await store.cache.loadRecords(collection, inventoryId ?? undefined);
  }
  return getRecord(store, collection, id);
}
