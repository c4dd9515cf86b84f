import { createStore, type StoreApi } from 'zustand/vanilla';

const LONG_OUTBOX_LENGTH = 200;
const BATCH_INTERVAL_MS = 250;

export interface ChangeNotifier {
  state: StoreApi<{ revision: number }>;
  notifyListeners(): void;
}

/**
 * Listeners recompute lists and counts in time proportional to the outbox. While it is long they are
 * notified in batches, so that a save does not wait for them and draining it is not quadratic.
 */
export function createChangeNotifier(getOutboxLength: () => number): ChangeNotifier {
  const state = createStore(() => ({ revision: 0 }));
  let batchTimer: ReturnType<typeof setTimeout> | undefined;

  function publishRevision(): void {
    clearTimeout(batchTimer);
    batchTimer = undefined;
    state.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  function notifyListeners(): void {
    if (getOutboxLength() > LONG_OUTBOX_LENGTH) {
      batchTimer ??= setTimeout(publishRevision, BATCH_INTERVAL_MS);
    } else {
      publishRevision();
    }
  }

  return { state, notifyListeners };
}
