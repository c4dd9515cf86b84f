import type { Condition } from '@platemark/core/api/records';
import {
  EMPTY_ASSET_FILTER,
  filterAssets,
  type AssetFilter,
} from '@platemark/core/search/filterAssets';
import { searchItems } from '@platemark/core/search/searchItems';
import { sortAssets, type AssetSortOrder } from '@platemark/core/search/sortAssets';
import { countAssetsByNode, getSubtreeAssets } from '@platemark/core/tree/subtree';
import { useDeferredValue, useMemo, useState } from 'react';

import { useAssets } from '@/hooks/useAssets';
import { useFocusedValue } from '@/hooks/useFocusedValue';
import type { LoadState } from '@/hooks/useLoadState';
import { useLocalValue } from '@/hooks/useLocalValue';
import type { LocalAsset } from '@/store/localRecords';

import type { Scope } from './scope';

export interface AssetList {
  loadState: LoadState;
  /** Every asset in or below the scope. */
  scopeAssets: readonly LocalAsset[];
  /** The assets that pass `filter` and `appliedQuery`, in display order. */
  matches: readonly LocalAsset[];
  /** The number of assets that pass `filter`, by folder or location id. */
  nodeCounts: ReadonlyMap<string, number>;
  query: string;
  /** Follows `query` at a lower priority, so that searching never delays typing. */
  appliedQuery: string;
  setQuery(query: string): void;
  filter: AssetFilter<Condition>;
  setFilter(filter: AssetFilter<Condition>): void;
  sortOrder: AssetSortOrder;
  setSortOrder(sortOrder: AssetSortOrder): void;
}

function useSortOrder(): [AssetSortOrder, (sortOrder: AssetSortOrder) => void] {
  const [storedOrder = 'newest', storeOrder] = useLocalValue<AssetSortOrder>('assetSortOrder');
  const [sortOrder, setSortOrder] = useState(storedOrder);

  function changeSortOrder(newOrder: AssetSortOrder): void {
    setSortOrder(newOrder);
    // If storing fails, the order still applies to this screen.
    storeOrder(newOrder).catch(() => undefined);
  }

  return [sortOrder, changeSortOrder];
}

/** Sorts first and searches last, so that a keystroke repeats only the search. */
export function useAssetList({ inventory, tree, node }: Scope): AssetList {
  const { assets, ...loadState } = useAssets(inventory.id);
  const inventoryAssets = useFocusedValue(assets);
  const [query, setQuery] = useState('');
  const appliedQuery = useDeferredValue(query.trim());
  const [filter, setFilter] = useState<AssetFilter<Condition>>(EMPTY_ASSET_FILTER);
  const [sortOrder, setSortOrder] = useSortOrder();
  const nodeId = node?.id ?? null;

  const scopeAssets = useMemo(
    () => sortAssets(getSubtreeAssets(tree, inventoryAssets, nodeId), sortOrder),
    [tree, inventoryAssets, nodeId, sortOrder],
  );
  const filteredAssets = useMemo(() => filterAssets(scopeAssets, filter), [scopeAssets, filter]);
  const nodeCounts = useMemo(() => countAssetsByNode(tree, filteredAssets), [tree, filteredAssets]);
  const matches = useMemo(
    () => searchItems(filteredAssets, appliedQuery),
    [filteredAssets, appliedQuery],
  );

  return {
    loadState,
    scopeAssets,
    matches,
    nodeCounts,
    query,
    appliedQuery,
    setQuery,
    filter,
    setFilter,
    sortOrder,
    setSortOrder,
  };
}
