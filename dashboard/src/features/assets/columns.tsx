import type { AssetListQuery } from '@platemark/core/api/assets';
import type { Asset, AssetType, FieldDefinition, Schemas } from '@platemark/core/api/records';
import { getCustomValue, STANDARD_FIELD_LABELS } from '@platemark/core/fields/assetFields';
import { formatFieldValue } from '@platemark/core/fields/formattedValues';
import { formatDate } from '@platemark/core/format/dates';
import { getPathNames } from '@platemark/core/tree/paths';
import { useMemo, type ReactNode } from 'react';
import { z } from 'zod';

import { ConditionBadge } from '../../components/ConditionBadge';
import { usePreference } from '../../data/usePreference';
import { useWorkspace, type WorkspaceData } from '../../data/workspace';
import { assetListStrings } from '../../i18n/assetList';
import { TagBadge } from '../../ui/Badges';
import { HighlightedText } from './HighlightedText';

const LABELS = { ...STANDARD_FIELD_LABELS, ...assetListStrings.columnLabels };
const DEFAULT_COLUMN_IDS = ['tag', 'serialNumber', 'condition', 'brand', 'location'];

export interface Column {
  id: string;
  label: string;
  /** In pixels. Spare width is shared out in proportion. */
  minWidth: number;
  order: Pick<AssetListQuery, 'sort' | 'fieldKey'>;
  renderCell(asset: Asset, workspaceData: WorkspaceData): ReactNode;
}

export interface ColumnChoice {
  allColumns: Column[];
  /** The chosen columns, which follow `NAME_COLUMN`. */
  chosenColumns: Column[];
  setIsChosen(columnId: string, isChosen: boolean): void;
}

function createColumn(
  id: Schemas['AssetSort'] & keyof typeof LABELS,
  minWidth: number,
  renderCell: Column['renderCell'],
): Column {
  return { id, label: LABELS[id], minWidth, order: { sort: id }, renderCell };
}

export const NAME_COLUMN = createColumn('name', 256, (asset, { getAssetName }) => (
  <HighlightedText text={getAssetName(asset)} />
));

const STANDARD_COLUMNS = [
  createColumn('tag', 130, ({ tag }) => <TagBadge tag={tag} />),
  createColumn('serialNumber', 160, ({ serialNumber }) => <HighlightedText text={serialNumber} />),
  createColumn('condition', 134, ({ condition }) => <ConditionBadge condition={condition} />),
  createColumn('brand', 150, ({ brand }) => <HighlightedText text={brand} />),
  createColumn('model', 160, ({ model }) => <HighlightedText text={model} />),
  createColumn('type', 170, ({ typeId }, { findAssetType }) => findAssetType(typeId)?.name),
  createColumn('location', 180, (asset, { getTree }) =>
    getPathNames(getTree(asset.inventoryId), asset).at(-1),
  ),
  createColumn(
    'inventory',
    170,
    ({ inventoryId }, { findInventory }) => findInventory(inventoryId)?.name,
  ),
  createColumn('barcode', 160, ({ barcode }) => <HighlightedText text={barcode} />),
  createColumn('createdAt', 130, ({ createdAt }) => formatDate(createdAt)),
  createColumn('updatedAt', 130, ({ updatedAt }) => formatDate(updatedAt)),
];

function createCustomColumn(field: FieldDefinition): Column {
  return {
    id: `field.${field.key}`,
    label: field.label,
    minWidth: 150,
    order: { sort: 'customField', fieldKey: field.key },
    renderCell(asset, { getFormatContext }) {
      const value = getCustomValue(asset, field.key);
      return value !== undefined && formatFieldValue(value, field, getFormatContext(asset.typeId));
    },
  };
}

/** Types that share a field key share its column. */
function listCustomColumns(assetTypes: readonly AssetType[]): Column[] {
  const fields = assetTypes.flatMap(({ fieldDefs }) => fieldDefs);
  return [...new Map(fields.map((field) => [field.key, field])).values()]
    .sort((first, second) => first.label.localeCompare(second.label))
    .map(createCustomColumn);
}

export function useColumnChoice(): ColumnChoice {
  const { assetTypes } = useWorkspace();
  const [chosenIds, setChosenIds] = usePreference(
    'columns',
    z.array(z.string()),
    DEFAULT_COLUMN_IDS,
  );
  const optionalColumns = useMemo(
    () => [...STANDARD_COLUMNS, ...listCustomColumns(assetTypes)],
    [assetTypes],
  );
  return {
    allColumns: [NAME_COLUMN, ...optionalColumns],
    chosenColumns: useMemo(
      () => optionalColumns.filter(({ id }) => chosenIds.includes(id)),
      [optionalColumns, chosenIds],
    ),
    setIsChosen: (columnId, isChosen) =>
      setChosenIds(isChosen ? [...chosenIds, columnId] : chosenIds.filter((id) => id !== columnId)),
  };
}
