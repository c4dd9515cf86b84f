import { listRecords } from '@/store/queries/records';
import type { WorkspaceStore } from '@/store/workspaceStore';

import type { SeededRandom } from './SeededRandom';
import type { SimulatedDevice } from './SimulatedDevice';

export interface ActionContext {
  device: SimulatedDevice;
  store: WorkspaceStore;
  random: SeededRandom;
  inventoryId: string;
  typeId: string;
}

/** Resolves to a marker if it saved one. No later action removes or overwrites a marker. */
export type Action = (context: ActionContext) => Promise<string | void>;

export function pickPosition({ store, random }: ActionContext) {
  const location = random.pickItem([undefined, ...listRecords(store, 'locations')]);
  const folder = random.pickItem(listRecords(store, 'folders'));
  return location
    ? { folderId: location.folderId, locationId: location.id }
    : { folderId: folder?.id ?? null, locationId: null };
}
