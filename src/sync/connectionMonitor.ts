import { isServerReachable } from '@platemark/core/api/health';

import { createSerialTask } from './serialTask';
import type { SyncContext } from './syncContext';

const PROBE_INTERVAL_MS = 10_000;

/** Maintains `SyncStatus.isOnline`. */
export interface ConnectionMonitor {
  start(): void;
  stop(): void;
  /** Asks the server for its health, because the device may report a network that leads nowhere. */
  probeServer(): Promise<void>;
}

export function createConnectionMonitor({
  client,
  dependencies,
  status,
}: SyncContext): ConnectionMonitor {
  let hasNetwork = true;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: (() => void) | undefined;

  const probeServer = createSerialTask(async () => {
    const isReachable = hasNetwork && (await isServerReachable(client));
    clearTimeout(probeTimer);
    // The network may have gone, or the monitor stopped, during the request.
    if (!hasNetwork) {
      return;
    }
    status.setState({ isOnline: isReachable });
    if (!isReachable) {
      probeTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
    }
  });

  return {
    probeServer,
    start() {
      unsubscribe = dependencies.connectivity.subscribe((isOnline) => {
        hasNetwork = isOnline;
        clearTimeout(probeTimer);
        status.setState({ isOnline });
      });
    },
    stop() {
      hasNetwork = false;
      clearTimeout(probeTimer);
      unsubscribe?.();
    },
  };
}
