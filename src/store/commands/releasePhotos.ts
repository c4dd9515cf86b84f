import type { LocalRecord } from '../localRecords';
import { listRecordPhotos } from '../recordPhotos';
import type { Transaction } from '../storage/transaction';
import type { WorkspaceStore } from '../workspaceStore';

/** Hands the photo files of `record` to the clean-up, which keeps those that are still in use. */
export function releasePhotos(
  store: WorkspaceStore,
  transaction: Transaction,
  record: LocalRecord,
): void {
  for (const { assetId, localPath, storageKey } of listRecordPhotos(record)) {
    if (localPath) {
      const photo = { assetId, localPath, storageKey, releasedAt: store.getTimestamp() };
      store.releasedPhotos.setValue(transaction, localPath, undefined);
      store.releasedPhotos.setValue(transaction, storageKey ?? localPath, photo);
    }
  }
}
