import { formatCount, formatNumber } from '@platemark/core/format/counts';

export const syncStrings = {
  badge: {
    synced: 'Synced',
    local: 'On phone',
    uploading: 'Uploading',
    conflict: 'Conflict',
    failed: 'Not uploaded',
    pendingCount: (count: number): string => `${formatNumber(count)} to upload`,
    failedCount: (count: number): string => `${formatNumber(count)} not uploaded`,
    conflictCount: (count: number): string => formatCount(count, 'conflict'),
  },
  banner: {
    offline: 'Offline. Your work is saved on this phone.',
    offlineForViewer: 'Offline. Showing what is on this phone.',
    needsAttention: (count: number): string =>
      count === 1 ? '1 change needs you' : `${formatNumber(count)} changes need you`,
    openStatus: (message: string): string => `${message.replace(/\.$/, '')}. Show details`,
  },
  progress: {
    uploading: (completedCount: number, totalCount: number): string =>
      `Uploading ${formatNumber(Math.min(completedCount + 1, totalCount))} of ${formatNumber(totalCount)}`,
    uploadHint: 'The screen stays on until the upload finishes.',
    downloading: (completedCount: number, totalCount: number): string =>
      `Downloading ${formatNumber(completedCount)} of ${formatNumber(totalCount)}`,
    downloadHint: 'You can start working. If the connection drops, the download continues later.',
  },
} as const;
