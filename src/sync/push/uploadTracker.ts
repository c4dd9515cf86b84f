import { getSubjectId, type Operation } from '@/store/outbox/operation';

import type { SyncContext } from '../syncContext';

const KEEP_AWAKE_TAG = 'upload';

/** Publishes the progress of one run of the push, and keeps the screen on during it. */
export interface UploadTracker {
  addOperations(operations: readonly Operation[]): void;
  startOperation(operation: Operation): void;
  finishOperation(operation: Operation): void;
  finishRun(): void;
}

export function createUploadTracker({ dependencies, status, store }: SyncContext): UploadTracker {
  const subjectIds = new Set<string>();
  const completedIds = new Set<string>();
  let isUploading = false;

  return {
    addOperations: (operations) => operations.forEach((each) => subjectIds.add(getSubjectId(each))),

    startOperation({ id }) {
      if (!isUploading) {
        isUploading = true;
        dependencies.keepAwake.activate(KEEP_AWAKE_TAG);
      }
      store.setUploadingOperationId(id);
      status.setState({
        uploadProgress: { completedCount: completedIds.size, totalCount: subjectIds.size },
      });
    },

    finishOperation(operation) {
      if (!store.outbox.getOperation(operation.id)) {
        completedIds.add(getSubjectId(operation));
      }
    },

    finishRun() {
      if (isUploading) {
        dependencies.keepAwake.deactivate(KEEP_AWAKE_TAG);
        store.setUploadingOperationId(null);
        status.setState({ uploadProgress: null });
      }
    },
  };
}
