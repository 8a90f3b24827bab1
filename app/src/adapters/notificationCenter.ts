import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Notification,
  TriggerType,
} from '@notifee/react-native';

import { NOTIFICATION_ICON_NAME } from '../constants/androidResources';
import { COLORS } from '../constants/theme';
import { i18n } from '../i18n';
import { getDeviceKey } from '../services/storage/storageKeys';
import type {
  CrashReporter,
  KeyValueStorage,
  LocalNotification,
  NotificationCenter,
  NotificationPermission,
} from '../types/adapters';
import { devicePlatform } from './devicePlatform';
import { createPressData, listenForPresses } from './notificationPresses';

const PROMPT_MARKER_KEY = getDeviceKey('notificationPrompt');

const PERMISSIONS: Record<AuthorizationStatus, NotificationPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

async function prepareNotification({
  target,
  ...content
}: LocalNotification): Promise<Notification> {
  // Creating the channel again only updates its name, which follows the user's language.
  const channelId = await notifee.createChannel({
    id: 'updates',
    name: i18n.t('notifications.label'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    ...content,
    data: createPressData(target),
    android: {
      channelId,
      smallIcon: NOTIFICATION_ICON_NAME,
      color: COLORS.light.brand,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

export function createNotificationCenter(
  storage: KeyValueStorage,
  crashReporter: CrashReporter,
): NotificationCenter {
  return {
    platform: devicePlatform,

    async getPermission() {
      const permission = PERMISSIONS[(await notifee.getNotificationSettings()).authorizationStatus];
      if (devicePlatform === 'ios' || permission === 'granted') return permission;
      // Android also reports `denied` before the first prompt.
      return (await storage.getItem(PROMPT_MARKER_KEY)) === null ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      await storage.setItem(PROMPT_MARKER_KEY, 'true');
      return PERMISSIONS[authorizationStatus];
    },

    async displayNotification(notification) {
      await notifee.displayNotification(await prepareNotification(notification));
    },

    async scheduleNotification(notification, triggerAt) {
      // Without `alarmManager` the trigger is inexact, and needs no exact-alarm permission.
      await notifee.createTriggerNotification(await prepareNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: triggerAt,
      });
    },

    cancelScheduledNotifications: () => notifee.cancelTriggerNotifications(),
    subscribeToPresses: listenForPresses(crashReporter),
  };
}
