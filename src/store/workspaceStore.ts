import type { Analysis } from '@platemark/core/api/records';
import { StorageError } from '@platemark/core/errors/storageError';

import type { KeyValueStorage } from '@/services/dependencies';

import { Cache } from './cache/cache';
import { type ChangeNotifier, createChangeNotifier } from './changeNotifier';
import { COLLECTION_CONFIGS, COLLECTIONS } from './collections';
import { listFormDrafts } from './formDrafts';
import type { LocalRecord } from './localRecords';
import { FORMAT_VERSION, INITIAL_METADATA, type Metadata } from './metadata';
import type { Operation } from './outbox/operation';
import { loadOperations, Outbox } from './outbox/outbox';
import { createRevisions, type Revisions } from './revisions';
import { openJsonStorage } from './storage/jsonStorage';
import { loadStoredMap, type StoredMap } from './storage/storedMap';
import {
  createTransactionRunner,
  type RunTransaction,
  type Transaction,
} from './storage/transaction';

const METADATA_KEY = 'current';

export interface Partition {
  userId: string;
  workspaceId: string;
}

export interface WorkspaceStoreOptions extends Partition {
  storage: KeyValueStorage;
  generateUuid(): string;
  /** The device's time in ISO 8601. It is shown to the user and never orders or expires a change. */
  getTimestamp(): string;
}

export type DiscardReason = 'no_permission' | 'label_taken' | 'deleted' | 'by_user';

export interface DiscardedChange {
  operation: Operation;
  reason: DiscardReason;
  discardedAt: string;
}

export interface NoCreditAnalysis {
  analysis: Analysis;
  /** The asset's newest analysis at the time. A newer one supersedes this entry. */
  previousAnalysisId: string | null;
}

/** A photo file that no longer waits for upload. */
export interface ReleasedPhoto {
  assetId: string;
  localPath: string;
  storageKey?: string;
  releasedAt: string;
}

/** The versions from `baseVersion` to `record.version` were all written by this device. */
export interface Acknowledgement {
  baseVersion: number;
  record: LocalRecord;
}

/** The data of one user in one workspace. Read it with `queries/` and change it with `commands/`. */
export interface WorkspaceStore extends Omit<WorkspaceStoreOptions, 'storage'> {
  /** Subscribe to it to learn of changes. */
  state: ChangeNotifier['state'];
  uploadingOperationId: string | null;
  revisions: Revisions;
  cache: Cache;
  outbox: Outbox;
  /** By operation id. */
  discardedChanges: StoredMap<DiscardedChange>;
  /** By asset id. */
  noCreditAnalyses: StoredMap<NoCreditAnalysis>;
  /** By `storageKey`, or by `localPath` for a photo that was never uploaded. */
  releasedPhotos: StoredMap<ReleasedPhoto>;
  /** By id, during a recovery: the records that a restored database holds without their edits. */
  rolledBackRecords: StoredMap<LocalRecord>;
  /** Drafts and preferences, which are not synced. */
  localValues: StoredMap<unknown>;
  /** By record id, for the forms that are open during an upload. Only a draft stores its own. */
  acknowledgements: Map<string, Acknowledgement>;
  /** The originals taken since the store opened. A form may hold one that nothing stored names. */
  newPhotoPaths: Set<string>;
  setUploadingOperationId(operationId: string | null): void;
  getMetadata(): Metadata;
  updateMetadata(transaction: Transaction, changes: Partial<Metadata>): void;
  runTransaction: RunTransaction;
  /** Finishes the queued transactions and refuses later ones. */
  close(): Promise<void>;
}

export function getStorageName({ userId, workspaceId }: Partition): string {
  return `workspace-${userId}-${workspaceId}`;
}

export async function openWorkspaceStore({
  storage: keyValueStorage,
  ...options
}: WorkspaceStoreOptions): Promise<WorkspaceStore> {
  const storage = await openJsonStorage(keyValueStorage);
  const metadata = await loadStoredMap<Metadata>(storage, 'metadata');
  const getMetadata = (): Metadata => metadata.entries.get(METADATA_KEY) ?? INITIAL_METADATA;
  const { formatVersion } = getMetadata();
  if (formatVersion !== FORMAT_VERSION) {
    throw new StorageError('read', `formatVersion is ${formatVersion}, expected ${FORMAT_VERSION}`);
  }

  const operations = await loadOperations(storage);
  const { state, notifyListeners } = createChangeNotifier(() => operations.entries.size);
  const runTransaction = createTransactionRunner(storage, notifyListeners);
  const revisions = createRevisions();
  let isClosed = false;

  const store: WorkspaceStore = {
    ...options,
    state,
    revisions,
    cache: new Cache(
      storage,
      await loadStoredMap(storage, 'manifests'),
      revisions,
      notifyListeners,
    ),
    outbox: new Outbox(operations, revisions),
    discardedChanges: await loadStoredMap(storage, 'discardedChanges'),
    noCreditAnalyses: await loadStoredMap(storage, 'noCreditAnalyses'),
    releasedPhotos: await loadStoredMap(storage, 'releasedPhotos'),
    rolledBackRecords: await loadStoredMap(storage, 'rolledBackRecords'),
    localValues: await loadStoredMap(storage, 'localValues'),
    acknowledgements: new Map(),
    newPhotoPaths: new Set(),
    uploadingOperationId: null,
    setUploadingOperationId(operationId) {
      store.uploadingOperationId = operationId;
      notifyListeners();
    },
    getMetadata,
    updateMetadata: (transaction, changes) =>
      metadata.setValue(transaction, METADATA_KEY, { ...getMetadata(), ...changes }),
    async runTransaction(body) {
      if (isClosed) {
        throw new StorageError('write', `the store of workspace ${options.workspaceId} is closed`);
      }
      return runTransaction((transaction) => {
        // Stores `formatVersion` with the partition's first write.
        metadata.setValue(transaction, METADATA_KEY, getMetadata());
        return body(transaction);
      });
    },
    close() {
      isClosed = true;
      return runTransaction(() => {});
    },
  };

  for (const { base, acknowledgement } of listFormDrafts(store)) {
    if (acknowledgement) {
      store.acknowledgements.set(base.id, acknowledgement);
    }
  }
  const eagerCollections = COLLECTIONS.filter((each) => !COLLECTION_CONFIGS[each].isLazy);
  await Promise.all(eagerCollections.map((collection) => store.cache.loadRecords(collection)));
  return store;
}
