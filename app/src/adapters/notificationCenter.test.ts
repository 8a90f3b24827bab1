import notifee, {
  AuthorizationStatus,
  type Event,
  EventType,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { FakeCrashReporter } from '../../../dev/fakes/FakeCrashReporter';
import { FakeKeyValueStorage } from '../../../dev/fakes/FakeKeyValueStorage';
import type { LocalNotification, NotificationCenter } from '../types/adapters';
import { createNotificationCenter } from './notificationCenter';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const NOTIFICATION: LocalNotification = {
  id: 'returned',
  title: 'A form was returned',
  body: 'Open the job to see why.',
  target: { screen: 'job', assignmentId: '3f2b8c1e-9d4a-4b7e-8a10-5c6d7e8f9a0b' },
};
const mockedNotifee = jest.mocked(notifee);
const listener = jest.fn();
let center: NotificationCenter;

beforeEach(() => {
  listener.mockClear();
  mockedNotifee.getInitialNotification.mockResolvedValue(null);
  center = createNotificationCenter(new FakeKeyValueStorage(), new FakeCrashReporter());
});

describe('the permission', () => {
  function setAuthorizationStatus(authorizationStatus: AuthorizationStatus): void {
    const settings = { authorizationStatus } as NotificationSettings;
    mockedNotifee.getNotificationSettings.mockResolvedValue(settings);
    mockedNotifee.requestPermission.mockResolvedValue(settings);
  }

  it('is undetermined before the first prompt', async () => {
    const { DENIED, NOT_DETERMINED } = AuthorizationStatus;
    setAuthorizationStatus(Platform.OS === 'ios' ? NOT_DETERMINED : DENIED);

    expect(await center.getPermission()).toBe('undetermined');
  });

  it('is denied after the user declines the prompt', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);

    await center.requestPermission();

    expect(await center.getPermission()).toBe('denied');
  });

  it('is granted when the system allows notifications', async () => {
    setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);

    expect(await center.getPermission()).toBe('granted');
  });
});

it('displays a notification with a channel, an icon and a press action', async () => {
  await center.displayNotification(NOTIFICATION);

  expect(mockedNotifee.displayNotification.mock.lastCall![0].android).toMatchObject({
    channelId: 'updates',
    smallIcon: 'notification_icon',
    pressAction: { id: 'default' },
  });
});

it('schedules a notification without an exact alarm', async () => {
  await center.scheduleNotification(NOTIFICATION, 5_000);

  const [, trigger] = mockedNotifee.createTriggerNotification.mock.lastCall!;
  expect(trigger).toEqual({ type: TriggerType.TIMESTAMP, timestamp: 5_000 });
});

describe('a press', () => {
  async function displayNotification() {
    await center.displayNotification(NOTIFICATION);
    return mockedNotifee.displayNotification.mock.lastCall![0];
  }

  function emitForegroundEvent(type: EventType, detail: Event['detail']): void {
    mockedNotifee.onForegroundEvent.mock.lastCall![0]({ type, detail });
  }

  it('is delivered once when Notifee reports it in three ways', async () => {
    const detail = { notification: await displayNotification(), pressAction: { id: 'default' } };
    mockedNotifee.getInitialNotification.mockResolvedValue(detail);

    center.subscribeToPresses(listener);
    emitForegroundEvent(EventType.PRESS, detail);
    await mockedNotifee.onBackgroundEvent.mock.lastCall![0]({ type: EventType.PRESS, detail });
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[NOTIFICATION.target]]);
  });

  it('is delivered when it launched the app', async () => {
    const detail = { notification: await displayNotification(), pressAction: { id: 'default' } };
    mockedNotifee.getInitialNotification.mockResolvedValue(detail);

    center.subscribeToPresses(listener);
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[NOTIFICATION.target]]);
  });

  it('waits for the first subscriber', async () => {
    emitForegroundEvent(EventType.PRESS, { notification: await displayNotification() });

    center.subscribeToPresses(listener);

    expect(listener.mock.calls).toEqual([[NOTIFICATION.target]]);
  });

  it('is delivered for a later notification that reuses an id', async () => {
    center.subscribeToPresses(listener);

    emitForegroundEvent(EventType.PRESS, { notification: await displayNotification() });
    emitForegroundEvent(EventType.PRESS, { notification: await displayNotification() });

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('is not confused with a dismissal', async () => {
    center.subscribeToPresses(listener);

    emitForegroundEvent(EventType.DISMISSED, { notification: await displayNotification() });

    expect(listener).not.toHaveBeenCalled();
  });
});
