import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { SingleChoiceProps } from './option';
import { Text } from './Text';
import { createThemedStyles, radii, spacing, useIsLargeText } from './theme';

interface SegmentedControlProps<Value extends string> extends SingleChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !isStacked && styles.row]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              !isStacked && styles.equalWidth,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { padding: 2, borderRadius: radii.alert, backgroundColor: colors.surfaceSelected },
  row: { flexDirection: 'row' },
  segment: {
    minHeight: 44,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  equalWidth: { flex: 1 },
  selected: { borderColor: colors.controlBorder, backgroundColor: colors.surface },
  pressed: { backgroundColor: colors.surfaceMuted },
  label: { textAlign: 'center' },
}));
