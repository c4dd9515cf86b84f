import { zodResolver } from '@hookform/resolvers/zod';
import type { Inventory } from '@platemark/core/api/records';
import { inventorySchema, type InventoryValues } from '@platemark/core/inventories/inventorySchema';
import { SITE_KIND_LABELS, SITE_KINDS } from '@platemark/core/inventories/siteKinds';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';

import { generateUuid } from '../data/identifiers';
import { createRecord, saveRecord } from '../data/saveRecord';
import { useWrite } from '../data/useWrite';
import { useWorkspace } from '../data/workspace';
import { commonStrings } from '../i18n/common';
import { inventoriesStrings } from '../i18n/inventories';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { FormDialog } from '../ui/FormDialog';
import { SelectField, TextField } from '../ui/FormFields';
import { InlineAlert } from '../ui/InlineAlert';
import { buildUrl } from '../ui/useUrlParameters';

const { form: formStrings, limit: limitStrings } = inventoriesStrings;
const SITE_KIND_OPTIONS = SITE_KINDS.map((value) => ({ value, label: SITE_KIND_LABELS[value] }));

interface InventoryDialogProps {
  /** Undefined to create one. */
  inventory?: Inventory;
  onClose(): void;
}

export function InventoryDialog({ inventory, onClose }: InventoryDialogProps): ReactNode {
  const { workspace } = useWorkspace();
  // Read once, because the inventory that this dialog creates may be the one that reaches the limit.
  const [isAtLimit] = useState(workspace.activeInventoryCount >= workspace.inventoryLimit);
  return !inventory && isAtLimit ? (
    <LimitDialog onClose={onClose} />
  ) : (
    <InventoryForm inventory={inventory} onClose={onClose} />
  );
}

function LimitDialog({ onClose }: { onClose(): void }): ReactNode {
  const { workspace, currentMember } = useWorkspace();
  const isOwner = currentMember.role === 'owner';
  return (
    <Dialog
      title={limitStrings.title}
      description={limitStrings.usage(workspace.activeInventoryCount, workspace.inventoryLimit)}
      actions={<Button onClick={onClose}>{commonStrings.done}</Button>}
      onClose={onClose}
    >
      <InlineAlert
        tone="warning"
        message={isOwner ? inventoriesStrings.upgradeInApp : limitStrings.memberMessage}
      />
    </Dialog>
  );
}

function InventoryForm({ inventory, onClose }: InventoryDialogProps): ReactNode {
  const navigate = useNavigate();
  const [base] = useState(inventory);
  const [newId] = useState(generateUuid);
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(inventorySchema),
    defaultValues: {
      name: base?.name ?? '',
      clientLabel: base?.clientLabel ?? '',
      siteKind: base?.siteKind ?? SITE_KINDS[0],
    },
  });
  const save = useWrite(
    (values: InventoryValues) =>
      base
        ? saveRecord('inventories', { base, local: { ...base, ...values } })
        : createRecord('inventories', newId, values),
    ({ id }) => {
      onClose();
      if (!base) void navigate(buildUrl('/assets', { inventoryId: id }), { replace: true });
    },
  );

  return (
    <FormDialog
      title={base ? formStrings.editTitle : inventoriesStrings.newInventory}
      submitLabel={base ? commonStrings.save : formStrings.create}
      submission={save}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((values) => save.mutate(values))}
      onClose={onClose}
    >
      <TextField
        {...register('name')}
        label={formStrings.name}
        placeholder={formStrings.namePlaceholder}
        error={formState.errors.name?.message}
      />
      <TextField
        {...register('clientLabel')}
        label={formStrings.clientLabel}
        labelNote={commonStrings.optional}
        hint={formStrings.clientLabelHint}
        error={formState.errors.clientLabel?.message}
      />
      <SelectField
        {...register('siteKind')}
        label={formStrings.siteKind}
        options={SITE_KIND_OPTIONS}
      />
    </FormDialog>
  );
}
