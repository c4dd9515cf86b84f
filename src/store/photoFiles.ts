import type { FileService } from '@/services/dependencies';

import type { PhotoReference } from './localRecords';
import { getStorageName, type WorkspaceStore } from './workspaceStore';

/** Originals taken by version 0.1.0 are directly in `photos/`, which all partitions share. */
export function getOriginalDirectory(store: WorkspaceStore): string {
  return `photos/${getStorageName(store)}`;
}

/** Returns the path for a new original, which is no orphan until the store opens again. */
export function allocateOriginalPath(store: WorkspaceStore): string {
  const path = `${getOriginalDirectory(store)}/${store.generateUuid()}.jpg`;
  store.newPhotoPaths.add(path);
  return path;
}

export function getThumbnailDirectory(store: WorkspaceStore): string {
  return `thumbnails/${getStorageName(store)}`;
}

export function getThumbnailPath(store: WorkspaceStore, storageKey: string): string {
  return `${getThumbnailDirectory(store)}/${storageKey.replace(/[^\w-]/g, '_')}.jpg`;
}

/** Returns the path of the full-size file, if this device took the photo and still has it. */
export function findOriginalPath(
  store: WorkspaceStore,
  files: Pick<FileService, 'hasFile'>,
  { localPath, storageKey }: PhotoReference,
): string | undefined {
  const path = localPath ?? (storageKey && store.releasedPhotos.entries.get(storageKey)?.localPath);
  return path && files.hasFile(path) ? path : undefined;
}
