import { normalizeText } from '@platemark/core/search/normalizeText';
import { matchesAllTerms } from '@platemark/core/search/searchText';
import type { TreeNode } from '@platemark/core/tree/nodes';
import { getSubtreeIds } from '@platemark/core/tree/subtree';
import type { InventoryTree } from '@platemark/core/tree/types';

export function listChildNodes(
  tree: InventoryTree,
  nodes: readonly TreeNode[],
  parentId: string | null,
): TreeNode[] {
  return nodes.filter(({ id }) => tree.parentIds.get(id) === parentId);
}

/** Returns the folders and locations below `ancestorId` whose own name matches every term. */
export function searchDescendantNodes(
  tree: InventoryTree,
  nodes: readonly TreeNode[],
  ancestorId: string | null,
  searchTerms: readonly string[],
): TreeNode[] {
  const subtreeIds = ancestorId === null ? null : getSubtreeIds(tree, ancestorId);
  return nodes
    .filter(({ id }) => id !== ancestorId && (subtreeIds?.has(id) ?? true))
    .filter(({ name }) => matchesAllTerms(normalizeText(name), searchTerms));
}
