import { useState, type ComponentType, type ReactNode } from 'react';

import type { LocalAsset } from '@/store/localRecords';

/** The props of a sheet that acts on assets of one inventory. It is open while it is mounted. */
export interface AssetActionSheetProps {
  inventoryId: string;
  assets: readonly LocalAsset[];
  /** Called once the change is stored. */
  onDone?(): void;
  onClose(): void;
}

export type OpenAssetActionSheet = (
  Sheet: ComponentType<AssetActionSheetProps>,
  onDone?: () => void,
) => void;

/** A sheet acts on `assets` as they were when it opened, whatever a pull brings meanwhile. */
export function useAssetActionSheet(
  inventoryId: string,
  assets: readonly LocalAsset[],
): { sheet: ReactNode; openSheet: OpenAssetActionSheet } {
  const [sheet, setSheet] = useState<ReactNode>(null);
  const openSheet: OpenAssetActionSheet = (Sheet, onDone) =>
    setSheet(
      <Sheet
        inventoryId={inventoryId}
        assets={assets}
        onDone={onDone}
        onClose={() => setSheet(null)}
      />,
    );
  return { sheet, openSheet };
}
