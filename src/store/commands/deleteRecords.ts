import type { Collection, Folder, Location } from '@platemark/core/api/records';
import {
  getFolderDeleteChanges,
  getFolderRestoreChanges,
  getLocationDeleteChanges,
} from '@platemark/core/tree/deletion';

import type { LocalRecord } from '../localRecords';
import type { SideEffect } from '../outbox/operation';
import { getRecord } from '../queries/records';
import type { Transaction } from '../storage/transaction';
import type { WorkspaceStore } from '../workspaceStore';
import { advanceBase, enqueueOperation } from './enqueue';
import { getTreeSideEffects } from './treeSideEffects';

/** More ids would exceed the server's 1 MB limit for a JSON body. */
const MAX_DELETE_ASSET_IDS = 20_000;

/** Deleting a folder or a location changes other records, so each has its own command. */
type PlainCollection = Exclude<Collection, 'folders' | 'locations'>;

/** Queues a deletion, or a restore if `deletedAt` is null, unless the record is in that state. */
function enqueueDeletedAt<C extends Collection>(
  store: WorkspaceStore,
  transaction: Transaction,
  change: { collection: C; record: LocalRecord<C>; deletedAt: string | null },
  sideEffects: SideEffect[] = [],
): void {
  const { collection, deletedAt } = change;
  const current = getRecord(store, collection, change.record.id) ?? change.record;
  if ((current.deletedAt === null) === (deletedAt === null)) {
    return;
  }
  const base = deletedAt === null ? current : advanceBase(store, collection, change.record);
  const action = deletedAt === null ? 'restore' : 'delete';
  const record = { ...base, deletedAt };
  enqueueOperation(store, transaction, { action, collection, base, record, sideEffects });
}

function setDeletedAt<C extends Collection>(
  store: WorkspaceStore,
  collection: C,
  records: readonly LocalRecord<C>[],
  deletedAt: string | null,
): Promise<void> {
  return store.runTransaction((transaction) =>
    records.forEach((record) =>
      enqueueDeletedAt(store, transaction, { collection, record, deletedAt }),
    ),
  );
}

/** Deletes all of `records` or none. */
export function deleteRecords<C extends PlainCollection>(
  store: WorkspaceStore,
  collection: C,
  records: readonly LocalRecord<C>[],
): Promise<void> {
  return setDeletedAt(store, collection, records, store.getTimestamp());
}

/** Restores all of `records` or none. An undo may pass the records that it deleted. */
export function restoreRecords<C extends PlainCollection | 'locations'>(
  store: WorkspaceStore,
  collection: C,
  records: readonly LocalRecord<C>[],
): Promise<void> {
  return setDeletedAt(store, collection, records, null);
}

/** Deletes `folder` with its subtree and `deleteAssetIds`. Its other assets move to the root. */
export async function deleteFolder(
  store: WorkspaceStore,
  folder: Folder,
  deleteAssetIds: readonly string[],
): Promise<void> {
  await store.cache.loadRecords('assets', folder.inventoryId);
  await store.runTransaction((transaction) => {
    const deletedAt = store.getTimestamp();
    deleteAssetIds
      .slice(MAX_DELETE_ASSET_IDS)
      .flatMap((id) => getRecord(store, 'assets', id) ?? [])
      .forEach((record) =>
        enqueueDeletedAt(store, transaction, { collection: 'assets', record, deletedAt }),
      );
    const sideEffects = getTreeSideEffects(store, folder, (records) =>
      getFolderDeleteChanges(records, {
        folderId: folder.id,
        deleteAssetIds: deleteAssetIds.slice(0, MAX_DELETE_ASSET_IDS),
        deletedAt,
      }),
    );
    const change = { collection: 'folders', record: folder, deletedAt } as const;
    enqueueDeletedAt(store, transaction, change, sideEffects);
  });
}

/** Restores `folder` and what was deleted with it. */
export async function restoreFolder(store: WorkspaceStore, folder: Folder): Promise<void> {
  await store.cache.loadRecords('assets', folder.inventoryId);
  await store.runTransaction((transaction) => {
    const sideEffects = getTreeSideEffects(store, folder, (records) =>
      getFolderRestoreChanges(records, folder.id),
    );
    const change = { collection: 'folders', record: folder, deletedAt: null } as const;
    enqueueDeletedAt(store, transaction, change, sideEffects);
  });
}

/** Deletes `location`. Its assets move up to its folder. */
export async function deleteLocation(store: WorkspaceStore, location: Location): Promise<void> {
  await store.cache.loadRecords('assets', location.inventoryId);
  await store.runTransaction((transaction) => {
    const deletedAt = store.getTimestamp();
    const sideEffects = getTreeSideEffects(store, location, (records) =>
      getLocationDeleteChanges(records, { locationId: location.id, deletedAt }),
    );
    const change = { collection: 'locations', record: location, deletedAt } as const;
    enqueueDeletedAt(store, transaction, change, sideEffects);
  });
}
