import { hasProblemCode } from '@platemark/core/api/apiError';
import type { SessionDetails } from '@platemark/core/api/auth';
import { describeError } from '@platemark/core/errors/describeError';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Outlet } from 'react-router';

import { WorkspaceList } from '../../components/WorkspaceList';
import { signOut, useSessionQuery } from '../../data/session';
import { useWorkspaceQuery, WorkspaceContext } from '../../data/workspace';
import { authStrings } from '../../i18n/auth';
import { commonStrings } from '../../i18n/common';
import { Button, Spinner } from '../../ui/Button';
import { ErrorAlert } from '../../ui/InlineAlert';
import { AuthFrame } from './AuthFrame';
import styles from './AuthFrame.module.css';
import { SignInPage } from './SignInPage';

/** Renders its child routes once a workspace is open. Signing in keeps the requested URL. */
export function SessionGate(): ReactNode {
  const query = useSessionQuery();
  if (query.data === undefined) return <PendingPage query={query} />;
  return query.data ? <WorkspaceGate session={query.data} /> : <SignInPage />;
}

function WorkspaceGate({ session }: { session: SessionDetails }): ReactNode {
  const query = useWorkspaceQuery();
  const { data, error } = query;
  if (hasProblemCode(error, 'membership_revoked') || hasProblemCode(error, 'plan_required')) {
    return <NoAccessPage session={session} error={error} />;
  }
  if (!data) return <PendingPage query={query} />;
  return (
    <WorkspaceContext key={data.workspace.id} value={data}>
      <Outlet />
    </WorkspaceContext>
  );
}

function PendingPage({ query }: { query: UseQueryResult }): ReactNode {
  if (!query.error) {
    return (
      <div role="status" aria-label={commonStrings.loading} className={styles.page}>
        <Spinner size={28} />
      </div>
    );
  }
  const { title, message } = describeError(query.error);
  return (
    <AuthFrame title={title} introduction={message}>
      <Button variant="filled" onClick={() => query.refetch()}>
        {commonStrings.tryAgain}
      </Button>
    </AuthFrame>
  );
}

function NoAccessPage({ session, error }: { session: SessionDetails; error: unknown }): ReactNode {
  const signOutRequest = useMutation({ mutationFn: signOut });
  const { title, message } = describeError(error);
  const memberships = session.memberships.filter(
    ({ workspaceId }) => workspaceId !== session.workspaceId,
  );
  return (
    <AuthFrame title={title} introduction={message}>
      <WorkspaceList session={{ ...session, memberships }} />
      <ErrorAlert error={signOutRequest.error} />
      <Button isLoading={signOutRequest.isPending} onClick={() => signOutRequest.mutate()}>
        {authStrings.signOut}
      </Button>
    </AuthFrame>
  );
}
