import type { PhotoSlot } from '@platemark/core/api/records';
import { findPhoto, PHOTO_SLOT_LABELS } from '@platemark/core/assets/photos';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { createThemedStyles, radii, sizes, spacing } from '@/ui/theme';

import { AssetPhoto, type SlotPhoto } from './AssetPhoto';

interface SlotStripProps {
  slots: readonly PhotoSlot[];
  photos: readonly SlotPhoto[];
  selectedSlot: PhotoSlot | undefined;
  onSelect(slot: PhotoSlot): void;
}

/** A row of labelled thumbnails on the dark background of the camera or the photo viewer. */
export function SlotStrip({ slots, photos, selectedSlot, onSelect }: SlotStripProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.strip}>
      {slots.map((slot) => {
        const photo = findPhoto(photos, slot);
        const isSelected = slot === selectedSlot;
        return (
          <Pressable
            key={slot}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(slot)}
            style={({ pressed }) => [styles.slot, pressed && styles.pressed]}
          >
            <View style={[styles.thumbnail, isSelected && styles.selected]}>
              {photo ? (
                <AssetPhoto photo={photo} size="thumbnail" />
              ) : (
                <Icon icon={Plus} size={20} color={isSelected ? 'accent' : 'onOverlay'} />
              )}
            </View>
            <Text variant="tabLabel" color={isSelected ? 'accent' : 'onOverlay'}>
              {PHOTO_SLOT_LABELS[slot]}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  slot: { minWidth: 76, alignItems: 'center', gap: spacing.xs },
  thumbnail: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  selected: { borderWidth: 2, borderColor: colors.accent },
  pressed: { opacity: 0.7 },
}));
