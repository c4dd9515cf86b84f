import type { ApiClient } from './client';
import type { Schemas } from './records';

export type SyncPage = Schemas['SyncPage'];

export interface SyncQuery {
  /** The previous page's `nextCursor`, or null for the first page. */
  since: string | null;
  inventoryId?: string;
  /** The collections to fill, separated by commas. Defaults to all. */
  collections?: string;
}

export async function getSyncPage(client: ApiClient, query: SyncQuery): Promise<SyncPage> {
  return (await client.get<SyncPage>('/sync', { params: query })).data;
}
