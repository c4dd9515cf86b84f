import { getNodeId } from '@platemark/core/tree/paths';
import type { TreePosition } from '@platemark/core/tree/types';
import type { ReactNode } from 'react';

import { useInventoryTree } from '@/hooks/useInventoryTree';
import { useUpdateAssets } from '@/hooks/useUpdateAssets';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { assetStrings } from '@/i18n/assets';
import type { LocalAsset } from '@/store/localRecords';
import { getPositionName, type LocalTree } from '@/store/queries/tree';

import { LocationPicker } from '../location-picker/LocationPicker';
import type { AssetActionSheetProps } from './useAssetActionSheet';
import { useAssetSubject } from './useAssetSubject';

function findCommonPosition(tree: LocalTree, assets: readonly LocalAsset[]): TreePosition | null {
  const nodeIds = new Set(assets.map((asset) => getNodeId(tree, asset)));
  return (nodeIds.size === 1 && assets[0]) || null;
}

export function MoveAssetsSheet({
  inventoryId,
  assets,
  onDone,
  onClose,
}: AssetActionSheetProps): ReactNode {
  const store = useWorkspaceStore();
  const tree = useInventoryTree(inventoryId);
  const subject = useAssetSubject(assets);
  const updateAssets = useUpdateAssets();

  async function moveAssets(position: TreePosition): Promise<void> {
    const nodeId = getNodeId(tree, position);
    const movingAssets = assets.filter((asset) => getNodeId(tree, asset) !== nodeId);
    if (movingAssets.length > 0) {
      const destinationName = getPositionName(store, inventoryId, position);
      await updateAssets(movingAssets, position, assetStrings.moved(destinationName));
    }
    onDone?.();
  }

  return (
    <LocationPicker
      isOpen
      title={assetStrings.moveTitle(subject)}
      inventoryId={inventoryId}
      value={findCommonPosition(tree, assets)}
      onSelect={moveAssets}
      onClose={onClose}
    />
  );
}
