import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { createThemedStyles, radii, spacing } from './theme';

interface FilterChipProps {
  label: string;
  onPress(): void;
  /** The filter is narrowing the list. */
  isActive?: boolean;
  /** The chip opens a sheet of options instead of toggling. */
  hasMenu?: boolean;
  icon?: IconComponent;
  'aria-label'?: string;
}

export function FilterChip({
  label,
  onPress,
  isActive = false,
  hasMenu = false,
  icon,
  'aria-label': accessibleName = label,
}: FilterChipProps): ReactNode {
  const styles = useStyles();
  const color = isActive ? 'onPrimary' : 'textPrimary';
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-selected={isActive}
      hitSlop={spacing.xs}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.chip, isActive && styles.active, pressed && styles.pressed]}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {hasMenu && <Icon icon={ChevronDown} size={16} color={color} />}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    maxWidth: '100%',
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.primary, backgroundColor: colors.primary },
  pressed: { opacity: 0.7 },
  label: { flexShrink: 1 },
}));
