import {
  type CodeVerification,
  requestCode,
  revokeSession,
  selectWorkspace,
  type Session,
  verifyCode,
} from '@platemark/core/api/auth';
import { type ApiClient, createApiClient } from '@platemark/core/api/client';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppDependencies } from '@/services/dependencies';

import { findWorkspaceWithUnsentWork, registerPartition } from './partitions';

export const SESSION_KEY = 'platemark.session.v1';

export type SessionDependencies = Pick<
  AppDependencies,
  'apiUrl' | 'network' | 'openStorage' | 'secureStore'
>;

export interface SessionState {
  /** Whether the stored session has been read. */
  isRestored: boolean;
  session: Session | null;
  /** Whether the last session ended with a 401, and not by the user's choice. */
  isExpired: boolean;
  restoreSession(): Promise<void>;
  requestCode(email: string): Promise<void>;
  /** Signs in. Without a `workspaceId`, a workspace with unsent work on this device is preferred. */
  verifyCode(verification: CodeVerification): Promise<void>;
  /** Also accepts an invitation to `workspaceId`. */
  switchWorkspace(workspaceId: string): Promise<void>;
  /** Works offline, and keeps the user's cache and unsent work. */
  signOut(): Promise<void>;
  /** Ends the session after a 401, unless `token` belongs to an earlier one. */
  expireSession(token: string): Promise<void>;
}

export function createSessionStore(dependencies: SessionDependencies): StoreApi<SessionState> {
  const { apiUrl, network, secureStore } = dependencies;

  function createClient(session?: Session | null): ApiClient {
    return createApiClient({ baseUrl: apiUrl, token: session?.token, adapter: network?.adapter });
  }

  async function returnToUnsentWork(session: Session): Promise<Session> {
    try {
      const workspaceId = await findWorkspaceWithUnsentWork(dependencies, session);
      return workspaceId && workspaceId !== session.workspaceId
        ? await selectWorkspace(createClient(session), workspaceId)
        : session;
    } catch {
      // The code is spent, so the sign-in must succeed even if that workspace is unavailable.
      return session;
    }
  }

  return createStore<SessionState>((setState, getState) => {
    async function startSession(session: Session): Promise<void> {
      await registerPartition(dependencies, session);
      await secureStore.setItem(SESSION_KEY, JSON.stringify(session));
      setState({ session, isExpired: false });
    }

    return {
      isRestored: false,
      session: null,
      isExpired: false,

      async restoreSession() {
        // An unreadable keychain entry, as after a restore to another phone, requires a sign-in.
        const text = await secureStore.getItem(SESSION_KEY).catch(() => null);
        setState({ isRestored: true, session: text ? JSON.parse(text) : null });
      },

      requestCode: (email) => requestCode(createClient(), email),

      async verifyCode(verification) {
        const session = await verifyCode(createClient(), verification);
        await startSession(verification.workspaceId ? session : await returnToUnsentWork(session));
      },

      async switchWorkspace(workspaceId) {
        await startSession(await selectWorkspace(createClient(getState().session), workspaceId));
      },

      async signOut() {
        const client = createClient(getState().session);
        await secureStore.removeItem(SESSION_KEY);
        setState({ session: null, isExpired: false });
        // Offline, the token is only forgotten, and expires on the server.
        revokeSession(client).catch(() => {});
      },

      async expireSession(token) {
        if (getState().session?.token === token) {
          setState({ session: null, isExpired: true });
          await secureStore.removeItem(SESSION_KEY);
        }
      },
    };
  });
}
