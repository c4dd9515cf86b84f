import type { AssetType } from '@platemark/core/api/records';
import { buildNaturalSortKey, sortByKey } from '@platemark/core/search/sortByKey';
import { useMemo } from 'react';

import { useRecords } from './useRecords';

/** Returns the types that are not deleted, by name. */
export function useAssetTypes(): AssetType[] {
  const assetTypes = useRecords('assetTypes');
  return useMemo(
    () => sortByKey(assetTypes, ({ name }) => buildNaturalSortKey(name)),
    [assetTypes],
  );
}
