import type { Folder, Location } from '@platemark/core/api/records';
import type { TreeNodeKind } from '@platemark/core/tree/nodes';
import { getNextSortIndex, getSortIndexChanges } from '@platemark/core/tree/order';
import type { TreePosition } from '@platemark/core/tree/types';

import type { LocalAsset } from '../localRecords';
import { getRecord } from '../queries/records';
import { getInventoryTree } from '../queries/tree';
import type { WorkspaceStore } from '../workspaceStore';
import { restoreFolder, restoreRecords } from './deleteRecords';
import { enqueueSave, saveRecord, saveRecords } from './saveRecords';

export type NodeRecord = Folder | Location;

/** A folder has no `note`, and ignores it. */
export type NodeValues = Pick<Location, 'name' | 'note'>;

export interface NewNode {
  kind: TreeNodeKind;
  inventoryId: string;
  parentId: string | null;
}

export function isFolder(record: NodeRecord): record is Folder {
  return 'parentId' in record;
}

export function getNodeKind(record: NodeRecord): TreeNodeKind {
  return isFolder(record) ? 'folder' : 'location';
}

export function getParentId(record: NodeRecord): string | null {
  return isFolder(record) ? record.parentId : record.folderId;
}

function getLastSortIndex(store: WorkspaceStore, { kind, inventoryId, parentId }: NewNode): number {
  const { childFolders, childLocations } = getInventoryTree(store, inventoryId);
  return getNextSortIndex((kind === 'folder' ? childFolders : childLocations).get(parentId));
}

/** Creates a folder or location after its siblings, and resolves to its position. */
export async function createNode(
  store: WorkspaceStore,
  node: NewNode,
  { name, note }: NodeValues,
): Promise<TreePosition> {
  const { kind, inventoryId, parentId } = node;
  const id = store.generateUuid();
  const values = { id, inventoryId, name, sortIndex: getLastSortIndex(store, node) };
  if (kind === 'folder') {
    await saveRecord(store, 'folders', { ...values, parentId }, null);
    return { folderId: id, locationId: null };
  }
  await saveRecord(store, 'locations', { ...values, folderId: parentId, note }, null);
  return { folderId: parentId, locationId: id };
}

export function updateNode(
  store: WorkspaceStore,
  record: NodeRecord,
  { name, note }: NodeValues,
): Promise<NodeRecord> {
  return isFolder(record)
    ? saveRecord(store, 'folders', { ...record, name }, record)
    : saveRecord(store, 'locations', { ...record, name, note }, record);
}

/** Moves `record` into the folder `parentId`, by default after its new siblings. */
export function moveNode(
  store: WorkspaceStore,
  record: NodeRecord,
  parentId: string | null,
  sortIndex = getLastSortIndex(store, { ...record, kind: getNodeKind(record), parentId }),
): Promise<NodeRecord> {
  return isFolder(record)
    ? saveRecord(store, 'folders', { ...record, parentId, sortIndex }, record)
    : saveRecord(store, 'locations', { ...record, folderId: parentId, sortIndex }, record);
}

/** Stores the order of the folders among `siblings`, and that of the locations. */
export function saveSiblingOrder(
  store: WorkspaceStore,
  siblings: readonly NodeRecord[],
): Promise<void> {
  const folders = siblings.filter(isFolder);
  const locations = siblings.filter((sibling): sibling is Location => !isFolder(sibling));
  return store.runTransaction((transaction) => {
    for (const { node, sortIndex } of getSortIndexChanges(folders)) {
      enqueueSave(store, transaction, 'folders', { values: { ...node, sortIndex }, base: node });
    }
    for (const { node, sortIndex } of getSortIndexChanges(locations)) {
      enqueueSave(store, transaction, 'locations', { values: { ...node, sortIndex }, base: node });
    }
  });
}

function restoreNode(store: WorkspaceStore, record: NodeRecord): Promise<void> {
  return isFolder(record)
    ? restoreFolder(store, record)
    : restoreRecords(store, 'locations', [record]);
}

/** Restores `record`, and returns `formerAssets` to where they were before its deletion. */
export async function undoNodeDeletion(
  store: WorkspaceStore,
  record: NodeRecord,
  formerAssets: readonly LocalAsset[],
): Promise<void> {
  await restoreNode(store, record);
  const edits = formerAssets.flatMap(({ id, folderId, locationId }) => {
    const base = getRecord(store, 'assets', id);
    return base?.deletedAt === null ? { values: { ...base, folderId, locationId }, base } : [];
  });
  await saveRecords(store, 'assets', edits);
}
