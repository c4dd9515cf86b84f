import { formatPath, resolvePosition } from '@platemark/core/tree/paths';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MoveAssetsSheet } from '@/components/asset-actions/MoveAssetsSheet';
import { useAssetActionSheet } from '@/components/asset-actions/useAssetActionSheet';
import { NODE_ICONS } from '@/components/tree/nodeIcons';
import { getPositionHref } from '@/components/tree/nodeRoutes';
import { useFullPathNames, useInventoryTree } from '@/hooks/useInventoryTree';
import { usePermissions } from '@/hooks/useWorkspace';
import { assetDetailStrings } from '@/i18n/assetDetail';
import { assetStrings } from '@/i18n/assets';
import type { LocalAsset } from '@/store/localRecords';
import { Button } from '@/ui/Button';
import { ListItem } from '@/ui/ListItem';
import { RowGroup } from '@/ui/RowGroup';

export function LocationSection({ asset }: { asset: LocalAsset }): ReactNode {
  const { canEdit } = usePermissions();
  const position = resolvePosition(useInventoryTree(asset.inventoryId), asset);
  const pathNames = useFullPathNames(asset.inventoryId, position);
  const { sheet, openSheet } = useAssetActionSheet(asset.inventoryId, [asset]);
  const isInFolder = position.folderId !== null && position.locationId === null;

  return (
    <>
      <RowGroup>
        <ListItem
          icon={NODE_ICONS[isInFolder ? 'folder' : 'location']}
          title={pathNames.at(-1)}
          subtitle={formatPath(pathNames.slice(0, -1)) || assetDetailStrings.noLocation}
          maxLineCount={3}
          onPress={() => router.push(getPositionHref(asset.inventoryId, position))}
          action={
            canEdit && (
              <Button
                variant="outlined"
                isCompact
                label={assetStrings.move}
                onPress={() => openSheet(MoveAssetsSheet)}
              />
            )
          }
        />
      </RowGroup>
      {sheet}
    </>
  );
}
