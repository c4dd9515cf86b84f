import type { ChangeDescription } from '@platemark/core/history/describeChanges';

export const assetDetailStrings = {
  edit: 'Edit asset',
  reanalyse: 'Reanalyse',
  addPhotos: 'Add photos',
  duplicate: 'Duplicate',
  duplicateEffect: 'A copy without photos, serial number or barcode',
  duplicated: 'This is the copy. Add its serial number and photos.',
  delete: 'Delete asset',
  noLocation: 'No location yet',
  noDetails: 'No brand, model or serial number yet.',
  addDetails: 'Add details',
  retainedFields: 'Kept from an earlier type',
  conflict: {
    title: 'Someone else changed this asset too',
    message: 'Both versions are safe. Choose which values to keep.',
    action: 'Choose',
  },
  notUploaded: {
    title: 'Not uploaded yet',
    message: 'Your changes are safe on this phone.',
    action: 'See why',
  },
  analysis: {
    queued: {
      title: 'Waiting for analysis',
      message: 'The photos are read as soon as they reach the server.',
      action: 'Open',
    },
    running: {
      title: 'Reading the photos',
      message: 'This takes a few seconds.',
      action: 'Open',
    },
    done: {
      title: 'Ready to review',
      message: 'Check what was read from the nameplate.',
      action: 'Review now',
    },
    failed: {
      title: 'The photos could not be read',
      message: 'No credit was used. Try again or enter the details yourself.',
      action: 'Open',
    },
    no_credit: {
      title: 'Not analysed',
      message: 'There was no credit left. Analyse it later or enter the details yourself.',
      action: 'Open',
    },
  },
  history: {
    title: 'History',
    showAll: 'Show full history',
    unsent: 'Not uploaded yet',
    offline: 'The full history loads when you are online.',
    loadFailed: 'The history couldn’t be loaded',
    spokenChange: ({ label, oldText, newText }: ChangeDescription): string =>
      oldText === null ? `${label}: ${newText}` : `${label} changed from ${oldText} to ${newText}`,
  },
  deleted: {
    title: (name: string): string => `“${name}” was deleted`,
    message: 'Its QR label reads “no longer available” until it is restored.',
  },
} as const;
