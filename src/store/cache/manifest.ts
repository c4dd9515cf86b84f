import type { Collection } from '@platemark/core/api/records';

import { COLLECTION_CONFIGS, type CounterName } from '../collections';
import { getInventoryId, type LocalRecord } from '../localRecords';

/** What is known of a segment without loading it. */
export interface Manifest {
  name: string;
  collection: Collection;
  /** Null for a segment that spans the workspace. */
  inventoryId: string | null;
  recordCount: number;
  counters: Partial<Record<CounterName, number>>;
}

/** Returns the manifest that the segment of `record` has while it is empty. */
export function createManifest(collection: Collection, record: LocalRecord): Manifest {
  const { isPerInventory } = COLLECTION_CONFIGS[collection];
  const inventoryId = isPerInventory ? getInventoryId(collection, record) : null;
  const name = `${collection}/${inventoryId ?? 'workspace'}`;
  return { name, collection, inventoryId, recordCount: 0, counters: {} };
}

export function getCounterName<C extends Collection>(
  collection: C,
  record: LocalRecord<C> | null | undefined,
): CounterName | null {
  const isActive = record?.deletedAt === null;
  return (isActive && COLLECTION_CONFIGS[collection].getCounterName?.(record)) || null;
}

/** Returns `manifest` after `oldRecord` is replaced by `newRecord`. */
export function updateManifest(
  manifest: Manifest,
  oldRecord: LocalRecord | undefined,
  newRecord: LocalRecord,
): Manifest {
  const counters = { ...manifest.counters };
  const oldName = getCounterName(manifest.collection, oldRecord);
  const newName = getCounterName(manifest.collection, newRecord);
  if (oldName) {
    counters[oldName] = (counters[oldName] ?? 0) - 1;
  }
  if (newName) {
    counters[newName] = (counters[newName] ?? 0) + 1;
  }
  return { ...manifest, counters, recordCount: manifest.recordCount + (oldRecord ? 0 : 1) };
}
