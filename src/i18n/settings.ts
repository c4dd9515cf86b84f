import { formatCount } from '@platemark/core/format/counts';

export const settingsStrings = {
  title: 'Settings',
  workspace: 'Workspace',
  switchWorkspace: 'Switch workspace',
  memberCount: (count: number): string => formatCount(count, 'person', 'people'),
  assetTypes: 'Asset types',
  recentlyDeleted: 'Recently deleted',
  device: 'This phone',
  syncStatus: 'Sync status',
  unsentCount: (count: number): string =>
    count === 0 ? 'All uploaded' : `${formatCount(count, 'change')} waiting`,
  version: 'Version',
  user: 'You',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Everything is uploaded. To sign in again you need a connection and a new code.',
    unsentTitle: (count: number): string =>
      `${formatCount(count, 'change is', 'changes are')} not uploaded yet`,
    unsentMessage: (email: string): string =>
      `Your work stays on this phone and uploads when you sign in again as ${email}. Until then your team can’t see it.`,
    draftsTitle: (count: number): string =>
      `${formatCount(count, 'unfinished form is', 'unfinished forms are')} not saved`,
    draftsMessage: (email: string): string =>
      `What you entered stays on this phone. Sign in again as ${email} to finish and save it.`,
    confirmUnsent: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
} as const;
