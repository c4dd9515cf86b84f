import { buildTree } from './buildTree';
import { getNodeId } from './paths';
import { getSubtreeIds } from './subtree';
import {
  ROOT_POSITION,
  type TreeAsset,
  type TreeFolder,
  type TreeLocation,
  type TreeRecords,
} from './types';

export interface FolderDeletion {
  folderId: string;
  /** The assets to delete too. One that has left the folder since the user saw it is kept. */
  deleteAssetIds: readonly string[];
  deletedAt: string;
}

/**
 * Returns the records that deleting a folder changes. Its folders and locations are deleted with
 * it, and each asset is deleted or moved to the inventory root. All of them get the same
 * `deletedAt`, by which `getFolderRestoreChanges` finds them.
 */
export function getFolderDeleteChanges<
  Folder extends TreeFolder,
  Location extends TreeLocation,
  Asset extends TreeAsset,
>(
  { folders, locations, assets }: TreeRecords<Folder, Location, Asset>,
  { folderId, deleteAssetIds, deletedAt }: FolderDeletion,
): TreeRecords<Folder, Location, Asset> {
  const tree = buildTree(folders, locations);
  const subtreeIds: ReadonlySet<string | null> = tree.foldersById.has(folderId)
    ? getSubtreeIds(tree, folderId)
    : new Set();
  const assetIdsToDelete = new Set(deleteAssetIds);
  const isListedInSubtree = (asset: Asset): boolean => subtreeIds.has(getNodeId(tree, asset));

  function changeAsset(asset: Asset): Asset {
    if (!isListedInSubtree(asset)) {
      return { ...asset, folderId: null };
    }
    return assetIdsToDelete.has(asset.id)
      ? { ...asset, deletedAt }
      : { ...asset, ...ROOT_POSITION };
  }

  return {
    folders: setDeletedAt(folders, subtreeIds, deletedAt),
    locations: setDeletedAt(locations, subtreeIds, deletedAt),
    assets: assets
      .filter((asset) => subtreeIds.has(asset.folderId) || subtreeIds.has(asset.locationId))
      .filter((asset) => asset.deletedAt === null)
      .map(changeAsset),
  };
}

/**
 * Returns the records that restoring `folderId` changes: the folder and what was deleted with it.
 * If its parent is still deleted, it returns to the inventory root.
 */
export function getFolderRestoreChanges<
  Folder extends TreeFolder,
  Location extends TreeLocation,
  Asset extends TreeAsset,
>(
  records: TreeRecords<Folder, Location, Asset>,
  folderId: string,
): TreeRecords<Folder, Location, Asset> {
  const folder = records.folders.find(({ id }) => id === folderId);
  if (!folder?.deletedAt) {
    return { folders: [], locations: [], assets: [] };
  }
  const folders = restoreDeletedAt(records.folders, folder.deletedAt);
  const locations = restoreDeletedAt(records.locations, folder.deletedAt);
  const tree = buildTree(folders, locations);
  const subtreeIds: ReadonlySet<string | null> = getSubtreeIds(tree, folderId);
  const hasParent = records.folders.some(
    ({ id, deletedAt }) => id === folder.parentId && deletedAt === null,
  );

  return {
    folders: folders
      .filter(({ id }) => subtreeIds.has(id))
      .map((each) => (each.id === folderId && !hasParent ? { ...each, parentId: null } : each)),
    locations: locations.filter(({ id }) => subtreeIds.has(id)),
    assets: restoreDeletedAt(records.assets, folder.deletedAt).filter((asset) =>
      subtreeIds.has(getNodeId(tree, asset)),
    ),
  };
}

/** Returns the records that deleting `locationId` changes. Its assets move up to its folder. */
export function getLocationDeleteChanges<
  Folder extends TreeFolder,
  Location extends TreeLocation,
  Asset extends TreeAsset,
>(
  { folders, locations, assets }: TreeRecords<Folder, Location, Asset>,
  { locationId, deletedAt }: { locationId: string; deletedAt: string },
): TreeRecords<Folder, Location, Asset> {
  const folderId = buildTree(folders, locations).parentIds.get(locationId) ?? null;
  return {
    folders: [],
    locations: setDeletedAt(locations, new Set([locationId]), deletedAt),
    assets: assets
      .filter((asset) => asset.locationId === locationId && asset.deletedAt === null)
      .map((asset) => ({ ...asset, folderId, locationId: null })),
  };
}

interface Deletable {
  id: string;
  deletedAt: string | null;
}

function setDeletedAt<Item extends Deletable>(
  items: readonly Item[],
  ids: ReadonlySet<string | null>,
  deletedAt: string,
): Item[] {
  return items.filter(({ id }) => ids.has(id)).map((item) => ({ ...item, deletedAt }));
}

function restoreDeletedAt<Item extends Deletable>(
  items: readonly Item[],
  deletedAt: string,
): Item[] {
  return items
    .filter((item) => item.deletedAt === deletedAt)
    .map((item) => ({ ...item, deletedAt: null }));
}
