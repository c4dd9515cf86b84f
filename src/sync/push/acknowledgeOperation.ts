import { isOfflineError } from '@platemark/core/api/apiError';

import { rebaseChanges, replaceReviewedAnalysis } from '@/store/commands/rebase';
import { releasePhotos } from '@/store/commands/releasePhotos';
import { setAcknowledgement } from '@/store/formDrafts';
import type { LocalRecord } from '@/store/localRecords';
import type { Operation } from '@/store/outbox/operation';
import type { Transaction } from '@/store/storage/transaction';
import type { WorkspaceStore } from '@/store/workspaceStore';

import { prepareRecord } from '../cacheRecords';
import type { PushContext } from './pushContext';
import type { ServerRecord } from './sendOperation';

/** Moves the later operations, and the open forms, from `oldVersion` on to `record`. */
export function advanceVersion(
  store: WorkspaceStore,
  transaction: Transaction,
  oldVersion: number,
  record: LocalRecord,
): void {
  const changes = store.outbox.listChanges(record.id);
  rebaseChanges(store, transaction, changes, { oldVersion, newBase: record });

  const previous = store.acknowledgements.get(record.id);
  const baseVersion = previous?.record.version === oldVersion ? previous.baseVersion : oldVersion;
  setAcknowledgement(store, transaction, record.id, { baseVersion, record });
}

/** Without this pull, the side effects would vanish from the screens until the next one. */
async function pullSideEffects(context: PushContext): Promise<void> {
  try {
    await context.pullChanges();
  } catch (error) {
    // Offline, the operation stays in the outbox, and repeating it is harmless.
    if (isOfflineError(error)) {
      throw error;
    }
  }
}

/** Caches the server's record and removes the operation, in one transaction. */
export async function acknowledgeOperation(
  context: PushContext,
  operation: Operation,
  serverRecord: ServerRecord,
): Promise<void> {
  const { store } = context;
  const { collection, record: sentRecord } = operation;
  if (operation.sideEffects.length > 0) {
    await pullSideEffects(context);
  }
  const record = await prepareRecord(store, collection, serverRecord);

  await store.runTransaction((transaction) => {
    store.cache.putRecord(transaction, collection, record);
    store.outbox.removeOperation(transaction, operation.id);
    releasePhotos(store, transaction, sentRecord);
    if (collection === 'analyses') {
      // The server answers with the asset's unfinished analysis if it has one.
      replaceReviewedAnalysis(store, transaction, sentRecord.id, record.id);
    } else if (record.version <= sentRecord.version + 1) {
      // A restore checks no version, so a larger step can include a colleague's change.
      advanceVersion(store, transaction, sentRecord.version, record);
    }
  });
}
