import type { Audit } from '@platemark/core/api/records';
import type { AuditEvaluation } from '@platemark/core/audits/evaluateAudit';
import { useCallback } from 'react';

import { type LoadState, useLoader } from '@/hooks/useLoadState';
import { useMemoizedQuery, useStoreQuery, useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { getAuditEvaluation } from '@/store/queries/audits';

const LAZY_COLLECTIONS = ['assets', 'auditChunks', 'auditObservations'] as const;

/** Loads what the audits of an inventory refer to. */
export function useAuditLoadState(inventoryId: string): LoadState {
  const { cache } = useWorkspaceStore();
  return useLoader(
    useStoreQuery(() => LAZY_COLLECTIONS.every((each) => cache.isLoaded(each, inventoryId))),
    useCallback(
      () => Promise.all(LAZY_COLLECTIONS.map((each) => cache.loadRecords(each, inventoryId))),
      [cache, inventoryId],
    ),
  );
}

export function useAuditEvaluation(audit: Audit): AuditEvaluation {
  return useMemoizedQuery((store) => getAuditEvaluation(store, audit));
}
