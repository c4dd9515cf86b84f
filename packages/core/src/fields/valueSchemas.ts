import { z } from 'zod';

import type { FieldDefinition } from '../api/records';
import { LIMITS } from './limits';

export type FieldValue = string | number;

/** Accepts trimmed text of at most `maxLength` code points, which may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) => [...text].length <= maxLength,
      `Use at most ${maxLength.toLocaleString('en')} characters.`,
    )
    .refine((text) => !text.includes('\0'), 'This text holds a hidden character. Type it again.');
}

/** Returns the schema of a stored, non-empty value of `field`. */
export function createValueSchema(
  field: Pick<FieldDefinition, 'kind' | 'options'> & { maxLength?: number },
): z.ZodType<FieldValue> {
  switch (field.kind) {
    case 'text':
      return createTextSchema(field.maxLength ?? LIMITS.longText);
    case 'number':
      return z.number('Enter a number of up to 15 digits, without a unit.');
    case 'date':
      return z.iso.date('Choose a date.');
    case 'select':
      return z.enum(field.options ?? [], 'Choose one of the options.');
  }
}
