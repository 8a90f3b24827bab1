import { type Assignment, instantSchema } from '@orada/domain';

import type { Unsubscribe } from '../../../types/adapters';
import { READ_TIMEOUT_MS } from '../../firestore/documents';
import { getUserKey } from '../../storage/storageKeys';
import { StoredValue } from '../../storage/StoredValue';
import { type FieldworkContext, getInspectorStatus } from '../context';

/** Listens to the user's active assignments, and publishes `syncedAt` and `hasSyncError`. */
export class AssignmentListener {
  private readonly storedSyncTime: StoredValue<number>;
  private stopListener: Unsubscribe | null = null;

  constructor(
    private readonly context: FieldworkContext,
    private readonly onSnapshot: (assignments: Assignment[]) => void,
  ) {
    const key = getUserKey(context.userId, 'assignmentsSyncedAt');
    this.storedSyncTime = new StoredValue(context.storage, key, instantSchema);
  }

  async loadSyncTime(): Promise<void> {
    const syncedAt = await this.storedSyncTime.read().catch(this.reportError);
    this.context.view.store.setState({ syncedAt: syncedAt ?? null });
  }

  /** Listens only while the security rules would permit it. */
  applyAccountState(): void {
    if (!this.isPermitted()) this.stop();
    else if (!this.stopListener) void this.restart();

    // With no stored list, screens wait for a snapshot or an error, so the error must not wait.
    const { account, network, view } = this.context;
    const isUnreachable = !network.isOnline() || account.getState().authStatus === 'lost';
    if (isUnreachable && view.store.getState().syncedAt === null) {
      view.store.setState({ hasSyncError: true });
    }
  }

  /** Resolves at the first snapshot, error or timeout, and at once offline. The listener stays. */
  restart(): Promise<void> {
    const { network, server, view } = this.context;
    this.stop();
    return new Promise((resolve) => {
      const publishResult = (hasSyncError: boolean) => {
        clearTimeout(timer);
        view.store.setState({ hasSyncError });
        resolve();
      };
      const timer = setTimeout(() => publishResult(true), READ_TIMEOUT_MS);
      if (!this.isPermitted()) return publishResult(true);
      if (!network.isOnline()) resolve();

      const unsubscribe = server.watchActiveAssignments(
        (assignments) => {
          this.handleSnapshot(assignments);
          publishResult(false);
        },
        () => publishResult(true),
      );
      this.stopListener = () => {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      };
    });
  }

  stop(): void {
    this.stopListener?.();
    this.stopListener = null;
  }

  private handleSnapshot(assignments: Assignment[]): void {
    const { clock, view } = this.context;
    const syncedAt = clock.now();
    this.onSnapshot(assignments);
    view.store.setState({ syncedAt });
    this.storedSyncTime.write(syncedAt).catch(this.reportError);
  }

  private isPermitted(): boolean {
    const { authStatus } = this.context.account.getState();
    return authStatus === 'active' && getInspectorStatus(this.context) === 'approved';
  }

  /** The time is only displayed, so a storage failure here stops nothing. */
  private readonly reportError = (error: unknown) => this.context.crashReporter.reportError(error);
}
