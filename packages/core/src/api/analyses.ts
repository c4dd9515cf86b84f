import { type ApiClient, getWriteHeaders, type WriteOptions } from './client';
import type { Analysis } from './records';

export const ANALYSIS_POLL_INTERVAL_MS = 3_000;

/** Queues an analysis. If the asset already has an unfinished one, that one is returned. */
export async function createAnalysis(
  client: ApiClient,
  { id, assetId }: Pick<Analysis, 'id' | 'assetId'>,
  options?: WriteOptions,
): Promise<Analysis> {
  const headers = getWriteHeaders(options);
  return (await client.post<Analysis>(`/assets/${assetId}/analyses`, { id }, { headers })).data;
}

export async function getAnalysis(client: ApiClient, analysisId: string): Promise<Analysis> {
  return (await client.get<Analysis>(`/analyses/${analysisId}`)).data;
}

/** Resolves to the asset's analyses, newest first. */
export async function listAssetAnalyses(client: ApiClient, assetId: string): Promise<Analysis[]> {
  return (await client.get<Analysis[]>(`/assets/${assetId}/analyses`)).data;
}

export function isUnfinishedAnalysis({ status }: Pick<Analysis, 'status'>): boolean {
  return status === 'queued' || status === 'running';
}
