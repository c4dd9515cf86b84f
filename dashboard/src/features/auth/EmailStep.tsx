import { zodResolver } from '@hookform/resolvers/zod';
import { requestCode } from '@platemark/core/api/auth';
import { emailSchema } from '@platemark/core/auth/signInSchemas';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { apiClient } from '../../data/apiClient';
import { authStrings } from '../../i18n/auth';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/FormFields';
import { ErrorAlert } from '../../ui/InlineAlert';
import { AuthFrame } from './AuthFrame';

const strings = authStrings.email;

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ email: emailSchema })),
    defaultValues: { email: initialEmail },
  });
  const codeRequest = useMutation({
    mutationFn: (email: string) => requestCode(apiClient, email),
    onSuccess: (_, email) => onCodeSent(email),
  });

  return (
    <AuthFrame
      {...authStrings.welcome}
      onSubmit={handleSubmit(({ email }) => codeRequest.mutate(email))}
    >
      <TextField
        {...register('email')}
        type="email"
        autoComplete="email"
        autoFocus
        label={strings.label}
        placeholder={strings.placeholder}
        hint={strings.hint}
        error={formState.errors.email?.message}
      />
      <ErrorAlert error={codeRequest.error} />
      <Button type="submit" variant="filled" isLoading={codeRequest.isPending}>
        {strings.submit}
      </Button>
    </AuthFrame>
  );
}
