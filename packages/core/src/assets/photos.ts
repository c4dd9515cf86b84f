import type { PhotoSlot } from '../api/records';

interface SlottedPhoto {
  slot: PhotoSlot;
}

/** In the order in which the camera asks for them. */
export const PHOTO_SLOTS = ['equipment', 'nameplate', 'detail'] as const;

export const PHOTO_SLOT_LABELS: Record<PhotoSlot, string> = {
  equipment: 'Equipment',
  nameplate: 'Nameplate',
  detail: 'Detail',
};

export function findPhoto<Photo extends SlottedPhoto>(
  photos: readonly Photo[],
  slot: PhotoSlot,
): Photo | undefined {
  return photos.find((photo) => photo.slot === slot);
}

export function sortPhotos<Photo extends SlottedPhoto>(photos: readonly Photo[]): Photo[] {
  return PHOTO_SLOTS.flatMap((slot) => findPhoto(photos, slot) ?? []);
}

/** Returns the photo that represents the asset in a list. */
export function getCoverPhoto<Photo extends SlottedPhoto>(
  photos: readonly Photo[],
): Photo | undefined {
  return sortPhotos(photos)[0];
}

/** Puts `photo` in its slot, replacing the photo that occupies it. */
export function setPhoto<Photo extends SlottedPhoto>(
  photos: readonly Photo[],
  photo: Photo,
): Photo[] {
  return sortPhotos([...removePhoto(photos, photo.slot), photo]);
}

export function removePhoto<Photo extends SlottedPhoto>(
  photos: readonly Photo[],
  slot: PhotoSlot,
): Photo[] {
  return photos.filter((photo) => photo.slot !== slot);
}

export function findEmptySlot(photos: readonly SlottedPhoto[]): PhotoSlot | undefined {
  return PHOTO_SLOTS.find((slot) => !findPhoto(photos, slot));
}

export function hasAnalyzablePhoto(photos: readonly SlottedPhoto[]): boolean {
  return photos.some(({ slot }) => slot === 'equipment' || slot === 'nameplate');
}
