import { createAnalysis } from '@platemark/core/api/analyses';
import type { ApiClient } from '@platemark/core/api/client';
import type { Collection, RecordsByCollection, Schemas } from '@platemark/core/api/records';
import { deleteRecord, putRecord, restoreRecord } from '@platemark/core/api/recordWrites';

import { getReviewedAnalysisId, isOperationOn, type Operation } from '@/store/outbox/operation';

export type ServerRecord = RecordsByCollection[Collection];

/** Returns the record without the properties that exist only on the device. */
function buildRequestBody(operation: Operation): Pick<ServerRecord, 'id' | 'version'> {
  if (isOperationOn(operation, 'assets')) {
    const { searchText: _searchText, ...asset } = operation.record;
    const photos = asset.photos.map(({ localPath: _localPath, ...photo }) => photo);
    const body = { ...asset, photos, reviewedAnalysisId: getReviewedAnalysisId(operation) };
    return body;
  }
  if (isOperationOn(operation, 'incidents')) {
    const { photoLocalPath: _photoLocalPath, ...incident } = operation.record;
    return incident;
  }
  return operation.record;
}

function listDeletedAssetIds({ sideEffects }: Operation): string[] {
  return sideEffects
    .filter(({ collection, patch }) => collection === 'assets' && patch.deletedAt)
    .flatMap(({ recordIds }) => recordIds);
}

/** Sends `operation`, whose photos must be uploaded, and resolves to the stored record. */
export async function sendOperation(
  client: ApiClient,
  operation: Operation,
): Promise<ServerRecord> {
  const { action, collection, record } = operation;
  const options = { idempotencyKey: operation.id };
  if (action === 'delete') {
    const deleteAssetIds = listDeletedAssetIds(operation);
    return deleteRecord(client, collection, record, { ...options, deleteAssetIds });
  }
  if (action === 'restore') {
    return restoreRecord(client, collection, record, options);
  }
  if (isOperationOn(operation, 'analyses')) {
    return createAnalysis(client, operation.record, options);
  }
  const response = await putRecord(client, collection, buildRequestBody(operation), options);
  if (collection === 'labels') {
    const { asset: _asset, ...label } = response as Schemas['SavedLabel'];
    return label;
  }
  return response;
}
