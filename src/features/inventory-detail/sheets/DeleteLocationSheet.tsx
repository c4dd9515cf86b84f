import type { Location } from '@platemark/core/api/records';
import type { ReactNode } from 'react';

import { useRecord } from '@/hooks/useRecords';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { assetStrings } from '@/i18n/assets';
import { inventoryDetailStrings as strings } from '@/i18n/inventoryDetail';
import { deleteLocation } from '@/store/commands/deleteRecords';
import { ConfirmationSheet } from '@/ui/ConfirmationSheet';

import type { NodeSheetProps } from './sheet';
import { useNodeDeletion } from './useNodeDeletion';

export function DeleteLocationSheet({
  scope,
  node: location,
  onClose,
}: NodeSheetProps<Location>): ReactNode {
  const store = useWorkspaceStore();
  const { assets, finishDeletion } = useNodeDeletion(scope, location);
  const parent = useRecord('folders', scope.tree.parentIds.get(location.id)) ?? scope.inventory;

  async function confirmDeletion(): Promise<void> {
    await deleteLocation(store, location);
    finishDeletion();
  }

  return (
    <ConfirmationSheet
      isOpen
      isDanger
      title={assetStrings.deleteTitle(assetStrings.quotedName(location.name))}
      message={strings.deleteLocationMessage(assets.length, parent.name)}
      confirmLabel={strings.location.delete}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
