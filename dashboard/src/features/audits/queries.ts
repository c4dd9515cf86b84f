import {
  getAuditSummary,
  listAuditResults,
  listAudits,
  type AuditOutcome,
  type AuditResult,
  type AuditSummary,
} from '@platemark/core/api/audits';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { apiClient } from '../../data/apiClient';
import { LIVE_QUERY_KEY } from '../../data/queryClient';

function usePagedList<Item>(
  queryKey: unknown[],
  getPage: (offset: number) => Promise<{ items: Item[]; nextOffset: number | null }>,
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    queryKey: [LIVE_QUERY_KEY, ...queryKey],
    queryFn: ({ pageParam }) => getPage(pageParam),
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

export function useAuditList(inventoryId?: string): UseInfiniteQueryResult<AuditSummary[]> {
  return usePagedList(['audits', inventoryId], (offset) =>
    listAudits(apiClient, { inventoryId, offset }),
  );
}

export function useAuditSummary(auditId: string): UseQueryResult<AuditSummary> {
  return useQuery({
    queryKey: [LIVE_QUERY_KEY, 'audit', auditId],
    queryFn: () => getAuditSummary(apiClient, auditId),
  });
}

export function useAuditResults(
  auditId: string,
  outcome: AuditOutcome,
): UseInfiniteQueryResult<AuditResult[]> {
  return usePagedList(['auditResults', auditId, outcome], (offset) =>
    listAuditResults(apiClient, auditId, { outcome, offset }),
  );
}
