import { getAssetLabelContent, type LabelContent } from '@platemark/core/labels/labelContent';
import { sortAssets } from '@platemark/core/search/sortAssets';
import { sortByKey } from '@platemark/core/search/sortByKey';
import { formatPath, getPathNames } from '@platemark/core/tree/paths';
import { getSubtreeAssets } from '@platemark/core/tree/subtree';
import { useMemo } from 'react';

import { useAssets } from '@/hooks/useAssets';
import { useInventoryTree } from '@/hooks/useInventoryTree';
import type { LoadState } from '@/hooks/useLoadState';
import { useMemoizedQuery } from '@/hooks/useWorkspaceStore';
import { listAllRecords } from '@/store/queries/records';

/** An inventory, narrowed by any of the other properties. */
export interface LabelScope {
  inventoryId: string;
  folderId?: string;
  locationId?: string;
  /** Separated by commas. */
  assetIds?: string;
}

/** Returns the labels of `scope` location by location, so that a sheet is used up in order. */
export function useAssetLabels(
  publicBaseUrl: string,
  { inventoryId, folderId, locationId, assetIds }: LabelScope,
): LoadState & { labels: LabelContent[] } {
  const { assets, ...loadState } = useAssets(inventoryId);
  const assetTypes = useMemoizedQuery((store) => listAllRecords(store, 'assetTypes'));
  const tree = useInventoryTree(inventoryId);
  const nodeId = locationId ?? folderId ?? null;

  const labels = useMemo(() => {
    const selectedIds = assetIds ? new Set(assetIds.split(',')) : null;
    const scopedAssets = getSubtreeAssets(tree, assets, nodeId).filter(
      ({ id }) => selectedIds?.has(id) ?? true,
    );
    const sortedAssets = sortByKey(sortAssets(scopedAssets, 'name'), (asset) =>
      formatPath(getPathNames(tree, asset)),
    );
    const typesById = new Map(assetTypes.map((assetType) => [assetType.id, assetType]));
    return sortedAssets.map((asset) =>
      getAssetLabelContent(publicBaseUrl, asset, typesById.get(asset.typeId)),
    );
  }, [assetIds, assets, assetTypes, nodeId, publicBaseUrl, tree]);
  return { ...loadState, labels };
}
