import { sharedReviewStrings } from '@platemark/core/i18n/review';

/** Leaves an abbreviation such as "IP rating" unchanged. */
function lowerCaseFirstWord(label: string): string {
  return label.replace(/^[A-Z](?=[a-z])/, (initial) => initial.toLowerCase());
}

export const reviewStrings = {
  ...sharedReviewStrings,
  title: 'Review',
  shortCheck: (fieldLabel: string): string => `Check the ${lowerCaseFirstWord(fieldLabel)}`,
  pending: {
    title: 'Analysis',
    uploading: 'Uploading the photos',
    running: 'Reading the nameplate',
    message: 'The asset is saved. Wait a moment, or carry on and find it later in To review.',
    offlineTitle: 'Queued until you are online',
    offlineMessage:
      'The asset is saved on this phone. It is analysed when you have coverage, and then waits in To review.',
    blockedTitle: 'The upload needs you',
    blockedMessage: 'The asset is saved on this phone. It is analysed once it has uploaded.',
    openSync: 'Open Sync status',
    nextAsset: 'Next asset',
  },
} as const;
