import type { PhotoSize } from '@platemark/core/api/photos';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePhotoSource } from '@/hooks/usePhotoSource';
import type { LocalPhoto, PhotoReference } from '@/store/localRecords';

/** A stored photo, or a shot that is still being stored. */
export interface SlotPhoto extends PhotoReference, Pick<LocalPhoto, 'slot'> {
  previewUri?: string;
}

interface AssetPhotoProps extends Pick<ImageProps, 'contentFit' | 'onError'> {
  photo: Omit<SlotPhoto, 'slot'>;
  size?: PhotoSize;
  /** Decodes every pixel, so that the photo stays sharp when it is magnified. */
  isZoomable?: boolean;
}

/** Fills its parent, which supplies the background and the accessible name. */
export function AssetPhoto({
  photo,
  size = 'full',
  contentFit = 'cover',
  isZoomable = false,
  onError,
}: AssetPhotoProps): ReactNode {
  const { source, placeholder } = usePhotoSource(photo, size);
  return (
    <Image
      source={photo.previewUri ?? source}
      placeholder={placeholder}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      allowDownscaling={!isZoomable}
      recyclingKey={size === 'thumbnail' ? source?.uri : undefined}
      accessibilityLabel=""
      onError={onError}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
