import * as logger from 'firebase-functions/logger';

import { server } from '../../../tests/support/server';
import { FirestorePushGateway } from './FirestorePushGateway';
import { notifyUserById } from './notifyUser';

jest.mock('firebase-functions/logger');

const MESSAGE = {
  push: { en: { title: 'Paid', body: 'See it.' }, tr: { title: 'Ödendi', body: 'İnceleyin.' } },
  email: {
    en: { subject: 'Paid', text: 'See it.' },
    tr: { subject: 'Ödendi', text: 'İnceleyin.' },
  },
  target: { screen: 'earnings' },
};

async function notifyInspector(overrides = {}) {
  const inspector = await server.seeder.addInspector(overrides);
  await notifyUserById(server.context, inspector.id, MESSAGE);
}

describe('notifyUser', () => {
  test('a push is in the language of the recipient', async () => {
    await notifyInspector({ language: 'tr' });
    expect(server.pushGateway.sends).toMatchObject([{ title: 'Ödendi', target: MESSAGE.target }]);
  });

  test('a user who turned notifications off gets only the e-mail', async () => {
    await notifyInspector({ notifyEnabled: false });
    expect([server.pushGateway.sends.length, server.mailer.messages.length]).toEqual([0, 1]);
  });

  test('a failed delivery is logged instead of thrown', async () => {
    server.mailer.sendError = new Error('connection refused');
    await notifyInspector();
    expect(logger.error).toHaveBeenCalledWith(expect.any(String), server.mailer.sendError);
  });

  test('a deleted account gets nothing', async () => {
    await notifyUserById(server.context, 'deleted', MESSAGE);
    expect(server.pushGateway.sends).toEqual([]);
  });
});

test('registerDevice registers the token for its caller', async () => {
  const inspector = await server.seeder.addInspector({ status: 'pending' });
  await server.call(inspector, 'registerDevice', { token: 'phone', platform: 'ios' });
  expect(server.pushGateway.registrations).toEqual([
    { token: 'phone', platform: 'ios', userId: inspector.id },
  ]);
});

describe('FirestorePushGateway', () => {
  let gateway;

  beforeEach(() => {
    gateway = new FirestorePushGateway(server.firestore, server.clock);
  });

  test('a send stores an unread notification', async () => {
    await gateway.send('deniz', 'Paid', 'See it.');
    expect(await server.readCollection('notifications')).toMatchObject([
      { userId: 'deniz', title: 'Paid', body: 'See it.', target: null, isRead: false },
    ]);
  });

  test('a token belongs to the user who registered it last', async () => {
    await gateway.register('phone', 'android', 'deniz');
    await gateway.register('phone', 'android', 'mert');
    expect(await server.readCollection('deviceTokens')).toMatchObject([{ userId: 'mert' }]);
  });
});
