import type { Invitation } from '@platemark/core/api/auth';
import { useState, type ReactNode } from 'react';

import { authStrings } from '../../i18n/auth';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { WorkspaceStep } from './WorkspaceStep';

type Step =
  | { name: 'email' | 'code'; email: string }
  | { name: 'workspace'; email: string; code: string; invitations: Invitation[] };

export function SignInPage(): ReactNode {
  const [step, setStep] = useState<Step>({ name: 'email', email: '' });
  const restartSignIn = (): void => setStep({ name: 'email', email: step.email });

  switch (step.name) {
    case 'email':
      return (
        <EmailStep
          initialEmail={step.email}
          onCodeSent={(email) => setStep({ name: 'code', email })}
        />
      );
    case 'code':
      return (
        <CodeStep
          email={step.email}
          restartLabel={authStrings.changeEmail}
          onWorkspaceRequired={(code, invitations) =>
            setStep({ name: 'workspace', email: step.email, code, invitations })
          }
          onRestart={restartSignIn}
        />
      );
    case 'workspace':
      return <WorkspaceStep {...step} onRestart={restartSignIn} />;
  }
}
