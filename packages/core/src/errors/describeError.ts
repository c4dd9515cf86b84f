import { ApiError } from '../api/apiError';
import type { Problem } from '../api/records';
import { type ErrorText, GENERAL_TEXTS, PROBLEM_TEXTS, STATUS_TEXTS } from './errorTexts';
import { StorageError } from './storageError';

export function describeProblem({ status = 500, code }: Partial<Problem>): ErrorText {
  return (code && PROBLEM_TEXTS[code]) ?? STATUS_TEXTS[status] ?? GENERAL_TEXTS.server;
}

/** Returns the text that the user reads for any thrown value. It never includes a raw message. */
export function describeError(error: unknown): ErrorText {
  if (error instanceof StorageError) {
    return error.access === 'write' ? GENERAL_TEXTS.storageWrite : GENERAL_TEXTS.storageRead;
  }
  if (!(error instanceof ApiError)) {
    return GENERAL_TEXTS.unknown;
  }
  return error.status === null
    ? GENERAL_TEXTS.offline
    : describeProblem({ ...error.problem, status: error.status });
}

/** Returns the title and the message of `describeError` as one paragraph. */
export function formatError(error: unknown): string {
  const { title, message } = describeError(error);
  return `${title}. ${message}`;
}
