import { sharedExportStrings } from '@platemark/core/i18n/export';

export const exportStrings = {
  ...sharedExportStrings,
  description: 'A report covers a whole inventory or folder, whatever the list’s filters.',
  ready: 'Your report is ready',
  download: 'Download',
} as const;
