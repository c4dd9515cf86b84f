import type { PhotoSlot } from '@platemark/core/api/records';
import { findPhoto, PHOTO_SLOT_LABELS, PHOTO_SLOTS } from '@platemark/core/assets/photos';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { photoStrings } from '@/i18n/photos';
import { Icon } from '@/ui/Icon';
import { InlineAlert } from '@/ui/InlineAlert';
import { layoutStyles } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { CameraDeniedAlert } from '../camera/CameraDeniedAlert';
import { PhotoCamera, type CameraSaveAction } from '../camera/PhotoCamera';
import { OverlayPill } from './MediaFrame';
import { MosaicLayout, PhotoTile } from './PhotoMosaic';
import { LibraryButton, ReplacePhotoSheet } from './PhotoSheets';
import type { PhotoEditor } from './usePhotoEditor';

interface PhotoSlotsProps {
  editor: PhotoEditor;
  /** Leaves more of the screen to the fields below. */
  isCompact?: boolean;
  cameraSaveAction?: CameraSaveAction;
}

function getHint(photoCount: number): string {
  if (photoCount === 0) return photoStrings.emptyHint;
  return photoCount < PHOTO_SLOTS.length ? photoStrings.replaceHint : photoStrings.fullHint;
}

/** The three editable slots. A filled slot can only be replaced or emptied. */
export function PhotoSlots({
  editor,
  isCompact = false,
  cameraSaveAction,
}: PhotoSlotsProps): ReactNode {
  const [sheetSlot, setSheetSlot] = useState<PhotoSlot | null>(null);
  const sheetPhoto = sheetSlot && findPhoto(editor.photos, sheetSlot);
  const tiles = PHOTO_SLOTS.map((slot) => (
    <SlotTile key={slot} slot={slot} editor={editor} onReplace={() => setSheetSlot(slot)} />
  ));

  return (
    <>
      <MosaicLayout tiles={tiles} aspectRatio={isCompact ? 1.75 : 1.15} firstTileFlex={1.45} />
      <View style={styles.hintRow}>
        <Text variant="secondary" color="textSecondary" style={layoutStyles.fill}>
          {getHint(editor.photos.length)}
        </Text>
        <LibraryButton editor={editor} />
      </View>
      <InlineAlert tone="danger" message={editor.cameraSlot ? undefined : editor.errorMessage} />
      {editor.isCameraDenied && <CameraDeniedAlert />}
      {sheetPhoto && (
        <ReplacePhotoSheet photo={sheetPhoto} editor={editor} onClose={() => setSheetSlot(null)} />
      )}
      {editor.cameraSlot && (
        <PhotoCamera
          editor={editor}
          initialSlot={editor.cameraSlot}
          saveAction={cameraSaveAction}
          onClose={editor.closeCamera}
        />
      )}
    </>
  );
}

interface SlotTileProps {
  slot: PhotoSlot;
  editor: PhotoEditor;
  onReplace(): void;
}

function SlotTile({ slot, editor, onReplace }: SlotTileProps): ReactNode {
  const photo = findPhoto(editor.photos, slot);
  if (photo) {
    return (
      <PhotoTile photo={photo} label={photoStrings.replacePhoto(slot)} onPress={onReplace}>
        <View style={styles.slotLabel}>
          <OverlayPill icon={Check} label={PHOTO_SLOT_LABELS[slot]} />
        </View>
      </PhotoTile>
    );
  }
  return (
    <PhotoTile
      photo={undefined}
      label={photoStrings.addPhoto(slot)}
      onPress={() => editor.openCamera(slot)}
    >
      <Icon icon={editor.isCameraDenied ? Images : Camera} color="textSecondary" />
      <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {PHOTO_SLOT_LABELS[slot]}
      </Text>
    </PhotoTile>
  );
}

const styles = StyleSheet.create({
  hintRow: { minHeight: 28, flexDirection: 'row', alignItems: 'center' },
  slotLabel: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
});
