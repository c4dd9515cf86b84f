import {
  ANALYSIS_POLL_INTERVAL_MS,
  isUnfinishedAnalysis,
  listAssetAnalyses,
} from '@platemark/core/api/analyses';
import {
  countAssets,
  getAsset,
  getAssetPage,
  type AssetFilter,
  type AssetListQuery,
  type AssetPage,
} from '@platemark/core/api/assets';
import type { Analysis, Asset } from '@platemark/core/api/records';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { apiClient } from './apiClient';
import { LIVE_QUERY_KEY } from './queryClient';

const PAGE_SIZE = 200;

function flattenPages({ pages }: InfiniteData<AssetPage>): Asset[] {
  return pages.flatMap(({ items }) => items);
}

/** The previous list stays on screen until the one for a changed `query` arrives. */
export function useAssetList(query: AssetListQuery): UseInfiniteQueryResult<Asset[]> {
  return useInfiniteQuery({
    queryKey: [LIVE_QUERY_KEY, 'assets', query],
    queryFn: ({ pageParam }) =>
      getAssetPage(apiClient, { limit: PAGE_SIZE, ...query, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    placeholderData: keepPreviousData,
    select: flattenPages,
  });
}

export function useAssetCount(filter: AssetFilter): UseQueryResult<number> {
  return useQuery({
    queryKey: [LIVE_QUERY_KEY, 'assetCount', filter],
    queryFn: () => countAssets(apiClient, filter),
  });
}

/** Not cached after use, so that a form never opens on an old version. */
export function useAsset(assetId: string, placeholderData?: Asset): UseQueryResult<Asset> {
  return useQuery({
    queryKey: [LIVE_QUERY_KEY, 'asset', assetId],
    queryFn: () => getAsset(apiClient, assetId),
    placeholderData,
    gcTime: 0,
  });
}

/** The data is the asset's latest analysis, or null if it has none or that one is reviewed. */
export function useOpenAnalysis(assetId: string): UseQueryResult<Analysis | null> {
  return useQuery<Analysis | null>({
    queryKey: [LIVE_QUERY_KEY, 'openAnalysis', assetId],
    async queryFn() {
      const [latest] = await listAssetAnalyses(apiClient, assetId);
      return latest?.reviewedAt === null ? latest : null;
    },
    refetchInterval: ({ state }) =>
      state.data && isUnfinishedAnalysis(state.data) ? ANALYSIS_POLL_INTERVAL_MS : false,
    gcTime: 0,
  });
}
