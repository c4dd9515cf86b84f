import type { Incident } from '@platemark/core/api/records';
import type { SyncPage } from '@platemark/core/api/sync';
import { sortIncidents } from '@platemark/core/incidents/sortIncidents';
import type { UseQueryResult } from '@tanstack/react-query';

import { useSnapshot } from './snapshot';

function listIncidents({ incidents }: SyncPage): Incident[] {
  return sortIncidents(incidents.filter(({ deletedAt }) => deletedAt === null));
}

/** Most urgent first. Includes the incidents of deleted assets and inventories. */
export function useIncidents(): UseQueryResult<Incident[]> {
  return useSnapshot(['incidents'], listIncidents);
}
