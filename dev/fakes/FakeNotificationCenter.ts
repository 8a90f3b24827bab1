import type { Clock, DevicePlatform, NotificationTarget } from '@orada/domain';

import type {
  LocalNotification,
  NotificationCenter,
  NotificationPermission,
  Unsubscribe,
} from '../../app/src/types/adapters';
import { FaultInjector } from './FaultInjector';
import { ListenerSet } from './ListenerSet';

type Operation = Exclude<keyof NotificationCenter, 'platform' | 'subscribeToPresses'>;

export class FakeNotificationCenter implements NotificationCenter {
  readonly faults = new FaultInjector<Operation>();
  readonly platform: DevicePlatform = 'android';
  permission: NotificationPermission = 'granted';
  /** The user's answer to the prompt, which appears only while `permission` is undetermined. */
  promptResult: NotificationPermission = 'granted';
  readonly displayedNotifications = new Map<string, LocalNotification>();
  readonly scheduledNotifications = new Map<string, LocalNotification & { triggerAt: number }>();
  private readonly pressListeners = new ListenerSet<NotificationTarget>();
  private undeliveredTarget: NotificationTarget | null = null;

  constructor(private readonly clock: Clock) {}

  async getPermission(): Promise<NotificationPermission> {
    await this.faults.applyFaults('getPermission');
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    await this.faults.applyFaults('requestPermission');
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  /** Without permission the system drops a notification and reports no error. */
  async displayNotification(notification: LocalNotification): Promise<void> {
    await this.faults.applyFaults('displayNotification', notification.id);
    if (this.permission !== 'granted') return;
    this.displayedNotifications.set(notification.id, notification);
  }

  async scheduleNotification(notification: LocalNotification, triggerAt: number): Promise<void> {
    await this.faults.applyFaults('scheduleNotification', notification.id);
    if (triggerAt <= this.clock.now()) {
      throw new Error(`triggerAt must be in the future, received ${triggerAt}`);
    }
    this.scheduledNotifications.set(notification.id, { ...notification, triggerAt });
  }

  async cancelScheduledNotifications(): Promise<void> {
    await this.faults.applyFaults('cancelScheduledNotifications');
    this.scheduledNotifications.clear();
  }

  subscribeToPresses(listener: (target: NotificationTarget) => void): Unsubscribe {
    if (this.undeliveredTarget) listener(this.undeliveredTarget);
    this.undeliveredTarget = null;
    return this.pressListeners.addListener(listener);
  }

  /** A press without a subscriber is one that launches the app. */
  emitPress(target: NotificationTarget): void {
    if (this.pressListeners.size === 0) this.undeliveredTarget = target;
    else this.pressListeners.emitEvent(target);
  }
}
