import type { Session } from '@platemark/core/api/auth';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { createSessionStore } from '@/store/sessionStore';
import { type OpenWorkspace, openWorkspace } from '@/sync/openWorkspace';

import { useDependencies } from './useDependencies';
import { SessionContext, type SessionStatus } from './useSession';
import { WorkspaceContext } from './useWorkspaceStore';

/** The result outlives its session, because screens still read it while they are being removed. */
function useOpenedWorkspace(
  session: Session | null,
  expireSession: (token: string) => Promise<void>,
): OpenWorkspace | null {
  const dependencies = useDependencies();
  const [workspace, setWorkspace] = useState<OpenWorkspace | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    if (!session) {
      return;
    }
    let isCurrent = true;
    const onUnauthorized = (): void => void expireSession(session.token);
    const opening = openWorkspace(dependencies, session, { onUnauthorized }).then((opened) => {
      if (isCurrent) {
        opened.engine.start();
        setWorkspace(opened);
      }
      return opened;
    }, setError);
    return () => {
      isCurrent = false;
      void opening.then((opened) => opened?.engine.stop());
    };
  }, [dependencies, session, expireSession]);

  if (error) {
    throw error;
  }
  return workspace;
}

/** Restores the session, opens its workspace and keeps that workspace in sync. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const dependencies = useDependencies();
  const [sessionStore] = useState(() => createSessionStore(dependencies));
  const state = useStore(sessionStore);
  const { session, restoreSession } = state;
  const workspace = useOpenedWorkspace(session, state.expireSession);
  const isSignedIn = session !== null && workspace?.session === session;

  useEffect(() => void restoreSession(), [restoreSession]);

  const value = useMemo(() => {
    const inactiveStatus = state.isRestored && !state.session ? 'signedOut' : 'loading';
    const status: SessionStatus = isSignedIn ? 'signedIn' : inactiveStatus;
    return { ...state, status };
  }, [state, isSignedIn]);

  return (
    <SessionContext value={value}>
      <WorkspaceContext value={workspace}>{children}</WorkspaceContext>
    </SessionContext>
  );
}
