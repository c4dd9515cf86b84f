import { zodResolver } from '@hookform/resolvers/zod';
import { workspaceNameSchema } from '@platemark/core/auth/signInSchemas';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { authStrings } from '@/i18n/auth';
import { ActionBar } from '@/ui/ActionBar';
import { ControlledTextField } from '@/ui/ControlledTextField';
import { BackHeader, ScreenTitle } from '@/ui/Header';
import { InlineAlert } from '@/ui/InlineAlert';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Text } from '@/ui/Text';

const strings = authStrings.workspace;
const resolver = zodResolver(z.object({ name: workspaceNameSchema }));

interface WorkspaceStepProps {
  onSubmit(workspaceName: string): Promise<void>;
  onBack(): void;
  /** Offered after a failure, because the code may have expired. */
  onRestart(): void;
}

export function WorkspaceStep({ onSubmit, onBack, onRestart }: WorkspaceStepProps): ReactNode {
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { name: '' } });
  const submission = useAsyncAction(() => handleSubmit(({ name }) => onSubmit(name))());

  return (
    <ScrollScreen
      header={<BackHeader onClose={onBack} />}
      footer={
        <ActionBar
          primary={{
            label: strings.submit,
            isLoading: submission.isPending,
            onPress: submission.run,
          }}
        >
          <InlineAlert
            tone="danger"
            message={submission.errorMessage}
            action={{ label: strings.restart, onPress: onRestart }}
          />
        </ActionBar>
      }
    >
      <ScreenTitle title={strings.title} />
      <Text color="textSecondary">{strings.introduction}</Text>
      <ControlledTextField
        control={control}
        name="name"
        label={strings.label}
        placeholder={strings.placeholder}
        autoCapitalize="words"
        autoComplete="organization"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submission.run}
      />
    </ScrollScreen>
  );
}
