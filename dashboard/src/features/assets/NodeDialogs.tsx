import { zodResolver } from '@hookform/resolvers/zod';
import type { Folder, Location } from '@platemark/core/api/records';
import type { TreeNodeKind } from '@platemark/core/tree/nodes';
import { nodeFormSchema, type NodeFormValues } from '@platemark/core/tree/nodeSchema';
import { getNextSortIndex } from '@platemark/core/tree/order';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { generateUuid } from '../../data/identifiers';
import { createRecord, saveRecord } from '../../data/saveRecord';
import { useWrite } from '../../data/useWrite';
import { useWorkspace } from '../../data/workspace';
import { assetListStrings } from '../../i18n/assetList';
import { commonStrings } from '../../i18n/common';
import { treeStrings } from '../../i18n/tree';
import { FormDialog } from '../../ui/FormDialog';
import { TextArea, TextField } from '../../ui/FormFields';
import { useSnackbar } from '../../ui/Snackbar';
import { SCOPE_COLLECTIONS, type ScopeDialogProps } from './scope';

export function NewNodeDialog({
  kind,
  scope,
  onClose,
}: ScopeDialogProps & { kind: TreeNodeKind }): ReactNode {
  const showSnackbar = useSnackbar();
  const [id] = useState(generateUuid);
  const { inventoryId, folderId } = scope.position;
  const tree = useWorkspace().getTree(inventoryId);
  const placement =
    kind === 'folder'
      ? { parentId: folderId, sortIndex: getNextSortIndex(tree.childFolders.get(folderId)) }
      : { folderId, sortIndex: getNextSortIndex(tree.childLocations.get(folderId)) };

  return (
    <NodeForm
      kind={kind}
      title={treeStrings[kind].createTitle}
      description={treeStrings.inParent(scope.record.name)}
      submitLabel={treeStrings[kind].create}
      defaultValues={{ name: '', note: '' }}
      onSave={async (values) => {
        await createRecord(SCOPE_COLLECTIONS[kind], id, { ...values, ...placement, inventoryId });
        showSnackbar({ message: assetListStrings[kind].added });
      }}
      onClose={onClose}
    />
  );
}

interface EditNodeDialogProps {
  kind: TreeNodeKind;
  node: Folder | Location;
  onClose(): void;
}

export function EditNodeDialog({ kind, node, onClose }: EditNodeDialogProps): ReactNode {
  const [base] = useState(node);
  return (
    <NodeForm
      kind={kind}
      title={treeStrings[kind].editTitle}
      submitLabel={commonStrings.save}
      defaultValues={{ name: base.name, note: ('note' in base && base.note) || '' }}
      onSave={(values) =>
        saveRecord(SCOPE_COLLECTIONS[kind], { base, local: { ...base, ...values } })
      }
      onClose={onClose}
    />
  );
}

interface NodeFormProps {
  kind: TreeNodeKind;
  title: string;
  description?: string;
  submitLabel: string;
  defaultValues: NodeFormValues;
  onSave(values: z.output<typeof nodeFormSchema>): Promise<unknown>;
  onClose(): void;
}

function NodeForm({ kind, defaultValues, onSave, ...dialogProps }: NodeFormProps): ReactNode {
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(nodeFormSchema),
    defaultValues,
  });
  const save = useWrite(onSave, dialogProps.onClose);
  return (
    <FormDialog
      {...dialogProps}
      submission={save}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((values) => save.mutate(values))}
    >
      <TextField
        {...register('name')}
        label={treeStrings.nameLabel}
        placeholder={treeStrings[kind].namePlaceholder}
        error={formState.errors.name?.message}
      />
      {kind === 'location' && (
        <TextArea
          {...register('note')}
          label={treeStrings.noteLabel}
          labelNote={commonStrings.optional}
          placeholder={treeStrings.notePlaceholder}
          error={formState.errors.note?.message}
        />
      )}
    </FormDialog>
  );
}
