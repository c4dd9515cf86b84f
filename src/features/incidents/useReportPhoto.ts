import { useState } from 'react';

import { usePhotoPicker, type PickerSource } from '@/components/photos/usePhotoPicker';
import { useAsyncAction, type AsyncAction } from '@/hooks/useAsyncAction';
import { useDependencies } from '@/hooks/useDependencies';

export interface ReportPhoto {
  localPath: string | undefined;
  /** Stores the image that `pickImage` resolves to. Null means that the user cancelled. */
  adding: AsyncAction<[pickImage: () => Promise<string | null>]>;
  /** Opens a system picker, for use as `pickImage`. */
  openPicker(source: PickerSource): Promise<string | null>;
  /** Deletes the file, so it must not follow a successful save. */
  removePhoto(): Promise<void>;
}

export function useReportPhoto(): ReportPhoto {
  const { files, photos } = useDependencies();
  const [localPath, setLocalPath] = useState<string>();

  const adding = useAsyncAction(async (pickImage: () => Promise<string | null>) => {
    const uri = await pickImage();
    if (uri) setLocalPath((await photos.storePhoto(uri, 'incident')).path);
  });
  const pickPhoto = usePhotoPicker((_slot, uri) => adding.run(async () => uri));

  async function removePhoto(): Promise<void> {
    setLocalPath(undefined);
    if (localPath) await files.deleteFile(localPath);
  }

  return { localPath, adding, openPicker: (source) => pickPhoto(source, 'incident'), removePhoto };
}
