import { isUnfinishedAnalysis } from '@platemark/core/api/analyses';
import type { Analysis } from '@platemark/core/api/records';
import { useCallback, useEffect } from 'react';

import type { LocalAsset } from '@/store/localRecords';
import {
  countAvailableCredits,
  getOpenAnalysis,
  listInventoryIdsWithOpenAnalyses,
  listOpenAnalyses,
  type OpenAnalysis,
} from '@/store/queries/analyses';
import { pollAnalysis } from '@/sync/pollAnalysis';

import { type LoadState, useLoader, useLoadState } from './useLoadState';
import { useOpenWorkspace, useStoreQuery, useWorkspaceStore } from './useWorkspaceStore';

/** Returns every asset whose latest analysis is not reviewed, oldest first. */
export function useOpenAnalyses(): LoadState & { openAnalyses: readonly OpenAnalysis[] } {
  const { cache } = useWorkspaceStore();
  const inventoryIds = useStoreQuery(listInventoryIdsWithOpenAnalyses);
  const isLoaded = useStoreQuery(() =>
    inventoryIds.every((id) => cache.isLoaded('analyses', id) && cache.isLoaded('assets', id)),
  );
  const loadInventories = useCallback(async () => {
    for (const inventoryId of inventoryIds) {
      await cache.loadRecords('analyses', inventoryId);
      await cache.loadRecords('assets', inventoryId);
    }
  }, [cache, inventoryIds]);
  return { ...useLoader(isLoaded, loadInventories), openAnalyses: useStoreQuery(listOpenAnalyses) };
}

/** Returns the asset's latest analysis unless it is reviewed, and polls it while it is unfinished. */
export function useOpenAnalysis(
  asset: Pick<LocalAsset, 'id' | 'inventoryId'>,
): LoadState & { analysis?: Analysis } {
  const loadState = useLoadState('analyses', asset.inventoryId);
  const analysis = useStoreQuery((store) => getOpenAnalysis(store, asset.id));
  const workspace = useOpenWorkspace();
  const isOnServer = analysis !== undefined && analysis.version > 0;
  const polledId = isOnServer && isUnfinishedAnalysis(analysis) ? analysis.id : undefined;

  useEffect(
    () => (polledId ? pollAnalysis(workspace, polledId) : undefined),
    [workspace, polledId],
  );

  return { ...loadState, analysis };
}

export function useAvailableCredits(): number {
  return useStoreQuery(countAvailableCredits);
}
