import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';

import { useDependencies } from '@/hooks/useDependencies';
import type { LocalAsset } from '@/store/localRecords';
import { useHardwareBack } from '@/ui/useHardwareBack';

interface SelectionRowProps {
  isChecked?: boolean;
  onPress?(): void;
  onLongPress?(): void;
}

export interface Selection {
  isActive: boolean;
  canStart: boolean;
  /** Includes the selected assets that a search or filter currently hides. */
  assets: readonly LocalAsset[];
  /** Starts selecting, if that is not active yet. */
  setAssetIds(assetIds: readonly string[]): void;
  stopSelecting(): void;
  getRowProps(assetId: string): SelectionRowProps;
}

export function useSelection(scopeAssets: readonly LocalAsset[], isAllowed: boolean): Selection {
  const { haptics } = useDependencies();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isActive = isAllowed && selectedIds !== null;
  const assets = useMemo(
    () => (selectedIds ? scopeAssets.filter(({ id }) => selectedIds.has(id)) : []),
    [scopeAssets, selectedIds],
  );
  const stopSelecting = (): void => setSelectedIds(null);
  useHardwareBack(useIsFocused() && isActive, stopSelecting);

  function toggleAsset(assetId: string): void {
    haptics.playFeedback('selection');
    setSelectedIds((currentIds) => {
      const newIds = new Set(currentIds);
      if (!newIds.delete(assetId)) {
        newIds.add(assetId);
      }
      return newIds;
    });
  }

  function getRowProps(assetId: string): SelectionRowProps {
    if (!isAllowed) {
      return {};
    }
    // A long press keeps its handler once selecting has started, or its release would count as a tap.
    const onLongPress = (): void => toggleAsset(assetId);
    return isActive
      ? { onLongPress, onPress: onLongPress, isChecked: selectedIds.has(assetId) }
      : { onLongPress };
  }

  return {
    isActive,
    canStart: isAllowed && !isActive,
    assets,
    setAssetIds: (assetIds) => setSelectedIds(new Set(assetIds)),
    stopSelecting,
    getRowProps,
  };
}
