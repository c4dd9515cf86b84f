import { getProblem } from '@platemark/core/api/apiError';
import { uploadPhoto } from '@platemark/core/api/photos';

import type { Operation } from '@/store/outbox/operation';
import {
  getPhotoFieldName,
  listRecordPhotos,
  type RecordPhoto,
  setRecordPhoto,
} from '@/store/recordPhotos';

import type { SyncContext } from '../syncContext';
import { updateOperation } from './updateOperation';

/** Stores the photo's key in the operation, or rejects the operation if the file is unusable. */
async function uploadOperationPhoto(
  { client, dependencies: { files }, store }: SyncContext,
  operationId: string,
  { assetId, localPath, slot }: RecordPhoto,
): Promise<void> {
  const rejectOperation = ({ status, code }: NonNullable<Operation['problem']>): Promise<void> =>
    updateOperation(store, operationId, () => ({
      status: 'rejected',
      problem: { status, code, field: getPhotoFieldName(slot) },
    }));

  if (!localPath || !files.hasFile(localPath)) {
    return rejectOperation({ status: 422, code: 'photo_expired' });
  }
  try {
    const file = files.createUploadPart(localPath, 'image/jpeg');
    const { storageKey } = await uploadPhoto(client, { assetId, slot, file });
    await updateOperation(store, operationId, ({ record }) => ({
      record: setRecordPhoto(record, slot, { localPath, storageKey }),
    }));
  } catch (error) {
    const problem = getProblem(error);
    if (problem?.status !== 413 && problem?.status !== 422) {
      throw error;
    }
    await rejectOperation(problem);
  }
}

/**
 * Uploads the photos that have no key yet. Concurrent uploads share the bandwidth and may all time
 * out on a weak connection, so a retry is sequential.
 */
export async function uploadPhotos(
  context: SyncContext,
  operation: Operation,
  { isRetry }: { isRetry: boolean },
): Promise<void> {
  const photos = listRecordPhotos(operation.record).filter(({ storageKey }) => !storageKey);
  for (const batch of isRetry ? photos.map((photo) => [photo]) : [photos]) {
    const uploads = batch.map((photo) => uploadOperationPhoto(context, operation.id, photo));
    // Every upload stores its key before a failure of another is thrown.
    await Promise.allSettled(uploads);
    await Promise.all(uploads);
  }
}
