import { useState } from 'react';

import { useAsyncAction, type AsyncAction } from '@/hooks/useAsyncAction';
import { useDependencies } from '@/hooks/useDependencies';

export interface ReportPhoto {
  localPath: string | undefined;
  /** Stores the image that `pickImage` resolves to. Null means that the user cancelled. */
  adding: AsyncAction<[pickImage: () => Promise<string | null>]>;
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

  async function removePhoto(): Promise<void> {
    setLocalPath(undefined);
    if (localPath) await files.deleteFile(localPath);
  }

  return { localPath, adding, removePhoto };
}
