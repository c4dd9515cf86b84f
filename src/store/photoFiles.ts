import type { FileService } from '@/services/dependencies';

import type { PhotoReference } from './localRecords';
import { getStorageName, type WorkspaceStore } from './workspaceStore';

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
