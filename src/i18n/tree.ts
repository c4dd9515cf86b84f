import { sharedTreeStrings } from '@platemark/core/i18n/tree';

export const treeStrings = {
  ...sharedTreeStrings,
} as const;
