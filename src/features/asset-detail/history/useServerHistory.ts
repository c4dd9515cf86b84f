import { getAssetHistory, type HistoryEntry } from '@platemark/core/api/history';
import { useEffect, useState } from 'react';

import { useIsOnline } from '@/hooks/useSyncStatus';
import { useApiClient, useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import type { LocalAsset } from '@/store/localRecords';

import { findCachedHistory, storeCachedHistory, type AssetHistory } from './historyCache';

export interface ServerHistory {
  /** Newest first. They may be outdated or incomplete unless `status` is `complete`. */
  entries: readonly HistoryEntry[];
  status: 'complete' | 'loading' | 'offline' | 'failed';
  error: unknown;
  retry(): void;
}

/** Shows the cached history at once, and requests it when the cache lacks part of it. */
export function useServerHistory({ id: assetId, version }: LocalAsset): ServerHistory {
  const store = useWorkspaceStore();
  const client = useApiClient();
  const isOnline = useIsOnline();
  const [history, setHistory] = useState(() => findCachedHistory(store, assetId));
  const [error, setError] = useState<unknown>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const isComplete = version === 0 || (history?.version === version && !history.isTruncated);

  useEffect(() => {
    if (isComplete || !isOnline) {
      return;
    }
    let isCurrent = true;
    function showEntries(entries: HistoryEntry[]): void {
      const newHistory: AssetHistory = { assetId, version, entries, isTruncated: false };
      setHistory(newHistory);
      // A failed write only makes this history unavailable offline.
      storeCachedHistory(store, newHistory).catch(() => undefined);
    }
    getAssetHistory(client, assetId).then(
      (entries) => isCurrent && showEntries(entries),
      (requestError) => isCurrent && setError(requestError),
    );
    return () => {
      isCurrent = false;
      setError(null);
    };
  }, [store, client, assetId, version, isComplete, isOnline, attemptCount]);

  function getStatus(): ServerHistory['status'] {
    if (isComplete) {
      return 'complete';
    }
    if (!isOnline) {
      return 'offline';
    }
    return error ? 'failed' : 'loading';
  }

  return {
    entries: history?.entries ?? [],
    status: getStatus(),
    error,
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
