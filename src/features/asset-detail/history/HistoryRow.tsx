import { formatDateTime } from '@platemark/core/format/dates';
import { joinDetails } from '@platemark/core/format/details';
import type { ChangeDescription } from '@platemark/core/history/describeChanges';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { assetDetailStrings } from '@/i18n/assetDetail';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import type { HistoryItem } from './useHistory';

const strings = assetDetailStrings.history;

interface HistoryRowProps {
  item: HistoryItem;
  /** Limits each old and new value. */
  maxLineCount?: number;
}

export function HistoryRow({ item, maxLineCount }: HistoryRowProps): ReactNode {
  const attribution = joinDetails(
    item.author,
    formatDateTime(item.at),
    item.isUnsent && strings.unsent,
  );
  const spokenText = [item.title, ...item.changes.map(strings.spokenChange), attribution].join(
    '. ',
  );
  return (
    <View accessible role="group" aria-label={spokenText} style={styles.row}>
      <Text variant="label" weight={700}>
        {item.title}
      </Text>
      {item.changes.map((change, index) => (
        <ChangeLine key={index} change={change} maxLineCount={maxLineCount} />
      ))}
      <Text variant="caption" color="textSecondary">
        {attribution}
      </Text>
    </View>
  );
}

interface ChangeLineProps {
  change: ChangeDescription;
  maxLineCount: number | undefined;
}

function ChangeLine({ change, maxLineCount }: ChangeLineProps): ReactNode {
  const textProps = {
    variant: 'secondary',
    numberOfLines: maxLineCount,
    style: styles.text,
  } as const;
  return (
    <View style={styles.change}>
      <Text {...textProps} color="textSecondary">
        {`${change.label}: ${change.oldText ?? ''}`.trimEnd()}
      </Text>
      {change.oldText !== null && <Icon icon={ArrowRight} size={14} color="textSecondary" />}
      <Text {...textProps}>{change.newText}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  change: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  text: { maxWidth: '100%' },
});
