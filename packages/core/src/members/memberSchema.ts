import { z } from 'zod';

import type { Member } from '../api/records';
import { emailSchema } from '../auth/signInSchemas';
import { ROLES } from './roles';

export const memberSchema = z
  .object({
    email: emailSchema,
    role: z.enum(ROLES),
    scope: z.enum(['all', 'chosen']),
    inventoryIds: z.array(z.string()),
  })
  .transform(({ email, role, scope, inventoryIds }) => ({
    email,
    role,
    inventoryIds: role === 'owner' || scope === 'all' ? null : inventoryIds,
  }))
  .refine(({ inventoryIds }) => inventoryIds?.length !== 0, {
    path: ['inventoryIds'],
    error: 'Choose at least one inventory.',
  });

export type MemberFormValues = z.input<typeof memberSchema>;
export type MemberValues = Pick<Member, 'email' | 'role' | 'inventoryIds'>;

export function toMemberFormValues({ email, role, inventoryIds }: MemberValues): MemberFormValues {
  return { email, role, scope: inventoryIds ? 'chosen' : 'all', inventoryIds: inventoryIds ?? [] };
}
