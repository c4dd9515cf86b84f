import { formatNumber } from '@platemark/core/format/counts';
import { sharedCommonStrings } from '@platemark/core/i18n/common';

export const commonStrings = {
  ...sharedCommonStrings,
  showAll: (count: number): string => `Show all ${formatNumber(count)}`,
  showFewer: 'Show fewer',
  showMore: 'Show more',
} as const;
