import { searchItems } from '@platemark/core/search/searchItems';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IncrementalList } from '@/components/IncrementalList';
import { InventoryLimitSheet } from '@/components/InventoryLimitSheet';
import { LoadBoundary } from '@/components/LoadBoundary';
import { useLoadState } from '@/hooks/useLoadState';
import { useDeletedRecords } from '@/hooks/useRecords';
import { usePermissions } from '@/hooks/useWorkspace';
import { trashStrings as strings } from '@/i18n/trash';
import { EmptyView } from '@/ui/EmptyView';
import { BackHeader, ScreenTitle } from '@/ui/Header';
import { InlineAlert } from '@/ui/InlineAlert';
import { GroupedRow } from '@/ui/RowGroup';
import { Screen } from '@/ui/Screen';
import { SearchField } from '@/ui/SearchField';
import { sizes, spacing } from '@/ui/theme';

import { listTrashItems, type TrashItem } from './trashItems';
import { TrashRow } from './TrashRow';
import { useRestore } from './useRestore';

/** Only owners restore inventories, so others do not see them. */
function useTrashItems(): TrashItem[] {
  const { isOwner } = usePermissions();
  const inventories = useDeletedRecords('inventories');
  const folders = useDeletedRecords('folders');
  const locations = useDeletedRecords('locations');
  const audits = useDeletedRecords('audits');
  const assets = useDeletedRecords('assets');
  return useMemo(
    () =>
      listTrashItems({
        inventories: isOwner ? inventories : [],
        folders,
        locations,
        assets,
        audits,
      }),
    [isOwner, inventories, folders, locations, assets, audits],
  );
}

export function TrashScreen(): ReactNode {
  const loadState = useLoadState('assets');
  const items = useTrashItems();
  const [query, setQuery] = useState('');
  const [isLimitSheetOpen, setIsLimitSheetOpen] = useState(false);
  const restore = useRestore(() => setIsLimitSheetOpen(true));
  const matches = loadState.isLoading || loadState.error ? [] : searchItems(items, query);

  return (
    <Screen header={<BackHeader />}>
      <InlineAlert tone="danger" message={restore.errorMessage} style={styles.alert} />
      <IncrementalList
        data={matches}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === matches.length - 1}>
            <TrashRow item={item} onRestore={restore.run} />
          </GroupedRow>
        )}
        ListHeaderComponent={
          <View style={styles.heading}>
            <ScreenTitle title={strings.title} />
            {items.length > 0 && (
              <SearchField placeholder={strings.search} value={query} onChangeText={setQuery} />
            )}
          </View>
        }
        ListEmptyComponent={
          <LoadBoundary loadState={loadState}>
            {items.length === 0 ? (
              <EmptyView icon={ArchiveRestore} {...strings.empty} />
            ) : (
              <EmptyView icon={SearchX} {...strings.noMatch} />
            )}
          </LoadBoundary>
        }
      />
      <InventoryLimitSheet isOpen={isLimitSheetOpen} onClose={() => setIsLimitSheetOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  alert: { marginHorizontal: sizes.gutter, marginBottom: spacing.md },
});
