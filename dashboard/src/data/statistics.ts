import { getStatistics, type Statistics } from '@platemark/core/api/statistics';
import type { IncidentPriority } from '@platemark/core/api/records';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from './apiClient';
import { LIVE_QUERY_KEY } from './queryClient';

/** Without `inventoryId`, counts every inventory that the member may view. */
export function useStatistics(inventoryId?: string): UseQueryResult<Statistics> {
  return useQuery({
    queryKey: [LIVE_QUERY_KEY, 'statistics', inventoryId],
    queryFn: () => getStatistics(apiClient, inventoryId),
  });
}

export function sumCounts(groups: readonly { count: number }[]): number {
  return groups.reduce((total, { count }) => total + count, 0);
}

/** Counts the incidents with status `open`, of one priority or of all. */
export function countOpenIncidents({ incidents }: Statistics, priority?: IncidentPriority): number {
  return sumCounts(
    incidents.filter(
      (group) => group.status === 'open' && (!priority || group.priority === priority),
    ),
  );
}
