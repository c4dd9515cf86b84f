import type { ApiClient } from './client';
import type { Schemas } from './records';

export type HistoryEntry = Schemas['HistoryEntry'];

/** Resolves to the asset's history, newest first. */
export async function getAssetHistory(client: ApiClient, assetId: string): Promise<HistoryEntry[]> {
  return (await client.get<HistoryEntry[]>(`/assets/${assetId}/history`)).data;
}
