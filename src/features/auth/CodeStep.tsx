import { SIGN_IN_CODE_LENGTH } from '@platemark/core/auth/signInSchemas';
import { useState, type ReactNode } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { authStrings } from '@/i18n/auth';
import { ActionBar } from '@/ui/ActionBar';
import { FormField } from '@/ui/FormField';
import { BackHeader, ScreenTitle } from '@/ui/Header';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Text } from '@/ui/Text';
import { useSnackbar } from '@/ui/useSnackbar';

import { OneTimeCodeInput } from './OneTimeCodeInput';
import { ResendControl } from './ResendControl';

const strings = authStrings.code;

interface CodeStepProps {
  email: string;
  onSubmit(code: string): Promise<void>;
  onResend(): Promise<void>;
  onBack(): void;
}

export function CodeStep({ email, onSubmit, onResend, onBack }: CodeStepProps): ReactNode {
  const [code, setCode] = useState('');
  const submission = useAsyncAction(onSubmit);
  const showSnackbar = useSnackbar();
  const isComplete = code.length === SIGN_IN_CODE_LENGTH;
  const error = isComplete ? submission.errorMessage : undefined;

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    // A seventh digit leaves the code unchanged, and must not use up another attempt.
    if (nextCode.length === SIGN_IN_CODE_LENGTH && nextCode !== code) void submission.run(nextCode);
  }

  async function resendCode(): Promise<void> {
    await onResend();
    setCode('');
    showSnackbar({ message: strings.resent });
  }

  return (
    <ScrollScreen
      header={<BackHeader onClose={onBack} />}
      footer={
        <ActionBar
          disabledReason={isComplete ? undefined : strings.incomplete}
          primary={{
            label: strings.submit,
            isLoading: submission.isPending,
            onPress: () => submission.run(code),
          }}
        />
      }
    >
      <ScreenTitle title={strings.title} />
      <Text color="textSecondary">
        {strings.sentTo}
        <Text weight={600}>{email}</Text>
      </Text>
      <FormField label={strings.label} hint={strings.hint} error={error}>
        <OneTimeCodeInput code={code} isInvalid={!!error} onChange={changeCode} />
      </FormField>
      <ResendControl onResend={resendCode} />
    </ScrollScreen>
  );
}
