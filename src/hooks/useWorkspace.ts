import type { Workspace } from '@platemark/core/api/records';

import { type InventorySummary, listInventorySummaries } from '@/store/queries/inventories';
import { getPermissions, type Permissions } from '@/store/queries/permissions';

import { useStoreQuery } from './useWorkspaceStore';

/** Null until the first page of the first pull has arrived. */
export function useWorkspace(): Workspace | null {
  return useStoreQuery((store) => store.getMetadata().workspace);
}

/** The base of the URL in a QR code. Null until the first page of the first pull has arrived. */
export function usePublicBaseUrl(): string | null {
  return useStoreQuery((store) => store.getMetadata().publicBaseUrl);
}

export function usePermissions(): Permissions {
  return useStoreQuery(getPermissions);
}

export function useInventorySummaries(): readonly InventorySummary[] {
  return useStoreQuery(listInventorySummaries);
}
