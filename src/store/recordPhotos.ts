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

/** Replaces the reference of the photo in `slot`, or removes the photo if `reference` is null. */
export function setRecordPhoto(
  record: LocalRecord,
  slot: RecordPhoto['slot'],
  reference: PhotoReference | null,
): LocalRecord {
  const { localPath, storageKey } = reference ?? {};
  if ('photos' in record) {
    const photos = record.photos
      .filter((photo) => photo.slot !== slot || reference !== null)
      .map((photo) => (photo.slot === slot ? { ...photo, localPath, storageKey } : photo));
    return { ...record, photos };
  }
  return 'photoKey' in record
    ? { ...record, photoKey: storageKey ?? null, photoLocalPath: localPath }
    : record;
}

/** Returns the name by which a problem's `field` refers to the photo in `slot`. */
export function getPhotoFieldName(slot: RecordPhoto['slot']): string {
  return slot === 'incident' ? 'photoKey' : `photos.${slot}`;
}

export function findRefusedPhoto(
  record: LocalRecord,
  field: string | undefined,
): RecordPhoto | undefined {
  return listRecordPhotos(record).find(({ slot }) => getPhotoFieldName(slot) === field);
}
