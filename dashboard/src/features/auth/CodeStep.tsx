import { getProblem } from '@platemark/core/api/apiError';
import { requestCode, type Invitation } from '@platemark/core/api/auth';
import { parseSignInCode, SIGN_IN_CODE_LENGTH } from '@platemark/core/auth/signInSchemas';
import { formatError } from '@platemark/core/errors/describeError';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { apiClient } from '../../data/apiClient';
import { signIn } from '../../data/session';
import { authStrings } from '../../i18n/auth';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/FormFields';
import { ErrorAlert, InlineAlert } from '../../ui/InlineAlert';
import layout from '../../ui/layout.module.css';
import { AuthFrame } from './AuthFrame';

const strings = authStrings.code;
const CODE_STYLE = { font: 'var(--font-screen-title)', letterSpacing: '0.4em' };

interface CodeStepProps {
  email: string;
  /** Defaults to the workspace that the user opened last. */
  workspaceId?: string;
  restartLabel: string;
  /** The user is new, and `code` stays valid until they have chosen a workspace. */
  onWorkspaceRequired?(code: string, invitations: Invitation[]): void;
  onRestart(): void;
}

export function CodeStep({
  email,
  workspaceId,
  restartLabel,
  onWorkspaceRequired,
  onRestart,
}: CodeStepProps): ReactNode {
  const [code, setCode] = useState('');
  const codeRequest = useMutation({ mutationFn: () => requestCode(apiClient, email) });
  const verification = useMutation({
    mutationFn: (enteredCode: string) => signIn({ email, workspaceId, code: enteredCode }),
    onError(error, enteredCode) {
      const problem = getProblem(error);
      if (problem?.code === 'workspace_name_required') {
        onWorkspaceRequired?.(enteredCode, problem.invitations ?? []);
      }
    },
  });

  function changeCode(text: string): void {
    const newCode = parseSignInCode(text);
    setCode(newCode);
    if (newCode.length === SIGN_IN_CODE_LENGTH && newCode !== code) verification.mutate(newCode);
  }

  return (
    <AuthFrame
      title={strings.title}
      introduction={
        <>
          {strings.sentTo}
          <strong>{email}</strong>
        </>
      }
      onSubmit={() => verification.mutate(code)}
    >
      <TextField
        label={strings.label}
        hint={strings.hint}
        error={verification.error ? formatError(verification.error) : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={CODE_STYLE}
        value={code}
        onChange={(event) => changeCode(event.target.value)}
      />
      <ErrorAlert error={codeRequest.error} />
      {codeRequest.isSuccess && <InlineAlert tone="success" message={strings.resent} />}
      <Button
        type="submit"
        variant="filled"
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={verification.isPending}
      >
        {code.length < SIGN_IN_CODE_LENGTH ? strings.incomplete : strings.submit}
      </Button>
      <div className={layout.spreadRow}>
        <Button variant="text" onClick={onRestart}>
          {restartLabel}
        </Button>
        <Button
          variant="text"
          isLoading={codeRequest.isPending}
          onClick={() => codeRequest.mutate()}
        >
          {strings.resend}
        </Button>
      </div>
    </AuthFrame>
  );
}
