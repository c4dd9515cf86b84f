import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AssetPhoto } from '@/components/photos/AssetPhoto';
import type { PhotoReference } from '@/store/localRecords';
import { createThemedStyles, radii } from '@/ui/theme';

interface FieldPhotoProps {
  photo: PhotoReference;
  /** Shows the whole photo at the full width, under this accessible name. */
  enlargedLabel?: string;
}

export function FieldPhoto({ photo, enlargedLabel }: FieldPhotoProps): ReactNode {
  const styles = useStyles();
  return enlargedLabel ? (
    <View accessible role="img" aria-label={enlargedLabel} style={styles.frame}>
      <AssetPhoto photo={photo} contentFit="contain" />
    </View>
  ) : (
    <View aria-hidden style={[styles.frame, styles.thumbnail]}>
      <AssetPhoto photo={photo} size="thumbnail" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceMuted,
  },
  thumbnail: { width: 88 },
}));
