import { useMemo } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from './theme';

export const layoutStyles = StyleSheet.create({
  /** Centres content and limits its width on a tablet. */
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  fill: { flex: 1 },
  /** Badges, chips or compact buttons that continue on the next line. */
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});

/** The `contentContainerStyle` of a screen's list: gutters, and room for the home indicator. */
export function useListContentStyle(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({ paddingHorizontal: sizes.gutter, paddingBottom: bottom + spacing.xl }),
    [bottom],
  );
}
