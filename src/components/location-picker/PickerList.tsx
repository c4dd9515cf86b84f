import { parseSearchTerms } from '@platemark/core/search/searchText';
import type { TreeNode } from '@platemark/core/tree/nodes';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { treeStrings } from '@/i18n/tree';
import { EmptyView } from '@/ui/EmptyView';
import { InlineAlert } from '@/ui/InlineAlert';
import { useListContentStyle } from '@/ui/layout';
import { GroupedRow } from '@/ui/RowGroup';
import { SearchField } from '@/ui/SearchField';
import { SectionHeading } from '@/ui/SectionHeading';
import { sizes, spacing } from '@/ui/theme';

import { NODE_ICONS } from '../tree/nodeIcons';
import { listPickerRows, type PickerRow } from './pickerRows';
import { PickerRowView, type PickerOptions } from './PickerRowView';

interface PickerListProps extends PickerOptions {
  nodes: readonly TreeNode[];
  recentNodeIds?: readonly string[];
  errorMessage: string | undefined;
}

function isGroupBoundary(row: PickerRow | undefined): boolean {
  return row === undefined || row.type === 'heading';
}

/** The content of a full-height sheet: a search field above the inventory root and `nodes`. */
export function PickerList({
  nodes,
  recentNodeIds = [],
  errorMessage,
  ...options
}: PickerListProps): ReactNode {
  const { picker } = treeStrings;
  const contentStyle = useListContentStyle();
  const [query, setQuery] = useState('');
  const searchTerms = parseSearchTerms(query);
  const creationFolderId = options.onCreateLocation && (options.value?.folderId ?? null);
  const rows = listPickerRows({ nodes, recentNodeIds, query, creationFolderId });

  function renderRow({ item: row, index }: ListRenderItemInfo<PickerRow>): ReactElement {
    if (row.type === 'heading') {
      return <SectionHeading isInList title={row.title} />;
    }
    return (
      <GroupedRow
        isFirst={isGroupBoundary(rows[index - 1])}
        isLast={isGroupBoundary(rows[index + 1])}
      >
        <PickerRowView row={row} searchTerms={searchTerms} options={options} />
      </GroupedRow>
    );
  }

  return (
    <>
      <View style={[styles.controls, rows[0]?.type !== 'heading' && styles.aboveRows]}>
        <SearchField
          placeholder={options.onCreateLocation ? picker.search : picker.searchFolders}
          autoCapitalize="sentences"
          value={query}
          onChangeText={setQuery}
        />
        <InlineAlert tone="danger" message={errorMessage} />
      </View>
      <FlashList
        key={query}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        ListEmptyComponent={
          <EmptyView
            icon={NODE_ICONS.folder}
            title={picker.noMatchTitle}
            message={picker.noMatchMessage}
          />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: sizes.gutter },
  aboveRows: { paddingBottom: spacing.md },
});
