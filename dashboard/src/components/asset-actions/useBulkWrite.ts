import type { Asset } from '@platemark/core/api/records';
import { useEffect, useRef, useState } from 'react';

import { writeInBulk, type BulkResult } from '../../data/bulkWrites';
import { refreshLiveQueries } from '../../data/queryClient';
import { useWrite } from '../../data/useWrite';
import { assetStrings } from '../../i18n/assets';
import { useSnackbar } from '../../ui/Snackbar';

export interface BulkOperation {
  write(asset: Asset): Promise<Asset>;
  revert(savedAsset: Asset, originalAsset: Asset): Promise<Asset>;
  successMessage: string;
}

interface BulkWrite {
  startOperation(operation: BulkOperation): void;
  stopOperation(): void;
  isPending: boolean;
  /** From 0 to 1. */
  progress: number;
  result: BulkResult<Asset> | undefined;
}

/** Calls `onComplete`, and offers Undo, once an operation has been applied to all of `assets`. */
export function useBulkWrite(assets: readonly Asset[], onComplete: () => void): BulkWrite {
  const showSnackbar = useSnackbar();
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function undoWrites(
    { writes }: BulkResult<Asset>,
    { revert }: BulkOperation,
  ): Promise<void> {
    const { error, staleItems } = await writeInBulk(writes, ({ savedAsset, item }) =>
      revert(savedAsset, item),
    );
    await refreshLiveQueries();
    if (error) throw error;
    if (staleItems.length > 0)
      showSnackbar({ message: assetStrings.bulk.staleMessage(staleItems.length) });
  }

  const mutation = useWrite(
    ({ write }: BulkOperation) => {
      controllerRef.current = new AbortController();
      return writeInBulk(assets, write, {
        signal: controllerRef.current.signal,
        onProgress: setProgress,
      });
    },
    (result, operation) => {
      if (result.writes.length < assets.length) return;
      showSnackbar({
        message: operation.successMessage,
        onUndo: () => undoWrites(result, operation),
      });
      onComplete();
    },
  );

  return {
    startOperation: mutation.mutate,
    stopOperation: () => controllerRef.current?.abort(),
    isPending: mutation.isPending,
    progress,
    result: mutation.data,
  };
}
