import { getProblem } from '@platemark/core/api/apiError';
import type { Invitation } from '@platemark/core/api/auth';
import { useState, type ReactNode } from 'react';

import { useSession } from '@/hooks/useSession';
import { useHardwareBack } from '@/ui/useHardwareBack';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { InvitationStep } from './InvitationStep';
import { WorkspaceStep } from './WorkspaceStep';

type Step = 'email' | 'code' | 'invitation' | 'workspace';

/** The route guard leaves this screen once the session has started. */
export function SignInScreen(): ReactNode {
  const { requestCode, verifyCode } = useSession();
  const [step, setStep] = useState<Step>('email');
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [invitations, setInvitations] = useState<Invitation[]>([]);

  function showPreviousStep(): void {
    setStep(step === 'workspace' && invitations.length > 0 ? 'invitation' : 'email');
  }

  useHardwareBack(step !== 'email', showPreviousStep);

  async function sendCode(address: string): Promise<void> {
    await requestCode(address);
    setEmail(address);
    setStep('code');
  }

  async function submitCode(enteredCode: string): Promise<void> {
    try {
      await verifyCode({ email, code: enteredCode });
    } catch (error) {
      const problem = getProblem(error);
      if (problem?.code !== 'workspace_name_required') throw error;
      // The user is new, and the code stays valid until they have chosen a workspace.
      setCode(enteredCode);
      setInvitations(problem.invitations ?? []);
      setStep(problem.invitations?.length ? 'invitation' : 'workspace');
    }
  }

  switch (step) {
    case 'email':
      return <EmailStep initialEmail={email} onSubmit={sendCode} />;
    case 'code':
      return (
        <CodeStep
          email={email}
          onSubmit={submitCode}
          onResend={() => requestCode(email)}
          onBack={showPreviousStep}
        />
      );
    case 'invitation':
      return (
        <InvitationStep
          invitations={invitations}
          onAccept={(workspaceId) => verifyCode({ email, code, workspaceId })}
          onDecline={() => setStep('workspace')}
          onRestart={() => setStep('email')}
        />
      );
    case 'workspace':
      return (
        <WorkspaceStep
          onSubmit={(workspaceName) => verifyCode({ email, code, workspaceName })}
          onBack={showPreviousStep}
          onRestart={() => setStep('email')}
        />
      );
  }
}
