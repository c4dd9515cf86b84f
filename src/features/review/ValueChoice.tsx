import type { ReviewField } from '@platemark/core/review/reviewFields';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { reviewStrings } from '@/i18n/review';
import { Icon } from '@/ui/Icon';
import { layoutStyles } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { createThemedStyles, radii, spacing, useIsLargeText } from '@/ui/theme';

import { MarkedText } from './MarkedText';

const strings = reviewStrings.changes;

interface ValueChoiceProps {
  reviewField: ReviewField;
  /** The input's text. Neither value is selected after an edit. */
  text: string;
  onChange(text: string): void;
}

/** The stored and the proposed value side by side. */
export function ValueChoice({ reviewField, text, onChange }: ValueChoiceProps): ReactNode {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const { field, proposal, storedText, proposedText } = reviewField;

  function renderOption(
    label: string,
    optionText: string,
    lowConfidenceIndexes: number[] = [],
  ): ReactNode {
    const isSelected = optionText === text;
    return (
      <Pressable
        role="radio"
        aria-label={`${label}: ${optionText}`}
        aria-checked={isSelected}
        onPress={() => onChange(optionText)}
        style={({ pressed }) => [
          styles.option,
          !isStacked && layoutStyles.fill,
          (isSelected || pressed) && styles.selected,
        ]}
      >
        <View style={styles.optionLabel}>
          <Text variant="caption" color="textSecondary" style={layoutStyles.fill}>
            {label}
          </Text>
          <Icon icon={isSelected ? CircleCheck : Circle} size={20} />
        </View>
        <Text variant="label">
          <MarkedText text={optionText} lowConfidenceIndexes={lowConfidenceIndexes} />
        </Text>
      </Pressable>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={strings.choice(field.label)}
      style={[styles.options, !isStacked && styles.row]}
    >
      {renderOption(strings.current, storedText)}
      {renderOption(strings.proposed, proposedText, proposal?.lowConfidenceIndexes)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  option: {
    gap: 2,
    padding: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.surfaceSelected },
  optionLabel: { flexDirection: 'row', alignItems: 'center' },
}));
