import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useDependencies } from '@/hooks/useDependencies';
import { useMemoizedQuery, useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import type { PhotoPurpose } from '@/services/dependencies';
import { getPickerRequest, setPickerRequest } from '@/store/pickerRequest';

import type { PendingUri } from './usePhotoQueue';

export type PickerSource = 'systemCamera' | 'library';

/**
 * Returns a function that opens a system picker. If Android kills the app meanwhile, PhotoRecovery
 * reopens this screen, and the photo arrives through `onRecovered`.
 */
export function usePhotoPicker<Slot extends PhotoPurpose>(
  onRecovered: (slot: Slot, uri: string) => void,
): (source: PickerSource, slot: Slot) => PendingUri {
  const { imagePicker } = useDependencies();
  const store = useWorkspaceStore();
  const pathname = usePathname();
  const request = useMemoizedQuery(getPickerRequest<Slot>);
  const addRecoveredPhoto = useEffectEvent(onRecovered);

  useEffect(() => {
    if (!request?.recoveredUri || request.pathname !== pathname) return;
    void setPickerRequest(store, undefined);
    addRecoveredPhoto(request.slot, request.recoveredUri);
  }, [pathname, request, store]);

  return async function pickPhoto(source, slot) {
    void setPickerRequest(store, { pathname, slot });
    try {
      return await (source === 'library' ? imagePicker.pickFromLibrary() : imagePicker.takePhoto());
    } finally {
      void setPickerRequest(store, undefined);
    }
  };
}
