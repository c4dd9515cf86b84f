import type { Folder } from '@platemark/core/api/records';
import { useState, type ReactNode } from 'react';

import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { assetStrings } from '@/i18n/assets';
import { inventoryDetailStrings } from '@/i18n/inventoryDetail';
import { deleteFolder } from '@/store/commands/deleteRecords';
import { ConfirmationSheet } from '@/ui/ConfirmationSheet';
import { OptionGroup } from '@/ui/OptionGroup';

import type { NodeSheetProps } from './sheet';
import { useNodeDeletion } from './useNodeDeletion';

const strings = inventoryDetailStrings.deleteFolder;

type AssetChoice = 'keep' | 'delete';

export function DeleteFolderSheet({
  scope,
  node: folder,
  onClose,
}: NodeSheetProps<Folder>): ReactNode {
  const store = useWorkspaceStore();
  const { assets, finishDeletion } = useNodeDeletion(scope, folder);
  const [assetChoice, setAssetChoice] = useState<AssetChoice>('keep');
  const hasNodes =
    scope.tree.childFolders.has(folder.id) || scope.tree.childLocations.has(folder.id);

  async function confirmDeletion(): Promise<void> {
    await deleteFolder(store, folder, assetChoice === 'delete' ? assets.map(({ id }) => id) : []);
    finishDeletion();
  }

  return (
    <ConfirmationSheet
      isOpen
      isDanger
      title={assetStrings.deleteTitle(assetStrings.quotedName(folder.name))}
      message={hasNodes ? strings.messageWithNodes : strings.message}
      confirmLabel={inventoryDetailStrings.folder.delete}
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      {assets.length > 0 && (
        <OptionGroup<AssetChoice>
          label={strings.choice}
          options={[
            {
              value: 'keep',
              label: strings.keepAssets(assets.length),
              description: strings.keepEffect(scope.inventory.name),
            },
            {
              value: 'delete',
              label: strings.deleteAssets(assets.length),
              description: strings.deleteEffect,
            },
          ]}
          value={assetChoice}
          onChange={setAssetChoice}
        />
      )}
    </ConfirmationSheet>
  );
}
