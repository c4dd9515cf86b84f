import { ApiError } from '@platemark/core/api/apiError';
import { QueryClient } from '@tanstack/react-query';

/** Queries whose key starts with this are refreshed after each write and each change notice. */
export const LIVE_QUERY_KEY = 'live';
export const SESSION_QUERY_KEY = ['session'];

function shouldRetry(failureCount: number, error: Error): boolean {
  const isRefusal = error instanceof ApiError && error.status !== null && error.status < 500;
  return !isRefusal && failureCount === 0;
}

// In the default network mode, a request made offline would wait instead of failing.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      retry: shouldRetry,
      staleTime: 30_000,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Resolves when the live queries on screen show every change committed before the call. */
export async function refreshLiveQueries(): Promise<void> {
  const queryKey = [LIVE_QUERY_KEY];
  // A request in flight may predate the change, so it finishes first and is then repeated.
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
  await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}
