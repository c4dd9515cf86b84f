import type { Inventory } from '@platemark/core/api/records';
import type { InventoryValues } from '@platemark/core/inventories/inventorySchema';
import { useState, type ReactNode } from 'react';

import { InventoryGate } from '@/components/InventoryGate';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { commonStrings } from '@/i18n/common';
import { inventoriesStrings } from '@/i18n/inventories';
import { saveRecord } from '@/store/commands/saveRecords';
import { ModalHeader } from '@/ui/Header';
import { useSnackbar } from '@/ui/useSnackbar';

import { InventoryForm } from './InventoryForm';

export function EditInventoryScreen({ inventoryId }: { inventoryId: string }): ReactNode {
  return (
    <InventoryGate
      inventoryId={inventoryId}
      header={<ModalHeader title={inventoriesStrings.form.editTitle} />}
    >
      {(inventory) => <EditInventoryForm inventory={inventory} />}
    </InventoryGate>
  );
}

function EditInventoryForm({ inventory }: { inventory: Inventory }): ReactNode {
  const store = useWorkspaceStore();
  const showSnackbar = useSnackbar();
  // The edit is relative to the record as the form opened it, whatever a pull brings meanwhile.
  const [base] = useState(inventory);

  async function updateInventory(values: InventoryValues): Promise<boolean> {
    await saveRecord(store, 'inventories', { id: base.id, ...values }, base);
    showSnackbar({ message: inventoriesStrings.form.saved });
    return true;
  }

  return (
    <InventoryForm
      title={inventoriesStrings.form.editTitle}
      submitLabel={commonStrings.save}
      initialValues={base}
      onSubmit={updateInventory}
    />
  );
}
