import {
  ANALYSIS_POLL_INTERVAL_MS,
  getAnalysis,
  isUnfinishedAnalysis,
} from '@platemark/core/api/analyses';

import { cacheRecords } from './cacheRecords';
import type { OpenWorkspace } from './openWorkspace';
import { createSerialTask } from './serialTask';

/** Refreshes an analysis in the cache until the returned function is called. */
export function pollAnalysis(
  { client, engine, status, store }: OpenWorkspace,
  analysisId: string,
): () => void {
  const refreshAnalysis = createSerialTask(async () => {
    if (!status.getState().isOnline) {
      return;
    }
    const analysis = await getAnalysis(client, analysisId);
    await cacheRecords(store, 'analyses', [analysis]);
    if (!isUnfinishedAnalysis(analysis)) {
      // The credit balance has changed.
      await engine.pullChanges();
    }
  });

  // A failed poll needs no handling, because the next one follows.
  const timer = setInterval(() => refreshAnalysis().catch(() => {}), ANALYSIS_POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
