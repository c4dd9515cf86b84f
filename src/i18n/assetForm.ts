import { sharedAssetFormStrings } from '@platemark/core/i18n/assetForm';

export const assetFormStrings = {
  ...sharedAssetFormStrings,
  scanInto: (fieldLabel: string): string => `Scan ${fieldLabel.toLowerCase()}`,
  scanHint: 'Hold one barcode inside the frame, and cover the others.',
  typeInstead: 'Type it instead',
} as const;
