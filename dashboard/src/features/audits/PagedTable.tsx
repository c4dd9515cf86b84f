import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { commonStrings } from '../../i18n/common';
import { Button } from '../../ui/Button';
import { joinClassNames } from '../../ui/classNames';
import { ErrorAlert } from '../../ui/InlineAlert';
import layout from '../../ui/layout.module.css';
import { QueryBoundary } from '../../ui/StateViews';
import table from '../../ui/table.module.css';
import styles from './Audits.module.css';

interface PagedTableProps<Item> {
  label: string;
  headers: string[];
  query: UseInfiniteQueryResult<Item[]>;
  emptyView: ReactNode;
  /** Returns a `tr` with a key. */
  renderRow(item: Item): ReactNode;
}

export function PagedTable<Item>({
  label,
  headers,
  query,
  emptyView,
  renderRow,
}: PagedTableProps<Item>): ReactNode {
  if (query.data?.length === 0) return emptyView;
  return (
    <QueryBoundary query={query}>
      {(items) => (
        <>
          <section aria-label={label} tabIndex={0} className={styles.frame}>
            <table className={joinClassNames(table.table, table.stacking)}>
              <thead>
                <tr>
                  {headers.map((header) => (
                    <th key={header} scope="col">
                      {header}
                    </th>
                  ))}
                </tr>
              </thead>
              <tbody>{items.map(renderRow)}</tbody>
            </table>
          </section>
          {query.isFetchNextPageError && <ErrorAlert error={query.error} />}
          {query.hasNextPage && (
            <div className={layout.row}>
              <Button isLoading={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
                {commonStrings.showMore}
              </Button>
            </div>
          )}
        </>
      )}
    </QueryBoundary>
  );
}
