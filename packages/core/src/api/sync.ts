import type { ApiClient } from './client';
import type { paths } from './schema';

export type SyncPage = paths['/sync']['get']['responses'][200]['content']['application/json'];

export interface SyncQuery {
  /** The previous page's `nextCursor`, or null for the first page. */
  since: string | null;
  inventoryId?: string;
}

export async function getSyncPage(client: ApiClient, query: SyncQuery): Promise<SyncPage> {
  return (await client.get<SyncPage>('/sync', { params: query })).data;
}
