import { sharedAssetDetailStrings } from '@platemark/core/i18n/assetDetail';

export const assetDetailStrings = {
  ...sharedAssetDetailStrings,
  edit: 'Edit asset',
  addPhotos: 'Add photos',
  duplicate: 'Duplicate',
  duplicateEffect: 'A copy without photos, serial number or barcode',
  duplicated: 'This is the copy. Add its serial number and photos.',
  noLocation: 'No location yet',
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
} as const;
