import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { navigationStrings } from '@/i18n/navigation';
import { CountBadge } from '@/ui/CountBadge';
import { Icon, type IconComponent } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { createThemedStyles, radii } from '@/ui/theme';

/** On a narrower screen, five labels of the regular size touch. */
const MIN_WIDTH_FOR_REGULAR_LABELS = 375;

interface TabBarItemProps {
  label: string;
  icon: IconComponent;
  onPress(): void;
  count?: number;
  isSelected?: boolean;
  /** A filled button that opens a modal instead of selecting a tab. */
  isAction?: boolean;
}

export function TabBarItem({
  label,
  icon,
  onPress,
  count = 0,
  isSelected,
  isAction = false,
}: TabBarItemProps): ReactNode {
  const styles = useStyles();
  const isCompact = useWindowDimensions().width < MIN_WIDTH_FOR_REGULAR_LABELS;
  const color = isSelected ? 'textPrimary' : 'textSecondary';
  return (
    <Pressable
      role={isAction ? 'button' : 'tab'}
      aria-label={count > 0 ? navigationStrings.tabWithCount(label, count) : label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={({ pressed }) => [styles.item, pressed && styles.pressed]}
    >
      {isSelected && <View style={styles.selectionIndicator} />}
      <View style={[styles.iconArea, isAction && styles.actionArea]}>
        <Icon icon={icon} color={isAction ? 'onPrimary' : color} />
        <CountBadge count={count} style={styles.count} />
      </View>
      <Text
        variant="tabLabel"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={isCompact && styles.compactLabel}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  pressed: { opacity: 0.6 },
  selectionIndicator: {
    position: 'absolute',
    top: 0,
    width: 24,
    height: 3,
    backgroundColor: colors.primary,
  },
  iconArea: { width: 56, height: 36, alignItems: 'center', justifyContent: 'center' },
  actionArea: { borderRadius: radii.card, backgroundColor: colors.primary },
  compactLabel: { fontSize: 11 },
  count: { position: 'absolute', top: -2, right: 0 },
}));
