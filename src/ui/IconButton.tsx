import type { ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { createThemedStyles, DISABLED_OPACITY, radii, sizes, type ColorName } from './theme';

export interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress(): void;
  /** `overlay` is for use on top of a photo or the camera. */
  variant?: 'plain' | 'outlined' | 'overlay';
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'overlay' ? 'onOverlay' : 'textPrimary',
  isDisabled = false,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const pressedStyle = variant === 'overlay' ? styles.pressedOverlay : styles.pressed;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed && pressedStyle,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon icon={icon} color={color} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: { borderRadius: radii.pill },
  outlined: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  overlay: { borderRadius: radii.pill, backgroundColor: colors.overlay },
  pressed: { backgroundColor: colors.surfaceSelected },
  pressedOverlay: { opacity: 0.7 },
  disabled: { opacity: DISABLED_OPACITY },
}));
