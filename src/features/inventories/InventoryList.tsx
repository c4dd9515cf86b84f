import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UnfinishedFormAlerts } from '@/components/form-drafts/FormDraftAlerts';
import { InvitationsAlert } from '@/components/InvitationsAlert';
import { SyncRefreshControl } from '@/components/SyncRefreshControl';
import { UnfinishedCaptureAlert } from '@/components/UnfinishedCaptureAlert';
import { inventoriesStrings as strings } from '@/i18n/inventories';
import type { InventorySummary } from '@/store/queries/inventories';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { useListContentStyle } from '@/ui/layout';
import { ListItem } from '@/ui/ListItem';
import { GroupedRow } from '@/ui/RowGroup';
import { SearchButton } from '@/ui/SearchField';
import { SectionHeading } from '@/ui/SectionHeading';
import { sizes, spacing } from '@/ui/theme';

import { InventoryListPlaceholder } from './InventoryListPlaceholder';
import { InventoryRow } from './InventoryRow';
import { ReadyCapturesCard } from './ReadyCapturesCard';

/** With more rows the "New inventory" row is off screen, so the heading repeats it. */
const VISIBLE_ROW_COUNT = 5;

interface InventoryListProps {
  summaries: readonly InventorySummary[];
  /** Absent for a viewer. */
  onCreate?(): void;
}

export function InventoryList({ summaries, onCreate }: InventoryListProps): ReactNode {
  const contentStyle = useListContentStyle();
  const listRef = useRef<FlashListRef<InventorySummary>>(null);
  useScrollToTop(listRef);
  const hasInventories = summaries.length > 0;

  return (
    <FlashList
      ref={listRef}
      data={summaries}
      keyExtractor={({ inventory }) => inventory.id}
      contentContainerStyle={contentStyle}
      refreshControl={<SyncRefreshControl />}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          <InvitationsAlert style={styles.invitations} />
          {hasInventories && <ListHeader summaries={summaries} onCreate={onCreate} />}
        </>
      }
      ListEmptyComponent={<InventoryListPlaceholder onCreate={onCreate} />}
      ListFooterComponent={
        hasInventories && onCreate ? <NewInventoryRow onPress={onCreate} /> : null
      }
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={!onCreate && index === summaries.length - 1}>
          <InventoryRow summary={item} />
        </GroupedRow>
      )}
    />
  );
}

function ListHeader({ summaries, onCreate }: InventoryListProps): ReactNode {
  return (
    <>
      <View style={styles.header}>
        <SearchButton
          label={strings.search}
          placeholder={strings.searchPlaceholder}
          onPress={() => router.navigate('/search')}
        />
        {onCreate && <UnfinishedCaptureAlert />}
        {onCreate && <UnfinishedFormAlerts />}
        <ReadyCapturesCard />
      </View>
      <SectionHeading
        isInList
        title={strings.listHeading}
        count={summaries.length}
        action={
          onCreate &&
          summaries.length > VISIBLE_ROW_COUNT && (
            <Button
              variant="text"
              isCompact
              icon={Plus}
              label={strings.newShortcut}
              aria-label={strings.newInventory}
              onPress={onCreate}
            />
          )
        }
      />
    </>
  );
}

function NewInventoryRow({ onPress }: { onPress(): void }): ReactNode {
  return (
    <GroupedRow isFirst={false} isLast>
      <ListItem
        title={strings.newInventory}
        leading={
          <View style={styles.plusIcon}>
            <Icon icon={Plus} />
          </View>
        }
        onPress={onPress}
      />
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  invitations: { marginBottom: spacing.md },
  header: { gap: spacing.md },
  plusIcon: { width: sizes.touchTarget, alignItems: 'center' },
});
