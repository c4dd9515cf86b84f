import type { ChangeDescription } from '../history/describeChanges';

export const sharedAssetDetailStrings = {
  reanalyze: 'Reanalyse',
  delete: 'Delete asset',
  noDetails: 'No brand, model or serial number yet.',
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
