import type { PhotoSlot, TextLine } from '../api/records';
import { findPhoto, getCoverPhoto, sortPhotos } from '../assets/photos';

export function listPhotosWithText<Photo extends { slot: PhotoSlot }>(
  photos: readonly Photo[],
  textLines: readonly TextLine[],
): Photo[] {
  return sortPhotos(photos).filter(({ slot }) => textLines.some((line) => line.slot === slot));
}

/** Returns the photo to check values against: the nameplate, unless only another photo has text. */
export function getReviewPhoto<Photo extends { slot: PhotoSlot }>(
  photos: readonly Photo[],
  textLines: readonly TextLine[],
): Photo | undefined {
  const photosWithText = listPhotosWithText(photos, textLines);
  const candidates = photosWithText.length > 0 ? photosWithText : photos;
  return findPhoto(candidates, 'nameplate') ?? getCoverPhoto(candidates);
}
