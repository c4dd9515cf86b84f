import { formatCount } from '../format/counts';

export const sharedConflictStrings = {
  title: 'Choose what to keep',
  changedInBoth: 'Changed in both',
  changedOnOneSide: 'Changed on one side',
  save: 'Save these values',
  undecided: (count: number): string => `Choose ${formatCount(count, 'value')} to continue`,
} as const;
