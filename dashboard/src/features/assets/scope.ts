import type { AssetFilter } from '@platemark/core/api/assets';
import type { Folder, Inventory, Location } from '@platemark/core/api/records';
import { resolvePosition } from '@platemark/core/tree/paths';
import type { TreePosition } from '@platemark/core/tree/types';

import type { WorkspaceData } from '../../data/workspace';

type ScopeRecord =
  | { kind: 'inventory'; record: Inventory }
  | { kind: 'folder'; record: Folder }
  | { kind: 'location'; record: Location };

/** The inventory, folder or location whose assets are listed. */
export type Scope = ScopeRecord & { position: TreePosition & { inventoryId: string } };

export const SCOPE_COLLECTIONS = {
  inventory: 'inventories',
  folder: 'folders',
  location: 'locations',
} as const;

/** Returns undefined if `filter` names no inventory, or a record that is deleted or not shared. */
export function findScope(
  { findInventory, getTree }: WorkspaceData,
  filter: AssetFilter,
): Scope | undefined {
  const inventory = findInventory(filter.inventoryId);
  if (!inventory) return undefined;
  const { folderId = null, locationId = null } = filter;
  const tree = getTree(inventory.id);
  const position = {
    ...resolvePosition(tree, { folderId, locationId }),
    inventoryId: inventory.id,
  };

  if (locationId) {
    const record = tree.locationsById.get(locationId);
    return record && { kind: 'location', record, position };
  }
  if (folderId) {
    const record = tree.foldersById.get(folderId);
    return record && { kind: 'folder', record, position };
  }
  return { kind: 'inventory', record: inventory, position };
}

/** Selects every asset in or below `scope`. */
export function getScopeFilter({ kind, record, position }: Scope): AssetFilter {
  return { inventoryId: position.inventoryId, [`${kind}Id`]: record.id };
}

export interface ScopeDialogProps {
  scope: Scope;
  onClose(): void;
}
