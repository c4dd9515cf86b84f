const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];

/** Backoff per key. It runs on timers, so the device's clock has no effect on it. */
export class RetrySchedule {
  private readonly failureCounts = new Map<string, number>();
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(private readonly onDue: () => void) {}

  hasFailed(key: string): boolean {
    return this.failureCounts.has(key);
  }

  isWaiting(key: string): boolean {
    return this.timers.has(key);
  }

  /** Records a failure. Returns false, and forgets `key`, when no retry is left. */
  scheduleRetry(key: string): boolean {
    const failureCount = this.failureCounts.get(key) ?? 0;
    const delayMs = RETRY_DELAYS_MS[failureCount];
    clearTimeout(this.timers.get(key));
    this.timers.delete(key);
    if (delayMs === undefined) {
      this.failureCounts.delete(key);
      return false;
    }
    const timer = setTimeout(() => {
      this.timers.delete(key);
      this.onDue();
    }, delayMs);
    this.timers.set(key, timer);
    this.failureCounts.set(key, failureCount + 1);
    return true;
  }

  clearAll(): void {
    this.timers.forEach((timer) => clearTimeout(timer));
    this.timers.clear();
    this.failureCounts.clear();
  }
}
