import type { HistoryEntry } from '@platemark/core/api/history';

import { getLocalValue, setLocalValue } from '@/store/localValues';
import type { WorkspaceStore } from '@/store/workspaceStore';

// History is not synced. The newest entries of recently opened assets are kept for offline use.
const CACHE_KEY = 'recentHistories';
const MAX_ASSET_COUNT = 30;
const MAX_ENTRY_COUNT = 10;

export interface AssetHistory {
  assetId: string;
  /** The asset's version when `entries` were requested. */
  version: number;
  entries: HistoryEntry[];
  isTruncated: boolean;
}

function listCachedHistories(store: WorkspaceStore): AssetHistory[] {
  return getLocalValue<AssetHistory[]>(store, CACHE_KEY) ?? [];
}

export function findCachedHistory(
  store: WorkspaceStore,
  assetId: string,
): AssetHistory | undefined {
  return listCachedHistories(store).find((history) => history.assetId === assetId);
}

export function storeCachedHistory(store: WorkspaceStore, history: AssetHistory): Promise<void> {
  const entries = history.entries.slice(0, MAX_ENTRY_COUNT);
  const isTruncated = entries.length < history.entries.length;
  const others = listCachedHistories(store).filter(({ assetId }) => assetId !== history.assetId);
  const histories = [{ ...history, entries, isTruncated }, ...others].slice(0, MAX_ASSET_COUNT);
  return setLocalValue(store, CACHE_KEY, histories);
}
