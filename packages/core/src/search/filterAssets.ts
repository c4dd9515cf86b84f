/** An empty list leaves its property unfiltered. */
export interface AssetFilter<Condition extends string = string> {
  typeIds: readonly string[];
  conditions: readonly Condition[];
}

export const EMPTY_ASSET_FILTER: AssetFilter<never> = { typeIds: [], conditions: [] };

export function isFilterActive(filter: AssetFilter): boolean {
  return filter.typeIds.length > 0 || filter.conditions.length > 0;
}

export function filterAssets<Asset extends { typeId: string; condition: string }>(
  assets: readonly Asset[],
  { typeIds, conditions }: AssetFilter,
): readonly Asset[] {
  let matches = assets;
  if (typeIds.length > 0) {
    matches = matches.filter((asset) => typeIds.includes(asset.typeId));
  }
  if (conditions.length > 0) {
    matches = matches.filter((asset) => conditions.includes(asset.condition));
  }
  return matches;
}
