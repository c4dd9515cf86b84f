import type {
  Asset,
  AssetType,
  Audit,
  Collection,
  FieldDefinition,
  PhotoSlot,
} from '../api/records';
import { findPhoto, PHOTO_SLOTS, removePhoto, setPhoto } from '../assets/photos';
import { getCustomValue } from '../fields/assetFields';
import type { TreePosition } from '../tree/types';

/** The unit in which two versions of a record are compared and merged. */
export interface MergeField<Item = object> {
  /**
   * A property name, `position`, `fieldOrder`, `customFields.<key>`, `photos.<slot>` or
   * `fieldDefs.<key>`.
   */
  key: string;
  isEqual(first: Item, second: Item): boolean;
  /** Returns the properties that give `target` this field's value in `source`. */
  getPatch(source: Item, target: Item): Partial<Item>;
}

export interface ComparablePhoto {
  slot: PhotoSlot;
  storageKey?: string;
  localPath?: string;
}

type Properties = Record<string, unknown>;
type WithPhotos = { photos: ComparablePhoto[] };
type WithCustomFields = Pick<Asset, 'customFields'>;
type WithFieldDefs = Pick<AssetType, 'fieldDefs'>;

/** The JSON comparison covers arrays, and treats an absent value as null. */
function isEqualValue(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify([first]) === JSON.stringify([second]);
}

function createPropertyFields(...keys: string[]): MergeField<Properties>[] {
  return keys.map((key) => ({
    key,
    isEqual: (first, second) => isEqualValue(first[key], second[key]),
    getPatch: (source) => ({ [key]: source[key] }),
  }));
}

/** Two people who both finish an audit agree, and the time that reached the server first stays. */
const FINISHED_AT_FIELD: MergeField<Pick<Audit, 'finishedAt'>> = {
  key: 'finishedAt',
  isEqual: (first, second) => (first.finishedAt === null) === (second.finishedAt === null),
  getPatch: ({ finishedAt }) => ({ finishedAt }),
};

const PROPERTY_FIELDS: Record<Collection, MergeField[]> = {
  members: createPropertyFields('role', 'status', 'inventoryIds'),
  assetTypes: createPropertyFields('name', 'icon'),
  inventories: createPropertyFields('name', 'clientLabel', 'siteKind'),
  folders: createPropertyFields('name', 'parentId', 'sortIndex'),
  locations: createPropertyFields('name', 'note', 'folderId', 'sortIndex'),
  assets: createPropertyFields(
    'name',
    'typeId',
    'condition',
    'brand',
    'model',
    'serialNumber',
    'barcode',
    'tag',
    'description',
    'isPublic',
  ),
  analyses: [],
  incidents: createPropertyFields('status', 'priority', 'description', 'note'),
  labels: createPropertyFields('assetId', 'inventoryId'),
  audits: [...createPropertyFields('name'), FINISHED_AT_FIELD],
  auditChunks: [],
  auditObservations: [],
};

const POSITION_FIELD: MergeField<TreePosition> = {
  key: 'position',
  isEqual: (first, second) =>
    first.folderId === second.folderId && first.locationId === second.locationId,
  getPatch: ({ folderId, locationId }) => ({ folderId, locationId }),
};

/** Compared as instants, because the server formats a timestamp differently from the device. */
const CAPTURED_AT_FIELD: MergeField<Pick<Asset, 'capturedAt'>> = {
  key: 'capturedAt',
  isEqual: (first, second) =>
    Object.is(Date.parse(first.capturedAt ?? ''), Date.parse(second.capturedAt ?? '')),
  getPatch: ({ capturedAt }) => ({ capturedAt }),
};

function createCustomField(key: string): MergeField<WithCustomFields> {
  return {
    key: `customFields.${key}`,
    isEqual: (first, second) => getCustomValue(first, key) === getCustomValue(second, key),
    getPatch(source, target) {
      const { [key]: _replacedValue, ...otherValues } = target.customFields;
      const value = getCustomValue(source, key);
      return { customFields: value === undefined ? otherValues : { ...otherValues, [key]: value } };
    },
  };
}

