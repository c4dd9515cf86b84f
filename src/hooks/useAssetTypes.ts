import type { AssetType } from '@platemark/core/api/records';
import { sortByName } from '@platemark/core/search/sortByKey';
import { useMemo } from 'react';

import { useRecords } from './useRecords';

/** Returns the types that are not deleted, by name. */
export function useAssetTypes(): AssetType[] {
  const assetTypes = useRecords('assetTypes');
  return useMemo(() => sortByName(assetTypes), [assetTypes]);
}
