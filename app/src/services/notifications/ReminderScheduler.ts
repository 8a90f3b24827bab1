import { type Language, toTurkiyeTime } from '@orada/domain';
import { Mutex } from 'async-mutex';

import { i18n } from '../../i18n';
import type { LocalNotification, NotificationCenter } from '../../types/adapters';
import type { Reminder } from './listReminders';

/** The text names no client and no job type, because it can appear at the site. */
function createNotification(
  { kind, assignmentId, deadline }: Reminder,
  language: Language,
): LocalNotification {
  const t = i18n.getFixedT(language);
  return {
    id: `${kind}-${assignmentId}`,
    title: t(`notifications.reminders.${kind}Title`),
    body: t(`notifications.reminders.${kind}Body`, { time: toTurkiyeTime(deadline) }),
    target: { screen: 'job', assignmentId },
  };
}

/** Keeps the system's scheduled notifications equal to a list of reminders. */
export class ReminderScheduler {
  private readonly mutex = new Mutex();
  private scheduleKey: string | null = null;

  constructor(private readonly notificationCenter: NotificationCenter) {}

  /** Makes no native call if nothing has changed, since it runs on every autosave. */
  async setReminders(reminders: Reminder[], language: Language): Promise<void> {
    const scheduleKey = JSON.stringify([reminders, language]);
    if (scheduleKey === this.scheduleKey) return;
    this.scheduleKey = scheduleKey;
    await this.mutex.runExclusive(async () => {
      await this.notificationCenter.cancelScheduledNotifications();
      for (const reminder of reminders) {
        const notification = createNotification(reminder, language);
        await this.notificationCenter.scheduleNotification(notification, reminder.triggerAt);
      }
    });
  }

  cancelReminders(): Promise<void> {
    this.scheduleKey = null;
    return this.mutex.runExclusive(() => this.notificationCenter.cancelScheduledNotifications());
  }
}
