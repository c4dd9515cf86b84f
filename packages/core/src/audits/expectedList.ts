import type { AuditChunk } from '../api/records';
import { getNodeId } from '../tree/paths';
import type { InventoryTree, TreeAsset } from '../tree/types';
import { getNodePath, type NodePath } from './nodePaths';

/** The server's limit, which keeps a chunk within one request. */
const MAX_ASSETS_PER_CHUNK = 1_000;

type AssetGroup = AuditChunk['assetGroups'][number];
type ChunkContent = Pick<AuditChunk, 'assetGroups'>;

function groupByNode(tree: InventoryTree, assets: readonly TreeAsset[]): AssetGroup[] {
  const groups = new Map<string | null, AssetGroup>();
  for (const asset of assets) {
    const nodeId = getNodeId(tree, asset);
    const group = groups.get(nodeId) ?? { nodePath: getNodePath(tree, asset), assetIds: [] };
    group.assetIds.push(asset.id);
    groups.set(nodeId, group);
  }
  return [...groups.values()];
}

/** Records where each of `assets` is listed now. */
export function buildChunks(tree: InventoryTree, assets: readonly TreeAsset[]): ChunkContent[] {
  const chunks: ChunkContent[] = [];
  for (let start = 0; start < assets.length; start += MAX_ASSETS_PER_CHUNK) {
    chunks.push({
      assetGroups: groupByNode(tree, assets.slice(start, start + MAX_ASSETS_PER_CHUNK)),
    });
  }
  return chunks;
}

/** Returns where each asset of `chunks` is expected, by asset id. */
export function indexExpectedPaths(chunks: readonly ChunkContent[]): Map<string, NodePath> {
  const expectedPaths = new Map<string, NodePath>();
  for (const { nodePath, assetIds } of chunks.flatMap((chunk) => chunk.assetGroups)) {
    assetIds.forEach((assetId) => expectedPaths.set(assetId, nodePath));
  }
  return expectedPaths;
}
