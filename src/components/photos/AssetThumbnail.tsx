import { getCoverPhoto } from '@platemark/core/assets/photos';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecord } from '@/hooks/useRecords';
import type { LocalAsset } from '@/store/localRecords';
import { IconTile } from '@/ui/IconTile';
import { radii, sizes } from '@/ui/theme';

import { ASSET_TYPE_ICONS } from '../assetTypeIcons';
import { AssetPhoto } from './AssetPhoto';

interface AssetThumbnailProps {
  asset: Pick<LocalAsset, 'typeId' | 'photos'>;
  size?: number;
}

/** The type's icon shows unless a photo covers it. */
export function AssetThumbnail({ asset, size = sizes.thumbnail }: AssetThumbnailProps): ReactNode {
  const assetType = useRecord('assetTypes', asset.typeId);
  const photo = getCoverPhoto(asset.photos);
  return (
    <View aria-hidden style={[styles.thumbnail, { width: size, height: size }]}>
      <IconTile icon={ASSET_TYPE_ICONS[assetType?.icon ?? 'general']} size={size} />
      {photo && <AssetPhoto photo={photo} size="thumbnail" />}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { overflow: 'hidden', borderRadius: radii.thumbnail },
});
