import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';

import { useDependencies } from '@/hooks/useDependencies';

interface CameraPermission {
  isLoading: boolean;
  isGranted: boolean;
  /** The system shows no further prompt, or the user has just refused one. */
  isDenied: boolean;
  /** Shows the system prompt if the system still allows one, and resolves to the result. */
  requestAccess(): Promise<boolean>;
}

export function useCameraPermission(): CameraPermission {
  const { appState } = useDependencies();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const [wasRefused, setWasRefused] = useState(false);
  const isGranted = permission?.granted ?? false;

  // The user may have changed the permission in the system settings.
  useEffect(
    () => appState.subscribe((isForeground) => isForeground && refreshPermission()),
    [appState, refreshPermission],
  );

  async function requestAccess(): Promise<boolean> {
    const { granted } = await requestPermission();
    setWasRefused(!granted);
    return granted;
  }

  return {
    isLoading: permission === null,
    isGranted,
    // The status is no guide: Android also reports `denied` once a one-time grant has expired.
    isDenied: !isGranted && (wasRefused || permission?.canAskAgain === false),
    requestAccess,
  };
}
