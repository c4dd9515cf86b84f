import type { Inventory } from '@platemark/core/api/records';
import { resolvePosition } from '@platemark/core/tree/paths';
import type { TreePosition } from '@platemark/core/tree/types';

import type { NodeRecord } from '@/store/commands/treeNodes';
import type { LocalTree } from '@/store/queries/tree';

/** The part of an inventory that one Inventory detail screen shows. */
export interface Scope {
  inventory: Inventory;
  tree: LocalTree;
  /** Null at the inventory root. */
  node: NodeRecord | null;
  position: TreePosition;
}

export function findNodeRecord(tree: LocalTree, nodeId: string): NodeRecord | undefined {
  return tree.foldersById.get(nodeId) ?? tree.locationsById.get(nodeId);
}

/** Returns undefined if `position` names a deleted or unknown folder or location. */
export function findScope(
  inventory: Inventory,
  tree: LocalTree,
  position: TreePosition,
): Scope | undefined {
  const nodeId = position.locationId ?? position.folderId;
  const node = nodeId === null ? null : findNodeRecord(tree, nodeId);
  return node === undefined
    ? undefined
    : { inventory, tree, node, position: resolvePosition(tree, position) };
}
