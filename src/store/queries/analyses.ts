import type { Analysis } from '@platemark/core/api/records';

import { isUnfinishedAnalysis } from '../collections';
import type { LocalAsset } from '../localRecords';
import { isOperationOn } from '../outbox/operation';
import type { WorkspaceStore } from '../workspaceStore';
import { getRecord, listRecords } from './records';

/** An asset whose latest analysis is not reviewed: waiting, ready, failed or without credit. */
export interface OpenAnalysis {
  asset: LocalAsset;
  analysis: Analysis;
}

/** An unfinished analysis is the newest whatever its `createdAt`, which may be the device's. */
function isNewer(candidate: Analysis, current: Analysis): boolean {
  if (isUnfinishedAnalysis(candidate) || isUnfinishedAnalysis(current)) {
    return isUnfinishedAnalysis(candidate);
  }
  return Date.parse(candidate.createdAt) >= Date.parse(current.createdAt);
}

/** Returns each asset's newest loaded analysis that the server has or will receive. */
export function getNewestAnalyses(store: WorkspaceStore): ReadonlyMap<string, Analysis> {
  return store.revisions.memoize('newestAnalyses', ['analyses', 'inventories'], () => {
    const analysesByAssetId = new Map<string, Analysis>();
    for (const analysis of listRecords(store, 'analyses')) {
      const current = analysesByAssetId.get(analysis.assetId);
      if (!current || isNewer(analysis, current)) {
        analysesByAssetId.set(analysis.assetId, analysis);
      }
    }
    return analysesByAssetId;
  });
}

/**
 * Returns the asset's latest analysis unless it is reviewed. One that is still in the outbox has
 * status `queued` and version 0.
 */
export function getOpenAnalysis(store: WorkspaceStore, assetId: string): Analysis | undefined {
  const newest = getNewestAnalyses(store).get(assetId);
  const noCredit = store.noCreditAnalyses.entries.get(assetId);
  if (noCredit?.previousAnalysisId === (newest?.id ?? null)) {
    return noCredit.analysis;
  }
  return newest?.reviewedAt === null ? newest : undefined;
}

function listRequestedAnalyses(store: WorkspaceStore): Analysis[] {
  return store.revisions.memoize('requestedAnalyses', ['analyses'], () =>
    store.outbox
      .listOperations()
      .flatMap((operation) => (isOperationOn(operation, 'analyses') ? operation.record : [])),
  );
}

/** Returns the inventories whose assets and analyses `listOpenAnalyses` needs loaded. */
export function listInventoryIdsWithOpenAnalyses(store: WorkspaceStore): string[] {
  const manifests = store.cache
    .listManifests('analyses')
    .filter(({ counters }) => counters.unfinished || counters.unreviewed);
  const noCreditAnalyses = [...store.noCreditAnalyses.entries.values()].map(
    (each) => each.analysis,
  );
  const inventoryIds = [...manifests, ...noCreditAnalyses, ...listRequestedAnalyses(store)].flatMap(
    ({ inventoryId }) => inventoryId ?? [],
  );
  return [...new Set(inventoryIds)].sort();
}

/** Returns the loaded open analyses of assets that are not deleted, oldest first. */
export function listOpenAnalyses(store: WorkspaceStore): readonly OpenAnalysis[] {
  return store.revisions.memoize('openAnalyses', ['analyses', 'assets', 'inventories'], () => {
    const inventoryIds = new Set(listRecords(store, 'inventories').map(({ id }) => id));
    const unreviewed = listRecords(store, 'analyses').filter(({ reviewedAt }) => !reviewedAt);
    const assetIds = new Set([
      ...unreviewed.map(({ assetId }) => assetId),
      ...store.noCreditAnalyses.entries.keys(),
    ]);
    return [...assetIds]
      .flatMap((assetId) => {
        const analysis = getOpenAnalysis(store, assetId);
        const asset = getRecord(store, 'assets', assetId);
        const isActive = asset?.deletedAt === null && inventoryIds.has(asset.inventoryId);
        return analysis && isActive ? { asset, analysis } : [];
      })
      .sort(
        (first, second) =>
          Date.parse(first.analysis.createdAt) - Date.parse(second.analysis.createdAt),
      );
  });
}

/** Returns the balance less the analyses that are queued or running, here or on the server. */
export function countAvailableCredits(store: WorkspaceStore): number {
  const unfinishedCount = store.cache
    .listManifests('analyses')
    .reduce((total, { counters }) => total + (counters.unfinished ?? 0), 0);
  const balance = store.getMetadata().workspace?.credits ?? 0;
  return Math.max(balance - unfinishedCount - listRequestedAnalyses(store).length, 0);
}
