import type { Tone } from '@platemark/core/format/tone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { radii, spacing, TONE_COLORS, useColors } from './theme';

export interface StatusBadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  /** Replaces a `label` that is unclear when spoken, such as a bare count. */
  'aria-label'?: string;
}

export function StatusBadge({
  label,
  tone = 'neutral',
  icon,
  'aria-label': accessibleName,
}: StatusBadgeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Text
        variant="caption"
        weight={600}
        color={foreground}
        aria-label={accessibleName}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
