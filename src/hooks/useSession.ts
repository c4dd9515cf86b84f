import { createContext, use } from 'react';

import type { SessionState } from '@/store/sessionStore';

/** `signedIn` means that the workspace's store is open, so the store hooks can be used. */
export type SessionStatus = 'loading' | 'signedOut' | 'signedIn';

export interface SessionValue extends SessionState {
  status: SessionStatus;
}

export const SessionContext = createContext<SessionValue | null>(null);

export function useSession(): SessionValue {
  const session = use(SessionContext);
  if (!session) {
    throw new Error('useSession requires an ancestor SessionProvider');
  }
  return session;
}
