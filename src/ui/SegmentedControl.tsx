import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { SingleChoiceProps } from './option';
import { FontScaleLimit, Text } from './Text';
import { createThemedStyles, radii, spacing, useIsNarrow } from './theme';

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
  const isNarrow = useIsNarrow();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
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
              !isNarrow && styles.equalWidth,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <FontScaleLimit>
              <Text
                variant="label"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                style={styles.label}
              >
                {option.label}
              </Text>
            </FontScaleLimit>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radii.alert,
    backgroundColor: colors.surfaceSelected,
  },
  segment: {
    flexGrow: 1,
    minHeight: 44,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  equalWidth: { flexBasis: 0 },
  selected: { borderColor: colors.controlBorder, backgroundColor: colors.surface },
  pressed: { backgroundColor: colors.surfaceMuted },
  label: { textAlign: 'center' },
}));
