import { formatCount } from '@platemark/core/format/counts';
import { sharedExportStrings } from '@platemark/core/i18n/export';

export const exportStrings = {
  ...sharedExportStrings,
  assetCount: (count: number): string => formatCount(count, 'asset'),
  offline: 'You are offline. Reports need a connection.',
  unsent: {
    title: (count: number): string =>
      `${formatCount(count, 'change is', 'changes are')} only on this phone`,
    message: 'The report shows only what has been uploaded.',
    action: 'Open Sync status',
  },
  withPhotos: 'With photos',
  downloading: 'Downloading your report',
  keepOpen: 'Keep this screen open until it is ready.',
  percent: (fraction: number): string => `${Math.round(fraction * 100)}%`,
  ready: { title: 'Your report is ready', message: 'Send it on, or save it to your files.' },
  share: 'Share',
  newExport: 'New export',
  downloadFailed: {
    title: 'The download didn’t finish',
    message: 'Check your connection and the free space on this phone, then try again.',
  },
} as const;
