import { fromTurkiyeDateTime, HOUR_MS } from '@orada/domain';
import { createStore } from 'zustand/vanilla';

import { FakeClock } from '../../../../dev/fakes/FakeClock';
import { buildAssignment, buildInspector, buildJob } from '../../../../dev/seed/builders';
import { createFakeAdapters } from '../../../../tests/support/phone/createFakeAdapters';
import { Notifications } from './Notifications';

const NOW = fromTurkiyeDateTime('2027-01-11', '09:00');
const UNREAD = { id: 'first', title: 'New offer', body: 'Open it.', target: { screen: 'offers' } };

let adapters;

beforeEach(() => {
  jest.useFakeTimers();
  adapters = createFakeAdapters({ clock: new FakeClock(NOW) });
});

function buildWork({ windowEnd = NOW + 12 * HOUR_MS, status = 'assigned', delivery = null } = {}) {
  return { assignment: buildAssignment(buildJob({ windowEnd }), 'deniz', { status }), delivery };
}

async function startNotifications({ unread = [], works = [], user = {} } = {}) {
  const source = {
    watchUnread: (onData) => {
      onData(unread);
      return () => {};
    },
    fetchUnread: jest.fn(async () => unread),
    markRead: jest.fn(async () => {}),
  };
  const api = { call: jest.fn(async () => null) };
  const accountStore = createStore(() => ({ user: buildInspector(user), authStatus: 'active' }));
  const fieldworkStore = createStore(() => ({ workById: { ...works } }));
  const dependencies = { userId: 'deniz', api, source, accountStore, fieldworkStore };
  const notifications = new Notifications(adapters, dependencies);
  notifications.start();
  await jest.advanceTimersByTimeAsync(0);
  return { notifications, ...dependencies };
}

function listScheduled() {
  return [...adapters.notificationCenter.scheduledNotifications.values()];
}

describe('server notifications', () => {
  test('an unread notification is displayed on launch', async () => {
    await startNotifications({ unread: [UNREAD] });
    expect([...adapters.notificationCenter.displayedNotifications.values()]).toEqual([UNREAD]);
  });

  test('a displayed notification is marked as read', async () => {
    const { source } = await startNotifications({ unread: [UNREAD] });
    expect(source.markRead).toHaveBeenCalledWith('first');
  });

  test('a notification whose read mark was lost is not displayed again', async () => {
    const display = jest.spyOn(adapters.notificationCenter, 'displayNotification');
    await startNotifications({ unread: [UNREAD] });
    await startNotifications({ unread: [UNREAD] });
    expect(display).toHaveBeenCalledTimes(1);
  });

  test('the background task displays what the listener has not delivered', async () => {
    const { notifications, source } = await startNotifications();
    source.fetchUnread.mockResolvedValue([UNREAD]);
    await notifications.displayUnread();
    expect(adapters.notificationCenter.displayedNotifications.has('first')).toBe(true);
  });

  test('the device is registered on the first launch only', async () => {
    const firstLaunch = await startNotifications();
    const secondLaunch = await startNotifications();
    expect([firstLaunch, secondLaunch].map(({ api }) => api.call.mock.calls.length)).toEqual([
      1, 0,
    ]);
  });
});

describe('reminders', () => {
  test('an unfinished job has a reminder 2 h before its window closes', async () => {
    await startNotifications({ works: [buildWork()] });
    expect(listScheduled()).toMatchObject([
      { body: 'Submit your form on site by 21:00.', triggerAt: NOW + 10 * HOUR_MS },
    ]);
  });

  test('a queued form has a reminder 4 h before its proof expires', async () => {
    const delivery = { status: 'queued', expiresAt: NOW + 24 * HOUR_MS };
    await startNotifications({ works: [buildWork({ delivery })] });
    expect(listScheduled()).toMatchObject([
      { title: 'A form is still waiting to send', triggerAt: NOW + 20 * HOUR_MS },
    ]);
  });

  test('a reminder is in the language of the user', async () => {
    await startNotifications({ works: [buildWork()], user: { language: 'tr' } });
    expect(listScheduled()).toMatchObject([{ title: 'Bir işin süresi dolmak üzere' }]);
  });

  test('a reminder whose time has passed does not prevent the others', async () => {
    await startNotifications({ works: [buildWork({ windowEnd: NOW + HOUR_MS }), buildWork()] });
    expect(listScheduled()).toHaveLength(1);
  });

  test('a submitted job loses its reminder', async () => {
    const { fieldworkStore } = await startNotifications({ works: [buildWork()] });
    fieldworkStore.setState({ workById: { first: buildWork({ status: 'submitted' }) } });
    await jest.advanceTimersByTimeAsync(0);
    expect(listScheduled()).toEqual([]);
  });

  test('turning notifications off cancels the reminders', async () => {
    const { accountStore } = await startNotifications({ works: [buildWork()] });
    accountStore.setState({ user: buildInspector({ notifyEnabled: false }) });
    await jest.advanceTimersByTimeAsync(0);
    expect(listScheduled()).toEqual([]);
  });

  test('signing out cancels the reminders', async () => {
    const { notifications } = await startNotifications({ works: [buildWork()] });
    await notifications.stop();
    expect(listScheduled()).toEqual([]);
  });
});