/** A photo is identified by its `localPath` until it is uploaded, and then by its `storageKey`. */
export function isSamePhoto(first?: ComparablePhoto, second?: ComparablePhoto): boolean {
  if (!first || !second) {
    return first === second;
  }
  return first.localPath && second.localPath
    ? first.localPath === second.localPath
    : first.storageKey === second.storageKey;
}

const PHOTO_FIELDS = PHOTO_SLOTS.map((slot): MergeField<WithPhotos> => ({
  key: `photos.${slot}`,
  isEqual: (first, second) =>
    isSamePhoto(findPhoto(first.photos, slot), findPhoto(second.photos, slot)),
  getPatch(source, { photos }) {
    const photo = findPhoto(source.photos, slot);
    return { photos: photo ? setPhoto(photos, photo) : removePhoto(photos, slot) };
  },
}));

function listDefinitionKeys({ fieldDefs }: WithFieldDefs): string[] {
  return fieldDefs.map(({ key }) => key);
}

/** A definition keeps its index in `target`. A new one follows those that precede it in `source`. */
function getDefinitionIndex(key: string, source: WithFieldDefs, target: WithFieldDefs): number {
  const sourceKeys = listDefinitionKeys(source);
  const targetKeys = listDefinitionKeys(target);
  const precedingKeys = sourceKeys.slice(0, sourceKeys.indexOf(key));
  return targetKeys.includes(key)
    ? targetKeys.indexOf(key)
    : targetKeys.findLastIndex((targetKey) => precedingKeys.includes(targetKey)) + 1;
}

function createDefinitionField(key: string): MergeField<WithFieldDefs> {
  const hasKey = (definition: FieldDefinition): boolean => definition.key === key;
  const serializeDefinition = ({ fieldDefs }: WithFieldDefs): string => {
    const { label, kind, required, options } = fieldDefs.find(hasKey) ?? {};
    return JSON.stringify([label, kind, required, options ?? []]);
  };
  return {
    key: `fieldDefs.${key}`,
    isEqual: (first, second) => serializeDefinition(first) === serializeDefinition(second),
    getPatch(source, target) {
      const fieldDefs = target.fieldDefs.filter((definition) => !hasKey(definition));
      fieldDefs.splice(
        getDefinitionIndex(key, source, target),
        0,
        ...source.fieldDefs.filter(hasKey),
      );
      return { fieldDefs };
    },
  };
}

/** Returns the keys that both types define, in the order of `first`. */
function listSharedKeys(first: WithFieldDefs, second: WithFieldDefs): string[] {
  const secondKeys = listDefinitionKeys(second);
  return listDefinitionKeys(first).filter((key) => secondKeys.includes(key));
}

const FIELD_ORDER_FIELD: MergeField<WithFieldDefs> = {
  key: 'fieldOrder',
  isEqual: (first, second) =>
    JSON.stringify(listSharedKeys(first, second)) === JSON.stringify(listSharedKeys(second, first)),
  getPatch(source, target) {
    const keys = [...listDefinitionKeys(source), ...listDefinitionKeys(target)];
    const fieldDefs = [...target.fieldDefs].sort(
      (first, second) => keys.indexOf(first.key) - keys.indexOf(second.key),
    );
    return { fieldDefs };
  },
};

function listAssetFields(versions: WithCustomFields[]): MergeField[] {
  const keys = new Set(versions.flatMap(({ customFields }) => Object.keys(customFields)));
  return [POSITION_FIELD, ...[...keys].map(createCustomField), ...PHOTO_FIELDS, CAPTURED_AT_FIELD];
}

function listAssetTypeFields(versions: WithFieldDefs[]): MergeField[] {
  const keys = new Set(versions.flatMap(listDefinitionKeys));
  return [...[...keys].map(createDefinitionField), FIELD_ORDER_FIELD];
}

/** Returns the fields that occur in any of `versions`, which are versions of one record. */
export function listMergeFields(collection: Collection, versions: object[]): MergeField[] {
  return [
    ...PROPERTY_FIELDS[collection],
    ...(collection === 'assets' ? listAssetFields(versions as WithCustomFields[]) : []),
    ...(collection === 'assetTypes' ? listAssetTypeFields(versions as WithFieldDefs[]) : []),
  ];
}
