import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';

import { useListContentStyle } from '@/ui/layout';

const PAGE_SIZE = 500;

/**
 * A screen's virtualised list. FlashList computes a layout for every item whenever `data` changes,
 * so it receives only the pages that the user has scrolled to.
 */
export function IncrementalList<Item>({
  data,
  ...listProps
}: FlashListProps<Item> & { data: readonly Item[] }): ReactNode {
  const contentStyle = useListContentStyle();
  const [maxItemCount, setMaxItemCount] = useState(PAGE_SIZE);
  const items = useMemo(() => data.slice(0, maxItemCount), [data, maxItemCount]);
  return (
    <FlashList
      data={items}
      onEndReached={() => setMaxItemCount(items.length + PAGE_SIZE)}
      onEndReachedThreshold={4}
      // It would follow the first visible row to its new index after a search or a sort.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
      {...listProps}
    />
  );
}
