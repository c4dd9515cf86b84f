import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';

import { useDependencies } from '@/hooks/useDependencies';
import { cameraStrings } from '@/i18n/camera';
import type { ButtonProps } from '@/ui/Button';
import { EmptyView } from '@/ui/EmptyView';
import { Screen } from '@/ui/Screen';
import { ScrollScreen } from '@/ui/ScrollScreen';

import { useCameraPermission } from './useCameraPermission';

const strings = cameraStrings.permission;

interface CameraPermissionGateProps {
  /** The header of the screen that asks for the permission. */
  header: ReactNode;
  /** A way to continue without the camera. */
  alternativeAction?: ButtonProps;
  children: ReactNode;
}

/** Renders `children` with the camera permission, and otherwise a screen that asks for it. */
export function CameraPermissionGate({
  header,
  alternativeAction,
  children,
}: CameraPermissionGateProps): ReactNode {
  const { linking } = useDependencies();
  const permission = useCameraPermission();
  if (permission.isLoading) return <Screen />;
  if (permission.isGranted) return children;

  return (
    <ScrollScreen header={header}>
      {permission.isDenied ? (
        <EmptyView
          icon={CameraOff}
          title={strings.deniedTitle}
          message={strings.deniedMessage}
          action={{ label: strings.openSettings, onPress: linking.openSettings }}
          secondaryAction={alternativeAction}
        />
      ) : (
        <EmptyView
          icon={Camera}
          title={strings.requestTitle}
          message={strings.requestMessage}
          action={{ label: strings.allow, onPress: permission.requestAccess }}
          secondaryAction={alternativeAction}
        />
      )}
    </ScrollScreen>
  );
}
