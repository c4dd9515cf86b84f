import { CONDITION_OPTIONS } from '@platemark/core/assets/conditions';
import { ASSET_SORT_ORDERS } from '@platemark/core/search/sortAssets';
import { buildNaturalSortKey, sortByKey } from '@platemark/core/search/sortByKey';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ASSET_TYPE_ICONS } from '@/components/assetTypeIcons';
import { useStoreQuery } from '@/hooks/useWorkspaceStore';
import { inventoryDetailStrings as strings } from '@/i18n/inventoryDetail';
import { listAllRecords } from '@/store/queries/records';
import { FilterChip } from '@/ui/FilterChip';
import type { Option } from '@/ui/option';
import { OptionSheet } from '@/ui/OptionSheet';
import { sizes, spacing } from '@/ui/theme';

import { MultiSelectFilter } from './MultiSelectFilter';
import type { AssetList } from './useAssetList';

const SORT_OPTIONS = ASSET_SORT_ORDERS.map((value) => ({ value, label: strings.sort[value] }));

/** Returns the types that are selected or that an asset in the scope has, deleted ones included. */
function useTypeOptions({ scopeAssets, filter }: AssetList): Option<string>[] {
  const assetTypes = useStoreQuery((store) => listAllRecords(store, 'assetTypes'));
  const usedTypeIds = useMemo(
    () => new Set(scopeAssets.map(({ typeId }) => typeId)),
    [scopeAssets],
  );
  const options = assetTypes
    .filter(({ id }) => usedTypeIds.has(id) || filter.typeIds.includes(id))
    .map(({ id, name, icon }) => ({ value: id, label: name, icon: ASSET_TYPE_ICONS[icon] }));
  return sortByKey(options, ({ label }) => buildNaturalSortKey(label));
}

export function FilterBar({ list }: { list: AssetList }): ReactNode {
  const { filter, setFilter, sortOrder, setSortOrder, matches } = list;
  const typeOptions = useTypeOptions(list);
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <MultiSelectFilter
        label={strings.filter.type}
        options={typeOptions}
        values={filter.typeIds}
        resultCount={matches.length}
        onChange={(typeIds) => setFilter({ ...filter, typeIds })}
      />
      <MultiSelectFilter
        label={strings.filter.condition}
        options={CONDITION_OPTIONS}
        values={filter.conditions}
        resultCount={matches.length}
        onChange={(conditions) => setFilter({ ...filter, conditions })}
      />
      <FilterChip
        icon={ArrowDownUp}
        label={strings.sort[sortOrder]}
        aria-label={strings.sort.spokenOrder(strings.sort[sortOrder])}
        onPress={() => setIsSortSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSortSheetOpen}
        title={strings.sort.title}
        options={SORT_OPTIONS}
        value={sortOrder}
        onChange={setSortOrder}
        onClose={() => setIsSortSheetOpen(false)}
      />
    </ScrollView>
  );
}

// The padding keeps the chips' touch targets inside the scroll view, which would clip them.
const styles = StyleSheet.create({
  bar: { marginHorizontal: -sizes.gutter, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingVertical: spacing.xs },
});
