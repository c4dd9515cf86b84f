import { sharedTreeStrings } from '@platemark/core/i18n/tree';

export const treeStrings = {
  ...sharedTreeStrings,
  search: 'Search folders and locations',
  noMatch: 'No folder or location has this name.',
} as const;
