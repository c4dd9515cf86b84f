import type { ReactNode } from 'react';

import { inventoryDetailStrings } from '@/i18n/inventoryDetail';
import type { LocalAsset } from '@/store/localRecords';
import { Button } from '@/ui/Button';
import { ModalHeader } from '@/ui/Header';

import type { Selection } from './useSelection';

const strings = inventoryDetailStrings.selection;

interface SelectionHeaderProps {
  selection: Selection;
  listedAssets: readonly LocalAsset[];
}

export function SelectionHeader({ selection, listedAssets }: SelectionHeaderProps): ReactNode {
  const selectedAssets = new Set(selection.assets);
  const areAllSelected = listedAssets.every((asset) => selectedAssets.has(asset));

  function toggleAll(): void {
    const assets = areAllSelected ? [] : selection.assets.concat(listedAssets);
    selection.setAssetIds(assets.map(({ id }) => id));
  }

  return (
    <ModalHeader
      title={strings.title(selection.assets.length)}
      accessory={
        <Button
          variant="text"
          isCompact
          label={areAllSelected ? strings.selectNone : strings.selectAll}
          onPress={toggleAll}
        />
      }
      onClose={selection.stopSelecting}
    />
  );
}
