import type { PhotoSlot } from '@platemark/core/api/records';
import { sortPhotos } from '@platemark/core/assets/photos';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { photoStrings } from '@/i18n/photos';
import { Icon } from '@/ui/Icon';
import { createThemedStyles, radii, spacing } from '@/ui/theme';

import { AssetPhoto, type SlotPhoto } from './AssetPhoto';

interface PhotoMosaicProps {
  photos: readonly SlotPhoto[];
  onPressPhoto(slot: PhotoSlot): void;
}

/** The photos of an asset, read-only. It renders nothing without photos. */
export function PhotoMosaic({ photos, onPressPhoto }: PhotoMosaicProps): ReactNode {
  if (photos.length === 0) return null;
  const tiles = sortPhotos(photos).map((photo) => (
    <PhotoTile
      key={photo.slot}
      photo={photo}
      label={photoStrings.viewPhoto(photo.slot)}
      onPress={() => onPressPhoto(photo.slot)}
    />
  ));
  // A lone second photo in a narrow column would be cropped to a strip.
  const firstTileFlex = tiles.length === 2 ? 1 : 2;
  return <MosaicLayout tiles={tiles} aspectRatio={2.1} firstTileFlex={firstTileFlex} />;
}

interface MosaicLayoutProps {
  tiles: ReactNode[];
  aspectRatio: number;
  /** The width of the first tile, as a multiple of the column that holds the others. */
  firstTileFlex: number;
}

export function MosaicLayout({ tiles, aspectRatio, firstTileFlex }: MosaicLayoutProps): ReactNode {
  const styles = useStyles();
  const [firstTile, ...otherTiles] = tiles;
  return (
    <View style={[styles.mosaic, { aspectRatio }]}>
      <View style={{ flex: firstTileFlex }}>{firstTile}</View>
      {otherTiles.length > 0 && <View style={styles.column}>{otherTiles}</View>}
    </View>
  );
}

interface PhotoTileProps {
  /** Undefined draws an empty slot. */
  photo: Omit<SlotPhoto, 'slot'> | undefined;
  label: string;
  onPress(): void;
  children?: ReactNode;
}

export function PhotoTile({ photo, label, onPress, children }: PhotoTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, !photo && styles.emptyTile, pressed && styles.pressed]}
    >
      {photo && <Icon icon={ImageIcon} color="textSecondary" />}
      {photo && <AssetPhoto photo={photo} />}
      {children}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mosaic: { width: '100%', flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceSelected,
  },
  emptyTile: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  pressed: { opacity: 0.7 },
}));
