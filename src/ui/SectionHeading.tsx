import { formatNumber } from '@platemark/core/format/counts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
      <Text role="heading" variant="section" style={styles.title}>
        {title}
        {count !== undefined && (
          <Text
            variant="section"
            weight={500}
            color="textSecondary"
          >{`\u00a0\u00a0${formatNumber(count)}`}</Text>
        )}
      </Text>
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: spacing.md },
  title: { flexGrow: 1, flexShrink: 1 },
  screenSpacing: { paddingTop: spacing.sm, marginBottom: -2 },
  listSpacing: { paddingTop: 20, paddingBottom: 10 },
  action: { marginLeft: 'auto', marginVertical: -10, marginRight: -spacing.sm },
});
