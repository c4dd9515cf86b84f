import { isServerReachable } from '@platemark/core/api/health';

import { getThumbnailDirectory, getThumbnailPath } from '@/store/photoFiles';
import { getOpenAnalysis, listInventoryIdsWithOpenAnalyses } from '@/store/queries/analyses';
import { listRecordPhotos, type RecordPhoto } from '@/store/recordPhotos';
import type { ReleasedPhoto, WorkspaceStore } from '@/store/workspaceStore';

import type { SyncContext } from './syncContext';
import { downloadThumbnail } from './thumbnails';

/** For this long after its upload, a photo can be viewed offline at full size. */
const ORIGINAL_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

/** Returns the photos of the unsent and the discarded changes. */
export function listRetainedPhotos(store: WorkspaceStore): RecordPhoto[] {
  const discarded = [...store.discardedChanges.entries.values()].map(({ operation }) => operation);
  return [...store.outbox.listOperations(), ...discarded].flatMap(({ record }) =>
    listRecordPhotos(record),
  );
}

function listUnusedOriginals(store: WorkspaceStore): [key: string, photo: ReleasedPhoto][] {
  const usedReferences = new Set(
    listRetainedPhotos(store).flatMap(({ localPath, storageKey }) => [localPath, storageKey]),
  );
  return [...store.releasedPhotos.entries].filter(
    ([key, { localPath }]) => !usedReferences.has(key) && !usedReferences.has(localPath),
  );
}

async function deleteOriginal(context: SyncContext, key: string, path: string): Promise<void> {
  const { dependencies, store } = context;
  await dependencies.files.deleteFile(path);
  await store.runTransaction((transaction) =>
    store.releasedPhotos.setValue(transaction, key, undefined),
  );
}

/** Replaces old uploaded originals by their thumbnails, unless a review still needs them. */
export async function deleteExpiredOriginals(context: SyncContext): Promise<void> {
  const { client, store } = context;
  const cutoffTime = Date.parse(store.getTimestamp()) - ORIGINAL_RETENTION_MS;
  const expiredOriginals = listUnusedOriginals(store).filter(
    ([, { releasedAt }]) => Date.parse(releasedAt) < cutoffTime,
  );
  if (expiredOriginals.length === 0) {
    return;
  }
  for (const inventoryId of listInventoryIdsWithOpenAnalyses(store)) {
    await store.cache.loadRecords('analyses', inventoryId);
  }

  for (const [key, { assetId, localPath, storageKey }] of expiredOriginals) {
    if (getOpenAnalysis(store, assetId)) {
      continue;
    }
    try {
      await (storageKey && downloadThumbnail(context, storageKey));
    } catch {
      // A reachable server that has no thumbnail means that the photo was replaced or removed.
      if (!(await isServerReachable(client))) {
        return;
      }
    }
    await deleteOriginal(context, key, localPath);
  }
}

/** Deletes the thumbnails and uploaded originals of records that have left the cache. */
export async function deleteUnreferencedPhotos(context: SyncContext): Promise<void> {
  const { dependencies, store } = context;
  await store.cache.loadRecords('assets');
  const records = [...store.cache.listRecords('assets'), ...store.cache.listRecords('incidents')];
  const photos = [...records.flatMap(listRecordPhotos), ...listRetainedPhotos(store)];
  const storageKeys = new Set(photos.flatMap(({ storageKey }) => storageKey ?? []));
  const thumbnailPaths = new Set([...storageKeys].map((key) => getThumbnailPath(store, key)));
  const unreferencedOriginals = listUnusedOriginals(store).filter(([key]) => !storageKeys.has(key));

  for (const path of dependencies.files.listFiles(getThumbnailDirectory(store))) {
    if (!thumbnailPaths.has(path)) {
      await dependencies.files.deleteFile(path);
    }
  }
  for (const [key, { localPath }] of unreferencedOriginals) {
    await deleteOriginal(context, key, localPath);
  }
}
