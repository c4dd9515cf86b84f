import { sharedAssetFormStrings } from '@platemark/core/i18n/assetForm';

export const assetFormStrings = {
  ...sharedAssetFormStrings,
  scanInto: (fieldLabel: string): string => `Scan ${fieldLabel.toLowerCase()}`,
  scanHint: 'Hold one barcode inside the frame, and cover the others.',
  labelRefused: 'That is a Platemark label. Scan the maker’s barcode.',
  typeInstead: 'Type it instead',
  outdatedAnalysis: {
    title: 'The analysis is of the old photos',
    replaced: 'Saving discards it and analyses these photos instead, for 1\u00a0credit.',
    discarded: 'Saving discards it.',
  },
} as const;
