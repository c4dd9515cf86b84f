import { isOfflineError } from '@platemark/core/api/apiError';
import { subscribeToChanges } from '@platemark/core/api/live';

import { type ConnectionMonitor, createConnectionMonitor } from './connectionMonitor';
import { deleteExpiredOriginals, deleteOrphanedOriginals } from './photoCleanup';
import { pullChanges } from './pull/pullChanges';
import { PushQueue } from './push/pushQueue';
import { RetrySchedule } from './retrySchedule';
import { createSerialTask } from './serialTask';
import type { SyncContext } from './syncContext';

const PULL_INTERVAL_MS = 5 * 60_000;
/** Each uploaded record causes a change notice, so during an upload they share one pull. */
const NOTICE_BATCH_MS = 2_000;
/** Listing a week's photos blocks the thread, so it waits until the launch is over. */
const ORPHAN_CLEANUP_DELAY_MS = 30_000;

/** Decides when to push and pull. None of its methods rejects: failures go to the sync status. */
export class SyncEngine {
  private readonly connection: ConnectionMonitor;
  private readonly pushQueue: PushQueue;
  private readonly pullRetries = new RetrySchedule(() => void this.pullChanges());
  private readonly runPull = createSerialTask(() => this.pullAndReport());
  private readonly runCleanup = createSerialTask(() => deleteExpiredOriginals(this.context));
  private stopTriggers: (() => void)[] = [];
  private closeLiveConnection?: () => void;
  private noticeTimer?: ReturnType<typeof setTimeout>;
  private isStopped = false;

  constructor(private readonly context: SyncContext) {
    this.connection = createConnectionMonitor(context);
    this.pushQueue = new PushQueue({
      ...context,
      pullChanges: this.runPull,
      probeServer: this.connection.probeServer,
    });
  }

  /** Syncs now, and then on each change, reconnection, notice, interval and return to the foreground. */
  start(): void {
    const { dependencies, status, store } = this.context;
    this.connection.start();
    const pullTimer = setInterval(() => void this.pullChanges(), PULL_INTERVAL_MS);
    // A failed clean-up is repeated by the next launch.
    const cleanupTimer = setTimeout(
      () => void deleteOrphanedOriginals(this.context).catch(() => {}),
      ORPHAN_CLEANUP_DELAY_MS,
    );
    this.stopTriggers = [
      () => clearInterval(pullTimer),
      () => clearTimeout(cleanupTimer),
      store.state.subscribe(() => void this.pushQueue.pushOperations()),
      dependencies.appState.subscribe((isForeground) => isForeground && this.reconnect()),
      status.subscribe(
        ({ isOnline }, previous) => isOnline !== previous.isOnline && this.reconnect(),
      ),
    ];
    this.reconnect();
  }

  /** Also closes the store, so that a late response cannot write to it. */
  stop(): Promise<void> {
    this.isStopped = true;
    this.stopTriggers.forEach((stopTrigger) => stopTrigger());
    this.connection.stop();
    this.pushQueue.stop();
    this.pullRetries.clearAll();
    this.closeLiveConnection?.();
    clearTimeout(this.noticeTimer);
    return this.context.store.close();
  }

  /** Retries the failed operations, pushes and pulls, and resolves when both are idle. */
  async syncNow(): Promise<void> {
    if (!this.isOnline()) {
      await this.connection.probeServer();
    }
    if (this.isOnline()) {
      await Promise.all([this.pullChanges(), this.pushQueue.retryAll()]);
      // The pull may have ended a pause of the push.
      await this.pushQueue.pushOperations();
      // A failed clean-up is repeated by the next sync.
      await this.runCleanup().catch(() => {});
    }
  }

  async pullChanges(): Promise<void> {
    if (this.isOnline()) {
      await this.runPull().catch(() => {});
    }
  }

  private isOnline(): boolean {
    return !this.isStopped && this.context.status.getState().isOnline;
  }

  private reconnect(): void {
    const { dependencies, session } = this.context;
    this.closeLiveConnection?.();
    if (this.isOnline()) {
      this.closeLiveConnection = subscribeToChanges({
        baseUrl: dependencies.apiUrl,
        token: session.token,
        createSocket: dependencies.network?.createSocket,
        onChange: () => this.handleNotice(),
      });
    }
    void this.syncNow();
  }

  private handleNotice(): void {
    if (!this.context.status.getState().uploadProgress) {
      void this.pullChanges();
      return;
    }
    this.noticeTimer ??= setTimeout(() => {
      this.noticeTimer = undefined;
      void this.pullChanges();
    }, NOTICE_BATCH_MS);
  }

  private async pullAndReport(): Promise<void> {
    const { status } = this.context;
    status.setState({ isPulling: true });
    try {
      await pullChanges(this.context);
      this.pullRetries.clearAll();
      status.setState({ isPulling: false, pullError: null });
    } catch (error) {
      if (isOfflineError(error)) {
        await this.connection.probeServer();
      }
      if (this.isOnline()) {
        this.pullRetries.scheduleRetry('pull');
      }
      status.setState({ isPulling: false, pullError: error });
      throw error;
    }
  }
}
