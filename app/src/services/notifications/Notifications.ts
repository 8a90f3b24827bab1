import type { StoreApi } from 'zustand/vanilla';

import type { Adapters, Unsubscribe } from '../../types/adapters';
import type { FieldworkState } from '../../types/fieldwork';
import type { ApiClient } from '../api/ApiClient';
import { reportUnexpectedError } from '../reportUnexpectedError';
import type { AccountState } from '../session/Account';
import { listReminders } from './listReminders';
import { NotificationInbox } from './NotificationInbox';
import type { NotificationSource } from './NotificationSource';
import { registerDevice } from './registerDevice';
import { ReminderScheduler } from './ReminderScheduler';

interface NotificationDependencies {
  userId: string;
  api: ApiClient;
  source: NotificationSource;
  accountStore: StoreApi<AccountState>;
  fieldworkStore: StoreApi<FieldworkState>;
}

/** One inspector's notifications from the server, and their local reminders. */
export class Notifications {
  private readonly inbox: NotificationInbox;
  private readonly scheduler: ReminderScheduler;
  private subscriptions: Unsubscribe[] = [];
  private stopListener: Unsubscribe | null = null;

  constructor(
    private readonly adapters: Adapters,
    private readonly dependencies: NotificationDependencies,
  ) {
    this.inbox = new NotificationInbox(adapters, dependencies.source, dependencies.userId);
    this.scheduler = new ReminderScheduler(adapters.notificationCenter);
  }

  start(): void {
    const { accountStore, fieldworkStore } = this.dependencies;
    const applyAccountState = () => {
      this.updateListener();
      this.updateReminders();
    };
    this.subscriptions = [
      accountStore.subscribe(applyAccountState),
      fieldworkStore.subscribe(() => this.updateReminders()),
    ];
    applyAccountState();
  }

  async stop(): Promise<void> {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.stopListener?.();
    this.stopListener = null;
    await this.scheduler.cancelReminders().catch(this.reportError);
    await this.inbox.waitUntilIdle();
  }

  /** Resolves when the unread notifications are displayed. For the background task. */
  async displayUnread(): Promise<void> {
    if (!this.stopListener) return;
    await this.inbox.displayNotifications(await this.dependencies.source.fetchUnread());
  }

  private updateListener(): void {
    const { accountStore, api, source, userId } = this.dependencies;
    const { user, authStatus } = accountStore.getState();
    if (authStatus !== 'active' || user?.role !== 'inspector' || user.deletionStartedAt !== null) {
      this.stopListener?.();
      this.stopListener = null;
    } else if (!this.stopListener) {
      this.stopListener = source.watchUnread(
        (unread) => void this.inbox.displayNotifications(unread).catch(this.reportError),
        this.reportError,
      );
      registerDevice(this.adapters, api, userId).catch(this.reportError);
    }
  }

  private updateReminders(): void {
    const { user } = this.dependencies.accountStore.getState();
    if (user?.role !== 'inspector') return;
    const { workById } = this.dependencies.fieldworkStore.getState();
    const works = user.notifyEnabled && user.status === 'approved' ? Object.values(workById) : [];
    const reminders = listReminders(works, this.adapters.clock.now());
    this.scheduler.setReminders(reminders, user.language).catch(this.reportError);
  }

  private readonly reportError = (error: unknown) =>
    reportUnexpectedError(this.adapters.crashReporter, error);
}
