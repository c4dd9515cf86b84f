import type { Session } from '@platemark/core/api/auth';
import type { ApiClient } from '@platemark/core/api/client';
import type { StoreApi } from 'zustand/vanilla';

import type { AppDependencies } from '@/services/dependencies';
import type { Progress } from '@/store/metadata';
import type { WorkspaceStore } from '@/store/workspaceStore';

export type SyncDependencies = Pick<
  AppDependencies,
  | 'apiUrl'
  | 'appState'
  | 'connectivity'
  | 'files'
  | 'keepAwake'
  | 'network'
  | 'openStorage'
  | 'random'
>;

export interface SyncStatus {
  /** False when the device has no network, or the server cannot be reached through it. */
  isOnline: boolean;
  isPulling: boolean;
  /** Why the last pull failed, or null if it succeeded. */
  pullError: unknown;
  /** Counts records. Null while nothing is being uploaded. */
  uploadProgress: Progress | null;
}

/** What the sync functions work on: one user's session in one workspace. */
export interface SyncContext {
  session: Session;
  client: ApiClient;
  store: WorkspaceStore;
  status: StoreApi<SyncStatus>;
  dependencies: SyncDependencies;
}
