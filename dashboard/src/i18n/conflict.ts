import { sharedConflictStrings } from '@platemark/core/i18n/conflict';

export const conflictStrings = {
  ...sharedConflictStrings,
  edited: 'Someone else changed this asset while you were editing it.',
  deleted: 'Someone else deleted this asset while you were editing it.',
  localSide: 'Your version',
  serverSide: (changedAt: string): string => `Workspace · ${changedAt}`,
  restore: 'Restore and save',
} as const;
