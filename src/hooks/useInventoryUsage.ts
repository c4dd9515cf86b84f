import { listRecords } from '@/store/queries/records';
import type { WorkspaceStore } from '@/store/workspaceStore';

import { useStoreQuery } from './useWorkspaceStore';

export interface InventoryUsage {
  activeCount: number;
  limit: number;
  isAtLimit: boolean;
}

function countActiveInventories(store: WorkspaceStore): number {
  const { workspace, currentMember, lastPulledAt } = store.getMetadata();
  const inventories = listRecords(store, 'inventories');
  const hasAllInventories = lastPulledAt !== null && currentMember?.inventoryIds === null;
  if (hasAllInventories) return inventories.length;

  const unsentCount = inventories.filter(({ version }) => version === 0).length;
  return (workspace?.activeInventoryCount ?? 0) + unsentCount;
}

/** The workspace's inventories against its plan's limit, including changes not yet uploaded. */
export function useInventoryUsage(): InventoryUsage {
  return useStoreQuery((store) => {
    const activeCount = countActiveInventories(store);
    const limit = store.getMetadata().workspace?.inventoryLimit ?? 0;
    return { activeCount, limit, isAtLimit: activeCount >= limit };
  });
}
