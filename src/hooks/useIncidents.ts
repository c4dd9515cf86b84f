import { useCallback } from 'react';

import type { LocalIncident } from '@/store/localRecords';
import { listActiveAssetIncidents } from '@/store/queries/incidents';

import { useLoader, type LoadState } from './useLoadState';
import { useMemoizedQuery, useStoreQuery, useWorkspaceStore } from './useWorkspaceStore';

/** Loads the assets that have incidents, and returns the incidents of those that are not deleted. */
export function useIncidents(): LoadState & { incidents: readonly LocalIncident[] } {
  const { cache } = useWorkspaceStore();
  const incidents = useMemoizedQuery(listActiveAssetIncidents);
  const unloadedInventoryId = useStoreQuery(
    () => incidents.find(({ inventoryId }) => !cache.isLoaded('assets', inventoryId))?.inventoryId,
  );
  const loadState = useLoader(
    unloadedInventoryId === undefined,
    useCallback(
      () => cache.loadRecords('assets', unloadedInventoryId),
      [cache, unloadedInventoryId],
    ),
  );
  return { ...loadState, incidents };
}
