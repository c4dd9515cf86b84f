import type { Asset } from '@platemark/core/api/records';
import { parseSearchTerms } from '@platemark/core/search/searchText';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useVirtualizer } from '@tanstack/react-virtual';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';

import { assetListStrings } from '../../i18n/assetList';
import { ErrorAlert } from '../../ui/InlineAlert';
import { buildUrl, useUrlParameters } from '../../ui/useUrlParameters';
import { AssetRow, ROW_HEIGHT } from './AssetRow';
import styles from './AssetTable.module.css';
import type { Column } from './columns';
import { HeaderRow } from './HeaderRow';
import { SearchTermsContext } from './HighlightedText';
import { useRowNavigation } from './useRowNavigation';
import type { Selection } from './useSelection';

const OVERSCAN_ROW_COUNT = 8;
/** The next page loads when fewer rows than this are left below the last rendered one. */
const PREFETCH_ROW_COUNT = 120;

interface AssetTableProps {
  list: UseInfiniteQueryResult<Asset[]>;
  /** Changes with the filter and the order, which scrolls the table to the top. */
  listKey: string;
  assets: Asset[];
  /** Includes the assets that are not loaded. */
  assetCount: number | undefined;
  columns: Column[];
  selection: Selection;
}

/** Renders only the rows in view, between two spacers that stand for the others. */
export function AssetTable({
  list,
  listKey,
  assets,
  assetCount,
  columns,
  selection,
}: AssetTableProps): ReactNode {
  const [parameters] = useUrlParameters();
  const searchTerms = useMemo(() => parseSearchTerms(parameters.query ?? ''), [parameters.query]);
  const frameRef = useRef<HTMLDivElement>(null);
  const handleKeyUp = useRowNavigation(frameRef);
  // eslint-disable-next-line react-hooks/incompatible-library -- React Compiler is not in use.
  const virtualizer = useVirtualizer({
    count: assets.length,
    getScrollElement: () => frameRef.current,
    estimateSize: () => ROW_HEIGHT,
    overscan: OVERSCAN_ROW_COUNT,
  });
  const virtualRows = virtualizer.getVirtualItems();
  const startIndex = virtualRows[0]?.index ?? 0;
  const endIndex = startIndex + virtualRows.length;

  const { fetchNextPage, hasNextPage, isFetching, isError } = list;
  const needsNextPage =
    hasNextPage && !isFetching && !isError && assets.length - endIndex < PREFETCH_ROW_COUNT;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);
  useEffect(() => {
    frameRef.current?.scrollTo({ top: 0 });
  }, [listKey]);

  return (
    <SearchTermsContext value={searchTerms}>
      <div ref={frameRef} className={styles.frame} onKeyUp={handleKeyUp}>
        <table
          aria-label={assetListStrings.table}
          aria-rowcount={assetCount === undefined ? -1 : assetCount + 1}
          aria-busy={list.isPlaceholderData}
          className={styles.table}
        >
          <thead>
            <HeaderRow columns={columns} selection={selection} assetCount={assetCount} />
          </thead>
          <tbody>
            <SpacerRow rowCount={startIndex} />
            {assets.slice(startIndex, endIndex).map((asset, offset) => (
              <AssetRow
                key={asset.id}
                asset={asset}
                rowIndex={startIndex + offset}
                url={buildUrl('/assets', { ...parameters, assetId: asset.id })}
                columns={columns}
                isOpen={asset.id === parameters.assetId}
                isSelected={selection.assetsById.has(asset.id)}
                onToggle={selection.toggleRow}
              />
            ))}
            <SpacerRow rowCount={assets.length - endIndex} />
          </tbody>
        </table>
      </div>
      {hasNextPage && <ErrorAlert error={list.error} onRetry={fetchNextPage} />}
    </SearchTermsContext>
  );
}

function SpacerRow({ rowCount }: { rowCount: number }): ReactNode {
  return rowCount > 0 && <tr aria-hidden style={{ height: rowCount * ROW_HEIGHT }} />;
}
