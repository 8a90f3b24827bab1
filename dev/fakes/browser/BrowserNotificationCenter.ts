import { type NotificationTarget, SECOND_MS } from '@orada/domain';
import { createStore } from 'zustand/vanilla';

import type {
  LocalNotification,
  NotificationCenter,
  NotificationPermission,
  Unsubscribe,
} from '../../../app/src/types/adapters';
import { ListenerSet } from '../ListenerSet';
import { createPersistentStore } from './createPersistentStore';
import { deviceSettingsStore } from './deviceSettingsStore';

export interface SystemNotifications {
  shown: LocalNotification[];
  scheduled: (LocalNotification & { triggerAt: number })[];
}

function upsertById<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return [...items.filter(({ id }) => id !== item.id), item];
}

export class BrowserNotificationCenter implements NotificationCenter {
  readonly platform = 'android';
  /** The system keeps these while the app is not running. */
  readonly store = createPersistentStore<SystemNotifications>('preview/notifications', {
    shown: [],
    scheduled: [],
  });
  readonly bannerStore = createStore<LocalNotification | null>(() => null);
  private readonly pressListeners = new ListenerSet<NotificationTarget>();
  private undeliveredTarget: NotificationTarget | null = null;

  constructor() {
    setInterval(() => this.displayDueNotifications(), SECOND_MS);
  }

  async getPermission(): Promise<NotificationPermission> {
    return deviceSettingsStore.getState().notificationPermission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if ((await this.getPermission()) === 'undetermined') {
      deviceSettingsStore.setState({ notificationPermission: 'granted' });
    }
    return this.getPermission();
  }

  async displayNotification(notification: LocalNotification): Promise<void> {
    if ((await this.getPermission()) !== 'granted') return;
    this.store.setState(({ shown }) => ({ shown: upsertById(shown, notification) }));
    this.showBanner(notification);
  }

  async scheduleNotification(notification: LocalNotification, triggerAt: number): Promise<void> {
    if (triggerAt <= Date.now()) {
      throw new Error(`triggerAt must be in the future, received ${triggerAt}`);
    }
    this.store.setState(({ scheduled }) => ({
      scheduled: upsertById(scheduled, { ...notification, triggerAt }),
    }));
  }

  async cancelScheduledNotifications(): Promise<void> {
    this.store.setState({ scheduled: [] });
  }

  subscribeToPresses(listener: (target: NotificationTarget) => void): Unsubscribe {
    const unsubscribe = this.pressListeners.addListener(listener);
    this.deliverPress();
    return unsubscribe;
  }

  pressNotification(notification: LocalNotification): void {
    this.dismissBanner();
    this.undeliveredTarget = notification.target;
    this.deliverPress();
  }

  showBanner(notification: LocalNotification): void {
    if (!deviceSettingsStore.getState().showsNotificationBanners) return;
    this.bannerStore.setState({ ...notification }, true);
  }

  dismissBanner(): void {
    this.bannerStore.setState(null, true);
  }

  private deliverPress(): void {
    const target = this.undeliveredTarget;
    if (!target || this.pressListeners.size === 0) return;
    this.undeliveredTarget = null;
    this.pressListeners.emitEvent(target);
  }

  private displayDueNotifications(): void {
    for (const { triggerAt, ...notification } of this.store.getState().scheduled) {
      if (triggerAt > Date.now()) continue;
      this.store.setState(({ scheduled }) => ({
        scheduled: scheduled.filter(({ id }) => id !== notification.id),
      }));
      void this.displayNotification(notification);
    }
  }
}
