import { findPhoto, PHOTO_SLOT_LABELS, PHOTO_SLOTS } from '@platemark/core/assets/photos';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { photoStrings } from '@/i18n/photos';
import { Button } from '@/ui/Button';
import { MenuSheet } from '@/ui/MenuSheet';
import { createThemedStyles, radii, spacing } from '@/ui/theme';

import { AssetPhoto, type SlotPhoto } from './AssetPhoto';
import type { PhotoEditor } from './usePhotoEditor';

/** Asks which empty slot a library photo is for. It renders nothing when all slots are filled. */
export function LibraryButton({ editor }: { editor: PhotoEditor }): ReactNode {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const emptySlots = PHOTO_SLOTS.filter((slot) => !findPhoto(editor.photos, slot));
  if (emptySlots.length === 0 || editor.isCameraDenied) return null;

  return (
    <>
      <Button
        label={photoStrings.library}
        icon={Images}
        variant="text"
        isCompact
        onPress={() => setIsSheetOpen(true)}
        style={styles.libraryButton}
      />
      <MenuSheet
        isOpen={isSheetOpen}
        title={photoStrings.chooseFromLibrary}
        items={emptySlots.map((slot) => ({
          label: photoStrings.describePhoto(PHOTO_SLOT_LABELS[slot]),
          onPress: () => editor.openLibrary(slot),
        }))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

interface ReplacePhotoSheetProps {
  photo: SlotPhoto;
  editor: PhotoEditor;
  onClose(): void;
}

export function ReplacePhotoSheet({ photo, editor, onClose }: ReplacePhotoSheetProps): ReactNode {
  const styles = useStyles();
  const { slot } = photo;
  return (
    <MenuSheet
      isOpen
      title={photoStrings.describePhoto(PHOTO_SLOT_LABELS[slot])}
      items={[
        !editor.isCameraDenied && {
          label: photoStrings.retake,
          icon: Camera,
          onPress: () => editor.openCamera(slot),
        },
        {
          label: photoStrings.chooseFromLibrary,
          icon: Images,
          onPress: () => editor.openLibrary(slot),
        },
        {
          label: photoStrings.remove,
          icon: Trash,
          isDanger: true,
          onPress: () => editor.removePhoto(slot),
        },
      ]}
      onClose={onClose}
    >
      <View style={styles.preview}>
        <AssetPhoto photo={photo} contentFit="contain" />
      </View>
    </MenuSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  libraryButton: { marginRight: -spacing.md, marginVertical: -6 },
  preview: {
    aspectRatio: 1.6,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.mediaBackground,
  },
}));
