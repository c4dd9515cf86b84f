import { z } from 'zod';

import { workspaceNameSchema } from '../auth/signInSchemas';

export const workspaceSchema = z.object({
  name: workspaceNameSchema,
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Enter three letters, such as EUR, USD or GBP.'),
});

export type WorkspaceValues = z.output<typeof workspaceSchema>;
