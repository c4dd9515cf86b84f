import type { AssetType, FieldDefinition } from '../api/records';
import {
  type AssetField,
  type AssetValues,
  getAssetFields,
  getFieldLabel,
  getFieldValue,
} from './assetFields';
import { formatCalendarDate } from './calendarDate';
import { createValueSchema, type FieldValue } from './valueSchemas';

/** The custom field that holds an amount in the workspace's currency. */
export const PURCHASE_COST_KEY = 'purchaseCost';

export interface FormatOptions {
  locale: string;
  currency: string;
}

export interface FilledField {
  field: AssetField;
  text: string;
}

const DATE_SCHEMA = createValueSchema({ kind: 'date' });

/** Returns `value` for display. A value stored under an earlier kind of `field` shows as it is. */
export function formatFieldValue(
  value: FieldValue,
  field: Pick<FieldDefinition, 'key' | 'kind'>,
  { locale, currency }: FormatOptions,
): string {
  if (typeof value === 'number') {
    return field.key === PURCHASE_COST_KEY
      ? value.toLocaleString(locale, { style: 'currency', currency })
      : // Four digits stay ungrouped, so that a year reads 2013 and not 2,013.
        value.toLocaleString(locale, {
          maximumFractionDigits: 15,
          useGrouping: Math.abs(value) >= 10_000,
        });
  }
  const isDate = field.kind === 'date' && DATE_SCHEMA.safeParse(value).success;
  return isDate ? formatCalendarDate(value) : value;
}

/** Defines the stored values that `assetType` has no field for, after a change of or to the type. */
function defineRetainedFields(
  asset: AssetValues,
  fieldDefs: readonly FieldDefinition[],
): FieldDefinition[] {
  return Object.keys(asset.customFields)
    .filter((key) => !fieldDefs.some((definition) => definition.key === key))
    .map((key) => ({ key, label: getFieldLabel(key, undefined), kind: 'text', required: false }));
}

/** Returns every value of `asset` for display, except name and tag, which its heading shows. */
export function listFilledFields(
  asset: AssetValues,
  assetType: Pick<AssetType, 'fieldDefs'> | undefined,
  options: FormatOptions,
): FilledField[] {
  const fieldDefs = assetType?.fieldDefs ?? [];
  return getAssetFields({ fieldDefs: [...fieldDefs, ...defineRetainedFields(asset, fieldDefs)] })
    .filter(({ id }) => id !== 'name' && id !== 'tag')
    .flatMap((field) => {
      const value = getFieldValue(asset, field);
      return value === undefined ? [] : { field, text: formatFieldValue(value, field, options) };
    });
}
