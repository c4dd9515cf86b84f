import type { SyncContext } from '../syncContext';

export interface PushContext extends SyncContext {
  /** Settles with a pull that starts after the call. */
  pullChanges(): Promise<void>;
  /** Updates `SyncStatus.isOnline`. */
  probeServer(): Promise<void>;
}
