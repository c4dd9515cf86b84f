import { formatCount, formatNumber } from '@platemark/core/format/counts';
import { sharedAssetDetailStrings } from '@platemark/core/i18n/assetDetail';
import { sharedAssetFormStrings } from '@platemark/core/i18n/assetForm';
import { sharedAssetStrings } from '@platemark/core/i18n/assets';

export const assetStrings = {
  ...sharedAssetStrings,
  recentlyDeletedHint: 'Recently deleted is under Settings in the phone app.',
  chooseDestination: 'Choose a destination',
  chooseCondition: 'Choose a condition',
  mixedInventories: 'An asset moves within its inventory. Select assets of one inventory.',
  bulk: {
    progress: 'Progress',
    summary: (doneCount: number, totalCount: number): string =>
      `${formatNumber(doneCount)} of ${formatCount(totalCount, 'asset')} done.`,
    staleTitle: 'Changed by someone else',
    staleMessage: (count: number): string =>
      `${formatCount(count, 'asset was', 'assets were')} left unchanged. Check the latest version and try again.`,
  },
} as const;

export const assetDetailStrings = {
  ...sharedAssetDetailStrings,
  panel: 'Asset details',
  closePanel: 'Close details',
  label: 'Label',
  location: 'Location',
  restore: 'Restore',
  incidents: 'Incidents',
  isPublic: 'Public',
  publicRecord: 'Public record',
  photo: (slotLabel: string): string => `${slotLabel} photo`,
  enlargePhoto: (slotLabel: string): string => `Enlarge ${slotLabel.toLowerCase()} photo`,
  photoUnavailable: 'This photo couldn’t be loaded',
} as const;

export const assetFormStrings = {
  ...sharedAssetFormStrings,
  newTitle: 'New asset',
  saved: 'Asset saved.',
  openDuplicate: 'Open it in a new tab',
  publicHint: 'Anyone who scans the label sees the name, type, location and condition.',
  addPhoto: (slotLabel: string): string => `Add ${slotLabel.toLowerCase()} photo`,
  replacePhoto: (slotLabel: string): string => `Replace ${slotLabel.toLowerCase()} photo`,
  removePhoto: (slotLabel: string): string => `Remove ${slotLabel.toLowerCase()} photo`,
  uploading: 'Wait for the photo to upload',
} as const;
