import { z } from 'zod';

import { LIMITS } from '../fields/limits';
import { createTextSchema } from '../fields/valueSchemas';

export const auditFormSchema = z.object({
  name: createTextSchema(LIMITS.shortText),
});

/** Returns scanned `text` as the server accepts it for an observation's `code`. It may be empty. */
export function sanitizeCode(text: string): string {
  return truncateShortText(text.replace(/\p{Cc}/gu, ' ').trim());
}

export function truncateShortText(text: string): string {
  return [...text].slice(0, LIMITS.shortText).join('');
}
