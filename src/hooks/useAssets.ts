import { useCallback } from 'react';

import type { LocalAsset } from '@/store/localRecords';
import { loadRecord } from '@/store/queries/records';

import { type LoadState, useLoader, useLoadState } from './useLoadState';
import { useRecord, useRecords } from './useRecords';
import { useStoreQuery, useWorkspaceStore } from './useWorkspaceStore';

/** Loads and returns the assets that are not deleted, of one inventory or of all. */
export function useAssets(inventoryId?: string): LoadState & { assets: readonly LocalAsset[] } {
  return { ...useLoadState('assets', inventoryId), assets: useRecords('assets', inventoryId) };
}

/** Loads and returns one asset, which may be deleted. It is undefined after loading if unknown. */
export function useAsset(assetId: string | undefined): LoadState & { asset?: LocalAsset } {
  const store = useWorkspaceStore();
  const asset = useRecord('assets', assetId);
  const isLoaded = useStoreQuery(({ cache }) => cache.isLoaded('assets'));
  const loadState = useLoader(
    !assetId || asset !== undefined || isLoaded,
    useCallback(async () => assetId && loadRecord(store, 'assets', assetId), [store, assetId]),
  );
  return { ...loadState, asset };
}
