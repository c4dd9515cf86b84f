import { formatCount } from '@platemark/core/format/counts';

export const conflictStrings = {
  title: 'Choose what to keep',
  edited: 'Someone else changed this asset while you were editing it.',
  deleted: 'Someone else deleted this asset while you were editing it.',
  changedInBoth: 'Changed in both',
  changedOnOneSide: 'Changed on one side',
  localSide: 'Your version',
  serverSide: (changedAt: string): string => `Workspace · ${changedAt}`,
  save: 'Save these values',
  restore: 'Restore and save',
  undecided: (count: number): string => `Choose ${formatCount(count, 'value')} to continue`,
} as const;
