import {
  getImport,
  IMPORT_POLL_INTERVAL_MS,
  isImportInProgress,
  listImports,
  previewImport,
  type Import,
  type ImportPreview,
} from '@platemark/core/api/imports';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from '../../data/apiClient';
import { LIVE_QUERY_KEY, queryClient } from '../../data/queryClient';

const PREVIEW_QUERY_KEY = 'importPreview';

/** Polls, because a batch that changes no asset sends no change notice. */
export function useImport(importId: string): UseQueryResult<Import> {
  return useQuery({
    queryKey: [LIVE_QUERY_KEY, 'import', importId],
    queryFn: () => getImport(apiClient, importId),
    refetchInterval: ({ state }) =>
      state.data && isImportInProgress(state.data) && IMPORT_POLL_INTERVAL_MS,
  });
}

export function useRecentImports(inventoryId: string): UseQueryResult<Import[]> {
  return useQuery({
    queryKey: [LIVE_QUERY_KEY, 'imports', inventoryId],
    queryFn: () => listImports(apiClient, inventoryId),
    refetchInterval: ({ state }) => state.data?.some(isImportInProgress) && IMPORT_POLL_INTERVAL_MS,
  });
}

/** The preview with detected settings and the suggested mapping. */
export function useInitialPreview(importId: string): UseQueryResult<ImportPreview> {
  return useQuery({
    queryKey: [PREVIEW_QUERY_KEY, importId],
    queryFn: () => previewImport(apiClient, importId, {}),
    staleTime: 'static',
  });
}

/** Spares the server a second read of the file after its upload. */
export function cacheInitialPreview(preview: ImportPreview): void {
  queryClient.setQueryData([PREVIEW_QUERY_KEY, preview.id], preview);
}
