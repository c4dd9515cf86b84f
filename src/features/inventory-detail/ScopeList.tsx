import { isFilterActive } from '@platemark/core/search/filterAssets';
import { parseSearchTerms } from '@platemark/core/search/searchText';
import { listTreeNodes, type TreeNode } from '@platemark/core/tree/nodes';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { AssetRow } from '@/components/AssetRow';
import { IncrementalList } from '@/components/IncrementalList';
import { SyncRefreshControl } from '@/components/SyncRefreshControl';
import { inventoryDetailStrings as strings } from '@/i18n/inventoryDetail';
import type { NodeRecord } from '@/store/commands/treeNodes';
import type { LocalAsset } from '@/store/localRecords';
import { Button } from '@/ui/Button';
import { ListItem } from '@/ui/ListItem';
import { GroupedRow } from '@/ui/RowGroup';
import { SectionHeading } from '@/ui/SectionHeading';

import { NoAssetsView } from './NoAssetsView';
import { NodeRow } from './NodeRow';
import type { Scope } from './scope';
import { ScopeHeading } from './ScopeHeading';
import type { Selection } from './selection/useSelection';
import type { AssetList } from './useAssetList';
import { listChildNodes, searchDescendantNodes } from './visibleNodes';

/** More folders and locations than this would push every asset off the screen. */
const MAX_COLLAPSED_ROW_COUNT = 8;
const TITLE_SCROLL_OFFSET = 56;

type Row = TreeNode | 'showAllNodes' | 'assetHeading' | LocalAsset;

interface ScopeListProps {
  scope: Scope;
  list: AssetList;
  selection: Selection;
  onOpenNodeMenu?(node: NodeRecord): void;
  onTitleHiddenChange(isTitleHidden: boolean): void;
}

function getRowType(row: Row): string {
  if (typeof row === 'string') {
    return row;
  }
  return 'kind' in row ? 'node' : 'asset';
}

/** The scope's folders and locations, followed by every asset in or below it. */
export function ScopeList({
  scope,
  list,
  selection,
  onOpenNodeMenu,
  onTitleHiddenChange,
}: ScopeListProps): ReactNode {
  const [areNodesExpanded, setAreNodesExpanded] = useState(false);
  const searchTerms = parseSearchTerms(list.appliedQuery);
  const nodeRows = useNodeRows(scope, list.appliedQuery, areNodesExpanded);
  const rows = useMemo(
    () => (list.matches.length > 0 ? nodeRows.concat('assetHeading', list.matches) : nodeRows),
    [nodeRows, list.matches],
  );
  const isLoaded = !list.loadState.isLoading && !list.loadState.error;

  function renderRowContent(row: Exclude<Row, 'assetHeading'>): ReactNode {
    if (row === 'showAllNodes') {
      return (
        <ListItem
          icon={ChevronDown}
          title={strings.showAllNodes}
          onPress={() => setAreNodesExpanded(true)}
        />
      );
    }
    if ('kind' in row) {
      return (
        <NodeRow
          scope={scope}
          node={row}
          assetCount={isLoaded ? (list.nodeCounts.get(row.id) ?? 0) : undefined}
          searchTerms={searchTerms}
          isDisabled={selection.isActive}
          onOpenMenu={onOpenNodeMenu}
        />
      );
    }
    return <AssetRow asset={row} searchTerms={searchTerms} {...selection.getRowProps(row.id)} />;
  }

  function renderRow({ item: row, index }: ListRenderItemInfo<Row>): ReactElement {
    if (row === 'assetHeading') {
      return <AssetHeading list={list} selection={selection} />;
    }
    return (
      <GroupedRow
        isFirst={index === 0 || index === nodeRows.length + 1}
        isLast={index === nodeRows.length - 1 || index === rows.length - 1}
      >
        {renderRowContent(row)}
      </GroupedRow>
    );
  }

  return (
    <IncrementalList
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={getRowType}
      renderItem={renderRow}
      ListHeaderComponent={
        <ScopeHeading scope={scope} list={list} isAboveRows={rows[0] !== 'assetHeading'} />
      }
      ListFooterComponent={list.matches.length === 0 ? <NoAssetsView list={list} /> : null}
      refreshControl={<SyncRefreshControl />}
      onScroll={(event) =>
        onTitleHiddenChange(event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
      }
    />
  );
}

function useNodeRows({ tree, node }: Scope, query: string, isExpanded: boolean): Row[] {
  const nodeId = node?.id ?? null;
  const allNodes = useMemo(() => listTreeNodes(tree), [tree]);
  return useMemo(() => {
    const nodes =
      query === ''
        ? listChildNodes(tree, allNodes, nodeId)
        : searchDescendantNodes(tree, allNodes, nodeId, parseSearchTerms(query));
    return isExpanded || nodes.length <= MAX_COLLAPSED_ROW_COUNT
      ? nodes
      : [...nodes.slice(0, MAX_COLLAPSED_ROW_COUNT - 1), 'showAllNodes' as const];
  }, [tree, allNodes, nodeId, query, isExpanded]);
}

function AssetHeading({ list, selection }: Pick<ScopeListProps, 'list' | 'selection'>): ReactNode {
  const isNarrowed = list.appliedQuery !== '' || isFilterActive(list.filter);
  return (
    <SectionHeading
      isInList
      title={isNarrowed ? strings.results : strings.assets}
      count={list.matches.length}
      action={
        selection.canStart && (
          <Button
            variant="text"
            isCompact
            label={strings.selection.start}
            aria-label={strings.selection.startAction}
            onPress={() => selection.setAssetIds([])}
          />
        )
      }
    />
  );
}
