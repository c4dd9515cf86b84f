import type { HistoryEntry } from '../api/history';
import type { AssetType, Condition } from '../api/records';
import { CONDITION_LABELS } from '../assets/conditions';
import { PHOTO_SLOT_LABELS, PHOTO_SLOTS } from '../assets/photos';
import { getFieldLabel, STANDARD_FIELD_LABELS } from '../fields/assetFields';
import { formatFieldValue, type FormatOptions } from '../fields/formattedValues';

export type HistoryDiff = HistoryEntry['diff'];
type HistoryValue = NonNullable<HistoryDiff[string]['new']>;

export interface HistoryContext extends FormatOptions {
  assetType: Pick<AssetType, 'fieldDefs'> | undefined;
  /** Returns the name of a folder, location or asset type, which may be deleted. */
  getRecordName(id: string): string | undefined;
}

export interface ChangeDescription {
  label: string;
  /** Null if the field had no value. */
  oldText: string | null;
  newText: string;
}

interface ChangeFormat {
  key: string;
  label: string;
  formatValue(value: HistoryValue): string;
}

const CUSTOM_FIELD_PREFIX = 'customFields.';
const EMPTY_TEXT = 'Empty';
const ROOT_TEXT = 'Top level';
const UNKNOWN_NAME = 'Unknown';

function createCustomFormat(diffKey: string, context: HistoryContext): ChangeFormat {
  const key = diffKey.slice(CUSTOM_FIELD_PREFIX.length);
  const field = context.assetType?.fieldDefs.find((definition) => definition.key === key);
  return {
    key: diffKey,
    label: field?.label ?? getFieldLabel(key, undefined),
    formatValue: (value) =>
      formatFieldValue(value as string | number, field ?? { key, kind: 'text' }, context),
  };
}

function listFormats(diff: HistoryDiff, context: HistoryContext): ChangeFormat[] {
  return [
    {
      key: 'condition',
      label: 'Condition',
      formatValue: (condition) => CONDITION_LABELS[condition as Condition],
    },
    {
      key: 'typeId',
      label: 'Type',
      formatValue: (id) => context.getRecordName(String(id)) ?? UNKNOWN_NAME,
    },
    ...Object.entries(STANDARD_FIELD_LABELS).map(([key, label]) => ({
      key,
      label,
      formatValue: String,
    })),
    ...Object.keys(diff)
      .filter((key) => key.startsWith(CUSTOM_FIELD_PREFIX))
      .map((key) => createCustomFormat(key, context)),
    { key: 'isPublic', label: 'Public record', formatValue: (isOn) => (isOn ? 'On' : 'Off') },
  ];
}

function describeFieldChanges(diff: HistoryDiff, context: HistoryContext): ChangeDescription[] {
  return listFormats(diff, context).flatMap(({ key, label, formatValue }) => {
    const change = diff[key];
    if (!change) {
      return [];
    }
    const formatSide = (value: HistoryValue | null): string | null =>
      value === null || value === '' ? null : formatValue(value);
    return {
      label,
      oldText: formatSide(change.old),
      newText: formatSide(change.new) ?? EMPTY_TEXT,
    };
  });
}

/** Describes `folderId` and `locationId` as one change, by the most specific name on each side. */
function describeMove(
  { folderId, locationId }: HistoryDiff,
  { getRecordName }: HistoryContext,
): ChangeDescription[] {
  if (!folderId && !locationId) {
    return [];
  }
  function formatSide(side: 'old' | 'new'): string | null {
    const nodeId = locationId?.[side] ?? folderId?.[side];
    if (nodeId) {
      return getRecordName(String(nodeId)) ?? UNKNOWN_NAME;
    }
    return folderId ? ROOT_TEXT : null;
  }
  const label = locationId ? 'Location' : 'Folder';
  return [{ label, oldText: formatSide('old'), newText: formatSide('new') ?? EMPTY_TEXT }];
}

function describePhotoChanges(diff: HistoryDiff): ChangeDescription[] {
  return PHOTO_SLOTS.flatMap((slot) => {
    const change = diff[`photos.${slot}`];
    if (!change) {
      return [];
    }
    const addedText = change.old ? 'Replaced' : 'Added';
    const label = `${PHOTO_SLOT_LABELS[slot]} photo`;
    return { label, oldText: null, newText: change.new ? addedText : 'Removed' };
  });
}

/** Describes the changes of `diff` that users can see. Ids, tokens and storage keys never show. */
export function describeChanges(diff: HistoryDiff, context: HistoryContext): ChangeDescription[] {
  return [
    ...describeMove(diff, context),
    ...describeFieldChanges(diff, context),
    ...describePhotoChanges(diff),
    ...(diff.qrToken ? [{ label: 'QR label', oldText: null, newText: 'Replaced' }] : []),
  ];
}

/** `Condition: Fair → Good` */
export function formatChange({ label, oldText, newText }: ChangeDescription): string {
  return oldText === null ? `${label}: ${newText}` : `${label}: ${oldText} → ${newText}`;
}
