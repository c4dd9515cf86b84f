import type { Collection } from '@platemark/core/api/records';

import { getInventoryId, type LocalRecord, toLocalRecord } from '../localRecords';
import { listChangedIds } from '../outbox/operation';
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

type Selection = 'active' | 'all' | 'deleted';

function isSelected({ deletedAt }: LocalRecord, selection: Selection): boolean {
  return selection !== (deletedAt === null ? 'deleted' : 'active');
}

/** Whether the outbox changes a loaded record of the cache, and does not only add new ones. */
function hasCachedChanges({ cache, outbox }: WorkspaceStore, collection: Collection): boolean {
  return outbox
    .listOperations()
    .some((operation) => listChangedIds(operation).some((id) => cache.getRecord(collection, id)));
}

function selectRecords<C extends Collection>(
  store: WorkspaceStore,
  collection: C,
  inventoryId: string | undefined,
  selection: Selection,
): LocalRecord<C>[] {
  const { cache, outbox, revisions } = store;
  const cachedRecords = cache.listRecords(collection, inventoryId);
  const newRecords = listUncachedIds(store, collection, inventoryId)
    .flatMap((id) => getRecord(store, collection, id) ?? [])
    .filter((record) => isSelected(record, selection));

  if (!hasCachedChanges(store, collection)) {
    const source = `cached/${collection}` as const;
    return revisions
      .memoize(`${selection}/${source}/${inventoryId}`, [source], () =>
        cachedRecords.filter((record) => isSelected(record, selection)),
      )
      .concat(newRecords);
  }
  // A single loop, because it visits every asset of an inventory after each change.
  const { changedIds } = outbox;
  const records: LocalRecord<C>[] = [];
  for (const each of cachedRecords) {
    const record = (changedIds.has(each.id) && getRecord(store, collection, each.id)) || each;
    if (isSelected(record, selection)) {
      records.push(record);
    }
  }
  return records.concat(newRecords);
}

function listSelection<C extends Collection>(
  store: WorkspaceStore,
  collection: C,
  inventoryId: string | undefined,
  selection: Selection,
): readonly LocalRecord<C>[] {
  const key = `${selection}/${collection}/${inventoryId}`;
  return store.revisions.memoize(key, [collection, 'inventories'], () => {
    const records = selectRecords(store, collection, inventoryId, selection);
    if (selection === 'all' || collection === 'inventories') {
      return records;
    }
    const deletedIds = new Set<string | null>(
      listDeletedRecords(store, 'inventories').map(({ id }) => id),
    );
    const hasDeletedInventory = inventoryId ? deletedIds.has(inventoryId) : deletedIds.size > 0;
    return hasDeletedInventory
      ? records.filter((record) => !deletedIds.has(getInventoryId(collection, record)))
      : records;
  });
}

/** Returns the loaded records, deleted ones included, in no particular order. */
export function listAllRecords<C extends Collection>(
  store: WorkspaceStore,
  collection: C,
  inventoryId?: string,
): readonly LocalRecord<C>[] {
  return listSelection(store, collection, inventoryId, 'all');
}

/** Returns the loaded records that are neither deleted nor in a deleted inventory. */
export function listRecords<C extends Collection>(
  store: WorkspaceStore,
  collection: C,
  inventoryId?: string,
): readonly LocalRecord<C>[] {
  return listSelection(store, collection, inventoryId, 'active');
}

/** Returns the loaded records that are deleted, except those in a deleted inventory. */
export function listDeletedRecords<C extends Collection>(
  store: WorkspaceStore,
  collection: C,
  inventoryId?: string,
): readonly LocalRecord<C>[] {
  return listSelection(store, collection, inventoryId, 'deleted');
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
