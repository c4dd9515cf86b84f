import type { PhotoSlot } from '@platemark/core/api/records';
import { useState } from 'react';

import { useCameraPermission } from '../camera/useCameraPermission';
import { usePhotoPicker, type PickerSource } from './usePhotoPicker';
import {
  usePhotoQueue,
  type PendingUri,
  type PhotoQueue,
  type PhotoQueueOptions,
} from './usePhotoQueue';

interface PhotoEditorOptions extends PhotoQueueOptions {
  /** Called before a system picker opens, to store what must survive a restart. */
  onPickerOpen?(): void;
}

export interface PhotoEditor extends PhotoQueue {
  /** The slot that the camera was opened for; null while it is closed. */
  cameraSlot: PhotoSlot | null;
  isCameraDenied: boolean;
  /** Falls back to the library without the camera permission. */
  openCamera(slot: PhotoSlot): Promise<void>;
  closeCamera(): void;
  openLibrary(slot: PhotoSlot): void;
  /** Opens a system picker. The caller passes the result to `addPickedPhoto`. */
  openPicker(source: PickerSource, slot: PhotoSlot): PendingUri;
}

/** The state behind PhotoSlots. */
export function usePhotoEditor(options: PhotoEditorOptions): PhotoEditor {
  const permission = useCameraPermission();
  const queue = usePhotoQueue(options);
  const pickPhoto = usePhotoPicker<PhotoSlot>((slot, uri) =>
    queue.addShot(slot, Promise.resolve(uri)),
  );
  const [cameraSlot, setCameraSlot] = useState<PhotoSlot | null>(null);

  function openPicker(source: PickerSource, slot: PhotoSlot): PendingUri {
    options.onPickerOpen?.();
    return pickPhoto(source, slot);
  }

  function openLibrary(slot: PhotoSlot): void {
    queue.addPickedPhoto(slot, openPicker('library', slot));
  }

  async function openCamera(slot: PhotoSlot): Promise<void> {
    if (permission.isGranted || (!permission.isDenied && (await permission.requestAccess()))) {
      setCameraSlot(slot);
    } else {
      openLibrary(slot);
    }
  }

  return {
    ...queue,
    cameraSlot,
    isCameraDenied: permission.isDenied,
    openCamera,
    closeCamera: () => setCameraSlot(null),
    openLibrary,
    openPicker,
  };
}
