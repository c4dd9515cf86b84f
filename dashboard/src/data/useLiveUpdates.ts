import { subscribeToChanges } from '@platemark/core/api/live';
import { useEffect } from 'react';

import { refreshLiveQueries } from './queryClient';

/** An import sends many notices a second. */
const MIN_REFRESH_INTERVAL_MS = 1_000;

/** Returns a function that runs `task` at once, or once more after the current run and a pause. */
function throttleTask(task: () => Promise<void>): () => Promise<void> {
  let isRunning = false;
  let isRequested = false;
  return async () => {
    isRequested = true;
    if (isRunning) return;
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      await task();
      await new Promise((resolve) => setTimeout(resolve, MIN_REFRESH_INTERVAL_MS));
    }
    isRunning = false;
  };
}

export function useLiveUpdates(): void {
  useEffect(
    () =>
      subscribeToChanges({
        baseUrl: window.location.origin,
        onChange: throttleTask(refreshLiveQueries),
      }),
    [],
  );
}
