import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import { type NotificationTarget, notificationTargetSchema } from '@orada/domain';
import { randomUUID } from 'expo-crypto';

import type { CrashReporter, NotificationCenter } from '../types/adapters';

type PressListener = (target: NotificationTarget) => void;

/** `instanceId` identifies one display, since a later notification can reuse the same `id`. */
export function createPressData(target: NotificationTarget | null): Record<string, string> {
  return { ...target, instanceId: randomUUID() };
}

/**
 * Registers Notifee's event handlers and returns the function that subscribes to presses.
 * Call it while the entry module loads: Android can deliver a press before any screen exists.
 */
export function listenForPresses(
  crashReporter: CrashReporter,
): NotificationCenter['subscribeToPresses'] {
  const listeners = new Set<PressListener>();
  // One press can arrive as a foreground event, a background event and the initial notification.
  const handledInstanceIds = new Set<unknown>();
  let undeliveredTarget: NotificationTarget | null = null;

  function handlePress({ data }: Notification = {}): void {
    const target = notificationTargetSchema.safeParse(data).data;
    if (!target || handledInstanceIds.has(data?.instanceId)) return;
    handledInstanceIds.add(data?.instanceId);
    if (listeners.size === 0) undeliveredTarget = target;
    for (const listener of listeners) listener(target);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) handlePress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return (listener) => {
    listeners.add(listener);
    if (undeliveredTarget) listener(undeliveredTarget);
    undeliveredTarget = null;
    notifee
      .getInitialNotification()
      .then((initial) => handlePress(initial?.notification))
      .catch((error: unknown) => crashReporter.reportError(error));
    return () => {
      listeners.delete(listener);
    };
  };
}
