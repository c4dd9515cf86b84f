import type { Collection } from '@platemark/core/api/records';
import { useCallback, useEffect, useState } from 'react';

import { useStoreQuery, useWorkspaceStore } from './useWorkspaceStore';

export interface LoadState {
  isLoading: boolean;
  /** Null unless reading the device's storage failed. */
  error: unknown;
  retry(): void;
}

/** Calls `load` while `isLoaded` is false. `load` must be memoised. */
export function useLoader(isLoaded: boolean, load: () => Promise<unknown>): LoadState {
  const [error, setError] = useState<unknown>(null);
  const isLoading = !isLoaded && error === null;

  useEffect(() => {
    if (isLoading) {
      load().catch(setError);
    }
  }, [isLoading, load]);

  return { isLoading, error: isLoaded ? null : error, retry: () => setError(null) };
}

/** Loads a collection from the device's storage, for one inventory or for all. */
export function useLoadState(collection: Collection, inventoryId?: string): LoadState {
  const { cache } = useWorkspaceStore();
  return useLoader(
    useStoreQuery(() => cache.isLoaded(collection, inventoryId)),
    useCallback(() => cache.loadRecords(collection, inventoryId), [cache, collection, inventoryId]),
  );
}
