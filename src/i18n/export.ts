import { formatCount } from '@platemark/core/format/counts';

export const exportStrings = {
  title: 'Export',
  format: 'Format',
  scope: 'What to export',
  wholeInventory: (inventoryName: string): string => `All of ${inventoryName}`,
  assetCount: (count: number): string => formatCount(count, 'asset'),
  includePhotos: 'Include photos',
  start: 'Create report',
  offline: 'You are offline. Reports need a connection.',
  noAssets: 'There are no assets here yet',
  unsent: {
    title: (count: number): string =>
      `${formatCount(count, 'change is', 'changes are')} only on this phone`,
    message: 'The report shows only what has been uploaded.',
    action: 'Open Sync status',
  },
  withPhotos: 'With photos',
  preparing: 'Creating your report',
  downloading: 'Downloading your report',
  keepOpen: 'Keep this screen open until it is ready.',
  percent: (fraction: number): string => `${Math.round(fraction * 100)}%`,
  ready: { title: 'Your report is ready', message: 'Send it on, or save it to your files.' },
  share: 'Share',
  newExport: 'New export',
  retry: 'Retry',
  jobFailed: {
    title: 'The report couldn’t be created',
    message: 'Your inventory is unchanged. Try again in a moment.',
  },
  downloadFailed: {
    title: 'The download didn’t finish',
    message: 'Check your connection and the free space on this phone, then try again.',
  },
} as const;
