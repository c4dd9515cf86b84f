import type { Collection } from '@platemark/core/api/records';
import { listChangedKeys } from '@platemark/core/conflicts/merge';

import { COLLECTIONS } from '@/store/collections';
import { replaceReviewedAnalysis } from '@/store/commands/rebase';
import { requeueOperations } from '@/store/commands/retry';
import { listFormDrafts, putFormDraft, setAcknowledgement } from '@/store/formDrafts';
import type { LocalRecord } from '@/store/localRecords';
import { getLocalValue } from '@/store/localValues';
import { getPermissions } from '@/store/queries/permissions';
import type { Transaction } from '@/store/storage/transaction';
import type { WorkspaceStore } from '@/store/workspaceStore';

import { type Offer, offerRecords } from './offerRecords';

/** The server's versions start at 1, so any version that it sends replaces this one. */
const UNCONFIRMED_VERSION = 0;

/** A local value during a recovery: the versions that the cache had, by record id. */
const PREVIOUS_VERSIONS_KEY = 'previousVersions';

function getPreviousVersions(store: WorkspaceStore): Record<string, number> {
  return getLocalValue(store, PREVIOUS_VERSIONS_KEY) ?? {};
}

/** Version 1 is left out, because such a record has no edit to lose. */
function storePreviousVersions(store: WorkspaceStore, transaction: Transaction): void {
  const entries = COLLECTIONS.flatMap((collection) => store.cache.listRecords(collection))
    .filter(({ version }) => version > 1)
    .map(({ id, version }) => [id, version]);
  store.localValues.setValue(transaction, PREVIOUS_VERSIONS_KEY, {
    ...getPreviousVersions(store),
    ...Object.fromEntries(entries),
  });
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
    storePreviousVersions(store, transaction);
    for (const collection of COLLECTIONS) {
      store.cache.rewriteRecords(transaction, collection, (record) => ({
        ...record,
        version: UNCONFIRMED_VERSION,
      }));
    }
    // The restored database can reach a draft's version with other values.
    for (const draft of listFormDrafts(store)) {
      const base = { ...draft.base, version: UNCONFIRMED_VERSION };
      putFormDraft(store, transaction, { ...draft, base });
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

function isUnconfirmed({ version }: LocalRecord): boolean {
  return version === UNCONFIRMED_VERSION;
}

/** Both times are the server's. A record that was changed after the restore is the later one. */
function isNewer(first: LocalRecord, second: LocalRecord): boolean {
  return Date.parse(first.updatedAt) > Date.parse(second.updatedAt);
}

/** A later version with no higher number cannot descend from `record`. */
function hasDiverged(
  store: WorkspaceStore,
  record: LocalRecord,
  serverRecord: LocalRecord,
): boolean {
  const previousVersion = getPreviousVersions(store)[record.id] ?? UNCONFIRMED_VERSION;
  return isNewer(serverRecord, record) && serverRecord.version <= previousVersion;
}

/** Sets the cached record aside if `serverRecord`, which is about to replace it, lacks its edits. */
export function keepRolledBackRecord(
  store: WorkspaceStore,
  transaction: Transaction,
  collection: Collection,
  serverRecord: LocalRecord,
): void {
  const record = store.cache.getRecord(collection, serverRecord.id);
  if (
    record &&
    isUnconfirmed(record) &&
    (isNewer(record, serverRecord) || hasDiverged(store, record, serverRecord))
  ) {
    store.rolledBackRecords.setValue(transaction, record.id, record);
  }
}

/** Returns undefined unless `record`, which was set aside, differs from the server's `base`. */
function createEditOffer(
  collection: Collection,
  base: LocalRecord,
  record: LocalRecord,
): Offer | undefined {
  const isRolledBack = isNewer(record, base);
  const hasLostValues = listChangedKeys(collection, base, record).length > 0;
  const hasLostUndeletion = isRolledBack && Boolean(base.deletedAt);
  if (!hasLostValues && !hasLostUndeletion) {
    return undefined;
  }
  return isRolledBack && !base.deletedAt
    ? { collection, base, record: { ...record, version: base.version } }
    : { collection, base, record, isDiverged: true };
}

/** Returns the records that the restored database lacks, or holds without their last edits. */
function listOffers(store: WorkspaceStore, collection: Collection): Offer[] {
  const { canEdit } = getPermissions(store);
  return store.cache.listRecords(collection).flatMap((cached): Offer | [] => {
    if (isUnconfirmed(cached)) {
      return { collection, base: null, record: cached };
    }
    const record = store.rolledBackRecords.entries.get(cached.id);
    return (record && canEdit && createEditOffer(collection, cached, record)) || [];
  });
}

/** Moves what the repeated pull did not confirm from the cache to the outbox. */
export async function finishRecovery(store: WorkspaceStore): Promise<void> {
  const { cache, outbox, rolledBackRecords } = store;

  await loadAllRecords(store);
  await store.runTransaction((transaction) => {
    const offers = COLLECTIONS.flatMap((collection) => listOffers(store, collection));
    // Earlier refusals came from the previous database.
    const refused = outbox.listOperations().filter(({ status }) => status !== 'offered');
    requeueOperations(store, transaction, refused);
    offerRecords(store, transaction, offers);
    for (const id of [...rolledBackRecords.entries.keys()]) {
      rolledBackRecords.setValue(transaction, id, undefined);
    }
    store.localValues.setValue(transaction, PREVIOUS_VERSIONS_KEY, undefined);
    for (const { id } of cache.listRecords('analyses').filter(isUnconfirmed)) {
      replaceReviewedAnalysis(store, transaction, id, null);
    }
    for (const collection of COLLECTIONS) {
      cache.rewriteRecords(transaction, collection, (record) =>
        isUnconfirmed(record) ? null : record,
      );
    }
    store.updateMetadata(transaction, { isRecovering: false });
  });
}
