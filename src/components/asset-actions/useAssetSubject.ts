import { getAssetDisplayName } from '@platemark/core/assets/displayName';

import { useRecord } from '@/hooks/useRecords';
import { assetStrings } from '@/i18n/assets';
import type { LocalAsset } from '@/store/localRecords';

/** Names `assets` in a sentence: `“Feed pump”` or `3 assets`. */
export function useAssetSubject(assets: readonly LocalAsset[]): string {
  const onlyAsset = assets.length === 1 ? assets[0] : undefined;
  const assetType = useRecord('assetTypes', onlyAsset?.typeId);
  return onlyAsset
    ? assetStrings.quotedName(getAssetDisplayName(onlyAsset, assetType))
    : assetStrings.count(assets.length);
}
