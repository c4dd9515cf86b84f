import { z } from 'zod';

import { LIMITS } from '../fields/limits';
import { createTextSchema } from '../fields/valueSchemas';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = z
  .string()
  .trim()
  .pipe(
    z.email({ pattern: z.regexes.unicodeEmail, error: 'Enter an address like name@company.com.' }),
  );

export const workspaceNameSchema = createTextSchema(LIMITS.shortText).min(
  1,
  'Enter a name for the workspace.',
);

/** Keeps only the digits, so that a code pasted with spaces or surrounding words works. */
export function parseSignInCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
