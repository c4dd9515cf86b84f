import type { TreePosition } from '@platemark/core/tree/types';

import { getFullPathNames, getInventoryTree, type LocalTree } from '@/store/queries/tree';

import { useStoreQuery } from './useWorkspaceStore';

export function useInventoryTree(inventoryId: string): LocalTree {
  return useStoreQuery((store) => getInventoryTree(store, inventoryId));
}

/** Returns the inventory's name, followed by the folder and location names of `position`. */
export function useFullPathNames(inventoryId: string, position: TreePosition): string[] {
  return useStoreQuery((store) => getFullPathNames(store, inventoryId, position));
}
