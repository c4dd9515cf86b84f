import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import {
  createThemedStyles,
  DISABLED_OPACITY,
  radii,
  sizes,
  spacing,
  useColors,
  useIsLargeText,
  type ColorName,
} from './theme';
import { useHasElapsed } from './useHasElapsed';

const SPINNER_DELAY_MS = 150;

const LABEL_COLORS = {
  filled: 'onPrimary',
  outlined: 'textPrimary',
  text: 'textPrimary',
  danger: 'danger',
  outlinedDanger: 'danger',
  // The two below are for the dark panel of the camera, in both themes.
  accent: 'onAccent',
  overlay: 'onOverlay',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  /** Omitted with large text, which needs the room. */
  icon?: IconComponent;
  /** Drawn 40 high for use inside a row or card; the touch target stays 48. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Ignores presses, and adds a spinner if the wait lasts. */
  isLoading?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isSpinnerVisible = useHasElapsed(SPINNER_DELAY_MS, isLoading);
  const isIconVisible = !useIsLargeText() && !isSpinnerVisible;
  const labelColor = LABEL_COLORS[variant];
  const isFilled = variant === 'filled' || variant === 'accent' || variant === 'overlay';
  const pressedStyle = isFilled ? styles.pressedFilled : styles.pressed;

  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={isCompact ? spacing.xs : undefined}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        pressed && pressedStyle,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isSpinnerVisible && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && isIconVisible && <Icon icon={icon} size={20} color={labelColor} />}
      <Text variant="button" color={labelColor} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  filled: { backgroundColor: colors.primary },
  outlined: { borderWidth: 1, borderColor: colors.controlBorder, backgroundColor: colors.surface },
  text: { paddingHorizontal: spacing.md },
  danger: { paddingHorizontal: spacing.md },
  outlinedDanger: {
    borderWidth: 1,
    borderColor: colors.danger,
    backgroundColor: colors.dangerBackground,
  },
  accent: { backgroundColor: colors.accent },
  overlay: { borderWidth: 1, borderColor: colors.controlBorder, backgroundColor: colors.overlay },
  compact: { minHeight: 40, paddingHorizontal: 14 },
  pressed: { backgroundColor: colors.surfaceSelected },
  pressedFilled: { opacity: 0.8 },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1, textAlign: 'center' },
}));
