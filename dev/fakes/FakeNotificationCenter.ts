import type { Clock, DevicePlatform, NotificationTarget } from '@orada/domain';

import type {
  LocalNotification,
  NotificationCenter,
  NotificationPermission,
  Unsubscribe,
} from '../../app/src/types/adapters';
import { ListenerSet } from './ListenerSet';

export class FakeNotificationCenter implements NotificationCenter {
  readonly platform: DevicePlatform = 'android';
  permission: NotificationPermission = 'granted';
  readonly displayedNotifications = new Map<string, LocalNotification>();
  readonly scheduledNotifications = new Map<string, LocalNotification & { triggerAt: number }>();
  private readonly pressListeners = new ListenerSet<NotificationTarget>();
  private undeliveredTarget: NotificationTarget | null = null;

  constructor(private readonly clock: Clock) {}

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }

  /** Without permission the system drops a notification and reports no error. */
  async displayNotification(notification: LocalNotification): Promise<void> {
    if (this.permission !== 'granted') return;
    this.displayedNotifications.set(notification.id, notification);
  }

  async scheduleNotification(notification: LocalNotification, triggerAt: number): Promise<void> {
    if (triggerAt <= this.clock.now()) {
      throw new Error(`triggerAt must be in the future, received ${triggerAt}`);
    }
    this.scheduledNotifications.set(notification.id, { ...notification, triggerAt });
  }

  async cancelScheduledNotifications(): Promise<void> {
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
