import { z } from 'zod';

import type { AssetTypeIcon, FieldDefinition, FieldKind } from '../api/records';
import { normalizeText } from '../search/normalizeText';
import { STANDARD_FIELDS } from './assetFields';
import { LIMITS } from './limits';
import { createTextSchema } from './valueSchemas';

export const FIELD_KINDS = ['text', 'number', 'date', 'select'] as const;

export const FIELD_KIND_LABELS: Record<FieldKind, string> = {
  text: 'Text',
  number: 'Number',
  date: 'Date',
  select: 'Choice',
};

/** `icon` comes from a picker, and each of `fieldDefs` from its own validated form. */
export const assetTypeFormSchema = z.object({
  name: createTextSchema(LIMITS.shortText).min(1, 'Enter a name.'),
  icon: z.custom<AssetTypeIcon>(),
  fieldDefs: z.custom<FieldDefinition[]>(),
});

export type AssetTypeForm = z.infer<typeof assetTypeFormSchema>;

export interface FieldDefinitionForm extends Pick<FieldDefinition, 'label' | 'kind' | 'required'> {
  /** One option per line. */
  optionsText: string;
}

function parseOptions(optionsText: string): string[] {
  const lines = optionsText.split('\n').map((line) => line.trim());
  return [...new Set(lines)].filter((line) => line !== '');
}

/** Returns the schema of the form for one field of a type that also has `otherDefinitions`. */
export function createFieldDefinitionSchema(
  otherDefinitions: readonly FieldDefinition[],
): z.ZodType<FieldDefinitionForm, FieldDefinitionForm> {
  const usedLabels = [...STANDARD_FIELDS, ...otherDefinitions].map(({ label }) =>
    label.toLowerCase(),
  );
  const optionsSchema = z
    .array(createTextSchema(LIMITS.shortText))
    .min(1, 'Enter at least one option.');

  return z
    .object({
      label: createTextSchema(LIMITS.shortText)
        .min(1, 'Enter a label.')
        .refine((label) => !usedLabels.includes(label.toLowerCase()), 'This field already exists.'),
      kind: z.enum(FIELD_KINDS),
      required: z.boolean(),
      optionsText: z.string(),
    })
    .superRefine(({ kind, optionsText }, refinement) => {
      const message = optionsSchema.safeParse(parseOptions(optionsText)).error?.issues[0]?.message;
      if (kind === 'select' && message) {
        refinement.addIssue({ code: 'custom', path: ['optionsText'], message });
      }
    });
}

/**
 * Returns an unused camel-case key for `label`. Equal labels give equal keys, so a value follows its
 * asset to another type, and returns when a removed field is added again.
 */
export function createFieldKey(
  label: string,
  otherDefinitions: readonly FieldDefinition[],
): string {
  const [firstWord = 'field', ...otherWords] = label.split(/\s/).map(normalizeText).filter(Boolean);
  const capitalizedWords = otherWords.map((word) => word.charAt(0).toUpperCase() + word.slice(1));
  const baseKey = [firstWord, ...capitalizedWords].join('');
  const usedKeys = [...STANDARD_FIELDS, ...otherDefinitions].map(({ key }) => key);
  let key = baseKey;
  for (let suffix = 2; usedKeys.includes(key); suffix++) key = `${baseKey}${suffix}`;
  return key;
}

export function createFieldDefinition(key: string, form: FieldDefinitionForm): FieldDefinition {
  const { label, kind, required, optionsText } = form;
  const options = kind === 'select' ? parseOptions(optionsText) : null;
  return { key, label, kind, required, options };
}
