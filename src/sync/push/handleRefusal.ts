import type { Label, Problem } from '@platemark/core/api/records';

import { setNoCreditAnalysis } from '@/store/commands/analyses';
import { discardOperations, withdrawOperation } from '@/store/commands/discard';
import { isOperationOn, type Operation } from '@/store/outbox/operation';
import { findOriginalPath } from '@/store/photoFiles';
import { getNewestAnalysis } from '@/store/queries/analyses';
import { getRecord, loadRecord } from '@/store/queries/records';
import { findRefusedPhoto, setRecordPhoto } from '@/store/recordPhotos';
import type { WorkspaceStore } from '@/store/workspaceStore';

import { handleLabelConflict, handleVersionConflict } from './handleConflict';
import { isBlocked } from './ordering';
import type { PushContext } from './pushContext';
import type { ServerRecord } from './sendOperation';
import { updateOperation } from './updateOperation';

const REFUSAL_STATUSES = new Set([400, 402, 403, 404, 409, 410, 413, 422]);

/** Whether repeating the request unchanged would get the same answer. */
export function isRefusal(problem: Problem): boolean {
  return REFUSAL_STATUSES.has(problem.status);
}

function rejectOperation(
  store: WorkspaceStore,
  operation: Operation,
  { status, code, field }: Problem,
): Promise<void> {
  const problem = { status, code, field };
  return updateOperation(store, operation.id, () => ({ status: 'rejected', problem }));
}

/** The asset waits in To review, unless the user has meanwhile entered its values. */
async function handleNoCredit(
  store: WorkspaceStore,
  operation: Operation & Operation<'analyses'>,
): Promise<void> {
  const { assetId, id, inventoryId } = operation.record;
  await store.cache.loadRecords('analyses', inventoryId);
  await store.runTransaction((transaction) => {
    const isReviewed = getRecord(store, 'analyses', id)?.reviewedAt !== null;
    withdrawOperation(store, transaction, operation);
    if (!isReviewed) {
      setNoCreditAnalysis(store, transaction, assetId, {
        analysis: { ...operation.record, status: 'no_credit' },
        previousAnalysisId: getNewestAnalysis(store, assetId)?.id ?? null,
      });
    }
  });
}

/** Queues the photo for another upload if its file is still on the device. */
function handleExpiredPhoto(
  { dependencies, store }: PushContext,
  operation: Operation,
  problem: Problem,
): Promise<void> {
  const photo = findRefusedPhoto(operation.record, problem.field);
  const localPath = photo && findOriginalPath(store, dependencies.files, photo);
  if (!photo || !localPath) {
    return rejectOperation(store, operation, problem);
  }
  return updateOperation(store, operation.id, ({ record }) => ({
    record: setRecordPhoto(record, photo.slot, { localPath }),
  }));
}

/** A restored database also answers 404. The pull then offers the record, and the change waits. */
async function handleNotFound(context: PushContext, { id }: Operation): Promise<void> {
  const { store } = context;
  await context.pullChanges();
  const operation = store.outbox.getOperation(id);
  if (operation && !isBlocked(store.outbox, operation)) {
    await discardOperations(store, [operation], 'no_permission');
  }
}

/** A restored database answers with a lower version. The change then waits behind the pull's offer. */
async function handleStaleVersion(
  context: PushContext,
  operation: Operation,
  serverRecord: ServerRecord,
): Promise<void> {
  const { outbox } = context.store;
  if (serverRecord.version < operation.record.version) {
    await context.pullChanges();
  }
  if (outbox.listRecordOperations(operation.record.id)[0]?.status !== 'offered') {
    await handleVersionConflict(context, operation, serverRecord);
  }
}

async function handleForbidden(context: PushContext, operation: Operation): Promise<void> {
  await discardOperations(context.store, [operation], 'no_permission');
  // The pull updates the member's role, and reports its own failure in the sync status.
  context.pullChanges().catch(() => {});
}

async function isAnalysisOfDeletedAsset(
  store: WorkspaceStore,
  operation: Operation,
  { code }: Problem,
): Promise<boolean> {
  if (!isOperationOn(operation, 'analyses')) {
    return false;
  }
  const asset = await loadRecord(store, 'assets', operation.record.assetId);
  return code === 'record_deleted' || Boolean(asset?.deletedAt);
}

export async function handleRefusal(
  context: PushContext,
  operation: Operation,
  problem: Problem,
): Promise<void> {
  const { store } = context;
  const { code, currentRecord, status } = problem;

  if (await isAnalysisOfDeletedAsset(store, operation, problem)) {
    // Deleting an asset cancels its analysis.
    return store.runTransaction((transaction) => withdrawOperation(store, transaction, operation));
  }
  if (code === 'no_credit' && isOperationOn(operation, 'analyses')) {
    return handleNoCredit(store, operation);
  }
  if (code === 'plan_required' && operation.collection !== 'members') {
    return store.runTransaction((transaction) =>
      store.updateMetadata(transaction, { accessProblem: code }),
    );
  }
  if (code === 'photo_expired') {
    return handleExpiredPhoto(context, operation, problem);
  }
  if (status === 403) {
    return handleForbidden(context, operation);
  }
  if (status === 404) {
    return handleNotFound(context, operation);
  }
  if (status === 409 && isOperationOn(operation, 'labels')) {
    return handleLabelConflict(context, operation, (currentRecord as Label | undefined) ?? null);
  }
  if (status === 409 && currentRecord) {
    return handleStaleVersion(context, operation, currentRecord as ServerRecord);
  }
  return rejectOperation(store, operation, problem);
}
