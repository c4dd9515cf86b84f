import type { ProblemCode } from '../api/records';

export interface ErrorText {
  /** What happened, without a full stop. */
  title: string;
  /** What is safe and what to do next. */
  message: string;
}

export const GENERAL_TEXTS = {
  offline: {
    title: 'No connection',
    message: 'The server can’t be reached. Check your connection and try again.',
  },
  server: {
    title: 'The server had a problem',
    message: 'Nothing you entered is lost. Try again in a moment.',
  },
  storageWrite: {
    title: 'Not saved',
    message: 'This phone couldn’t store the change. Free up some space and try again.',
  },
  storageRead: {
    title: 'Couldn’t open your data',
    message: 'Your work is still on this phone. Try again, or restart the app.',
  },
  unknown: {
    title: 'Something went wrong',
    message: 'Nothing you entered is lost. Try again.',
  },
} satisfies Record<string, ErrorText>;

/** For a problem code that has no text of its own. */
export const STATUS_TEXTS: Partial<Record<number, ErrorText>> = {
  401: { title: 'You are signed out', message: 'Sign in again to continue.' },
  403: { title: 'No permission', message: 'Ask the workspace owner for edit access.' },
  404: { title: 'Not found', message: 'It was deleted, or you no longer have access to it.' },
  409: { title: 'Changed by someone else', message: 'Check the latest version and try again.' },
  410: { title: 'No longer available', message: 'It was deleted or has expired.' },
  413: { title: 'Too large', message: 'Choose a smaller file and try again.' },
  422: { title: 'A value wasn’t accepted', message: 'Check what you entered and try again.' },
  429: { title: 'Too many attempts', message: 'Wait a few minutes and try again.' },
};

export const PROBLEM_TEXTS: Partial<Record<ProblemCode, ErrorText>> = {
  limit_reached: {
    title: 'Inventory limit reached',
    message: 'Your plan has no room for another inventory. Upgrade it, or delete an inventory.',
  },
  no_credit: {
    title: 'No credits left',
    message: 'Enter the details yourself, or analyse later when the workspace has credits.',
  },
  plan_required: {
    title: 'The Pro plan is needed',
    message: 'Working as a team needs the Pro or Business plan. The owner can upgrade.',
  },
  membership_revoked: {
    title: 'You no longer have access',
    message: 'The owner removed you from this workspace. Ask them for a new invitation.',
  },
  inventory_deleted: {
    title: 'The inventory was deleted',
    message: 'The owner can restore it from Recently deleted.',
  },
  folder_cycle: {
    title: 'A folder can’t be moved into itself',
    message: 'The folder you chose is now inside this one. Choose another folder.',
  },
  folder_too_deep: {
    title: 'Too many folder levels',
    message: 'Folders can be 20 levels deep. Choose a folder nearer the top.',
  },
  photo_expired: {
    title: 'A photo is no longer available',
    message: 'Add the photo again, or continue without it.',
  },
};
