import type { PhotoUpload } from '@platemark/core/api/photos';

import type { LocalIncident, LocalRecord, PhotoReference } from './localRecords';

export type RecordPhoto = PhotoReference & Omit<PhotoUpload, 'file'>;

export function getIncidentPhoto(incident: LocalIncident): PhotoReference | undefined {
  const { photoKey, photoLocalPath } = incident;
  return photoKey || photoLocalPath
    ? { storageKey: photoKey ?? undefined, localPath: photoLocalPath }
    : undefined;
}

/** Returns the photos of an asset or an incident, and none for other records. */
export function listRecordPhotos(record: LocalRecord): RecordPhoto[] {
  if ('photos' in record) {
    return record.photos.map((photo) => ({ ...photo, assetId: record.id }));
  }
  if ('photoKey' in record) {
    const photo = getIncidentPhoto(record);
    return photo ? [{ ...photo, assetId: record.assetId, slot: 'incident' }] : [];
  }
  return [];
}

/** Replaces each photo reference of `record`. `mapPhoto` returns null to remove the photo. */
export function mapRecordPhotos(
  record: LocalRecord,
  mapPhoto: (photo: PhotoReference) => PhotoReference | null,
): LocalRecord {
  if ('photos' in record) {
    const photos = record.photos.flatMap((photo) => {
      const reference = mapPhoto(photo);
      return reference
        ? { ...photo, localPath: reference.localPath, storageKey: reference.storageKey }
        : [];
    });
    return { ...record, photos };
  }
  if ('photoKey' in record) {
    const photo = getIncidentPhoto(record);
    const reference = photo && mapPhoto(photo);
    return {
      ...record,
      photoKey: reference?.storageKey ?? null,
      photoLocalPath: reference?.localPath,
    };
  }
  return record;
}
