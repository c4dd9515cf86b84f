import { hasProblemCode } from '@platemark/core/api/apiError';
import type { SessionDetails } from '@platemark/core/api/auth';
import { describeError } from '@platemark/core/errors/describeError';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { Outlet } from 'react-router';

import { WorkspaceList } from '../../components/WorkspaceList';
import { restartDashboard, signOut, useSessionQuery } from '../../data/session';
import { useWorkspaceQuery, WorkspaceContext } from '../../data/workspace';
import { authStrings } from '../../i18n/auth';
import { commonStrings } from '../../i18n/common';
import { Button, Spinner } from '../../ui/Button';
import { ErrorAlert } from '../../ui/InlineAlert';
import { AuthFrame } from './AuthFrame';
import styles from './AuthFrame.module.css';
import { ExpiredSessionDialog } from './ExpiredSessionDialog';
import { SignInPage } from './SignInPage';

interface Identity {
  userId: string | null;
  workspaceId: string;
}

/** Tabs share the cookie, so another one can change the user or the workspace at any time. */
function isSameIdentity(first: Identity, second: Identity): boolean {
  return first.userId === second.userId && first.workspaceId === second.workspaceId;
}

/**
 * Renders its child routes once a workspace is open. Signing in keeps the requested URL, and the
 * routes stay mounted when the session expires, so that no typed text is lost.
 */
export function SessionGate(): ReactNode {
  const query = useSessionQuery();
  const [lastSession, setLastSession] = useState<SessionDetails>();

  if (query.data && query.data !== lastSession) {
    if (lastSession && !isSameIdentity(query.data, lastSession)) return <DashboardRestart />;
    setLastSession(query.data);
  }
  if (!lastSession) return query.data === null ? <SignInPage /> : <PendingPage query={query} />;
  return (
    <>
      <WorkspaceGate session={lastSession} />
      {query.data === null && <ExpiredSessionDialog session={lastSession} />}
    </>
  );
}

function WorkspaceGate({ session }: { session: SessionDetails }): ReactNode {
  const query = useWorkspaceQuery();
  const { data, error } = query;
  if (hasProblemCode(error, 'membership_revoked') || hasProblemCode(error, 'plan_required')) {
    return <NoAccessPage session={session} error={error} />;
  }
  if (!data) return <PendingPage query={query} />;
  const identity = { userId: data.currentMember.userId, workspaceId: data.workspace.id };
  if (!isSameIdentity(identity, session)) return <DashboardRestart />;
  return (
    <WorkspaceContext value={data}>
      <Outlet />
    </WorkspaceContext>
  );
}

/** Replaces the page before it reloads, because an edited form could cancel the reload. */
function DashboardRestart(): ReactNode {
  useEffect(() => restartDashboard(), []);
  return null;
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
