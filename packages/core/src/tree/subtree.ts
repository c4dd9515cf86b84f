import { getNodeId } from './paths';
import type { InventoryTree, TreePosition } from './types';

/** Returns `nodeId` and the ids of every folder and location below it. */
export function getSubtreeIds(tree: InventoryTree, nodeId: string): Set<string> {
  const subtreeIds = new Set([nodeId]);
  // Iterating a Set also visits the ids that are added during the iteration.
  for (const parentId of subtreeIds) {
    tree.childFolders.get(parentId)?.forEach((folder) => subtreeIds.add(folder.id));
    tree.childLocations.get(parentId)?.forEach((location) => subtreeIds.add(location.id));
  }
  return subtreeIds;
}

/** Returns the assets in or below the folder or location `nodeId`; all of them for `null`. */
export function getSubtreeAssets<Asset extends TreePosition>(
  tree: InventoryTree,
  assets: readonly Asset[],
  nodeId: string | null,
): readonly Asset[] {
  if (nodeId === null) {
    return assets;
  }
  const subtreeIds: ReadonlySet<string | null> = getSubtreeIds(tree, nodeId);
  return assets.filter((asset) => subtreeIds.has(getNodeId(tree, asset)));
}

/** Counts the assets in or below each folder and location. An empty one has no entry. */
export function countAssetsByNode(
  tree: InventoryTree,
  assets: readonly TreePosition[],
): Map<string, number> {
  const directCounts = new Map<string | null, number>();
  for (const asset of assets) {
    const nodeId = getNodeId(tree, asset);
    directCounts.set(nodeId, (directCounts.get(nodeId) ?? 0) + 1);
  }

  const totalCounts = new Map<string, number>();
  for (const [nodeId, assetCount] of directCounts) {
    for (let id = nodeId; id !== null; id = tree.parentIds.get(id) ?? null) {
      totalCounts.set(id, (totalCounts.get(id) ?? 0) + assetCount);
    }
  }
  return totalCounts;
}
