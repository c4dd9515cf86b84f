import {
  getCreditHistory,
  type CreditHistoryPage,
  type CreditTransaction,
} from '@platemark/core/api/billing';
import { formatCreditAmount, getCreditTitle } from '@platemark/core/billing/creditHistory';
import { formatDate } from '@platemark/core/format/dates';
import { joinDetails } from '@platemark/core/format/details';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IncrementalList } from '@/components/IncrementalList';
import { LoadBoundary } from '@/components/LoadBoundary';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServerQuery } from '@/hooks/useServerQuery';
import { useApiClient } from '@/hooks/useWorkspaceStore';
import { planStrings } from '@/i18n/plan';
import { Button } from '@/ui/Button';
import { BackHeader, ScreenTitle } from '@/ui/Header';
import { InlineAlert } from '@/ui/InlineAlert';
import { ListItem } from '@/ui/ListItem';
import { GroupedRow } from '@/ui/RowGroup';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { spacing, useIsLargeText } from '@/ui/theme';

const strings = planStrings.history;

export function CreditHistoryScreen(): ReactNode {
  const client = useApiClient();
  const firstPage = useServerQuery(getCreditHistory);
  const [joinedPages, setJoinedPages] = useState<CreditHistoryPage>();
  const { items = [], nextCursor = null } = joinedPages ?? firstPage.data ?? {};
  const nextPage = useAsyncAction(async (cursor: string) => {
    const page = await getCreditHistory(client, cursor);
    setJoinedPages({ ...page, items: [...items, ...page.items] });
  });

  return (
    <Screen header={<BackHeader />}>
      <IncrementalList
        data={items}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={<ScreenTitle title={strings.title} />}
        ListHeaderComponentStyle={styles.header}
        // A loaded history always has the sign-up credits.
        ListEmptyComponent={<LoadBoundary loadState={firstPage}>{null}</LoadBoundary>}
        ListFooterComponent={
          <>
            <InlineAlert tone="danger" message={nextPage.errorMessage} />
            {nextCursor !== null && (
              <Button
                variant="outlined"
                label={strings.showMore}
                isLoading={nextPage.isPending}
                onPress={() => nextPage.run(nextCursor)}
              />
            )}
          </>
        }
        ListFooterComponentStyle={styles.footer}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
            <TransactionRow transaction={item} />
          </GroupedRow>
        )}
      />
    </Screen>
  );
}

function TransactionRow({ transaction }: { transaction: CreditTransaction }): ReactNode {
  const { amount, balanceAfter, createdAt } = transaction;
  const isGrant = amount > 0;
  const icon = isGrant ? Plus : Sparkles;
  const isLargeText = useIsLargeText();
  return (
    <ListItem
      icon={isLargeText ? undefined : icon}
      title={getCreditTitle(transaction)}
      subtitle={joinDetails(formatDate(createdAt), strings.balance(balanceAfter))}
      trailing={
        <Text variant="rowTitle" weight={700} color={isGrant ? 'success' : 'textPrimary'}>
          {formatCreditAmount(amount)}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
