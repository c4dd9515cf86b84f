import type { AssetType } from '@platemark/core/api/records';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { assetTypeStrings } from '@/i18n/assetTypes';
import { commonStrings } from '@/i18n/common';
import { deleteRecords } from '@/store/commands/deleteRecords';
import { Button } from '@/ui/Button';
import { ConfirmationSheet } from '@/ui/ConfirmationSheet';

const strings = assetTypeStrings.deletion;

interface DeleteTypeButtonProps {
  assetType: AssetType;
  onDeleted(): void;
}

export function DeleteTypeButton({ assetType, onDeleted }: DeleteTypeButtonProps): ReactNode {
  const store = useWorkspaceStore();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteType(): Promise<void> {
    await deleteRecords(store, 'assetTypes', [assetType]);
    onDeleted();
  }

  return (
    <>
      <Button
        label={strings.action}
        icon={Trash}
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        isDanger
        title={strings.title(assetType.name)}
        message={strings.message}
        confirmLabel={commonStrings.delete}
        onConfirm={deleteType}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
