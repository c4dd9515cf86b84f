import { sortByName } from '../search/sortByKey';
import type { InventoryTree, TreeFolder, TreeLocation } from './types';

type ParentIds = Map<string, string | null>;

function isOwnAncestor(parentIds: ParentIds, folderId: string): boolean {
  const visitedIds = new Set<string>();
  let ancestorId = parentIds.get(folderId);
  while (ancestorId && !visitedIds.has(ancestorId)) {
    visitedIds.add(ancestorId);
    ancestorId = parentIds.get(ancestorId);
  }
  return visitedIds.has(folderId);
}

function groupByParent<Node extends TreeFolder | TreeLocation>(
  nodes: readonly Node[],
  parentIds: ParentIds,
): Map<string | null, Node[]> {
  const sortedNodes = sortByName(nodes).sort((left, right) => left.sortIndex - right.sortIndex);
  const groups = new Map<string | null, Node[]>();
  for (const node of sortedNodes) {
    const parentId = parentIds.get(node.id) ?? null;
    const siblings = groups.get(parentId) ?? [];
    siblings.push(node);
    groups.set(parentId, siblings);
  }
  return groups;
}

/**
 * Builds the tree in which every record is reachable from the root. A pull can deliver a child
 * before its parent, and an unsent move can form a cycle with a pulled one: such a child, and one
 * folder of each cycle, is listed at the root.
 */
export function buildTree<Folder extends TreeFolder, Location extends TreeLocation>(
  allFolders: readonly Folder[],
  allLocations: readonly Location[],
): InventoryTree<Folder, Location> {
  const folders = allFolders.filter((folder) => folder.deletedAt === null);
  const locations = allLocations.filter((location) => location.deletedAt === null);
  const foldersById = new Map(folders.map((folder) => [folder.id, folder]));
  const resolveFolderId = (folderId: string | null): string | null =>
    folderId !== null && foldersById.has(folderId) ? folderId : null;

  const parentIds: ParentIds = new Map();
  folders.forEach((folder) => parentIds.set(folder.id, resolveFolderId(folder.parentId)));
  locations.forEach((location) => parentIds.set(location.id, resolveFolderId(location.folderId)));
  for (const folderId of [...foldersById.keys()].sort()) {
    if (isOwnAncestor(parentIds, folderId)) {
      parentIds.set(folderId, null);
    }
  }

  return {
    foldersById,
    locationsById: new Map(locations.map((location) => [location.id, location])),
    parentIds,
    childFolders: groupByParent(folders, parentIds),
    childLocations: groupByParent(locations, parentIds),
  };
}
