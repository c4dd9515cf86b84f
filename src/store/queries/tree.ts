import type { Folder, Location } from '@platemark/core/api/records';
import { buildTree } from '@platemark/core/tree/buildTree';
import { getPathNames } from '@platemark/core/tree/paths';
import type { InventoryTree, TreePosition } from '@platemark/core/tree/types';

import type { WorkspaceStore } from '../workspaceStore';
import { getRecord, listRecords } from './records';

export type LocalTree = InventoryTree<Folder, Location>;

export function getInventoryTree(store: WorkspaceStore, inventoryId: string): LocalTree {
  return store.revisions.memoize(
    `tree/${inventoryId}`,
    ['folders', 'locations', 'inventories'],
    () =>
      buildTree(
        listRecords(store, 'folders', inventoryId),
        listRecords(store, 'locations', inventoryId),
      ),
  );
}

/** Returns the inventory's name, followed by the folder and location names of `position`. */
export function getFullPathNames(
  store: WorkspaceStore,
  inventoryId: string,
  position: TreePosition,
): string[] {
  const inventory = getRecord(store, 'inventories', inventoryId);
  const pathNames = getPathNames(getInventoryTree(store, inventoryId), position);
  return inventory ? [inventory.name, ...pathNames] : pathNames;
}

/** Returns the name of the location or folder of `position`, or at the root the inventory's. */
export function getPositionName(
  store: WorkspaceStore,
  inventoryId: string,
  position: TreePosition,
): string {
  return getFullPathNames(store, inventoryId, position).at(-1) ?? '';
}
