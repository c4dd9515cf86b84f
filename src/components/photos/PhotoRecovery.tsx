import { router } from 'expo-router';
import { useEffect } from 'react';

import { useDependencies } from '@/hooks/useDependencies';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { photoStrings } from '@/i18n/photos';
import type { ImagePickerService } from '@/services/dependencies';
import { getPickerRequest, setPickerRequest } from '@/store/pickerRequest';
import type { WorkspaceStore } from '@/store/workspaceStore';
import { useSnackbar } from '@/ui/useSnackbar';

async function resumePickerRequest(
  store: WorkspaceStore,
  imagePicker: ImagePickerService,
): Promise<void> {
  const request = getPickerRequest(store);
  if (!request) return;
  await setPickerRequest(store, undefined);
  const recoveredUri = await imagePicker.recoverPhoto();
  if (recoveredUri === null) return;
  await setPickerRequest(store, { ...request, recoveredUri });
  router.push(request.pathname);
}

/** At launch, reopens the form that was waiting for a system picker when Android killed the app. */
export function PhotoRecovery(): null {
  const { imagePicker } = useDependencies();
  const store = useWorkspaceStore();
  const showSnackbar = useSnackbar();

  useEffect(() => {
    resumePickerRequest(store, imagePicker).catch(() =>
      showSnackbar({ message: photoStrings.storeFailed }),
    );
  }, [imagePicker, showSnackbar, store]);
  return null;
}
