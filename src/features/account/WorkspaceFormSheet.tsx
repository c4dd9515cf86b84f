import { zodResolver } from '@hookform/resolvers/zod';
import { updateWorkspace } from '@platemark/core/api/account';
import { workspaceSchema, type WorkspaceValues } from '@platemark/core/workspaces/workspaceSchema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useOpenWorkspace } from '@/hooks/useWorkspaceStore';
import { accountStrings as strings } from '@/i18n/account';
import { commonStrings } from '@/i18n/common';
import { Button } from '@/ui/Button';
import { ControlledTextField } from '@/ui/ControlledTextField';
import { FormSheet } from '@/ui/FormSheet';
import { InlineAlert } from '@/ui/InlineAlert';
import { useSnackbar } from '@/ui/useSnackbar';

const resolver = zodResolver(workspaceSchema);

interface WorkspaceFormSheetProps {
  workspace: WorkspaceValues;
  onClose(): void;
}

export function WorkspaceFormSheet({
  workspace: { name, currency },
  onClose,
}: WorkspaceFormSheetProps): ReactNode {
  const { client, engine } = useOpenWorkspace();
  const showSnackbar = useSnackbar();
  const { control, formState, handleSubmit } = useForm({
    resolver,
    defaultValues: { name, currency },
  });
  const submission = useAsyncAction(async (values: WorkspaceValues) => {
    await updateWorkspace(client, values);
    await engine.pullChanges();
    showSnackbar({ message: strings.workspaceSaved });
    onClose();
  });
  const submitForm = handleSubmit((values) => submission.run(values));

  return (
    <FormSheet title={strings.editWorkspace} isDirty={formState.isDirty} onClose={onClose}>
      <ControlledTextField
        control={control}
        name="name"
        label={strings.name}
        autoCapitalize="words"
      />
      <ControlledTextField
        control={control}
        name="currency"
        label={strings.currency}
        hint={strings.currencyHint}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <InlineAlert tone="danger" message={submission.errorMessage} />
      <Button label={commonStrings.save} isLoading={submission.isPending} onPress={submitForm} />
    </FormSheet>
  );
}
