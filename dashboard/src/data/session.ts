import { hasStatus } from '@platemark/core/api/apiError';
import {
  getSessionDetails,
  revokeSession,
  selectWorkspace,
  verifyCode,
  type CodeVerification,
  type SessionDetails,
} from '@platemark/core/api/auth';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from './apiClient';
import { queryClient, SESSION_QUERY_KEY } from './queryClient';

async function findSession(): Promise<SessionDetails | null> {
  try {
    return await getSessionDetails(apiClient);
  } catch (error) {
    if (hasStatus(error, 401)) return null;
    throw error;
  }
}

/** The data is null while signed out. Each new reader refetches it, to show new invitations. */
export function useSessionQuery(): UseQueryResult<SessionDetails | null> {
  return useQuery({ queryKey: SESSION_QUERY_KEY, queryFn: findSession, staleTime: 0 });
}

export async function signIn(verification: CodeVerification): Promise<void> {
  await verifyCode(apiClient, verification);
  await queryClient.invalidateQueries();
}

/** Loading the page again leaves nothing of the previous user or workspace in memory. */
export function restartDashboard(): void {
  window.location.assign(import.meta.env.BASE_URL);
}

/** Also accepts a pending invitation to `workspaceId`. */
export async function switchWorkspace(workspaceId: string): Promise<void> {
  await selectWorkspace(apiClient, workspaceId);
  restartDashboard();
}

export async function signOut(): Promise<void> {
  await revokeSession(apiClient);
  restartDashboard();
}
