import type { LocalAsset, LocalIncident } from '../localRecords';
import { setLocalValues } from '../localValues';
import type { WorkspaceStore } from '../workspaceStore';
import { enqueueSave } from './saveRecords';

export type IncidentReport = Pick<LocalIncident, 'priority' | 'description' | 'photoLocalPath'>;

/** `localValues` are stored in the same transaction. */
export function reportIncident(
  store: WorkspaceStore,
  asset: Pick<LocalAsset, 'id' | 'inventoryId'>,
  report: IncidentReport,
  localValues: Record<string, unknown> = {},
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
  return store.runTransaction((transaction) => {
    setLocalValues(store, transaction, localValues);
    return enqueueSave(store, transaction, 'incidents', { values, base: null });
  });
}
