import { getProblem, hasStatus, isOfflineError } from '@platemark/core/api/apiError';

import { retryOperations } from '@/store/commands/retry';
import type { Operation } from '@/store/outbox/operation';

import { RetrySchedule } from '../retrySchedule';
import { createSerialTask } from '../serialTask';
import { acknowledgeOperation } from './acknowledgeOperation';
import { handleRefusal, isRefusal } from './handleRefusal';
import { isBlocked } from './ordering';
import type { PushContext } from './pushContext';
import { sendOperation } from './sendOperation';
import { updateOperation } from './updateOperation';
import { uploadPhotos } from './uploadPhotos';
import { createUploadTracker } from './uploadTracker';

/** A merge or an expired photo causes an immediate resend. Past this count it waits for a retry. */
const MAX_ATTEMPTS_PER_RUN = 6;

/** Sends the outbox, one operation at a time. */
export class PushQueue {
  /** Resolves when no operation can be sent now. It never rejects. */
  readonly pushOperations = createSerialTask(() => this.drainOutbox());
  private readonly retrySchedule = new RetrySchedule(this.pushOperations);
  private isStopped = false;

  constructor(private readonly context: PushContext) {}

  /** Ends every backoff, queues the failed operations again, and pushes. */
  async retryAll(): Promise<void> {
    const { store } = this.context;
    const failed = store.outbox.listOperations().filter(({ status }) => status === 'failed');
    this.retrySchedule.clearAll();
    if (failed.length > 0) {
      // If storage refuses the write, the operations stay listed as failed.
      await retryOperations(store, failed).catch(() => {});
    }
    await this.pushOperations();
  }

  stop(): void {
    this.isStopped = true;
    this.retrySchedule.clearAll();
  }

  private canPush(): boolean {
    const { status, store } = this.context;
    const { accessProblem, isRecovering } = store.getMetadata();
    const isPaused = isRecovering || accessProblem === 'plan_required';
    return !this.isStopped && !isPaused && status.getState().isOnline;
  }

  private isReady(operation: Operation): boolean {
    return (
      operation.status === 'pending' &&
      !this.retrySchedule.isWaiting(operation.id) &&
      !isBlocked(this.context.store.outbox, operation)
    );
  }

  private async drainOutbox(): Promise<void> {
    const { outbox } = this.context.store;
    const tracker = createUploadTracker(this.context);
    const attemptCounts = new Map<string, number>();

    while (this.canPush() && outbox.listOperations().some((each) => this.isReady(each))) {
      const pendingOperations = outbox.listOperations().filter((each) => each.status === 'pending');
      tracker.addOperations(pendingOperations);
      for (const { id } of pendingOperations) {
        const operation = outbox.getOperation(id);
        if (!operation || !this.canPush() || !this.isReady(operation)) {
          continue;
        }
        const attemptCount = (attemptCounts.get(id) ?? 0) + 1;
        attemptCounts.set(id, attemptCount % MAX_ATTEMPTS_PER_RUN);
        tracker.startOperation(operation);
        await (attemptCount < MAX_ATTEMPTS_PER_RUN
          ? this.pushOperation(operation)
          : this.scheduleRetry(id));
        tracker.finishOperation(operation);
      }
    }
    tracker.finishRun();
  }

  private async pushOperation(operation: Operation): Promise<void> {
    try {
      await this.attemptOperation(operation);
    } catch (error) {
      if (hasStatus(error, 401)) {
        this.stop();
      } else if (isOfflineError(error)) {
        await this.context.probeServer();
      }
      // Time offline uses no retry.
      if (this.canPush()) {
        await this.scheduleRetry(operation.id);
      }
    }
  }

  /** Rejects if the operation should be repeated later. */
  private async attemptOperation(queuedOperation: Operation): Promise<void> {
    const { context } = this;
    const { id, action } = queuedOperation;
    try {
      if (action === 'save') {
        await uploadPhotos(context, queuedOperation, { isRetry: this.retrySchedule.hasFailed(id) });
      }
      const operation = context.store.outbox.getOperation(id);
      if (operation?.status === 'pending' && !this.isStopped) {
        await acknowledgeOperation(
          context,
          operation,
          await sendOperation(context.client, operation),
        );
      }
    } catch (error) {
      const problem = getProblem(error);
      if (!problem || !isRefusal(problem)) {
        throw error;
      }
      const operation = context.store.outbox.getOperation(id);
      await (operation && handleRefusal(context, operation, problem));
    }
  }

  private async scheduleRetry(operationId: string): Promise<void> {
    if (this.retrySchedule.scheduleRetry(operationId)) {
      return;
    }
    try {
      await updateOperation(this.context.store, operationId, () => ({ status: 'failed' }));
    } catch {
      // Storage refused the write, so the operation is still pending and must not be sent in a loop.
      this.retrySchedule.scheduleRetry(operationId);
    }
  }
}
