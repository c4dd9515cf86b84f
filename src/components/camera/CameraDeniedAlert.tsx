import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';

import { useDependencies } from '@/hooks/useDependencies';
import { cameraStrings } from '@/i18n/camera';
import { InlineAlert } from '@/ui/InlineAlert';

/** Says that photos come from the library, and links to the system settings. */
export function CameraDeniedAlert(): ReactNode {
  const { linking } = useDependencies();
  const { deniedTitle, libraryFallback, openSettings } = cameraStrings.permission;
  return (
    <InlineAlert
      icon={CameraOff}
      title={deniedTitle}
      message={libraryFallback}
      action={{ label: openSettings, onPress: linking.openSettings }}
    />
  );
}
