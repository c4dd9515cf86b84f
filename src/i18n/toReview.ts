import { formatCount, formatNumber } from '@platemark/core/format/counts';

export const toReviewStrings = {
  title: 'To review',
  summary: (count: number): string => formatCount(count, 'capture'),
  sections: { ready: 'Ready', notAnalyzed: 'Not analysed', waiting: 'Waiting' },
  status: {
    ready: 'Ready',
    flagged: (count: number): string => `${count} to check`,
    queued: 'Queued',
    offline: 'Waiting for coverage',
    running: 'Analysing',
    unreadable: 'Unreadable',
    failed: 'Failed',
    noCredit: 'No credit',
  },
  open: (assetName: string): string => `Open ${assetName}`,
  selectAll: 'Select all',
  selectNone: 'Select none',
  reviewAll: (count: number): string => `Review ${formatCount(count, 'capture')}`,
  analyzeSelected: (count: number): string => `Analyse selected · ${formatCount(count, 'credit')}`,
  tooFewCredits: (count: number): string =>
    count === 0
      ? 'No credits left'
      : `You have ${formatCount(count, 'credit')}. Select at most ${formatNumber(count)}.`,
  empty: {
    title: 'Nothing to review',
    message: 'Captures wait here after analysis, so that you can check them when it suits you.',
    action: 'Capture an asset',
  },
} as const;
