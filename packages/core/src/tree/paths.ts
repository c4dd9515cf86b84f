import type { InventoryTree, TreeFolder, TreePosition } from './types';

const PATH_SEPARATOR = ' › ';

/**
 * Returns where `position` is listed. Its location decides, wherever that now is, and a reference
 * to a deleted or missing record is dropped.
 */
export function resolvePosition(tree: InventoryTree, position: TreePosition): TreePosition {
  const { folderId, locationId } = position;
  if (locationId !== null && tree.locationsById.has(locationId)) {
    return { folderId: tree.parentIds.get(locationId) ?? null, locationId };
  }
  const hasFolder = folderId !== null && tree.foldersById.has(folderId);
  return { folderId: hasFolder ? folderId : null, locationId: null };
}

/** Returns the id of the location or folder that `position` is listed in, or `null` for the root. */
export function getNodeId(tree: InventoryTree, position: TreePosition): string | null {
  const { folderId, locationId } = resolvePosition(tree, position);
  return locationId ?? folderId;
}

/** Returns the folders from the top level down to `folderId`, inclusive. */
export function getFolderPath<Folder extends TreeFolder>(
  tree: InventoryTree<Folder>,
  folderId: string | null,
): Folder[] {
  const folder = folderId === null ? undefined : tree.foldersById.get(folderId);
  return folder ? [...getFolderPath(tree, tree.parentIds.get(folder.id) ?? null), folder] : [];
}

/** Returns the folder names and then the location name of `position`; none for the root. */
export function getPathNames(tree: InventoryTree, position: TreePosition): string[] {
  const { folderId, locationId } = resolvePosition(tree, position);
  const folderNames = getFolderPath(tree, folderId).map((folder) => folder.name);
  const location = locationId === null ? undefined : tree.locationsById.get(locationId);
  return location ? [...folderNames, location.name] : folderNames;
}

export function formatPath(names: readonly string[]): string {
  return names.join(PATH_SEPARATOR);
}
