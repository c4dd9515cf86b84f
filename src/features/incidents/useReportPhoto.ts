import { useState } from 'react';

import { usePhotoPicker, type PickerSource } from '@/components/photos/usePhotoPicker';
import { useAsyncAction, type AsyncAction } from '@/hooks/useAsyncAction';
import { useDependencies } from '@/hooks/useDependencies';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { allocateOriginalPath } from '@/store/photoFiles';

export interface ReportPhoto {
  localPath: string | undefined;
  /** Stores the image that `pickImage` resolves to. Null means that the user cancelled. */
  adding: AsyncAction<[pickImage: () => Promise<string | null>]>;
  /** Opens a system picker, for use as `pickImage`. */
  openPicker(source: PickerSource): Promise<string | null>;
  removePhoto(): void;
}

/** The form's draft deletes the file of a removed photo. */
export function useReportPhoto(restoredPath: string | undefined): ReportPhoto {
  const store = useWorkspaceStore();
  const { photos } = useDependencies();
  const [localPath, setLocalPath] = useState(restoredPath);

  const adding = useAsyncAction(async (pickImage: () => Promise<string | null>) => {
    const uri = await pickImage();
    if (!uri) return;
    const path = allocateOriginalPath(store);
    await photos.storePhoto(uri, 'incident', path);
    setLocalPath(path);
  });
  const pickPhoto = usePhotoPicker((_slot, uri) => adding.run(async () => uri));

  return {
    localPath,
    adding,
    openPicker: (source) => pickPhoto(source, 'incident'),
    removePhoto: () => setLocalPath(undefined),
  };
}
