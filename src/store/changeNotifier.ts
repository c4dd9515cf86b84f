import { createStore, type StoreApi } from 'zustand/vanilla';

const LONG_OUTBOX_LENGTH = 200;
const THROTTLE_INTERVAL_MS = 500;

export interface ChangeNotifier {
  state: StoreApi<{ revision: number }>;
  notifyListeners(): void;
}

/**
 * Listeners recompute lists and counts in time proportional to the outbox. While it is long they are
 * throttled, because draining it would otherwise take quadratic time.
 */
export function createChangeNotifier(getOutboxLength: () => number): ChangeNotifier {
  const state = createStore(() => ({ revision: 0 }));
  let isThrottled = false;
  let hasSkippedChange = false;

  function endThrottle(): void {
    isThrottled = false;
    if (hasSkippedChange) {
      notifyListeners();
    }
  }

  function notifyListeners(): void {
    hasSkippedChange = isThrottled;
    if (isThrottled) {
      return;
    }
    if (getOutboxLength() > LONG_OUTBOX_LENGTH) {
      isThrottled = true;
      setTimeout(endThrottle, THROTTLE_INTERVAL_MS);
    }
    state.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  return { state, notifyListeners };
}
