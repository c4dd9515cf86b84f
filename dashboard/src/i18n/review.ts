import { sharedReviewStrings } from '@platemark/core/i18n/review';

export const reviewStrings = {
  ...sharedReviewStrings,
  queue: 'Captures to review',
  fields: 'Fields',
  openAsset: 'Open asset',
  showWholePhoto: 'Whole photo',
  zoomToText: 'Zoom to text',
  noPhoto: 'This asset has no photo.',
  pickLine: (fieldLabel: string): string =>
    `Click the ${fieldLabel.toLowerCase()}, or use the arrow keys and Enter`,
  enterHint: 'Enter confirms',
  analyze: 'Analyse · 1 credit',
  enterManually: 'Enter manually',
  needsPhoto: 'Add an equipment or nameplate photo',
  noCredits: 'No credits left',
  pending: {
    title: 'Reading the nameplate',
    message: 'This takes a few seconds. The fields appear here when they are ready.',
  },
  empty: {
    title: 'Nothing to review',
    message:
      'Captures from the field wait here after analysis, with the nameplate beside its fields.',
    action: 'Browse assets',
  },
} as const;
