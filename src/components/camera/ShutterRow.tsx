import Aperture from 'lucide-react-native/icons/aperture';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { cameraStrings } from '@/i18n/camera';
import { photoStrings } from '@/i18n/photos';
import { Icon, type IconComponent } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { createThemedStyles, DISABLED_OPACITY, radii, sizes, spacing } from '@/ui/theme';

const SHUTTER_SIZE = 76;

interface ShutterRowProps {
  isDisabled: boolean;
  /** The sensor has started and is not exposing a shot. */
  isCameraIdle: boolean;
  onShutter(): void;
  onLibrary(): void;
  onSystemCamera(): void;
}

export function ShutterRow({
  isDisabled,
  isCameraIdle,
  onShutter,
  onLibrary,
  onSystemCamera,
}: ShutterRowProps): ReactNode {
  const styles = useStyles();

  function renderSourceButton(label: string, icon: IconComponent, onPress: () => void): ReactNode {
    return (
      <Pressable
        role="button"
        disabled={isDisabled}
        onPress={onPress}
        style={({ pressed }) => [styles.sourceButton, pressed && styles.dimmed]}
      >
        <Icon icon={icon} color="onOverlay" />
        <Text variant="tabLabel" color="onOverlay">
          {label}
        </Text>
      </Pressable>
    );
  }

  return (
    <View style={[styles.row, isDisabled && styles.dimmed]}>
      {renderSourceButton(photoStrings.library, Images, onLibrary)}
      <Pressable
        role="button"
        aria-label={cameraStrings.shutter}
        disabled={isDisabled || !isCameraIdle}
        onPress={onShutter}
        style={({ pressed }) => [styles.shutter, (pressed || !isCameraIdle) && styles.dimmed]}
      >
        <View style={styles.shutterCenter} />
      </Pressable>
      {renderSourceButton(cameraStrings.systemCamera, Aperture, onSystemCamera)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  sourceButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.onOverlay,
  },
  shutterCenter: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.onOverlay },
  dimmed: { opacity: DISABLED_OPACITY },
}));
