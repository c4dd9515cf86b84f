import type { AssetFilter, AssetListQuery } from '@platemark/core/api/assets';

import type { Column } from './columns';

type Parameters = Partial<Record<string, string>>;
type Direction = NonNullable<AssetListQuery['direction']>;

const DEFAULT_SORT_COLUMN_ID = 'createdAt';

/** Removes every filter. The scope and the search query stay. */
export const CLEARED_FILTERS = {
  typeId: null,
  condition: null,
  hasSerialNumber: null,
  createdFrom: null,
  createdBefore: null,
};

export interface Sorting {
  columnId: string;
  direction: Direction;
}

export function hasFilters(parameters: Parameters): boolean {
  return Object.keys(CLEARED_FILTERS).some((name) => parameters[name]);
}

/** The URL uses the parameter names of `GET /assets`. */
export function parseFilter(parameters: Parameters): AssetFilter {
  const { inventoryId, folderId, locationId, typeId, condition, createdFrom, createdBefore } =
    parameters;
  return {
    inventoryId,
    folderId,
    locationId,
    typeId,
    condition,
    createdFrom,
    createdBefore,
    query: parameters.query?.trim() || undefined,
    hasSerialNumber: parameters.hasSerialNumber === 'false' ? false : undefined,
  };
}

export function getInitialDirection(columnId: string): Direction {
  return columnId === 'createdAt' || columnId === 'updatedAt' ? 'desc' : 'asc';
}

export function parseSorting({ sort = DEFAULT_SORT_COLUMN_ID, direction }: Parameters): Sorting {
  const isValid = direction === 'asc' || direction === 'desc';
  return { columnId: sort, direction: isValid ? direction : getInitialDirection(sort) };
}

export function buildListQuery(
  filter: AssetFilter,
  { columnId, direction }: Sorting,
  columns: readonly Column[],
): AssetListQuery {
  return { ...filter, ...columns.find(({ id }) => id === columnId)?.order, direction };
}
