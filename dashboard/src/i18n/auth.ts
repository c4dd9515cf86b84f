import { formatCount } from '@platemark/core/format/counts';
import { sharedAuthStrings } from '@platemark/core/i18n/auth';

export const authStrings = {
  ...sharedAuthStrings,
  welcome: {
    title: 'Sign in to the dashboard',
    introduction: 'Review what your team captured, follow up incidents and hand over reports.',
  },
  expired: {
    title: sharedAuthStrings.email.expiredTitle,
    introduction: 'Your session has ended, and what you typed is kept. To continue, sign in as ',
    changeAccount: 'Change account',
  },
  changeEmail: 'Change e-mail',
  signOut: 'Sign out',
  workspaces: {
    title: 'Switch workspace',
    description: 'Workspaces that invite you appear here too.',
    invitationCount: (count: number): string => formatCount(count, 'invitation'),
    current: 'Open now',
    switch: 'Switch',
    switchTo: (workspaceName: string): string => `Switch to ${workspaceName}`,
  },
} as const;
