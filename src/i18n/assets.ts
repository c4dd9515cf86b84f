import { formatCount } from '@platemark/core/format/counts';
import { sharedAssetStrings } from '@platemark/core/i18n/assets';

export const assetStrings = {
  ...sharedAssetStrings,
  toReview: 'To review',
  serialNumber: (value: string): string => `S/N ${value}`,
  barcode: (value: string): string => `Barcode ${value}`,
  openIncidents: (incidentCount: number): string => formatCount(incidentCount, 'open incident'),
} as const;
