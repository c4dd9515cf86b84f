import type { ApiClient } from '@platemark/core/api/client';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { WorkspaceStore } from '@/store/workspaceStore';
import type { OpenWorkspace } from '@/sync/openWorkspace';

export const WorkspaceContext = createContext<OpenWorkspace | null>(null);

export function useOpenWorkspace(): OpenWorkspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) {
    throw new Error('Store hooks require a SessionProvider whose status is signedIn');
  }
  return workspace;
}

/** Returns the store to pass to commands. It does not subscribe to changes. */
export function useWorkspaceStore(): WorkspaceStore {
  return useOpenWorkspace().store;
}

export function useApiClient(): ApiClient {
  return useOpenWorkspace().client;
}

/** Subscribes to a query that returns the same reference until its result changes. */
export function useMemoizedQuery<Result>(query: (store: WorkspaceStore) => Result): Result {
  const store = useWorkspaceStore();
  return useStore(store.state, () => query(store));
}

/** Subscribes to a query. Results are compared shallowly, so it may return a new array or object. */
export function useStoreQuery<Result>(query: (store: WorkspaceStore) => Result): Result {
  return useMemoizedQuery(useShallow(query));
}
