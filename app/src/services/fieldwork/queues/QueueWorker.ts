import { Mutex } from 'async-mutex';

import { ApiError } from '../../api/ApiError';
import type { FieldworkContext } from '../context';
import { calculateBackoffMs } from './timing';

export interface QueueTask {
  id: string;
  /** Rejects to be retried. It must be safe to repeat. */
  run(): Promise<void>;
}

/** This many failures in a row indicate an outage, not a fault of single tasks. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

/**
 * Runs tasks one at a time and retries failures with backoff. It stores nothing: `listTasks`
 * derives the outstanding tasks from the records, so they survive a restart.
 */
export class QueueWorker {
  private readonly mutex = new Mutex();
  private readonly failureCounts = new Map<string, number>();
  private failedPassCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isPassRequested = false;
  private isStopped = false;

  constructor(
    private readonly context: Pick<FieldworkContext, 'account' | 'crashReporter' | 'network'>,
    private readonly listTasks: () => QueueTask[],
  ) {}

  /** Starts a pass, unless the phone is offline or has no auth session. */
  requestPass(): void {
    const { account, network } = this.context;
    if (network.isOnline() && account.getState().authStatus !== 'lost') void this.drain();
  }

  /** Runs a pass whatever the network status, after the current one. Never rejects. */
  drain(): Promise<void> {
    this.isPassRequested = true;
    return this.mutex.runExclusive(async () => {
      if (!this.isPassRequested) return;
      this.isPassRequested = false;
      clearTimeout(this.retryTimer);
      const hasFailure = await this.runPass();
      if (hasFailure && !this.isStopped) {
        this.failedPassCount += 1;
        const delayMs = calculateBackoffMs(this.failedPassCount);
        this.retryTimer = setTimeout(() => this.requestPass(), delayMs);
      }
    });
  }

  /** Does not wait for a running task, whose request may be stalled. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  /** Tries each task once. Resolves to whether any failed. */
  private async runPass(): Promise<boolean> {
    const attemptedIds = new Set<string>();
    let hasFailure = false;
    let consecutiveFailureCount = 0;
    while (!this.isStopped && consecutiveFailureCount < MAX_CONSECUTIVE_FAILURE_COUNT) {
      const task = this.selectNextTask(attemptedIds);
      if (!task) break;
      attemptedIds.add(task.id);
      const isCompleted = await this.runTask(task);
      consecutiveFailureCount = isCompleted ? 0 : consecutiveFailureCount + 1;
      hasFailure ||= !isCompleted;
    }
    return hasFailure;
  }

  /** Prefers the task with the fewest failures, so that a failing task never blocks another. */
  private selectNextTask(attemptedIds: Set<string>): QueueTask | undefined {
    return this.listTasks()
      .filter((task) => !attemptedIds.has(task.id))
      .sort((first, second) => this.getFailureCount(first) - this.getFailureCount(second))[0];
  }

  private async runTask(task: QueueTask): Promise<boolean> {
    try {
      await task.run();
      this.failureCounts.delete(task.id);
      this.failedPassCount = 0;
      return true;
    } catch (error) {
      this.failureCounts.set(task.id, this.getFailureCount(task) + 1);
      const isExpected = error instanceof ApiError || this.isStopped;
      if (!isExpected) this.context.crashReporter.reportError(error);
      return false;
    }
  }

  private getFailureCount(task: QueueTask): number {
    return this.failureCounts.get(task.id) ?? 0;
  }
}
