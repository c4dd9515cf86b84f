import { zodResolver } from '@hookform/resolvers/zod';
import type { TreeNodeKind } from '@platemark/core/tree/nodes';
import { nodeFormSchema, type NodeFormValues } from '@platemark/core/tree/nodeSchema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { commonStrings } from '@/i18n/common';
import { treeStrings } from '@/i18n/tree';
import type { NodeValues } from '@/store/commands/treeNodes';
import { Button } from '@/ui/Button';
import { ControlledTextField } from '@/ui/ControlledTextField';
import { FormSheet } from '@/ui/FormSheet';
import { InlineAlert } from '@/ui/InlineAlert';

interface NodeFormSheetProps {
  kind: TreeNodeKind;
  title: string;
  subtitle?: string;
  submitLabel: string;
  defaultValues: NodeFormValues;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit(values: NodeValues): Promise<unknown>;
  onClose(): void;
}

/** The form of a folder or location. It is open while it is mounted. */
export function NodeFormSheet({
  kind,
  title,
  subtitle,
  submitLabel,
  defaultValues,
  onSubmit,
  onClose,
}: NodeFormSheetProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    defaultValues,
    resolver: zodResolver(nodeFormSchema),
  });
  const submission = useAsyncAction(async (values: NodeValues) => {
    await onSubmit(values);
    onClose();
  });
  const submitForm = handleSubmit((values) => submission.run(values));

  return (
    <FormSheet title={title} subtitle={subtitle} isDirty={formState.isDirty} onClose={onClose}>
      <ControlledTextField
        control={control}
        name="name"
        label={treeStrings.nameLabel}
        placeholder={treeStrings[kind].namePlaceholder}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      {kind === 'location' && (
        <ControlledTextField
          control={control}
          name="note"
          label={treeStrings.noteLabel}
          labelNote={commonStrings.optional}
          placeholder={treeStrings.notePlaceholder}
          multiline
        />
      )}
      <InlineAlert tone="danger" message={submission.errorMessage} />
      <Button label={submitLabel} isLoading={submission.isPending} onPress={submitForm} />
    </FormSheet>
  );
}
