import { searchItems } from '@platemark/core/search/searchItems';
import { parseSearchTerms } from '@platemark/core/search/searchText';
import { sortAssets } from '@platemark/core/search/sortAssets';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { searchStrings } from '@/i18n/search';
import type { LocalAsset } from '@/store/localRecords';
import { BottomSheet } from '@/ui/BottomSheet';
import { EmptyView } from '@/ui/EmptyView';
import { GroupedRow } from '@/ui/RowGroup';
import { SearchField } from '@/ui/SearchField';
import { sizes, spacing } from '@/ui/theme';

import { AssetRow } from '../AssetRow';
import { IncrementalList } from '../IncrementalList';

interface AssetChoiceSheetProps {
  title: string;
  assets: readonly LocalAsset[];
  /** Called after `onClose`. */
  onSelect(asset: LocalAsset): void;
  onClose(): void;
}

/** It is open while it is mounted. */
export function AssetChoiceSheet(props: AssetChoiceSheetProps): ReactNode {
  return (
    <BottomSheet isOpen isFullHeight title={props.title} onClose={props.onClose}>
      <AssetChoiceList {...props} />
    </BottomSheet>
  );
}

function AssetChoiceList({ assets, onSelect, onClose }: AssetChoiceSheetProps): ReactNode {
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const sortedAssets = useMemo(() => sortAssets(assets, 'newest'), [assets]);
  const matches = useMemo(
    () => (query === '' ? sortedAssets : searchItems(sortedAssets, query)),
    [sortedAssets, query],
  );
  const searchTerms = parseSearchTerms(query);

  function selectAsset(asset: LocalAsset): void {
    onClose();
    onSelect(asset);
  }

  return (
    <>
      <View style={styles.field}>
        <SearchField placeholder={searchStrings.placeholder} value={text} onChangeText={setText} />
      </View>
      <IncrementalList
        key={query}
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === matches.length - 1}>
            <AssetRow
              asset={item}
              searchTerms={searchTerms}
              showsInventory
              onPress={() => selectAsset(item)}
            />
          </GroupedRow>
        )}
        ListEmptyComponent={<EmptyView icon={SearchX} {...searchStrings.noMatch} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.md },
});
