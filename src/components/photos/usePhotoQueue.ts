import type { PhotoSlot } from '@platemark/core/api/records';
import { findPhoto, PHOTO_SLOTS, removePhoto, setPhoto } from '@platemark/core/assets/photos';
import { isSamePhoto } from '@platemark/core/conflicts/mergeFields';
import { StorageError } from '@platemark/core/errors/storageError';
import { useRef, useState } from 'react';

import { useDependencies } from '@/hooks/useDependencies';
import { useOpenWorkspace } from '@/hooks/useWorkspaceStore';
import { photoStrings } from '@/i18n/photos';
import type { LocalPhoto } from '@/store/localRecords';
import { allocateOriginalPath } from '@/store/photoFiles';
import { listLocalPaths } from '@/store/photoReferences';
import { deleteUnreferencedFiles } from '@/sync/photoCleanup';

import type { SlotPhoto } from './AssetPhoto';

/** Resolves to a temporary file, or to null when the user cancels. */
export type PendingUri = Promise<string | null>;

export interface PhotoQueueOptions {
  /** The photos of a saved asset. Their files belong to the store and are never deleted here. */
  savedPhotos?: LocalPhoto[];
  /** The photos of a restored draft. */
  draftPhotos?: LocalPhoto[];
  /** Stores the draft after each change. */
  onChange?(photos: LocalPhoto[]): Promise<void>;
}

export interface PhotoQueue {
  /** Includes the shots that are still being stored. */
  photos: SlotPhoto[];
  /** Without those shots. */
  storedPhotos: LocalPhoto[];
  hasChanges: boolean;
  errorMessage: string | undefined;
  /** Queues at once, so that a save which follows the shutter includes the shot. */
  addShot(slot: PhotoSlot, pendingUri: PendingUri): void;
  /** Queues when the picker has closed. */
  addPickedPhoto(slot: PhotoSlot, pendingUri: PendingUri): void;
  removePhoto(slot: PhotoSlot): Promise<void>;
  /** Empties every slot and deletes the unsaved files. */
  clearPhotos(): Promise<void>;
  /** Calls `save` when the pending shots are stored, and rejects instead if one of them fails. */
  commitPhotos<Result>(save: (photos: LocalPhoto[]) => Promise<Result>): Promise<Result>;
}

/** Applies changes to a form's photos in order and in the background, so the shutter never waits. */
export function usePhotoQueue({
  savedPhotos = [],
  draftPhotos,
  onChange,
}: PhotoQueueOptions): PhotoQueue {
  const workspace = useOpenWorkspace();
  const { haptics, photos: photoService } = useDependencies();
  const [storedPhotos, setStoredPhotos] = useState(draftPhotos ?? savedPhotos);
  const [previews, setPreviews] = useState<SlotPhoto[]>([]);
  const [errorMessage, setErrorMessage] = useState<string>();
  const lastTaskRef = useRef<Promise<unknown>>(Promise.resolve());
  const photosRef = useRef(storedPhotos);
  const savedPhotosRef = useRef(savedPhotos);
  const failureCountRef = useRef(0);

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTaskRef.current.then(task, task);
    lastTaskRef.current = result;
    return result;
  }

  async function replacePhotos(photos: LocalPhoto[]): Promise<void> {
    const unusedPaths = listLocalPaths(
      photosRef.current.filter(
        (photo) => !photos.includes(photo) && !savedPhotosRef.current.includes(photo),
      ),
    );
    photosRef.current = photos;
    setStoredPhotos(photos);
    try {
      await onChange?.(photos);
    } catch {
      // The stored draft still refers to `unusedPaths`, so they stay.
      setErrorMessage(photoStrings.draftFailed);
      return;
    }
    await deleteUnreferencedFiles(workspace, unusedPaths);
  }

  async function storeShot(slot: PhotoSlot, pendingUri: PendingUri): Promise<void> {
    const previewUri = await pendingUri;
    if (previewUri === null) return;
    try {
      const localPath = allocateOriginalPath(workspace.store);
      const size = await photoService.storePhoto(previewUri, slot, localPath);
      await replacePhotos(setPhoto(photosRef.current, { slot, localPath, ...size }));
    } finally {
      setPreviews((current) => current.filter((preview) => preview.previewUri !== previewUri));
    }
  }

  function reportFailure(): void {
    failureCountRef.current += 1;
    haptics.playFeedback('failure');
    setErrorMessage(photoStrings.storeFailed);
  }

  function addShot(slot: PhotoSlot, pendingUri: PendingUri): void {
    setErrorMessage(undefined);
    const previewedUri = pendingUri.then((previewUri) => {
      if (previewUri !== null) setPreviews((current) => setPhoto(current, { slot, previewUri }));
      return previewUri;
    });
    void enqueueTask(() => storeShot(slot, previewedUri).catch(reportFailure));
  }

  function commitPhotos<Result>(save: (photos: LocalPhoto[]) => Promise<Result>): Promise<Result> {
    const initialFailureCount = failureCountRef.current;
    return enqueueTask(async () => {
      if (failureCountRef.current > initialFailureCount) {
        throw new StorageError('write', 'a pending photo was not stored');
      }
      const result = await save(photosRef.current);
      savedPhotosRef.current = photosRef.current;
      setErrorMessage(undefined);
      return result;
    });
  }

  const photos = previews.reduce<SlotPhoto[]>(setPhoto, storedPhotos);
  return {
    photos,
    storedPhotos,
    hasChanges: PHOTO_SLOTS.some(
      (slot) => !isSamePhoto(findPhoto(photos, slot), findPhoto(savedPhotos, slot)),
    ),
    errorMessage,
    addShot,
    addPickedPhoto: (slot, pendingUri) =>
      pendingUri.then(() => addShot(slot, pendingUri), reportFailure),
    removePhoto: (slot) => enqueueTask(() => replacePhotos(removePhoto(photosRef.current, slot))),
    clearPhotos: () => enqueueTask(() => replacePhotos([])),
    commitPhotos,
  };
}
