import type { Role } from '../api/records';

export const sharedAuthStrings = {
  email: {
    title: 'Photograph the plate.\nSkip the typing.',
    introduction:
      'Brand, model and serial number are read for you. Capture works without coverage.',
    label: 'E-mail',
    placeholder: 'name@company.com',
    hint: 'Sign in or create an account. No password needed.',
    submit: 'Send code',
    expiredTitle: 'Sign in again',
    expiredMessage: 'Your session has ended. Work that was not uploaded is safe on this phone.',
  },
  code: {
    title: 'Check your e-mail',
    sentTo: 'Enter the code we sent to ',
    label: '6-digit code',
    hint: 'The code works for 10 minutes.',
    incomplete: 'Enter all 6 digits to sign in',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendIn: (seconds: number): string =>
      `No e-mail? Check your spam folder, or ask again in ${seconds} s.`,
    resent: 'A new code is on its way.',
  },
  workspace: {
    title: 'Name your workspace',
    introduction: 'It holds your inventories and your team. You can rename it later.',
    label: 'Workspace name',
    placeholder: 'Your company or team',
    submit: 'Create workspace',
    restart: 'Start again',
  },
  invitation: {
    title: 'You are invited',
    introduction: 'Join your team, or start a workspace of your own.',
    description: (inviterEmail: string, role: Role): string =>
      `${inviterEmail || 'An owner'} invited you to ${role === 'viewer' ? 'view' : 'capture and edit'} assets.`,
    accept: 'Accept invitation',
    acceptNamed: (workspaceName: string): string => `Accept invitation to ${workspaceName}`,
    createInstead: 'Create my own workspace',
  },
} as const;
