import type { InventoryValues } from '@platemark/core/inventories/inventorySchema';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { InventoryLimitSheet } from '@/components/InventoryLimitSheet';
import { useInventoryUsage } from '@/hooks/useInventoryUsage';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { inventoriesStrings } from '@/i18n/inventories';
import { saveRecord } from '@/store/commands/saveRecords';
import { useSnackbar } from '@/ui/useSnackbar';

import { InventoryForm } from './InventoryForm';

const INITIAL_VALUES: InventoryValues = { name: '', clientLabel: null, siteKind: 'plant' };

export function NewInventoryScreen(): ReactNode {
  const store = useWorkspaceStore();
  const showSnackbar = useSnackbar();
  const { isAtLimit } = useInventoryUsage();
  const [isLimitSheetOpen, setIsLimitSheetOpen] = useState(false);

  async function createInventory(values: InventoryValues): Promise<boolean> {
    // A colleague may have used the last inventory while this form was open.
    if (isAtLimit) {
      setIsLimitSheetOpen(true);
      return false;
    }
    const id = store.generateUuid();
    await saveRecord(store, 'inventories', { id, ...values }, null);
    showSnackbar({
      message: inventoriesStrings.form.created,
      action: {
        label: inventoriesStrings.form.open,
        onPress: () => router.navigate(`/inventory/${id}`),
      },
    });
    return true;
  }

  return (
    <>
      <InventoryForm
        title={inventoriesStrings.newInventory}
        submitLabel={inventoriesStrings.form.create}
        initialValues={INITIAL_VALUES}
        onSubmit={createInventory}
      />
      <InventoryLimitSheet isOpen={isLimitSheetOpen} onClose={() => setIsLimitSheetOpen(false)} />
    </>
  );
}
