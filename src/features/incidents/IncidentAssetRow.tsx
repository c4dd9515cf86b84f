import { getAssetDisplayName } from '@platemark/core/assets/displayName';
import { formatPath } from '@platemark/core/tree/paths';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AssetThumbnail } from '@/components/photos/AssetThumbnail';
import { useFullPathNames } from '@/hooks/useInventoryTree';
import { useRecord } from '@/hooks/useRecords';
import { incidentStrings } from '@/i18n/incidents';
import type { LocalAsset } from '@/store/localRecords';
import { ListItem } from '@/ui/ListItem';

const THUMBNAIL_SIZE = 44;

interface IncidentAssetRowProps {
  asset: LocalAsset;
  isLink?: boolean;
}

/** Names the asset of an incident and says where it is. */
export function IncidentAssetRow({ asset, isLink = true }: IncidentAssetRowProps): ReactNode {
  const name = getAssetDisplayName(asset, useRecord('assetTypes', asset.typeId));
  const [inventoryName = '', ...pathNames] = useFullPathNames(asset.inventoryId, asset);
  const path = formatPath([inventoryName, ...pathNames.slice(-1)]);
  return (
    <ListItem
      leading={<AssetThumbnail asset={asset} size={THUMBNAIL_SIZE} />}
      title={name}
      subtitle={asset.deletedAt ? incidentStrings.deletedAsset : path}
      hasChevron={isLink}
      onPress={isLink ? () => router.navigate(`/asset/${asset.id}`) : undefined}
    />
  );
}
