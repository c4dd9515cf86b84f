import { zodResolver } from '@hookform/resolvers/zod';
import type { Invitation } from '@platemark/core/api/auth';
import { workspaceNameSchema } from '@platemark/core/auth/signInSchemas';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { InvitationCard } from '../../components/WorkspaceList';
import { signIn } from '../../data/session';
import { authStrings } from '../../i18n/auth';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/FormFields';
import { ErrorAlert } from '../../ui/InlineAlert';
import { AuthFrame } from './AuthFrame';

const { invitation: invitationStrings, workspace: workspaceStrings } = authStrings;

interface WorkspaceStepProps {
  email: string;
  code: string;
  invitations: Invitation[];
  onRestart(): void;
}

/** A new user accepts an invitation or names a workspace. */
export function WorkspaceStep({
  email,
  code,
  invitations,
  onRestart,
}: WorkspaceStepProps): ReactNode {
  const [isCreating, setIsCreating] = useState(invitations.length === 0);
  const verification = useMutation({ mutationFn: signIn });
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ workspaceName: workspaceNameSchema })),
  });
  const restartButton = (
    <Button variant="text" onClick={onRestart}>
      {workspaceStrings.restart}
    </Button>
  );

  if (!isCreating) {
    return (
      <AuthFrame title={invitationStrings.title} introduction={invitationStrings.introduction}>
        {invitations.map((invitation) => (
          <InvitationCard
            key={invitation.workspaceId}
            invitation={invitation}
            isLoading={verification.isPending}
            onAccept={() =>
              verification.mutate({ email, code, workspaceId: invitation.workspaceId })
            }
          />
        ))}
        <ErrorAlert error={verification.error} />
        <Button onClick={() => setIsCreating(true)}>{invitationStrings.createInstead}</Button>
        {restartButton}
      </AuthFrame>
    );
  }
  return (
    <AuthFrame
      title={workspaceStrings.title}
      introduction={workspaceStrings.introduction}
      onSubmit={handleSubmit((values) => verification.mutate({ email, code, ...values }))}
    >
      <TextField
        {...register('workspaceName')}
        autoFocus
        label={workspaceStrings.label}
        placeholder={workspaceStrings.placeholder}
        error={formState.errors.workspaceName?.message}
      />
      <ErrorAlert error={verification.error} />
      <Button key="submit" type="submit" variant="filled" isLoading={verification.isPending}>
        {workspaceStrings.submit}
      </Button>
      {restartButton}
    </AuthFrame>
  );
}
