import { isServerReachable } from '@platemark/core/api/health';

import { getOriginalDirectory, getThumbnailDirectory, getThumbnailPath } from '@/store/photoFiles';
import { listReferencedPaths, listRetainedPhotos } from '@/store/photoReferences';
import { getOpenAnalysis, listInventoryIdsWithOpenAnalyses } from '@/store/queries/analyses';
import { listRecordPhotos } from '@/store/recordPhotos';
import type { ReleasedPhoto, WorkspaceStore } from '@/store/workspaceStore';

import type { SyncContext } from './syncContext';
import { downloadThumbnail } from './thumbnails';

/** For this long after its upload, a photo can be viewed offline at full size. */
const ORIGINAL_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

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

/**
 * Deletes those of the originals at `paths` that nothing in the store refers to. It never rejects:
 * a file that remains is an orphan at the next launch.
 */
export async function deleteUnreferencedFiles(
  { dependencies: { files }, store }: SyncContext,
  paths: readonly string[],
): Promise<void> {
  if (paths.length === 0) {
    return;
  }
  const referencedPaths = new Set(listReferencedPaths(store));
  const unreferencedPaths = paths.filter((path) => !referencedPaths.has(path));
  await Promise.allSettled(unreferencedPaths.map((path) => files.deleteFile(path)));
}

/** Deletes the originals that an earlier launch left in this partition without a reference. */
export async function deleteOrphanedOriginals(context: SyncContext): Promise<void> {
  const { dependencies, store } = context;
  const paths = dependencies.files.listFiles(getOriginalDirectory(store));
  await deleteUnreferencedFiles(
    context,
    paths.filter((path) => !store.newPhotoPaths.has(path)),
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
