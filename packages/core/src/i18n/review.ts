import type { PhotoSlot } from '../api/records';
import { formatCount, formatNumber } from '../format/counts';

export const sharedReviewStrings = {
  position: (position: number, total: number): string =>
    `${formatNumber(position)} of ${formatNumber(total)}`,
  later: 'Later',
  saved: (assetName: string): string => `Saved ${assetName}.`,
  photo: (slotLabel: string): string => `${slotLabel} photo, with a box around each value read`,
  crop: (fieldLabel: string): string => `${fieldLabel} on the photo`,
  source: (slot: PhotoSlot): string =>
    slot === 'nameplate' ? 'From the nameplate' : `From the ${slot} photo`,
  check: (fieldLabel: string): string => `${fieldLabel}: check against the photo`,
  checked: (fieldLabel: string): string => `${fieldLabel}: checked`,
  uncertainCharacters: (characters: string[]): string => `Uncertain: ${characters.join(', ')}`,
  confirm: 'Confirm',
  confirmField: (fieldLabel: string): string => `Confirm ${fieldLabel.toLowerCase()}`,
  confirmToSave: (count: number): string => `Confirm ${formatCount(count, 'field')} to save`,
  changes: {
    heading: 'Changed values',
    useAll: 'Use all new',
    current: 'Current',
    proposed: 'New',
    choice: (fieldLabel: string): string => `Current or new ${fieldLabel.toLowerCase()}`,
    otherHeading: 'Other fields',
  },
  linePicker: {
    open: (fieldLabel: string): string => `Fill ${fieldLabel.toLowerCase()} from the photo`,
    title: (fieldLabel: string): string => `Tap the ${fieldLabel.toLowerCase()}`,
    photoChoice: 'Photo',
    lines: 'Text on this photo',
  },
  request: {
    title: 'Analyse',
    intro: {
      title: 'Read the photos',
      message:
        'You see each new value beside the current one. Nothing changes until you choose it.',
    },
    unreadable: {
      title: 'Nothing could be read',
      message:
        'No credit was used. Retake the nameplate: wipe it clean, fill the frame, hold still, and tilt the phone a little to avoid glare.',
    },
    failed: {
      title: 'The analysis did not finish',
      message:
        'No credit was used, and the asset and its photos are saved. Try again, or enter the details by hand.',
    },
    retake: 'Retake photo',
  },
} as const;
