import type { ReactNode } from 'react';
import { View } from 'react-native';

import { commonStrings } from '@/i18n/common';

import { RowGroup } from './RowGroup';
import { createThemedStyles, radii, sizes, spacing } from './theme';
import { useHasElapsed } from './useHasElapsed';

const DISPLAY_DELAY_MS = 180;

/** The shape of a list whose data has not arrived. */
export function LoadingPlaceholder({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const styles = useStyles();
  if (!useHasElapsed(DISPLAY_DELAY_MS)) return null;

  return (
    <RowGroup accessible role="progressbar" aria-label={commonStrings.loading}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.shape, styles.thumbnail]} />
          <View style={styles.lines}>
            <View style={[styles.shape, styles.title]} />
            <View style={[styles.shape, styles.subtitle]} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  shape: { borderRadius: radii.thumbnail, backgroundColor: colors.surfaceSelected },
  thumbnail: { width: sizes.touchTarget, height: sizes.touchTarget },
  lines: { flex: 1, gap: spacing.sm },
  title: { width: '60%', height: 14 },
  subtitle: { width: '40%', height: 12 },
}));
