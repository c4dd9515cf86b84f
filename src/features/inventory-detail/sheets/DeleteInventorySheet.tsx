import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useStoreQuery, useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { assetStrings } from '@/i18n/assets';
import { inventoryDetailStrings as strings } from '@/i18n/inventoryDetail';
import { deleteRecords, restoreRecords } from '@/store/commands/deleteRecords';
import { countAssets } from '@/store/queries/inventories';
import { ConfirmationSheet } from '@/ui/ConfirmationSheet';
import { useSnackbar } from '@/ui/useSnackbar';

import type { ScopeSheetProps } from './sheet';

export function DeleteInventorySheet({
  scope: { inventory },
  onClose,
}: ScopeSheetProps): ReactNode {
  const store = useWorkspaceStore();
  const showSnackbar = useSnackbar();
  const assetCount = useStoreQuery(() => countAssets(store, inventory.id));
  const subject = assetStrings.quotedName(inventory.name);

  async function deleteInventory(): Promise<void> {
    await deleteRecords(store, 'inventories', [inventory]);
    showSnackbar({
      message: assetStrings.deleted(subject),
      onUndo: () => restoreRecords(store, 'inventories', [inventory]),
    });
    router.dismissTo('/');
  }

  return (
    <ConfirmationSheet
      isOpen
      isDanger
      title={assetStrings.deleteTitle(subject)}
      message={strings.deleteInventoryMessage(assetCount)}
      confirmLabel={strings.inventory.delete}
      onConfirm={deleteInventory}
      onClose={onClose}
    />
  );
}
