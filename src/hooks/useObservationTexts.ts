import type { AuditObservation } from '@platemark/core/api/records';
import { formatDateTime } from '@platemark/core/format/dates';

import { auditStrings } from '@/i18n/audits';
import { getNodePathNames } from '@/store/queries/audits';

import { useStoreQuery } from './useWorkspaceStore';

interface ObservationTexts {
  observer: string;
  time: string;
  /** Undefined if the observer named no folder or location. */
  nodeName: string | undefined;
}

/** Says who made `observation`, when and where. */
export function useObservationTexts(
  observation: AuditObservation | undefined,
): ObservationTexts | undefined {
  return useStoreQuery((store) => {
    if (!observation) return undefined;
    const { observedBy, observerEmail, observedAt, nodePath } = observation;
    const otherObserver = observerEmail ?? auditStrings.deletedAccount;
    return {
      observer: observedBy === store.userId ? auditStrings.you : otherObserver,
      time: formatDateTime(observedAt),
      nodeName: getNodePathNames(store, nodePath).at(-1),
    };
  });
}
