import type { AuditObservation } from '@platemark/core/api/records';
import type { SyncPage } from '@platemark/core/api/sync';
import {
  indexLastObservations,
  listActiveObservations,
} from '@platemark/core/audits/evaluateAudit';
import type { UseQueryResult } from '@tanstack/react-query';

import { useSnapshot } from './snapshot';

type LastObservations = Map<string, AuditObservation>;

function selectLastObservations({ audits, auditObservations }: SyncPage): LastObservations {
  const auditIds = new Set(
    audits.filter(({ deletedAt }) => deletedAt === null).map(({ id }) => id),
  );
  const observations = auditObservations.filter(({ auditId }) => auditIds.has(auditId));
  return indexLastObservations(listActiveObservations(observations));
}

/** The data is each asset's latest observation in any audit of the inventory, by asset id. */
export function useLastObservations(inventoryId: string): UseQueryResult<LastObservations> {
  return useSnapshot(
    { collections: ['audits', 'auditObservations'], inventoryId },
    selectLastObservations,
  );
}
