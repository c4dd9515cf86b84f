import { hasAnalyzablePhoto } from '@platemark/core/assets/photos';

import { applyEditToDrafts } from '../formDrafts';
import type { LocalAsset, RecordValues } from '../localRecords';
import { setLocalValues } from '../localValues';
import type { SideEffect } from '../outbox/operation';
import { findOutdatedAnalysis } from '../queries/analyses';
import { getRecord } from '../queries/records';
import type { Transaction } from '../storage/transaction';
import type { WorkspaceStore } from '../workspaceStore';
import {
  enqueueAnalysis,
  hasUnfinishedAnalysis,
  removeAnalysisRequest,
  setNoCreditAnalysis,
} from './analyses';
import { enqueueBinding } from './labels';
import { enqueueSave } from './saveRecords';

/** Each option is stored in the same transaction as the asset. */
export interface SaveAssetOptions {
  requestAnalysis?: boolean;
  /** Marks an analysis of any status as reviewed, which removes the asset from To review. */
  reviewedAnalysisId?: string;
  /** A blank label to bind to the asset. */
  labelToken?: string;
  /** Local values to set; undefined removes one, such as a draft. */
  localValues?: Record<string, unknown>;
}

function reviewAnalysis(
  store: WorkspaceStore,
  transaction: Transaction,
  assetId: string,
  analysisId: string,
): SideEffect[] {
  const isUnknownToServer = store.noCreditAnalyses.entries.get(assetId)?.analysis.id === analysisId;
  setNoCreditAnalysis(store, transaction, assetId, undefined);
  const patch = { reviewedAt: store.getTimestamp() };
  return isUnknownToServer ? [] : [{ collection: 'analyses', recordIds: [analysisId], patch }];
}

/**
 * Like `saveRecord`, with the steps that can accompany saving an asset. Replacing or removing a
 * photo closes the unreviewed analysis, whose results describe the old photo, and queues a new one.
 */
export async function saveAsset(
  store: WorkspaceStore,
  values: RecordValues<'assets'>,
  base: LocalAsset | null,
  { requestAnalysis, reviewedAnalysisId, labelToken, localValues = {} }: SaveAssetOptions = {},
): Promise<LocalAsset> {
  if (labelToken) {
    await store.cache.loadRecords('labels');
  }
  if (base) {
    await store.cache.loadRecords('analyses', base.inventoryId);
  }
  return store.runTransaction((transaction) => {
    const isNew = !getRecord(store, 'assets', values.id);
    const outdatedAnalysis = base && findOutdatedAnalysis(store, base, values.photos);
    if (outdatedAnalysis) {
      removeAnalysisRequest(store, transaction, outdatedAnalysis.id);
    }
    const closedAnalysisId = outdatedAnalysis?.id ?? reviewedAnalysisId;
    const sideEffects = closedAnalysisId
      ? reviewAnalysis(store, transaction, values.id, closedAnalysisId)
      : [];
    const asset = enqueueSave(store, transaction, 'assets', { values, base }, sideEffects);
    const needsAnalysis = outdatedAnalysis
      ? hasAnalyzablePhoto(asset.photos)
      : requestAnalysis && (isNew || !hasUnfinishedAnalysis(store, asset.id));
    if (needsAnalysis) {
      enqueueAnalysis(store, transaction, asset);
    }
    if (labelToken) {
      enqueueBinding(store, transaction, labelToken, asset);
    }
    if (base) {
      applyEditToDrafts(store, transaction, base, values);
    }
    setLocalValues(store, transaction, localValues);
    return getRecord(store, 'assets', asset.id) ?? asset;
  });
}
