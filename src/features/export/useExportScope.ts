import { formatPath, getPathNames, resolvePosition } from '@platemark/core/tree/paths';
import { getSubtreeAssets } from '@platemark/core/tree/subtree';
import { useMemo } from 'react';

import { useAssets } from '@/hooks/useAssets';
import { useInventoryTree } from '@/hooks/useInventoryTree';
import { useRecord } from '@/hooks/useRecords';
import { useIsFirstPullComplete } from '@/hooks/useSyncStatus';
import { exportStrings } from '@/i18n/export';

export interface ExportScope {
  inventoryId: string;
  /** Null for the whole inventory, which also replaces a folder that has been deleted. */
  folderId: string | null;
  name: string;
  /** Undefined while this phone does not have every asset. The server needs none of them. */
  assetCount: number | undefined;
}

export function useExportScope(inventoryId: string, selectedFolderId: string | null): ExportScope {
  const inventoryName = useRecord('inventories', inventoryId)?.name ?? '';
  const tree = useInventoryTree(inventoryId);
  const { assets, isLoading, error } = useAssets(inventoryId);
  const hasEveryAsset = useIsFirstPullComplete() && !isLoading && !error;

  return useMemo(() => {
    const position = resolvePosition(tree, { folderId: selectedFolderId, locationId: null });
    const { folderId } = position;
    return {
      inventoryId,
      folderId,
      name: formatPath(getPathNames(tree, position)) || exportStrings.wholeInventory(inventoryName),
      assetCount: hasEveryAsset ? getSubtreeAssets(tree, assets, folderId).length : undefined,
    };
  }, [inventoryId, inventoryName, selectedFolderId, tree, assets, hasEveryAsset]);
}
