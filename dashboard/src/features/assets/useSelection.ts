import { listAllAssets, type AssetListQuery } from '@platemark/core/api/assets';
import type { Asset } from '@platemark/core/api/records';
import { formatError } from '@platemark/core/errors/describeError';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { apiClient } from '../../data/apiClient';
import { useSnackbar } from '../../ui/Snackbar';

interface SelectionState {
  /** The serialised query of the list in which the selection was made. */
  listKey: string;
  assetsById: ReadonlyMap<string, Asset>;
  /** The row that was toggled last, where a range starts. */
  anchorId?: string;
}

export interface Selection {
  assetsById: ReadonlyMap<string, Asset>;
  isSelectingAll: boolean;
  /** Returns the selected assets, each in the latest version that the table has shown. */
  listAssets(): Asset[];
  /** With `isRange`, the rows back to the one toggled last change with it. */
  toggleRow(rowIndex: number, isSelected: boolean, isRange: boolean): void;
  /** Selects every asset that matches the query, including those not yet loaded. */
  selectAll(): void;
  clearSelection(): void;
}

function createState(listKey: string, assets: readonly Asset[] = []): SelectionState {
  return { listKey, assetsById: new Map(assets.map((asset) => [asset.id, asset])) };
}

/** The selection empties when `query` changes, so that no action reaches a hidden asset. */
export function useSelection(query: AssetListQuery, rows: readonly Asset[]): Selection {
  const showSnackbar = useSnackbar();
  const listKey = JSON.stringify(query);
  const [state, setState] = useState(createState(listKey));
  if (state.listKey !== listKey) setState(createState(listKey));

  const fullListRequest = useMutation({
    mutationFn: async () => createState(listKey, await listAllAssets(apiClient, query)),
    onSuccess: (newState) => setState(newState),
    onError: (error) => showSnackbar({ message: formatError(error) }),
  });

  const toggleRow = useCallback<Selection['toggleRow']>(
    (rowIndex, isSelected, isRange) =>
      setState((current) => {
        const anchorIndex = rows.findIndex(({ id }) => id === current.anchorId);
        const otherIndex = isRange && anchorIndex >= 0 ? anchorIndex : rowIndex;
        const range = rows.slice(
          Math.min(rowIndex, otherIndex),
          Math.max(rowIndex, otherIndex) + 1,
        );
        const assetsById = new Map(current.assetsById);
        for (const asset of range) {
          if (isSelected) assetsById.set(asset.id, asset);
          else assetsById.delete(asset.id);
        }
        return { ...current, assetsById, anchorId: rows[rowIndex]?.id };
      }),
    [rows, setState],
  );

  return {
    assetsById: state.assetsById,
    isSelectingAll: fullListRequest.isPending,
    listAssets() {
      const rowsById = new Map(rows.map((asset) => [asset.id, asset]));
      return [...state.assetsById.values()].map((asset) => rowsById.get(asset.id) ?? asset);
    },
    toggleRow,
    selectAll: () => fullListRequest.mutate(),
    clearSelection: () => setState(createState(listKey)),
  };
}
