import type { PhotoSlot } from '@platemark/core/api/records';
import {
  findEmptySlot,
  findPhoto,
  PHOTO_SLOT_LABELS,
  PHOTO_SLOTS,
} from '@platemark/core/assets/photos';
import type { CameraView } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDependencies } from '@/hooks/useDependencies';
import { cameraStrings } from '@/i18n/camera';
import { commonStrings } from '@/i18n/common';
import { photoStrings } from '@/i18n/photos';
import { Button, type ButtonProps } from '@/ui/Button';
import { InlineAlert } from '@/ui/InlineAlert';
import { layoutStyles } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { FullScreenModal } from '../FullScreenModal';
import { OverlayPill } from '../photos/MediaFrame';
import { SlotStrip } from '../photos/SlotStrip';
import type { PhotoEditor } from '../photos/usePhotoEditor';
import type { PickerSource } from '../photos/usePhotoPicker';
import type { PendingUri } from '../photos/usePhotoQueue';
import { CameraFrame } from './CameraFrame';
import { CornerGuides } from './CornerGuides';
import { NameplateCheck } from './NameplateCheck';
import { ShutterRow } from './ShutterRow';

/** A taller preview hides the sensor's sides, so a plate that fills the guides gets fewer pixels. */
const SENSOR_ASPECT_RATIO = 3 / 4;

/** Saves the asset without leaving the camera. */
export interface CameraSaveAction {
  button: ButtonProps;
  /** Says what the button will save. */
  summary: string;
  errorMessage: string | undefined;
}

interface PhotoCameraProps {
  editor: PhotoEditor;
  initialSlot: PhotoSlot;
  saveAction?: CameraSaveAction;
  onClose(): void;
}

/** The full-screen camera. After each shot it advances to the first empty slot. */
export function PhotoCamera({
  editor,
  initialSlot,
  saveAction,
  onClose,
}: PhotoCameraProps): ReactNode {
  const { haptics } = useDependencies();
  const insets = useSafeAreaInsets();
  const maxPreviewHeight = useWindowDimensions().width / SENSOR_ASPECT_RATIO;
  const cameraRef = useRef<CameraView>(null);
  const [isCameraIdle, setIsCameraIdle] = useState(false);
  const [selectedSlot, setSelectedSlot] = useState<PhotoSlot | null>(initialSlot);
  const [lastShotSlot, setLastShotSlot] = useState<PhotoSlot | null>(null);
  const slot = selectedSlot ?? findEmptySlot(editor.photos);
  const nameplateShot = lastShotSlot === 'nameplate' && findPhoto(editor.photos, 'nameplate');
  const shownSlot = nameplateShot ? 'nameplate' : slot;

  function selectSlot(nextSlot: PhotoSlot | null): void {
    setSelectedSlot(nextSlot);
    setLastShotSlot(null);
  }

  async function takePicture(): PendingUri {
    haptics.playFeedback('shot');
    setIsCameraIdle(false);
    try {
      return (await cameraRef.current?.takePictureAsync())?.uri ?? null;
    } finally {
      setIsCameraIdle(true);
    }
  }

  async function advanceAfterPhoto(photoSlot: PhotoSlot, pendingUri: PendingUri): PendingUri {
    const uri = await pendingUri;
    if (uri !== null) {
      setSelectedSlot(null);
      setLastShotSlot(photoSlot);
    }
    return uri;
  }

  function addShot(): void {
    if (slot) editor.addShot(slot, advanceAfterPhoto(slot, takePicture()));
  }

  function addPickedPhoto(source: PickerSource): void {
    if (slot) editor.addPickedPhoto(slot, advanceAfterPhoto(slot, editor.openPicker(source, slot)));
  }

  return (
    <FullScreenModal label={cameraStrings.camera} onClose={onClose}>
      <CameraFrame
        title={shownSlot ? PHOTO_SLOT_LABELS[shownSlot] : cameraStrings.allPhotosTaken}
        cameraProps={{
          ref: cameraRef,
          style: [layoutStyles.fill, { marginTop: insets.top, maxHeight: maxPreviewHeight }],
          responsiveOrientationWhenOrientationLocked: true,
          onCameraReady: () => setIsCameraIdle(true),
        }}
        guides={
          <>
            {slot && (
              <CornerGuides style={[styles.guides, slot === 'nameplate' && styles.plateGuides]} />
            )}
            <OverlayPill
              variant="label"
              label={slot ? cameraStrings.slotHints[slot] : photoStrings.fullHint}
            />
          </>
        }
        cover={
          nameplateShot && (
            <NameplateCheck
              photo={nameplateShot}
              onRetake={() => selectSlot('nameplate')}
              onAccept={() => selectSlot(null)}
            />
          )
        }
        onClose={onClose}
      >
        <InlineAlert tone="danger" message={editor.errorMessage ?? saveAction?.errorMessage} />
        <SlotStrip
          slots={PHOTO_SLOTS}
          photos={editor.photos}
          selectedSlot={shownSlot}
          onSelect={selectSlot}
        />
        {!nameplateShot && (
          <ShutterRow
            // The slots are emptied after a save, which would delete a shot taken during it.
            isDisabled={!slot || saveAction?.button.isLoading === true}
            isCameraIdle={isCameraIdle}
            onShutter={addShot}
            onLibrary={() => addPickedPhoto('library')}
            onSystemCamera={() => addPickedPhoto('systemCamera')}
          />
        )}
        <CameraActions
          saveAction={saveAction}
          onSave={() => setSelectedSlot(null)}
          onClose={onClose}
        />
      </CameraFrame>
    </FullScreenModal>
  );
}

interface CameraActionsProps extends Pick<PhotoCameraProps, 'saveAction' | 'onClose'> {
  onSave(): void;
}

function CameraActions({ saveAction, onSave, onClose }: CameraActionsProps): ReactNode {
  return (
    <View style={styles.actions}>
      {saveAction && (
        <Text
          variant="caption"
          color="onOverlay"
          numberOfLines={2}
          aria-live="polite"
          style={styles.summary}
        >
          {saveAction.summary}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          label={commonStrings.done}
          variant="overlay"
          onPress={onClose}
          style={layoutStyles.fill}
        />
        {saveAction && (
          <Button
            {...saveAction.button}
            variant="accent"
            onPress={() => {
              onSave();
              saveAction.button.onPress();
            }}
            style={styles.saveButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guides: { flex: 1, alignSelf: 'stretch' },
  plateGuides: { maxHeight: 240 },
  actions: { gap: spacing.sm },
  summary: { textAlign: 'center' },
  buttons: { flexDirection: 'row', gap: spacing.md },
  saveButton: { flex: 1.4 },
});
