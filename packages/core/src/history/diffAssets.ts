import type { Asset, PhotoSlot } from '../api/records';
import type { HistoryDiff } from './describeChanges';

/** A photo has only a `localPath` until it is uploaded. */
type ComparableAsset = Omit<Asset, 'photos'> & {
  photos: { slot: PhotoSlot; storageKey?: string; localPath?: string }[];
};

const TRACKED_PROPERTIES = [
  'folderId',
  'locationId',
  'typeId',
  'name',
  'description',
  'brand',
  'model',
  'serialNumber',
  'barcode',
  'condition',
  'tag',
  'isPublic',
] as const;

function flattenAsset(asset: ComparableAsset): Record<string, HistoryDiff[string]['new']> {
  return Object.fromEntries([
    ...TRACKED_PROPERTIES.map((name) => [name, asset[name]]),
    ...Object.entries(asset.customFields).map(([key, value]) => [`customFields.${key}`, value]),
    ...asset.photos.map((photo) => [`photos.${photo.slot}`, photo.storageKey ?? photo.localPath]),
  ]);
}

/** Returns the diff of a change that the server has not recorded yet. */
export function diffAssets(
  oldAsset: ComparableAsset | null,
  newAsset: ComparableAsset,
): HistoryDiff {
  const oldValues = oldAsset ? flattenAsset(oldAsset) : {};
  const newValues = flattenAsset(newAsset);
  const diff: HistoryDiff = {};
  for (const key of Object.keys({ ...oldValues, ...newValues })) {
    const change = { old: oldValues[key] ?? null, new: newValues[key] ?? null };
    if (change.old !== change.new) {
      diff[key] = change;
    }
  }
  return diff;
}
