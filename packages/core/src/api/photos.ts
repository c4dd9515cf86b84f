import type { ApiClient } from './client';
import type { Schemas } from './records';

export type PhotoSize = 'thumbnail' | 'full';

export interface PhotoUpload {
  assetId: string;
  slot: Schemas['UploadSlot'];
  file: Blob;
}

export async function uploadPhoto(
  client: ApiClient,
  { assetId, slot, file }: PhotoUpload,
): Promise<Schemas['UploadedPhoto']> {
  const form = new FormData();
  form.append('assetId', assetId);
  form.append('slot', slot);
  form.append('file', file);
  return (await client.postForm('/photos', form)).data;
}

/** Returns the photo's path below the server's base URL. Reading it requires a session. */
export function getPhotoPath(storageKey: string, size: PhotoSize): string {
  const path = `/photos/${encodeURIComponent(storageKey)}`;
  return size === 'thumbnail' ? `${path}?size=thumbnail` : path;
}
