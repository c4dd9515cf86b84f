import type { WorkspaceStore } from '../workspaceStore';
import { listRecords } from './records';

/** Counts the incidents of `assetId` that are open or in progress. */
export function countUnresolvedIncidents(store: WorkspaceStore, assetId: string): number {
  const countsByAssetId = store.revisions.memoize(
    'unresolvedIncidentCounts',
    ['incidents', 'inventories'],
    () => {
      const counts = new Map<string, number>();
      for (const incident of listRecords(store, 'incidents')) {
        if (incident.status !== 'resolved') {
          counts.set(incident.assetId, (counts.get(incident.assetId) ?? 0) + 1);
        }
      }
      return counts;
    },
  );
  return countsByAssetId.get(assetId) ?? 0;
}
