import type { Folder, Location } from '@platemark/core/api/records';
import type { TreeRecords } from '@platemark/core/tree/types';

import type { LocalAsset } from '../localRecords';
import type { SideEffect } from '../outbox/operation';
import { getRecord, listAllRecords } from '../queries/records';
import type { WorkspaceStore } from '../workspaceStore';

type InventoryRecords = TreeRecords<Folder, Location, LocalAsset>;

const TREE_COLLECTIONS = ['folders', 'locations', 'assets'] as const;
const PATCHED_PROPERTIES = ['folderId', 'locationId', 'deletedAt'] as const;

type PatchedValues = Partial<Record<(typeof PATCHED_PROPERTIES)[number], string | null>>;

function createPatch(oldValues: PatchedValues, newValues: PatchedValues): SideEffect['patch'] {
  const changedNames = PATCHED_PROPERTIES.filter((name) => oldValues[name] !== newValues[name]);
  return Object.fromEntries(changedNames.map((name) => [name, newValues[name] ?? null]));
}

/**
 * Describes what `getChangedRecords` does to the records around `node`, with one side effect per
 * distinct patch. The inventory's assets must be loaded.
 */
export function getTreeSideEffects(
  store: WorkspaceStore,
  node: Folder | Location,
  getChangedRecords: (records: InventoryRecords) => InventoryRecords,
): SideEffect[] {
  const changedRecords = getChangedRecords({
    folders: listAllRecords(store, 'folders', node.inventoryId),
    locations: listAllRecords(store, 'locations', node.inventoryId),
    assets: listAllRecords(store, 'assets', node.inventoryId),
  });

  const sideEffects = new Map<string, SideEffect>();
  for (const collection of TREE_COLLECTIONS) {
    for (const record of changedRecords[collection]) {
      if (record.id === node.id) {
        continue;
      }
      const patch = createPatch(getRecord(store, collection, record.id) ?? {}, record);
      const key = JSON.stringify([collection, patch]);
      const sideEffect = sideEffects.get(key) ?? { collection, patch, recordIds: [] };
      sideEffect.recordIds.push(record.id);
      sideEffects.set(key, sideEffect);
    }
  }
  return [...sideEffects.values()];
}
