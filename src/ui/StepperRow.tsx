import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStrings } from '@/i18n/common';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { spacing } from './theme';

interface StepperRowProps {
  label: string;
  value: number;
  /** Defaults to the number itself. */
  valueText?: string;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
}

export function StepperRow({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
}: StepperRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="rowTitle">{label}</Text>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          label={commonStrings.decrease(label)}
          isDisabled={value <= min}
          onPress={() => onChange(value - step)}
        />
        <Text variant="label" aria-live="polite" style={styles.value}>
          {valueText ?? value}
        </Text>
        <IconButton
          icon={Plus}
          label={commonStrings.increase(label)}
          isDisabled={value >= max}
          onPress={() => onChange(value + step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  stepper: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  value: { minWidth: 58, textAlign: 'center' },
});
