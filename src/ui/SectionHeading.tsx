import { formatNumber } from '@platemark/core/format/counts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from './layout';
import { Text } from './Text';
import { spacing } from './theme';

interface SectionHeadingProps {
  title: string;
  count?: number;
  /** A compact text button at the trailing edge. */
  action?: ReactNode;
  /** Adds the spacing that a ScrollScreen provides and a virtualised list does not. */
  isInList?: boolean;
}

export function SectionHeading({
  title,
  count,
  action,
  isInList = false,
}: SectionHeadingProps): ReactNode {
  return (
    <View style={[styles.row, isInList ? styles.listSpacing : styles.screenSpacing]}>
      <Text role="heading" variant="section" style={layoutStyles.fill}>
        {title}
        {count !== undefined && (
          <Text
            variant="section"
            weight={500}
            color="textSecondary"
          >{`  ${formatNumber(count)}`}</Text>
        )}
      </Text>
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  screenSpacing: { paddingTop: spacing.sm, marginBottom: -2 },
  listSpacing: { paddingTop: 20, paddingBottom: 10 },
  action: { marginVertical: -10, marginRight: -spacing.sm },
});
