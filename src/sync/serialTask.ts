/**
 * Returns a function that runs `task`, one run at a time. Calls during a run share one further run,
 * so a call always settles with a run that started after it.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<void> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;

  return () => {
    if (!queuedRun) {
      queuedRun = lastRun.then(() => {
        queuedRun = null;
        return task();
      });
      lastRun = queuedRun.catch(() => {});
    }
    return queuedRun;
  };
}
