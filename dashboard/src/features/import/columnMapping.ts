import type { ColumnMapping, ImportColumn } from '@platemark/core/api/imports';
import type { AssetType, Schemas } from '@platemark/core/api/records';

import { importStrings } from '../../i18n/import';
import type { Option } from '../../ui/FormFields';

const strings = importStrings.mapping;

export type CustomField = Schemas['ImportCustomField'];

type Target = Pick<ColumnMapping, 'target' | 'field'>;
type StandardTarget = keyof typeof strings.targets;

export type TargetOption = Option & Target;

/** The fields of all `assetTypes`, by label. A select field imports as text. */
export function listKnownFields(assetTypes: AssetType[]): CustomField[] {
  return assetTypes
    .flatMap(({ fieldDefs }) => fieldDefs)
    .map(({ key, label, kind }) => ({ key, label, kind: kind === 'select' ? 'text' : kind }))
    .toSorted((first, second) => first.label.localeCompare(second.label));
}

export function formatTarget({ target, field }: Target): string {
  if (target !== 'customField') return strings.targets[target];
  const fieldLabel = field?.label ?? '';
  return field?.key ? strings.knownField(fieldLabel) : strings.newField(fieldLabel);
}

/** The standard targets, a new field and `knownFields`. An option's label is also its value. */
export function listTargetOptions(
  entry: ColumnMapping,
  { name, suggestedField }: ImportColumn,
  knownFields: CustomField[],
): TargetOption[] {
  const columnFields = entry.field ? [suggestedField, entry.field] : [suggestedField];
  const newField = columnFields.findLast(({ key }) => !key) ?? { label: name, kind: 'text' };
  const fields = [newField, ...knownFields, ...columnFields.filter(({ key }) => key)];
  const targets: Target[] = [
    ...(Object.keys(strings.targets) as StandardTarget[]).map((target) => ({ target })),
    ...fields.map((field): Target => ({ target: 'customField', field })),
  ];
  const targetsByLabel = new Map(targets.map((target) => [formatTarget(target), target]));
  return [...targetsByLabel].map(([label, target]) => ({ ...target, label, value: label }));
}

/** The `folderLevel` of each folder column, outermost first. The values can have gaps. */
export function listFolderLevels(mapping: ColumnMapping[]): number[] {
  return mapping
    .filter(({ target }) => target === 'folder')
    .map(({ folderLevel }) => folderLevel ?? 0)
    .toSorted((first, second) => first - second);
}

/** A folder column that takes the level of another gives that column its own. */
export function updateMapping(
  mapping: ColumnMapping[],
  columnIndex: number,
  changes: Partial<ColumnMapping>,
): ColumnMapping[] {
  const previousLevel = mapping.find((entry) => entry.columnIndex === columnIndex)?.folderLevel;
  return mapping.map((entry) => {
    if (entry.columnIndex === columnIndex) return { ...entry, ...changes };
    const hasSameLevel =
      entry.target === 'folder' && (entry.folderLevel ?? 0) === changes.folderLevel;
    return hasSameLevel ? { ...entry, folderLevel: previousLevel } : entry;
  });
}

/** Clears the options of the previous target. A new folder column becomes the innermost. */
export function buildTargetChanges(
  { target, field }: Target,
  mapping: ColumnMapping[],
): Partial<ColumnMapping> {
  return {
    target,
    field,
    folderLevel: target === 'folder' ? Math.max(0, ...listFolderLevels(mapping)) + 1 : null,
    pathSeparator: null,
    dateOrder: null,
    decimalSeparator: null,
    conditionValues: {},
  };
}
