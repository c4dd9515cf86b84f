import { PermissionStatus } from 'expo';
import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

import { useDependencies } from '@/hooks/useDependencies';

interface CameraPermission {
  isLoading: boolean;
  isGranted: boolean;
  isDenied: boolean;
  /** Shows the system prompt if the system still allows one, and resolves to the result. */
  requestAccess(): Promise<boolean>;
}

export function useCameraPermission(): CameraPermission {
  const { appState } = useDependencies();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();

  // The user may have changed the permission in the system settings.
  useEffect(
    () => appState.subscribe((isForeground) => isForeground && refreshPermission()),
    [appState, refreshPermission],
  );

  return {
    isLoading: permission === null,
    isGranted: permission?.granted ?? false,
    isDenied: permission?.status === PermissionStatus.DENIED,
    requestAccess: async () => (await requestPermission()).granted,
  };
}
