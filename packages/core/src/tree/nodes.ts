import { normalizeText } from '../search/normalizeText';
import { FIELD_DELIMITER } from '../search/searchText';
import type { InventoryTree, TreePosition } from './types';

export type TreeNodeKind = 'folder' | 'location';

/** A folder or location as a list shows it. `searchItems` matches its name and its path. */
export interface TreeNode {
  id: string;
  kind: TreeNodeKind;
  name: string;
  position: TreePosition;
  /** The names of the folders above the node, from the top level down. */
  ancestorNames: readonly string[];
  searchText: string;
}

function createNode(
  { id, name }: { id: string; name: string },
  position: TreePosition,
  parent: TreeNode | null,
): TreeNode {
  return {
    id,
    kind: position.locationId === null ? 'folder' : 'location',
    name,
    position,
    ancestorNames: parent ? [...parent.ancestorNames, parent.name] : [],
    searchText: (parent?.searchText ?? FIELD_DELIMITER) + normalizeText(name) + FIELD_DELIMITER,
  };
}

function listDescendants(tree: InventoryTree, parent: TreeNode | null): TreeNode[] {
  const folderId = parent?.id ?? null;
  const folderNodes = (tree.childFolders.get(folderId) ?? []).flatMap((folder) => {
    const node = createNode(folder, { folderId: folder.id, locationId: null }, parent);
    return [node, ...listDescendants(tree, node)];
  });
  const locationNodes = (tree.childLocations.get(folderId) ?? []).map((location) =>
    createNode(location, { folderId, locationId: location.id }, parent),
  );
  return [...folderNodes, ...locationNodes];
}

/** Lists every folder and location depth first, in display order. */
export function listTreeNodes(tree: InventoryTree): TreeNode[] {
  return listDescendants(tree, null);
}
