import type { Collection } from '@platemark/core/api/records';

import { COLLECTIONS } from '@/store/collections';
import { enqueueOperation } from '@/store/commands/enqueue';
import { rebaseChanges, replaceReviewedAnalysis } from '@/store/commands/rebase';
import { requeueOperations } from '@/store/commands/retry';
import { setAcknowledgement } from '@/store/formDrafts';
import { getInventoryId, type LocalRecord } from '@/store/localRecords';
import type { Transaction } from '@/store/storage/transaction';
import type { WorkspaceStore } from '@/store/workspaceStore';

/** The server's versions start at 1, so any version that it sends replaces this one. */
const UNCONFIRMED_VERSION = 0;

/** Only the server creates these. */
const UNOFFERED_COLLECTIONS: Collection[] = ['analyses', 'members'];

interface MissingRecord {
  collection: Collection;
  record: LocalRecord;
}

async function loadAllRecords({ cache }: WorkspaceStore): Promise<void> {
  for (const collection of COLLECTIONS) {
    await cache.loadRecords(collection);
  }
}

/** Marks every cached record as unconfirmed and resets the cursor, after a database restore. */
export async function startRecovery(store: WorkspaceStore, syncEpoch: string): Promise<void> {
  await loadAllRecords(store);
  await store.runTransaction((transaction) => {
    for (const collection of COLLECTIONS) {
      store.cache.rewriteRecords(transaction, collection, (record) => ({
        ...record,
        version: UNCONFIRMED_VERSION,
      }));
    }
    for (const recordId of [...store.acknowledgements.keys()]) {
      setAcknowledgement(store, transaction, recordId, undefined);
    }
    store.updateMetadata(transaction, {
      syncEpoch,
      cursor: null,
      backfillCursors: {},
      pullProgress: null,
      isRecovering: true,
    });
  });
}

function isOfferable(store: WorkspaceStore, { collection, record }: MissingRecord): boolean {
  const inventoryId = getInventoryId(collection, record);
  const inventory = inventoryId ? store.cache.getRecord('inventories', inventoryId) : undefined;
  const isQueuedForCreation = store.outbox.listRecordOperations(record.id)[0]?.base === null;
  // The server attributes an observation to whoever uploads it.
  const isOtherUsersObservation = 'observedBy' in record && record.observedBy !== store.userId;
  return (
    !UNOFFERED_COLLECTIONS.includes(collection) &&
    !isOtherUsersObservation &&
    !record.deletedAt &&
    !inventory?.deletedAt &&
    !isQueuedForCreation
  );
}

/** Queues the creations ahead of all operations, because those may edit the same records. */
function offerRecords(
  store: WorkspaceStore,
  transaction: Transaction,
  missingRecords: MissingRecord[],
): void {
  const firstSequence = (store.outbox.listOperations()[0]?.sequence ?? 0) - missingRecords.length;
  missingRecords.forEach(({ collection, record }, index) => {
    const [nextOperation] = store.outbox.listRecordOperations(record.id);
    if (nextOperation) {
      rebaseChanges(store, transaction, store.outbox.listChanges(record.id), {
        oldVersion: nextOperation.record.version,
        newBase: record,
      });
    }
    enqueueOperation(store, transaction, {
      action: 'save',
      collection,
      base: null,
      record,
      status: 'offered',
      sequence: firstSequence + index,
    });
  });
}

/** Moves the records that the repeated pull did not confirm from the cache to the outbox. */
export async function finishRecovery(store: WorkspaceStore): Promise<void> {
  const { cache, outbox } = store;
  const isMissing = ({ version }: LocalRecord): boolean => version === UNCONFIRMED_VERSION;

  await loadAllRecords(store);
  await store.runTransaction((transaction) => {
    const missingRecords = COLLECTIONS.flatMap((collection) =>
      cache
        .listRecords(collection)
        .filter(isMissing)
        .map((record) => ({ collection, record })),
    );
    // Earlier refusals came from the previous database.
    const refused = outbox.listOperations().filter(({ status }) => status !== 'offered');
    requeueOperations(store, transaction, refused);
    offerRecords(
      store,
      transaction,
      missingRecords.filter((each) => isOfferable(store, each)),
    );
    for (const { id } of cache.listRecords('analyses').filter(isMissing)) {
      replaceReviewedAnalysis(store, transaction, id, null);
    }
    for (const collection of COLLECTIONS) {
      cache.rewriteRecords(transaction, collection, (record) =>
        isMissing(record) ? null : record,
      );
    }
    store.updateMetadata(transaction, { isRecovering: false });
  });
}
