import { z } from 'zod';

import {
  type AssetField,
  type AssetValues,
  getCustomFieldId,
  getFieldValue,
  STANDARD_FIELDS,
} from './assetFields';
import { formatNumberText, parseNumberText } from './numberText';
import { createValueSchema, type FieldValue } from './valueSchemas';

/** What a form's inputs hold, by `AssetField.id`. A missing entry is an empty input. */
export type FieldTexts = Record<string, string | undefined>;

export interface FieldFormContext<Values extends AssetValues = AssetValues> {
  /** The asset that the form opened with. */
  asset: Values;
  fields: readonly AssetField[];
  decimalSeparator: string;
}

const REQUIRED_MESSAGE = 'Fill in this field.';
const NAME_OR_PHOTO_MESSAGE = 'Add a name or a photo.';

function formatFieldText(value: FieldValue | undefined, decimalSeparator: string): string {
  return typeof value === 'number' ? formatNumberText(value, decimalSeparator) : (value ?? '');
}

/** Returns the texts of all stored values, so that a form can change type without losing any. */
export function getFieldTexts(asset: AssetValues, decimalSeparator: string): FieldTexts {
  const texts: FieldTexts = {};
  for (const field of STANDARD_FIELDS) {
    texts[field.id] = formatFieldText(getFieldValue(asset, field), decimalSeparator);
  }
  for (const [key, value] of Object.entries(asset.customFields)) {
    texts[getCustomFieldId(key)] = formatFieldText(value, decimalSeparator);
  }
  return texts;
}

export function getTrimmedText(texts: FieldTexts, field: AssetField): string {
  return texts[field.id]?.trim() ?? '';
}

export function getStoredText(
  field: AssetField,
  { asset, decimalSeparator }: FieldFormContext,
): string {
  return formatFieldText(getFieldValue(asset, field), decimalSeparator).trim();
}

function parseFieldText(text: string, field: AssetField, decimalSeparator: string): FieldValue {
  return field.kind === 'number' ? parseNumberText(text, decimalSeparator) : text;
}

function validateFieldText(
  text: string,
  field: AssetField,
  context: FieldFormContext,
): string | undefined {
  if (text === '') return field.required ? REQUIRED_MESSAGE : undefined;
  // A value stored under an earlier definition of the field stays valid until it is edited.
  if (text === getStoredText(field, context)) return undefined;
  const value = parseFieldText(text, field, context.decimalSeparator);
  return createValueSchema(field).safeParse(value).error?.issues[0]?.message;
}

/** Returns the schema of an asset form. Each issue's path is a field id. */
export function createFieldTextsSchema(
  context: FieldFormContext & { hasPhoto: boolean },
): z.ZodType<FieldTexts, FieldTexts> {
  return z.record(z.string(), z.string().optional()).superRefine((texts, refinement) => {
    if (!context.hasPhoto && !texts.name?.trim()) {
      refinement.addIssue({ code: 'custom', path: ['name'], message: NAME_OR_PHOTO_MESSAGE });
    }
    for (const field of context.fields) {
      const message = validateFieldText(getTrimmedText(texts, field), field, context);
      if (message) refinement.addIssue({ code: 'custom', path: [field.id], message });
    }
  });
}

function listChangedFields(texts: FieldTexts, context: FieldFormContext): AssetField[] {
  return context.fields.filter(
    (field) => getTrimmedText(texts, field) !== getStoredText(field, context),
  );
}

/** Returns the asset with the changed, validated `texts`. Every other value stays as stored. */
export function applyFieldTexts<Values extends AssetValues>(
  texts: FieldTexts,
  context: FieldFormContext<Values>,
): Values {
  const standardValues: Partial<AssetValues> = {};
  const customFields = { ...context.asset.customFields };
  for (const field of listChangedFields(texts, context)) {
    const text = getTrimmedText(texts, field);
    if (field.isCustom) {
      if (text === '') delete customFields[field.key];
      else customFields[field.key] = parseFieldText(text, field, context.decimalSeparator);
    } else if (field.key === 'name' || field.key === 'tag' || field.key === 'description') {
      standardValues[field.key] = text;
    } else {
      standardValues[field.key] = text || null;
    }
  }
  return { ...context.asset, ...standardValues, customFields };
}
