import { getFolderPath } from './paths';
import type { InventoryTree } from './types';

export const MAX_FOLDER_DEPTH = 20;

export type FolderMoveError = 'folder_cycle' | 'folder_too_deep';

function getSubtreeHeight(tree: InventoryTree, folderId: string): number {
  const children = tree.childFolders.get(folderId) ?? [];
  return 1 + Math.max(0, ...children.map((child) => getSubtreeHeight(tree, child.id)));
}

/** Returns why `folderId` cannot become a child of `parentId`, or `null` if it can. */
export function validateFolderMove(
  tree: InventoryTree,
  folderId: string,
  parentId: string | null,
): FolderMoveError | null {
  const parentPath = getFolderPath(tree, parentId);
  if (parentPath.some((ancestor) => ancestor.id === folderId)) {
    return 'folder_cycle';
  }
  const depth = parentPath.length + getSubtreeHeight(tree, folderId);
  return depth > MAX_FOLDER_DEPTH ? 'folder_too_deep' : null;
}

export function canAddFolder(tree: InventoryTree, parentId: string | null): boolean {
  return getFolderPath(tree, parentId).length < MAX_FOLDER_DEPTH;
}
