import type { LocalAsset, LocalIncident } from '../localRecords';
import type { WorkspaceStore } from '../workspaceStore';
import { saveRecord } from './saveRecords';

export type IncidentReport = Pick<LocalIncident, 'priority' | 'description' | 'photoLocalPath'>;

export function reportIncident(
  store: WorkspaceStore,
  asset: Pick<LocalAsset, 'id' | 'inventoryId'>,
  report: IncidentReport,
): Promise<LocalIncident> {
  const values = {
    ...report,
    id: store.generateUuid(),
    assetId: asset.id,
    inventoryId: asset.inventoryId,
    status: 'open',
    source: 'app',
    photoKey: null,
    reporterContact: null,
    note: null,
  } as const;
  return saveRecord(store, 'incidents', values, null);
}
