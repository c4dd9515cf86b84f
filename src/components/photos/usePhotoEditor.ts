import type { PhotoSlot } from '@platemark/core/api/records';
import { useState } from 'react';

import { useDependencies } from '@/hooks/useDependencies';

import { useCameraPermission } from '../camera/useCameraPermission';
import { usePhotoQueue, type PhotoQueue, type PhotoQueueOptions } from './usePhotoQueue';

export interface PhotoEditor extends PhotoQueue {
  /** The slot that the camera was opened for; null while it is closed. */
  cameraSlot: PhotoSlot | null;
  isCameraDenied: boolean;
  /** Falls back to the library without the camera permission. */
  openCamera(slot: PhotoSlot): Promise<void>;
  closeCamera(): void;
  openLibrary(slot: PhotoSlot): void;
}

/** The state behind PhotoSlots. */
export function usePhotoEditor(options: PhotoQueueOptions): PhotoEditor {
  const { imagePicker } = useDependencies();
  const permission = useCameraPermission();
  const queue = usePhotoQueue(options);
  const [cameraSlot, setCameraSlot] = useState<PhotoSlot | null>(null);

  function openLibrary(slot: PhotoSlot): void {
    queue.addPickedPhoto(slot, imagePicker.pickFromLibrary());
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
  };
}
