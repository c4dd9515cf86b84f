import { getFolderPath, resolvePosition } from '../tree/paths';
import type { InventoryTree, TreePosition } from '../tree/types';

/**
 * The ids of the folders from the top level down, and then of the location. An audit stores whole
 * paths, so that later changes to the tree do not change its results.
 */
export type NodePath = string[];

export function getNodePath(tree: InventoryTree, position: TreePosition): NodePath {
  const { folderId, locationId } = resolvePosition(tree, position);
  const folderIds = getFolderPath(tree, folderId).map(({ id }) => id);
  return locationId === null ? folderIds : [...folderIds, locationId];
}

/** Returns the position of the path's last node, or the root if that has been deleted. */
export function getPathPosition(tree: InventoryTree, nodePath: NodePath): TreePosition {
  const nodeId = nodePath.at(-1) ?? null;
  return resolvePosition(tree, { folderId: nodeId, locationId: nodeId });
}

/** Whether `nodePath` leads to the last node of `scopePath`, or to a node below it. */
export function isPathWithin(nodePath: NodePath, scopePath: NodePath): boolean {
  const scopeId = scopePath.at(-1);
  return scopeId === undefined || nodePath.includes(scopeId);
}

/** Whether either path lies within the other, as a location does within its folder. */
export function arePathsNested(first: NodePath, second: NodePath): boolean {
  return isPathWithin(first, second) || isPathWithin(second, first);
}
