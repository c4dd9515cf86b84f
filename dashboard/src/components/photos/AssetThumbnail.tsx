import type { Asset } from '@platemark/core/api/records';
import { getCoverPhoto } from '@platemark/core/assets/photos';
import type { ReactNode } from 'react';

import { useWorkspace } from '../../data/workspace';
import { ASSET_TYPE_ICONS } from '../icons';
import styles from './Photos.module.css';
import { StoredPhoto } from './StoredPhoto';

export function AssetThumbnail({ asset }: { asset: Pick<Asset, 'photos' | 'typeId'> }): ReactNode {
  const Icon = ASSET_TYPE_ICONS[useWorkspace().findAssetType(asset.typeId)?.icon ?? 'general'];
  const photo = getCoverPhoto(asset.photos);
  return (
    <span className={styles.thumbnail}>
      {photo ? (
        <StoredPhoto storageKey={photo.storageKey} size="thumbnail" />
      ) : (
        <span className={styles.fallback}>
          <Icon size={20} />
        </span>
      )}
    </span>
  );
}
