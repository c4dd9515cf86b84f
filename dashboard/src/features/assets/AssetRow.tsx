import type { Asset } from '@platemark/core/api/records';
import { memo, type ChangeEvent, type MouseEvent, type ReactNode } from 'react';
import { Link } from 'react-router';

import { AssetThumbnail } from '../../components/photos/AssetThumbnail';
import { useWorkspace } from '../../data/workspace';
import { assetListStrings } from '../../i18n/assetList';
import styles from './AssetTable.module.css';
import { NAME_COLUMN, type Column } from './columns';
import type { Selection } from './useSelection';

export const ROW_HEIGHT = 53;

interface AssetRowProps {
  asset: Asset;
  rowIndex: number;
  /** Opens the asset's panel. */
  url: string;
  columns: Column[];
  isOpen: boolean;
  isSelected: boolean;
  onToggle: Selection['toggleRow'];
}

/** A click anywhere follows the row's link, unless it hit a control or ended a text selection. */
function handleRowClick({ target, currentTarget }: MouseEvent): void {
  const isOnControl = target instanceof Element && target.closest('a, label') !== null;
  if (isOnControl || window.getSelection()?.type === 'Range') return;
  currentTarget.querySelector('a')?.click();
}

export const AssetRow = memo(function AssetRow({
  asset,
  rowIndex,
  url,
  columns,
  isOpen,
  isSelected,
  onToggle,
}: AssetRowProps): ReactNode {
  const workspaceData = useWorkspace();

  function handleToggle({ target, nativeEvent }: ChangeEvent<HTMLInputElement>): void {
    const isRange = 'shiftKey' in nativeEvent && nativeEvent.shiftKey === true;
    onToggle(rowIndex, target.checked, isRange);
  }

  return (
    <tr
      aria-rowindex={rowIndex + 2}
      className={isOpen || isSelected ? styles.highlightedRow : styles.row}
      style={{ height: ROW_HEIGHT }}
      onClick={handleRowClick}
    >
      {workspaceData.canEdit && (
        <td className={styles.selectionCell}>
          <label>
            <input
              type="checkbox"
              aria-label={assetListStrings.selection.select(workspaceData.getAssetName(asset))}
              checked={isSelected}
              onChange={handleToggle}
            />
          </label>
        </td>
      )}
      <th scope="row">
        <Link to={url} aria-current={isOpen} className={styles.nameLink}>
          <AssetThumbnail asset={asset} />
          {NAME_COLUMN.renderCell(asset, workspaceData)}
        </Link>
      </th>
      {columns.map(({ id, renderCell }) => (
        <td key={id}>{renderCell(asset, workspaceData)}</td>
      ))}
    </tr>
  );
});
