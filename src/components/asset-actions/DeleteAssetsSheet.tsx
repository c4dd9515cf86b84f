import type { ReactNode } from 'react';

import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { assetStrings } from '@/i18n/assets';
import { deleteRecords, restoreRecords } from '@/store/commands/deleteRecords';
import { ConfirmationSheet } from '@/ui/ConfirmationSheet';
import { useSnackbar } from '@/ui/useSnackbar';

import type { AssetActionSheetProps } from './useAssetActionSheet';
import { useAssetSubject } from './useAssetSubject';

export function DeleteAssetsSheet({ assets, onDone, onClose }: AssetActionSheetProps): ReactNode {
  const store = useWorkspaceStore();
  const showSnackbar = useSnackbar();
  const subject = useAssetSubject(assets);

  async function deleteAssets(): Promise<void> {
    await deleteRecords(store, 'assets', assets);
    showSnackbar({
      message: assetStrings.deleted(subject),
      onUndo: () => restoreRecords(store, 'assets', assets),
    });
    onDone?.();
  }

  return (
    <ConfirmationSheet
      isOpen
      isDanger
      title={assetStrings.deleteTitle(subject)}
      message={assetStrings.deleteMessage(assets.length)}
      confirmLabel={assetStrings.confirmDelete(assets.length)}
      onConfirm={deleteAssets}
      onClose={onClose}
    />
  );
}
