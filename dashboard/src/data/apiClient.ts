import { createApiClient } from '@platemark/core/api/client';

import { queryClient, SESSION_QUERY_KEY } from './queryClient';

/** The server that serves the dashboard. The browser adds the session cookie. */
export const apiClient = createApiClient({
  baseUrl: window.location.origin,
  onUnauthorized: () => queryClient.setQueryData(SESSION_QUERY_KEY, null),
});
