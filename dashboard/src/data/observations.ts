import { getLastObservation } from '@platemark/core/api/audits';
import type { AuditObservation } from '@platemark/core/api/records';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from './apiClient';
import { LIVE_QUERY_KEY } from './queryClient';

export function useLastObservation(assetId: string): UseQueryResult<AuditObservation | null> {
  return useQuery({
    queryKey: [LIVE_QUERY_KEY, 'lastObservation', assetId],
    queryFn: () => getLastObservation(apiClient, assetId),
  });
}
