import { ArrowDown, ArrowUp } from 'lucide-react';
import type { ReactNode } from 'react';

import { useWorkspace } from '../../data/workspace';
import { assetListStrings } from '../../i18n/assetList';
import text from '../../ui/text.module.css';
import { useUrlParameters } from '../../ui/useUrlParameters';
import { NAME_COLUMN, type Column } from './columns';
import styles from './AssetTable.module.css';
import { getInitialDirection, parseSorting } from './listParameters';
import type { Selection } from './useSelection';

const DIRECTIONS = {
  asc: { Icon: ArrowUp, ariaSort: 'ascending', opposite: 'desc' },
  desc: { Icon: ArrowDown, ariaSort: 'descending', opposite: 'asc' },
} as const;

interface HeaderRowProps {
  columns: Column[];
  selection: Selection;
  assetCount: number | undefined;
}

export function HeaderRow({ columns, selection, assetCount }: HeaderRowProps): ReactNode {
  const { canEdit } = useWorkspace();
  const selectedCount = selection.assetsById.size;
  const isAllSelected = selectedCount > 0 && selectedCount >= (assetCount ?? Infinity);

  return (
    <tr aria-rowindex={1}>
      {canEdit && (
        <th scope="col" className={styles.selectionCell}>
          <label aria-busy={selection.isSelectingAll}>
            <span className={text.visuallyHidden}>{assetListStrings.selection.selectAll}</span>
            <input
              type="checkbox"
              ref={(input) => {
                if (input) input.indeterminate = selectedCount > 0 && !isAllSelected;
              }}
              checked={isAllSelected || selection.isSelectingAll}
              onChange={isAllSelected ? selection.clearSelection : selection.selectAll}
            />
          </label>
        </th>
      )}
      {[NAME_COLUMN, ...columns].map((column) => (
        <SortHeader key={column.id} column={column} />
      ))}
    </tr>
  );
}

function SortHeader({ column: { id, label, minWidth } }: { column: Column }): ReactNode {
  const [parameters, updateParameters] = useUrlParameters();
  const sorting = parseSorting(parameters);
  const direction = sorting.columnId === id ? DIRECTIONS[sorting.direction] : undefined;
  return (
    <th scope="col" aria-sort={direction?.ariaSort} style={{ width: minWidth }}>
      <button
        type="button"
        title={label}
        className={styles.sortButton}
        onClick={() =>
          updateParameters({ sort: id, direction: direction?.opposite ?? getInitialDirection(id) })
        }
      >
        <span className={text.truncated}>{label}</span>
        {direction && <direction.Icon size={14} />}
      </button>
    </th>
  );
}
