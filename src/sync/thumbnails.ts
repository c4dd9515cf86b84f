import { getPhotoPath } from '@platemark/core/api/photos';

import { getThumbnailPath } from '@/store/photoFiles';

import type { SyncContext } from './syncContext';

/** Stores a thumbnail in the document directory, from which the system never evicts it. */
export async function downloadThumbnail(
  { dependencies: { apiUrl, files }, session, store }: SyncContext,
  storageKey: string,
  signal?: AbortSignal,
): Promise<void> {
  const path = getThumbnailPath(store, storageKey);
  if (!files.hasFile(path)) {
    const url = apiUrl + getPhotoPath(storageKey, 'thumbnail');
    await files.downloadFile({ url, path, token: session.token, signal });
  }
}
