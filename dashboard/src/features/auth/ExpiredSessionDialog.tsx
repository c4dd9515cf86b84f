import { requestCode, type SessionDetails } from '@platemark/core/api/auth';
import { useMutation } from '@tanstack/react-query';
import { Dialog as RadixDialog } from 'radix-ui';
import type { ReactNode } from 'react';

import { apiClient } from '../../data/apiClient';
import { restartDashboard } from '../../data/session';
import { authStrings } from '../../i18n/auth';
import { Button } from '../../ui/Button';
import { ErrorAlert } from '../../ui/InlineAlert';
import { useFocusRestoration } from '../../ui/useFocusRestoration';
import { AuthFrame } from './AuthFrame';
import { CodeStep } from './CodeStep';
import styles from './ExpiredSessionDialog.module.css';

const strings = authStrings.expired;

/** Hides the open page until the user of `session` has signed in to the same workspace again. */
export function ExpiredSessionDialog({ session }: { session: SessionDetails }): ReactNode {
  const { email, workspaceId } = session;
  const restoreFocus = useFocusRestoration();
  const codeRequest = useMutation({ mutationFn: () => requestCode(apiClient, email) });

  return (
    <RadixDialog.Root open>
      <RadixDialog.Portal>
        <RadixDialog.Overlay className={styles.overlay}>
          <RadixDialog.Content aria-describedby={undefined} onCloseAutoFocus={restoreFocus}>
            <RadixDialog.Title hidden>{strings.title}</RadixDialog.Title>
            {codeRequest.isSuccess ? (
              <CodeStep
                email={email}
                workspaceId={workspaceId}
                restartLabel={strings.changeAccount}
                onRestart={restartDashboard}
              />
            ) : (
              <AuthFrame
                title={strings.title}
                introduction={
                  <>
                    {strings.introduction}
                    <strong>{email}</strong>
                  </>
                }
                onSubmit={() => codeRequest.mutate()}
              >
                <ErrorAlert error={codeRequest.error} />
                <Button type="submit" variant="filled" isLoading={codeRequest.isPending}>
                  {authStrings.email.submit}
                </Button>
                <Button variant="text" onClick={restartDashboard}>
                  {strings.changeAccount}
                </Button>
              </AuthFrame>
            )}
          </RadixDialog.Content>
        </RadixDialog.Overlay>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  );
}
