import type { FieldDefinition } from '../api/records';
import { findPhoto, PHOTO_SLOT_LABELS, PHOTO_SLOTS } from '../assets/photos';
import { getFieldLabel } from '../fields/assetFields';
import { FIELD_KIND_LABELS } from '../fields/assetTypeSchemas';
import { formatCount } from '../format/counts';
import { formatDateTime } from '../format/dates';
import { joinDetails } from '../format/details';
import { describeChanges, type HistoryContext } from '../history/describeChanges';
import { PRIORITY_LABELS } from '../incidents/priorities';
import { INCIDENT_STATUS_LABELS } from '../incidents/statuses';
import { SITE_KIND_LABELS } from '../inventories/siteKinds';
import { ROLE_LABELS } from '../members/roles';
import { formatPath } from '../tree/paths';
import type { ComparablePhoto } from './mergeFields';

export interface FieldDescription {
  label: string;
  text: string;
  photo?: ComparablePhoto;
}

/** The properties of any record that need more than `String` to be shown. */
interface StructuredValues {
  customFields?: Record<string, string | number>;
  fieldDefs?: FieldDefinition[];
  folderId?: string | null;
  inventoryIds?: string[] | null;
  locationId?: string | null;
  parentId?: string | null;
  photos?: ComparablePhoto[];
}

const EMPTY_TEXT = 'Empty';

const LABELS: Partial<Record<string, string>> = {
  capturedAt: 'Captured',
  clientLabel: 'Client or site label',
  finishedAt: 'Finished',
  siteKind: 'Kind of site',
  sortIndex: 'Position in the list',
};

const ENUM_LABELS: Partial<Record<string, Partial<Record<string, string>>>> = {
  priority: PRIORITY_LABELS,
  role: ROLE_LABELS,
  siteKind: SITE_KIND_LABELS,
  status: INCIDENT_STATUS_LABELS,
};

function formatNodes(ids: (string | null | undefined)[], context: HistoryContext): string {
  const names = ids.flatMap((id) => (id && context.getRecordName(id)) || []);
  return formatPath(names) || 'Top level';
}

function describeDefinition(key: string, { fieldDefs = [] }: StructuredValues): FieldDescription {
  const definition = fieldDefs.find((each) => each.key === key);
  const label = `${getFieldLabel(key, { fieldDefs })} field`;
  if (!definition) {
    return { label, text: 'Removed' };
  }
  const { kind, options, required } = definition;
  const details = [FIELD_KIND_LABELS[kind], required && 'Required', options?.join(', ')];
  return { label, text: joinDetails(definition.label, ...details) };
}

function describeStructuredField(
  key: string,
  record: StructuredValues,
  context: HistoryContext,
): FieldDescription | undefined {
  const slot = PHOTO_SLOTS.find((each) => key === `photos.${each}`);
  if (slot) {
    const photo = findPhoto(record.photos ?? [], slot);
    return {
      label: `${PHOTO_SLOT_LABELS[slot]} photo`,
      text: photo ? 'This photo' : 'No photo',
      photo,
    };
  }
  if (key.startsWith('fieldDefs.')) {
    return describeDefinition(key.slice('fieldDefs.'.length), record);
  }
  const { fieldDefs = [], folderId, inventoryIds, locationId, parentId } = record;
  switch (key) {
    case 'position':
      return { label: 'Location', text: formatNodes([folderId, locationId], context) };
    case 'folderId':
    case 'parentId':
      return { label: 'Folder', text: formatNodes([folderId, parentId], context) };
    case 'fieldOrder':
      return { label: 'Order of fields', text: fieldDefs.map(({ label }) => label).join(', ') };
    case 'inventoryIds':
      return {
        label: 'Access',
        text: inventoryIds
          ? formatCount(inventoryIds.length, 'inventory', 'inventories')
          : 'All inventories',
      };
  }
}

function formatScalar(key: string, value: string | number | boolean): string {
  if (key === 'capturedAt' || key === 'finishedAt') {
    return formatDateTime(String(value));
  }
  return (
    ENUM_LABELS[key]?.[String(value)] ?? String(key === 'sortIndex' ? Number(value) + 1 : value)
  );
}

/** Returns the label of a merge field, and its value in `record`, as the user reads them. */
export function describeField(
  key: string,
  record: object,
  context: HistoryContext,
): FieldDescription {
  const structured = describeStructuredField(key, record, context);
  if (structured) {
    return structured;
  }
  const { customFields = {} }: StructuredValues = record;
  const values = new Map<string, string | number | boolean | null>([
    ...Object.entries(record),
    ...Object.entries(customFields).map(
      ([name, value]) => [`customFields.${name}`, value] as const,
    ),
  ]);
  const value = values.get(key) ?? null;
  const [assetChange] = describeChanges({ [key]: { old: null, new: value } }, context);
  if (assetChange) {
    return { label: assetChange.label, text: assetChange.newText };
  }
  return {
    label: LABELS[key] ?? getFieldLabel(key, undefined),
    text: value === null || value === '' ? EMPTY_TEXT : formatScalar(key, value),
  };
}

export function isEmptyField({ text }: FieldDescription): boolean {
  return text === EMPTY_TEXT;
}
