import { buildNaturalSortKey, sortByKey, type SortDirection } from './sortByKey';

export const ASSET_SORT_ORDERS = [
  'newest',
  'oldest',
  'updated',
  'name',
  'tag',
  'condition',
] as const;

export type AssetSortOrder = (typeof ASSET_SORT_ORDERS)[number];

export interface SortableAsset {
  name: string;
  tag: string;
  condition: string;
  createdAt: string;
  updatedAt: string;
}

interface SortDefinition {
  getKey: (asset: SortableAsset) => string;
  direction: SortDirection;
}

const CONDITIONS_WORST_FIRST = ['out_of_service', 'poor', 'fair', 'good', 'new'];

/** Sorts a nameless asset after every name. */
const MAX_SORT_KEY = '\uffff';

const SORT_DEFINITIONS: Record<AssetSortOrder, SortDefinition> = {
  newest: { getKey: (asset) => asset.createdAt, direction: 'descending' },
  oldest: { getKey: (asset) => asset.createdAt, direction: 'ascending' },
  updated: { getKey: (asset) => asset.updatedAt, direction: 'descending' },
  name: {
    getKey: (asset) => buildNaturalSortKey(asset.name) || MAX_SORT_KEY,
    direction: 'ascending',
  },
  tag: { getKey: (asset) => buildNaturalSortKey(asset.tag), direction: 'ascending' },
  condition: {
    getKey: (asset) => String(CONDITIONS_WORST_FIRST.indexOf(asset.condition)),
    direction: 'ascending',
  },
};

export function sortAssets<Asset extends SortableAsset>(
  assets: readonly Asset[],
  order: AssetSortOrder,
): Asset[] {
  const { getKey, direction } = SORT_DEFINITIONS[order];
  return sortByKey<Asset>(assets, getKey, direction);
}
