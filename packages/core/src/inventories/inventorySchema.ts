import { z } from 'zod';

import { LIMITS } from '../fields/limits';
import { createTextSchema } from '../fields/valueSchemas';
import { SITE_KINDS } from './siteKinds';

export const inventorySchema = z.object({
  name: createTextSchema(LIMITS.inventoryName).min(1, 'Enter a name for the inventory.'),
  clientLabel: createTextSchema(LIMITS.shortText).transform((text) => text || null),
  siteKind: z.enum(SITE_KINDS),
});

export type InventoryValues = z.output<typeof inventorySchema>;
