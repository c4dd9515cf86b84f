import { getPhotoPath, type PhotoSize } from '@platemark/core/api/photos';
import type { ImageSource } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';

import type { PhotoReference } from '@/store/localRecords';
import { findOriginalPath, getThumbnailPath } from '@/store/photoFiles';
import { downloadThumbnail } from '@/sync/thumbnails';

import { useIsOnline } from './useSyncStatus';
import { useOpenWorkspace } from './useWorkspaceStore';

export interface PhotoSource {
  /** Undefined while a thumbnail is not on the device. */
  source?: ImageSource;
  /** The thumbnail, to show until or unless a full-size `source` loads. */
  placeholder?: ImageSource;
}

/** Returns the path of the stored thumbnail, downloading it first if needed. */
function useThumbnailPath(storageKey: string | undefined): string | undefined {
  const workspace = useOpenWorkspace();
  const { files } = workspace.dependencies;
  const isOnline = useIsOnline();
  const [downloadedPath, setDownloadedPath] = useState<string>();
  const path = storageKey && getThumbnailPath(workspace.store, storageKey);
  const wasStored = useMemo(() => path !== undefined && files.hasFile(path), [files, path]);
  const isStored = wasStored || downloadedPath === path;

  useEffect(() => {
    if (!storageKey || isStored || !isOnline) {
      return;
    }
    const controller = new AbortController();
    downloadThumbnail(workspace, storageKey, controller.signal).then(
      () => setDownloadedPath(path),
      // The caller shows its fallback, and the next mount or reconnection tries again.
      () => {},
    );
    return () => controller.abort();
  }, [workspace, storageKey, path, isStored, isOnline]);

  return isStored ? path : undefined;
}

/** Returns expo-image props for a photo: its local original, stored thumbnail or server URL. */
export function usePhotoSource(photo: PhotoReference | undefined, size: PhotoSize): PhotoSource {
  const { store, session, dependencies } = useOpenWorkspace();
  const { apiUrl, files } = dependencies;
  const { localPath, storageKey } = photo ?? {};
  const originalPath = useMemo(
    () => findOriginalPath(store, files, { localPath, storageKey }),
    [store, files, localPath, storageKey],
  );
  const thumbnailPath = useThumbnailPath(originalPath ? undefined : storageKey);

  return useMemo(() => {
    const path = originalPath ?? thumbnailPath;
    const fileSource = path ? { uri: files.getUri(path) } : undefined;
    if (originalPath || size === 'thumbnail' || !storageKey) {
      return { source: fileSource };
    }
    const headers = { Authorization: `Bearer ${session.token}` };
    const uri = apiUrl + getPhotoPath(storageKey, 'full');
    return { source: { uri, headers, cacheKey: storageKey }, placeholder: fileSource };
  }, [apiUrl, files, originalPath, session.token, size, storageKey, thumbnailPath]);
}
