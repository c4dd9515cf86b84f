import { getPhotoPath, type PhotoSize } from '@platemark/core/api/photos';
import { ImageOff } from 'lucide-react';
import { useState, type ReactNode } from 'react';

import { assetDetailStrings } from '../../i18n/assets';
import styles from './Photos.module.css';

interface StoredPhotoProps {
  storageKey: string;
  size: PhotoSize;
  alt?: string;
}

/** Fills its parent. */
export function StoredPhoto({ storageKey, size, alt = '' }: StoredPhotoProps): ReactNode {
  const [failedKey, setFailedKey] = useState<string>();
  if (failedKey === storageKey) {
    const message = assetDetailStrings.photoUnavailable;
    return (
      <span role="img" aria-label={message} title={message} className={styles.fallback}>
        <ImageOff size={20} />
      </span>
    );
  }
  return (
    <img
      key={storageKey}
      src={getPhotoPath(storageKey, size)}
      alt={alt}
      loading={size === 'thumbnail' ? 'lazy' : 'eager'}
      className={styles.image}
      onError={() => setFailedKey(storageKey)}
    />
  );
}
