import { isOfflineError } from './apiError';
import type { ApiClient } from './client';

/** Any answer from the server counts, an error status included. */
export async function isServerReachable(client: ApiClient): Promise<boolean> {
  try {
    await client.get('/health');
    return true;
  } catch (error) {
    return !isOfflineError(error);
  }
}
