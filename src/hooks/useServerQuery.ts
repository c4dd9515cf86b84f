import type { ApiClient } from '@platemark/core/api/client';
import { useIsFocused } from 'expo-router';
import { useEffect, useReducer, useState } from 'react';

import { useDependencies } from './useDependencies';
import type { LoadState } from './useLoadState';
import { useIsOnline } from './useSyncStatus';
import { useApiClient } from './useWorkspaceStore';

export interface ServerQuery<Data> extends LoadState {
  data: Data | undefined;
}

/**
 * Requests data that is not synced, and again when the screen, the app or the connection returns.
 * A failed refresh keeps the earlier data. `request` must be memoised.
 */
export function useServerQuery<Data>(
  request: (client: ApiClient) => Promise<Data>,
): ServerQuery<Data> {
  const { appState } = useDependencies();
  const client = useApiClient();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [data, setData] = useState<Data>();
  const [error, setError] = useState<unknown>(null);
  const [attemptCount, startAttempt] = useReducer((count: number) => count + 1, 0);

  useEffect(() => appState.subscribe((isForeground) => isForeground && startAttempt()), [appState]);

  useEffect(() => {
    if (!isFocused) return;
    let isCurrent = true;
    request(client).then(
      (result) => isCurrent && setData(result),
      (cause) => isCurrent && setError(cause),
    );
    return () => {
      isCurrent = false;
      setError(null);
    };
  }, [request, client, isFocused, isOnline, attemptCount]);

  const hasData = data !== undefined;
  return {
    data,
    error: hasData ? null : error,
    isLoading: !hasData && !error,
    retry: startAttempt,
  };
}
