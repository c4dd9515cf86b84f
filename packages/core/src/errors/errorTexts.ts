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
  invalid_code: {
    title: 'That code isn’t right',
    message: 'Check the latest e-mail and try again.',
  },
  code_expired: { title: 'That code has expired', message: 'Ask for a new code.' },
  too_many_attempts: { title: 'Too many wrong codes', message: 'Ask for a new code.' },
  mail_unavailable: { title: 'The e-mail couldn’t be sent', message: 'Try again in a moment.' },
  record_deleted: {
    title: 'It was deleted',
    message: 'Restore it from Recently deleted, then try again.',
  },
  label_already_bound: {
    title: 'This label is already in use',
    message: 'It belongs to another asset. Stick on a new label and scan that one.',
  },
  member_exists: {
    title: 'Already a member',
    message: 'This address is already in the member list.',
  },
  last_owner: {
    title: 'The workspace needs an owner',
    message: 'Make another member an owner first.',
  },
  photo_required: {
    title: 'A photo is needed',
    message: 'Add a photo of the equipment or its nameplate, then analyse.',
  },
  unsupported_image: {
    title: 'This file isn’t a supported photo',
    message: 'Choose a JPEG or PNG photo.',
  },
  invalid_image: { title: 'The photo is damaged', message: 'Take it again, or choose another.' },
  image_too_large: {
    title: 'The photo is too large',
    message: 'Choose a photo of at most 52 megapixels.',
  },
  audit_finished: {
    title: 'This audit is finished',
    message: 'A finished audit is kept as a record, so it can’t be deleted or reopened.',
  },
  export_too_large: {
    title: 'Too many assets for photos',
    message: 'The limit with photos is 10,000 assets. Choose a folder or turn photos off.',
  },
  export_expired: {
    title: 'The report has expired',
    message: 'Reports are kept for 7 days. Create it again.',
  },
  photo_expired: {
    title: 'A photo is no longer available',
    message: 'Add the photo again, or continue without it.',
  },
};
