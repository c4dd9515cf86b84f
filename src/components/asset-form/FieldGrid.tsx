import type { AssetField } from '@platemark/core/fields/assetFields';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText } from '@/ui/theme';

/** The ratings of the starter types, whose values are short enough to share a row. */
const RATING_KEYS = [
  'voltage',
  'power',
  'ratedCurrent',
  'frequency',
  'rotationalSpeed',
  'manufactureYear',
  'refrigerant',
  'ipRating',
];

/** A longer value would be cut off in half a row. */
export const MAX_HALF_WIDTH_LENGTH = 10;

interface FieldGridProps {
  fields: readonly AssetField[];
  renderField(field: AssetField): ReactNode;
  /** Gives a rating a row of its own. */
  needsFullWidth?(field: AssetField): boolean;
}

export function FieldGrid({ fields, renderField, needsFullWidth }: FieldGridProps): ReactNode {
  const isLargeText = useIsLargeText();
  const canShareRow = (field: AssetField): boolean =>
    !isLargeText && !field.required && RATING_KEYS.includes(field.key) && !needsFullWidth?.(field);
  if (fields.length === 0) return null;

  return (
    <View style={styles.grid}>
      {fields.map((field) => (
        <View key={field.id} style={canShareRow(field) ? styles.halfWidth : styles.fullWidth}>
          {renderField(field)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  fullWidth: { width: '100%' },
  halfWidth: { flexGrow: 1, flexBasis: 156 },
});
