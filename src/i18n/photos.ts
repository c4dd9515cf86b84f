import type { PhotoSlot } from '@platemark/core/api/records';

export const photoStrings = {
  viewPhoto: (slot: PhotoSlot): string => `View ${slot} photo`,
  addPhoto: (slot: PhotoSlot): string => `Add ${slot} photo`,
  replacePhoto: (slot: PhotoSlot): string => `Replace ${slot} photo`,
  describePhoto: (slotLabel: string): string => `${slotLabel} photo`,
  emptyHint: 'Tap a slot to add a photo.',
  replaceHint: 'Tap a photo to replace it.',
  fullHint: 'An asset holds three photos. Tap one to replace it.',
  library: 'Library',
  chooseFromLibrary: 'Choose from library',
  retake: 'Retake',
  remove: 'Remove photo',
  storeFailed: 'That photo could not be added. Check the free space on this phone and try again.',
  draftFailed: 'Your photos are here, but would be lost if the app closed. Free some space.',
  unavailable: 'The full photo loads when you are online.',
  missingTitle: 'No photo to show',
  missingMessage: 'The photo was removed, or its asset is no longer available.',
} as const;
