import { isUnfinishedAnalysis } from '@platemark/core/api/analyses';
import type { Analysis, Collection } from '@platemark/core/api/records';

import type { LocalRecord } from './localRecords';

export type CounterName = 'active' | 'unfinished' | 'unreviewed';

interface CollectionConfig<C extends Collection> {
  /** Whether each inventory's records are stored apart from the others. */
  isPerInventory?: boolean;
  /** Whether the records are read on demand, and not when the store opens. */
  isLazy?: boolean;
  /** Replaces the default for large records, because writing one rewrites its whole shard. */
  recordsPerShard?: number;
  /** Names the stored counter that includes `record`. Counters are readable without loading. */
  getCounterName?(record: LocalRecord<C>): CounterName | null;
}

function getAnalysisCounterName(analysis: Analysis): CounterName | null {
  if (isUnfinishedAnalysis(analysis)) {
    return 'unfinished';
  }
  return analysis.reviewedAt === null ? 'unreviewed' : null;
}

/** Every synced collection, parents before children. */
export const COLLECTION_CONFIGS: { [C in Collection]: CollectionConfig<C> } = {
  members: {},
  assetTypes: {},
  inventories: {},
  folders: { isPerInventory: true },
  locations: { isPerInventory: true },
  assets: { isPerInventory: true, isLazy: true, getCounterName: () => 'active' },
  analyses: { isPerInventory: true, isLazy: true, getCounterName: getAnalysisCounterName },
  incidents: { isPerInventory: true },
  labels: { isLazy: true },
  audits: { isPerInventory: true },
  auditChunks: { isPerInventory: true, isLazy: true, recordsPerShard: 1 },
  auditObservations: { isPerInventory: true, isLazy: true },
};

export const COLLECTIONS = Object.keys(COLLECTION_CONFIGS) as Collection[];
