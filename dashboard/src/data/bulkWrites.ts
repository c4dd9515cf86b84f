import { getCurrentRecord, hasProblemCode } from '@platemark/core/api/apiError';
import type { Asset } from '@platemark/core/api/records';
import { putRecord } from '@platemark/core/api/recordWrites';
import { compareVersions, mergeVersions } from '@platemark/core/conflicts/merge';

import { apiClient } from './apiClient';

/** The server runs a workspace's writes one at a time, so more would only hide more latency. */
const CONCURRENT_REQUEST_COUNT = 4;

export interface BulkResult<Item> {
  writes: { item: Item; savedAsset: Asset }[];
  /** The items that were skipped because someone else had changed their asset. */
  staleItems: Item[];
  /** The failure that ended the run early. */
  error?: unknown;
}

interface BulkOptions {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

/** Calls `write` for each item. It never rejects: the result accounts for what was done. */
export async function writeInBulk<Item>(
  items: readonly Item[],
  write: (item: Item) => Promise<Asset>,
  { signal, onProgress }: BulkOptions = {},
): Promise<BulkResult<Item>> {
  const result: BulkResult<Item> = { writes: [], staleItems: [] };
  const sharedIterator = items.values();

  async function runWorker(): Promise<void> {
    for (const item of sharedIterator) {
      if (signal?.aborted || result.error) return;
      try {
        result.writes.push({ item, savedAsset: await write(item) });
      } catch (error) {
        if (hasProblemCode(error, 'version_conflict')) result.staleItems.push(item);
        else result.error = error;
      }
      onProgress?.((result.writes.length + result.staleItems.length) / items.length);
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, runWorker));
  return result;
}

/** Applies `changes`. It rejects with the 409 only if someone else changed the same field. */
export async function changeAsset(base: Asset, changes: Partial<Asset>): Promise<Asset> {
  const local = { ...base, ...changes };
  try {
    return await putRecord(apiClient, 'assets', local);
  } catch (error) {
    const server = getCurrentRecord<Asset>(error);
    if (!server || server.deletedAt) throw error;
    const versions = { base, local, server };
    if (compareVersions('assets', versions).some(({ changedOn }) => changedOn === 'both'))
      throw error;
    return putRecord(apiClient, 'assets', mergeVersions('assets', versions));
  }
}
