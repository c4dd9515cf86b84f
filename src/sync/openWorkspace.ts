import type { Session } from '@platemark/core/api/auth';
import { createApiClient } from '@platemark/core/api/client';
import { createStore } from 'zustand/vanilla';

import { getStorageName, openWorkspaceStore } from '@/store/workspaceStore';

import type { SyncContext, SyncDependencies, SyncStatus } from './syncContext';
import { SyncEngine } from './syncEngine';

export interface OpenWorkspace extends SyncContext {
  engine: SyncEngine;
}

export interface OpenWorkspaceOptions {
  onUnauthorized?(): void;
  getTimestamp?(): string;
}

/** Opens the session's partition, with a client that sends only that session's token. */
export async function openWorkspace(
  dependencies: SyncDependencies,
  session: Session,
  { onUnauthorized, getTimestamp = () => new Date().toISOString() }: OpenWorkspaceOptions = {},
): Promise<OpenWorkspace> {
  const { token, userId, workspaceId } = session;
  const context: SyncContext = {
    session,
    dependencies,
    client: createApiClient({
      baseUrl: dependencies.apiUrl,
      adapter: dependencies.network?.adapter,
      token,
      onUnauthorized,
    }),
    store: await openWorkspaceStore({
      storage: dependencies.openStorage(getStorageName(session)),
      generateUuid: () => dependencies.random.generateUuid(),
      getTimestamp,
      userId,
      workspaceId,
    }),
    status: createStore<SyncStatus>(() => ({
      isOnline: true,
      isPulling: false,
      pullError: null,
      uploadProgress: null,
    })),
  };
  return { ...context, engine: new SyncEngine(context) };
}
