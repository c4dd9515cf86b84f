import { CameraView, type CameraViewProps } from 'expo-camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cameraStrings } from '@/i18n/camera';
import { IconButton } from '@/ui/IconButton';
import { InlineAlert } from '@/ui/InlineAlert';
import { layoutStyles } from '@/ui/layout';
import { createThemedStyles, sizes, spacing } from '@/ui/theme';

import { MediaFrame, type MediaFrameProps } from '../photos/MediaFrame';

/** About 1x, 2x and 4x. `zoom` spans the lens's range exponentially on iOS and linearly on Android. */
const ZOOM_LEVELS = Platform.select({ ios: [0, 0.14, 0.28], default: [0, 0.25, 0.5] });

interface CameraFrameProps extends Pick<MediaFrameProps, 'title' | 'onClose'> {
  cameraProps: CameraViewProps & { ref?: Ref<CameraView> };
  /** Centred on the live image. */
  guides: ReactNode;
  /** Covers the live image, which keeps running behind it. */
  cover?: ReactNode;
  /** The controls on the dark panel at the bottom. */
  children?: ReactNode;
}

/** The live camera with its torch and zoom. It requires the camera permission. */
export function CameraFrame({
  cameraProps,
  guides,
  cover,
  children,
  ...frameProps
}: CameraFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoomIndex, setZoomIndex] = useState(0);
  const [hasMountError, setHasMountError] = useState(false);
  const canZoomIn = zoomIndex < ZOOM_LEVELS.length - 1;

  const camera = (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      zoom={ZOOM_LEVELS[zoomIndex]}
      onMountError={() => setHasMountError(true)}
      style={layoutStyles.fill}
      {...cameraProps}
    />
  );
  const torchButton = (
    <IconButton
      icon={isTorchOn ? Flashlight : FlashlightOff}
      label={isTorchOn ? cameraStrings.torchOff : cameraStrings.torchOn}
      variant="overlay"
      color={isTorchOn ? 'accent' : 'onOverlay'}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <MediaFrame
      background={
        <>
          {camera}
          {!!cover && <View style={[StyleSheet.absoluteFill, styles.backdrop]} />}
        </>
      }
      action={torchButton}
      {...frameProps}
    >
      {cover || (
        <View style={styles.viewfinder}>
          {hasMountError ? (
            <InlineAlert tone="danger" message={cameraStrings.mountFailed} style={styles.alert} />
          ) : (
            guides
          )}
          <IconButton
            icon={canZoomIn ? ZoomIn : ZoomOut}
            label={canZoomIn ? cameraStrings.zoomIn : cameraStrings.zoomOut}
            variant="overlay"
            color={zoomIndex > 0 ? 'accent' : 'onOverlay'}
            onPress={() => setZoomIndex(canZoomIn ? zoomIndex + 1 : 0)}
            style={styles.zoomButton}
          />
        </View>
      )}
      {!!children && (
        <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
          <View style={[layoutStyles.column, styles.panelContent]}>{children}</View>
        </View>
      )}
    </MediaFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.mediaBackground },
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: sizes.touchTarget + spacing.sm,
    paddingBottom: spacing.md,
  },
  alert: { alignSelf: 'stretch' },
  zoomButton: { position: 'absolute', top: 0, right: spacing.sm },
  panel: { backgroundColor: colors.overlay },
  panelContent: { gap: spacing.md, paddingHorizontal: sizes.gutter, paddingVertical: spacing.md },
}));
