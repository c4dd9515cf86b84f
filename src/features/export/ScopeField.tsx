import { listTreeNodes } from '@platemark/core/tree/nodes';
import type { TreePosition } from '@platemark/core/tree/types';
import { useMemo, useState, type ReactNode } from 'react';

import { PickerList } from '@/components/location-picker/PickerList';
import { useInventoryTree } from '@/hooks/useInventoryTree';
import { exportStrings as strings } from '@/i18n/export';
import { BottomSheet } from '@/ui/BottomSheet';
import { PickerField } from '@/ui/PickerField';

import type { ExportScope } from './useExportScope';

interface ScopeFieldProps {
  scope: ExportScope;
  onChange(folderId: string | null): void;
}

export function ScopeField({ scope, onChange }: ScopeFieldProps): ReactNode {
  const { inventoryId, folderId, name, assetCount } = scope;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const tree = useInventoryTree(inventoryId);
  const folderNodes = useMemo(
    () => listTreeNodes(tree).filter(({ kind }) => kind === 'folder'),
    [tree],
  );

  function selectPosition(position: TreePosition): void {
    setIsPickerOpen(false);
    onChange(position.folderId);
  }

  return (
    <>
      <PickerField
        label={strings.scope}
        labelNote={assetCount === undefined ? undefined : strings.assetCount(assetCount)}
        value={name}
        onPress={() => setIsPickerOpen(true)}
      />
      <BottomSheet
        isOpen={isPickerOpen}
        isFullHeight
        title={strings.scope}
        onClose={() => setIsPickerOpen(false)}
      >
        <PickerList
          inventoryId={inventoryId}
          nodes={folderNodes}
          value={{ folderId, locationId: null }}
          errorMessage={undefined}
          onSelect={selectPosition}
        />
      </BottomSheet>
    </>
  );
}
