import { hasStatus } from '@platemark/core/api/apiError';
import { describeError } from '@platemark/core/errors/describeError';
import type { ErrorText } from '@platemark/core/errors/errorTexts';

const SESSION_RENEWED_TEXT: ErrorText = {
  title: 'Your session had ended',
  message: 'You are signed in again, so try that once more.',
};

/** A 401 hides the page until the user has signed in, so its text is read only afterwards. */
export function describeActionError(error: unknown): ErrorText {
  return hasStatus(error, 401) ? SESSION_RENEWED_TEXT : describeError(error);
}
