import { z } from 'zod';

import { LIMITS } from '../fields/limits';
import { createTextSchema } from '../fields/valueSchemas';
import { PRIORITIES } from './priorities';

export const incidentReportSchema = z.object({
  description: createTextSchema(LIMITS.incidentDescription).min(1, 'Say what is wrong.'),
  priority: z.enum(PRIORITIES),
});

export const incidentNoteSchema = z.object({
  note: createTextSchema(LIMITS.incidentDescription).transform((text) => text || null),
});

export type IncidentReportValues = z.output<typeof incidentReportSchema>;
