import type { LocalIncident } from '../localRecords';
import type { WorkspaceStore } from '../workspaceStore';
import { getRecord, listRecords } from './records';

/** Omits the incidents of an asset that is loaded and deleted. */
export function listActiveAssetIncidents(store: WorkspaceStore): readonly LocalIncident[] {
  return store.revisions.memoize(
    'activeAssetIncidents',
    ['incidents', 'assets', 'inventories'],
    () =>
      listRecords(store, 'incidents').filter(
        ({ assetId }) => !getRecord(store, 'assets', assetId)?.deletedAt,
      ),
  );
}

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
