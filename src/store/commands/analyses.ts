import { isUnfinishedAnalysis } from '@platemark/core/api/analyses';
import type { Analysis } from '@platemark/core/api/records';

import type { LocalAsset } from '../localRecords';
import { getOpenAnalysis } from '../queries/analyses';
import type { Transaction } from '../storage/transaction';
import type { NoCreditAnalysis, WorkspaceStore } from '../workspaceStore';
import { enqueueOperation } from './enqueue';

type AssetReference = Pick<LocalAsset, 'id' | 'inventoryId'>;

export function setNoCreditAnalysis(
  store: WorkspaceStore,
  transaction: Transaction,
  assetId: string,
  entry: NoCreditAnalysis | undefined,
): void {
  store.noCreditAnalyses.setValue(transaction, assetId, entry);
  store.revisions.markChanged('analyses', transaction);
}

export function enqueueAnalysis(
  store: WorkspaceStore,
  transaction: Transaction,
  asset: AssetReference,
): void {
  const timestamp = store.getTimestamp();
  const record: Analysis = {
    id: store.generateUuid(),
    assetId: asset.id,
    inventoryId: asset.inventoryId,
    status: 'queued',
    failureReason: null,
    proposals: [],
    textLines: [],
    model: '',
    creditsUsed: 0,
    reviewedAt: null,
    version: 0,
    createdAt: timestamp,
    updatedAt: timestamp,
    deletedAt: null,
  };
  setNoCreditAnalysis(store, transaction, asset.id, undefined);
  enqueueOperation(store, transaction, {
    action: 'save',
    collection: 'analyses',
    base: null,
    record,
  });
}

/** Removes the request for `analysisId` if it is still in the outbox, so that it costs no credit. */
export function removeAnalysisRequest(
  store: WorkspaceStore,
  transaction: Transaction,
  analysisId: string,
): void {
  for (const operation of store.outbox.listRecordOperations(analysisId)) {
    store.outbox.removeOperation(transaction, operation.id);
  }
}

/** Searches the loaded analyses. */
export function hasUnfinishedAnalysis(store: WorkspaceStore, assetId: string): boolean {
  const analysis = getOpenAnalysis(store, assetId);
  return analysis !== undefined && isUnfinishedAnalysis(analysis);
}

/** Queues an analysis for each of `assets` that has no unfinished one. */
export function requestAnalyses(
  store: WorkspaceStore,
  assets: readonly AssetReference[],
): Promise<void> {
  return store.runTransaction((transaction) =>
    assets
      .filter(({ id }) => !hasUnfinishedAnalysis(store, id))
      .forEach((asset) => enqueueAnalysis(store, transaction, asset)),
  );
}
