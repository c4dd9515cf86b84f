import { isUnfinishedAnalysis } from '@platemark/core/api/analyses';
import type { Analysis } from '@platemark/core/api/records';
import { findPhoto } from '@platemark/core/assets/photos';
import { isSamePhoto } from '@platemark/core/conflicts/mergeFields';

import type { LocalAsset, LocalPhoto, PhotoReference } from '../localRecords';
import { isOperationOn } from '../outbox/operation';
import type { WorkspaceStore } from '../workspaceStore';
import { getRecord, listRecords } from './records';

/** An asset whose latest analysis is not reviewed: waiting, ready, failed or without credit. */
export interface OpenAnalysis {
  asset: LocalAsset;
  analysis: Analysis;
}

/** Depends on the cache alone, so that a save does not visit every reviewed analysis. */
function indexCachedAnalyses(store: WorkspaceStore): {
  newestByAssetId: Map<string, Analysis>;
  unreviewedAssetIds: string[];
} {
  return store.revisions.memoize('cachedAnalyses', ['cached/analyses'], () => {
    const newestByAssetId = new Map<string, Analysis>();
    const unreviewedAssetIds: string[] = [];
    for (const analysis of store.cache.listRecords('analyses')) {
      const newest = newestByAssetId.get(analysis.assetId);
      if (!newest || Date.parse(analysis.createdAt) >= Date.parse(newest.createdAt)) {
        newestByAssetId.set(analysis.assetId, analysis);
      }
      if (analysis.reviewedAt === null) {
        unreviewedAssetIds.push(analysis.assetId);
      }
    }
    return { newestByAssetId, unreviewedAssetIds };
  });
}

/** Returns the analysis requests in the outbox, by asset id. */
function getRequestedAnalyses(store: WorkspaceStore): Map<string, Analysis> {
  return store.revisions.memoize('requestedAnalyses', ['analyses'], () => {
    const operations = store.outbox
      .listOperations()
      .filter((each) => isOperationOn(each, 'analyses'));
    return new Map(operations.map(({ record }) => [record.assetId, record]));
  });
}

/** Returns the asset's newest loaded analysis that the server has or will receive. */
export function getNewestAnalysis(store: WorkspaceStore, assetId: string): Analysis | undefined {
  const newest =
    getRequestedAnalyses(store).get(assetId) ??
    indexCachedAnalyses(store).newestByAssetId.get(assetId);
  return newest && store.outbox.changedIds.has(newest.id)
    ? getRecord(store, 'analyses', newest.id)
    : newest;
}

/**
 * Returns the asset's latest analysis unless it is reviewed. One that is still in the outbox has
 * status `queued` and version 0.
 */
export function getOpenAnalysis(store: WorkspaceStore, assetId: string): Analysis | undefined {
  const newest = getNewestAnalysis(store, assetId);
  const noCredit = store.noCreditAnalyses.entries.get(assetId);
  if (noCredit?.previousAnalysisId === (newest?.id ?? null)) {
    return noCredit.analysis;
  }
  return newest?.reviewedAt === null ? newest : undefined;
}

/** Returns the loaded waiting or ready analysis of `asset` if `photos` lacks one that it reads. */
export function findOutdatedAnalysis(
  store: WorkspaceStore,
  asset: LocalAsset,
  photos: readonly (PhotoReference & Pick<LocalPhoto, 'slot'>)[],
): Analysis | undefined {
  if (asset.photos.every((photo) => isSamePhoto(photo, findPhoto(photos, photo.slot)))) {
    return undefined;
  }
  const analysis = getOpenAnalysis(store, asset.id);
  const isUsable = analysis && (analysis.status === 'done' || isUnfinishedAnalysis(analysis));
  return isUsable ? analysis : undefined;
}

/** Returns the inventories whose assets and analyses `listOpenAnalyses` needs loaded. */
export function listInventoryIdsWithOpenAnalyses(store: WorkspaceStore): string[] {
  const manifests = store.cache
    .listManifests('analyses')
    .filter(({ counters }) => counters.unfinished || counters.unreviewed);
  const noCreditAnalyses = [...store.noCreditAnalyses.entries.values()].map(
    (each) => each.analysis,
  );
  const inventoryIds = [
    ...manifests,
    ...noCreditAnalyses,
    ...getRequestedAnalyses(store).values(),
  ].flatMap(({ inventoryId }) => inventoryId ?? []);
  return [...new Set(inventoryIds)].sort();
}

/** Returns the loaded open analyses of assets that are not deleted, oldest first. */
export function listOpenAnalyses(store: WorkspaceStore): readonly OpenAnalysis[] {
  return store.revisions.memoize('openAnalyses', ['analyses', 'assets', 'inventories'], () => {
    const inventoryIds = new Set(listRecords(store, 'inventories').map(({ id }) => id));
    const assetIds = new Set([
      ...indexCachedAnalyses(store).unreviewedAssetIds,
      ...getRequestedAnalyses(store).keys(),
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
  return Math.max(balance - unfinishedCount - getRequestedAnalyses(store).size, 0);
}
