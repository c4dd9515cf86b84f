import type { Asset, AssetType } from '../api/records';

/** Returns the asset's name, or its type and tag when it has none. */
export function getAssetDisplayName(
  asset: Pick<Asset, 'name' | 'tag'>,
  assetType: Pick<AssetType, 'name'> | undefined,
): string {
  return asset.name.trim() || `${assetType?.name ?? 'Asset'} ${asset.tag}`;
}
