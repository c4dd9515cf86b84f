import type { Asset, AssetType, FieldDefinition } from '../api/records';
import { LIMITS } from './limits';
import type { FieldValue } from './valueSchemas';

export const STANDARD_FIELD_LABELS = {
  name: 'Name',
  brand: 'Brand',
  model: 'Model',
  serialNumber: 'Serial number',
  barcode: 'Barcode',
  tag: 'Tag',
  description: 'Description',
} as const;

export type StandardFieldKey = keyof typeof STANDARD_FIELD_LABELS;

/** The part of an asset that its fields read and write. */
export type AssetValues = Pick<Asset, StandardFieldKey | 'customFields'>;

type FieldStorage = { isCustom: false; key: StandardFieldKey } | { isCustom: true; key: string };

/** A field that every asset has, or one that its type defines. */
export type AssetField = Omit<FieldDefinition, 'key'> &
  FieldStorage & {
    /** Unique among an asset's fields, and valid as a segment of a form path. */
    id: string;
    maxLength: number;
    /** An identifier is typed without autocorrection. */
    isIdentifier: boolean;
  };

const IDENTIFIER_KEYS: StandardFieldKey[] = ['model', 'serialNumber', 'barcode', 'tag'];

function createStandardField(key: StandardFieldKey): AssetField {
  return {
    id: key,
    key,
    label: STANDARD_FIELD_LABELS[key],
    kind: 'text',
    required: key === 'tag',
    maxLength: key === 'description' ? LIMITS.longText : LIMITS.shortText,
    isCustom: false,
    isIdentifier: IDENTIFIER_KEYS.includes(key),
  };
}

/** Escapes `key`, which may equal a standard key or contain a path separator such as `.`. */
export function getCustomFieldId(key: string): string {
  return `custom_${key.replace(/[^a-z\d]/gi, (character) => `_${character.charCodeAt(0)}_`)}`;
}

function createCustomField(definition: FieldDefinition): AssetField {
  return {
    ...definition,
    id: getCustomFieldId(definition.key),
    maxLength: LIMITS.longText,
    isCustom: true,
    isIdentifier: false,
  };
}

export const LEADING_FIELDS = (['name', 'brand', 'model', 'serialNumber'] as const).map(
  createStandardField,
);
const TRAILING_FIELDS = (['barcode', 'tag', 'description'] as const).map(createStandardField);

export const STANDARD_FIELDS = [...LEADING_FIELDS, ...TRAILING_FIELDS];

/** Returns the fields of an asset of `assetType`, in form order. */
export function getAssetFields(assetType: Pick<AssetType, 'fieldDefs'> | undefined): AssetField[] {
  const customFields = assetType?.fieldDefs.map(createCustomField) ?? [];
  return [...LEADING_FIELDS, ...customFields, ...TRAILING_FIELDS];
}

/** Ignores inherited properties, because a field labelled Constructor has the key `constructor`. */
export function getCustomValue(
  { customFields }: Pick<Asset, 'customFields'>,
  key: string,
): FieldValue | undefined {
  return Object.hasOwn(customFields, key) ? customFields[key] : undefined;
}

/** Returns the stored value of `field`, or undefined when it is empty. */
export function getFieldValue(asset: AssetValues, field: AssetField): FieldValue | undefined {
  const value = field.isCustom ? getCustomValue(asset, field.key) : asset[field.key];
  return value === null || value === '' ? undefined : value;
}

/** Returns the label of `key`. A key that `assetType` does not define is spelled out in words. */
export function getFieldLabel(
  key: string,
  assetType: Pick<AssetType, 'fieldDefs'> | undefined,
): string {
  const field = getAssetFields(assetType).find((candidate) => candidate.key === key);
  if (field) return field.label;
  const words = key.replace(/([a-z])([A-Z\d])/g, '$1 $2').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
