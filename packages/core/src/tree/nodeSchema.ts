import { z } from 'zod';

import { LIMITS } from '../fields/limits';
import { createTextSchema } from '../fields/valueSchemas';

/** The form of a folder or location. */
export const nodeFormSchema = z.object({
  name: createTextSchema(LIMITS.shortText).min(1, 'Enter a name.'),
  note: createTextSchema(LIMITS.longText).transform((note) => note || null),
});

export type NodeFormValues = z.input<typeof nodeFormSchema>;
