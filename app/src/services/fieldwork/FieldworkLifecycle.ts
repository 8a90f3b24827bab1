import type { Unsubscribe } from '../../types/adapters';
import type { FieldworkContext } from './context';
import type { FieldworkModules } from './createModules';
import type { QueueWorker } from './queues/QueueWorker';

/** Starts and stops the modules, and resumes their work on foreground, reconnect and sign-in. */
export class FieldworkLifecycle {
  private readonly workers: QueueWorker[];
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly context: FieldworkContext,
    private readonly modules: FieldworkModules,
  ) {
    this.workers = [modules.submissions.worker, modules.sync.worker, modules.uploads.worker];
  }

  async start(): Promise<void> {
    const { account, crashReporter, lifecycle, network, records } = this.context;
    const { capture, files, listener, processor } = this.modules;
    await Promise.all([records.load(), listener.loadSyncTime()]);
    await files.deleteUnreferencedFiles().catch((error) => crashReporter.reportError(error));
    await Promise.all(records.drafts.listIds().map((id) => files.detectMissingFiles(id)));
    await capture.recoverInterruptedCapture();

    this.subscriptions = [
      account.subscribe(() => this.handleAccountChange()),
      network.subscribe(() => this.requestPasses()),
      lifecycle.subscribe((isForeground) => this.handleLifecycleChange(isForeground)),
    ];
    this.handleAccountChange();
    void processor.processPendingPhotos();
  }

  async stop(): Promise<void> {
    const { records, view } = this.context;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    for (const worker of this.workers) worker.stop();
    this.modules.listener.stop();
    await this.modules.processor.stop();
    await records.close();
    view.stop();
  }

  /** Repeats failed reads and writes, and resumes the work that waited for them. */
  async retryStorage(): Promise<void> {
    await this.context.records.retry();
    this.requestPasses();
    void this.modules.processor.processPendingPhotos();
  }

  private handleAccountChange(): void {
    this.modules.listener.applyAccountState();
    this.requestPasses();
  }

  /** Storage is also retried on leaving the foreground, after which the app may be killed. */
  private handleLifecycleChange(isForeground: boolean): void {
    void this.retryStorage();
    if (!isForeground) return;
    // Android stops timers in the background, so a proof may have expired unnoticed.
    this.context.view.refreshAllWork();
    void this.modules.capture.collectPendingResult();
  }

  private requestPasses(): void {
    for (const worker of this.workers) worker.requestPass();
  }
}
