import { uploadPhoto } from '@platemark/core/api/photos';
import type { Photo, PhotoSlot } from '@platemark/core/api/records';
import {
  findPhoto,
  PHOTO_SLOT_LABELS,
  PHOTO_SLOTS,
  removePhoto,
  setPhoto,
} from '@platemark/core/assets/photos';
import { describeProblem } from '@platemark/core/errors/describeError';
import type { ErrorText } from '@platemark/core/errors/errorTexts';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { ImagePlus, X } from 'lucide-react';
import { useState, type ChangeEvent, type ReactNode } from 'react';

import { apiClient } from '../../data/apiClient';
import { assetFormStrings as strings } from '../../i18n/assets';
import { describeActionError } from '../../i18n/describeActionError';
import { Spinner } from '../../ui/Button';
import { InlineAlert } from '../../ui/InlineAlert';
import layout from '../../ui/layout.module.css';
import { encodePhoto } from './encodePhoto';
import styles from './PhotoSlots.module.css';
import { StoredPhoto } from './StoredPhoto';

const UPLOAD_MUTATION_KEY = ['photoUpload'];

interface PhotoSlotsProps {
  assetId: string;
  photos: readonly Photo[];
  /** Receives an updater, because uploads finish in any order. */
  onChange(updatePhotos: (photos: Photo[]) => Photo[]): void;
}

export function useIsUploadingPhoto(): boolean {
  return useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
}

function describeUploadError(error: unknown): ErrorText {
  return error instanceof DOMException
    ? describeProblem({ code: 'unsupported_image' })
    : describeActionError(error);
}

/** Uploads a chosen or dropped file at once. Saving the asset attaches it. */
export function PhotoSlots(props: PhotoSlotsProps): ReactNode {
  const [errorText, setErrorText] = useState<ErrorText>();
  return (
    <div className={layout.tightStack}>
      <div className={layout.equalColumns}>
        {PHOTO_SLOTS.map((slot) => (
          <Slot key={slot} {...props} slot={slot} onErrorChange={setErrorText} />
        ))}
      </div>
      {errorText && <InlineAlert tone="danger" {...errorText} />}
    </div>
  );
}

interface SlotProps extends PhotoSlotsProps {
  slot: PhotoSlot;
  onErrorChange(errorText: ErrorText | undefined): void;
}

function Slot({ assetId, photos, slot, onChange, onErrorChange }: SlotProps): ReactNode {
  const photo = findPhoto(photos, slot);
  const label = PHOTO_SLOT_LABELS[slot];
  const upload = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: async (file: File) =>
      uploadPhoto(apiClient, { assetId, slot, file: await encodePhoto(file, slot) }),
    onMutate: () => onErrorChange(undefined),
    onSuccess: (uploaded) => onChange((current) => setPhoto(current, { ...uploaded, slot })),
    onError: (error) => onErrorChange(describeUploadError(error)),
  });

  function handleFileChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file) upload.mutate(file);
    // Otherwise choosing the same file again would fire no event.
    target.value = '';
  }

  return (
    <div className={photo ? styles.slot : styles.emptySlot}>
      {photo && <StoredPhoto storageKey={photo.storageKey} size="thumbnail" />}
      <span className={styles.caption}>
        {upload.isPending ? <Spinner /> : !photo && <ImagePlus size={22} />}
        {label}
      </span>
      <input
        type="file"
        accept="image/*"
        title=""
        aria-label={photo ? strings.replacePhoto(label) : strings.addPhoto(label)}
        onChange={handleFileChange}
      />
      {photo && (
        <button
          type="button"
          aria-label={strings.removePhoto(label)}
          className={styles.remove}
          onClick={() => onChange((current) => removePhoto(current, slot))}
        >
          <X size={16} />
        </button>
      )}
    </div>
  );
}
