import { inspect } from 'node:util';

import * as logger from 'firebase-functions/logger';

import {
  buildApplication,
  createIbanPattern,
  IBAN,
  OTHER_IBAN,
} from '../../../tests/support/accounts/application';
import { readDatabaseText } from '../../../tests/support/accounts/readDatabaseText';
import { server } from '../../../tests/support/server';
import { readIbans } from './ibanStore';

jest.mock('firebase-functions/logger');

test.each(['approved', 'suspended'])(
  'an inspector who is %s can change the IBAN',
  async (status) => {
    const inspector = await server.seeder.addInspector({ status }, IBAN);
    await server.call(inspector, 'changeIban', { iban: OTHER_IBAN });
    expect(await readIbans(server.context, [inspector.id])).toEqual(
      new Map([[inspector.id, OTHER_IBAN]]),
    );
  },
);

test('a change is marked on the user document', async () => {
  const inspector = await server.seeder.addInspector({}, IBAN);
  await server.call(inspector, 'changeIban', { iban: OTHER_IBAN });
  expect(await server.readDocument('users', inspector.id)).toMatchObject({
    ibanLast4: '8841',
    ibanChangedAt: server.clock.now(),
  });
});

test('a change is e-mailed once, in the language of its owner, with notifications off', async () => {
  const inspector = await server.seeder.addInspector(
    { language: 'tr', notifyEnabled: false },
    IBAN,
  );
  await server.call(inspector, 'changeIban', { iban: OTHER_IBAN });
  await server.call(inspector, 'changeIban', { iban: OTHER_IBAN });
  expect(server.mailer.messages).toMatchObject([
    { to: inspector.email, text: expect.stringContaining('TR•• •••• 8841 numaralı') },
  ]);
});

test('entering the stored IBAN again is not a change', async () => {
  const inspector = await server.seeder.addInspector({}, IBAN);
  await server.call(inspector, 'changeIban', { iban: IBAN });
  expect(await server.readDocument('users', inspector.id)).toEqual(inspector);
});

describe('a plain IBAN', () => {
  test('is in no document', async () => {
    const caller = { id: (await server.auth.createUser({ email: 'deniz@example.com' })).uid };
    await server.call(caller, 'submitApplication', buildApplication({ iban: OTHER_IBAN }));
    await server.call(await server.seeder.addInspector({}, IBAN), 'changeIban', {
      iban: OTHER_IBAN,
    });

    const databaseText = await readDatabaseText(server.firestore);
    expect(databaseText).toContain(`ibans/${caller.id}`);
    expect(databaseText).not.toMatch(createIbanPattern(OTHER_IBAN));
  });

  test('is not logged when its e-mail fails', async () => {
    server.mailer.sendError = new Error('SMTP connection failed');
    await server.call(await server.seeder.addInspector({}, IBAN), 'changeIban', {
      iban: OTHER_IBAN,
    });

    const logCalls = Object.values(logger)
      .filter(jest.isMockFunction)
      .map(({ mock }) => mock.calls);
    const logText = inspect(logCalls, { depth: null });
    expect(logText).toContain('SMTP connection failed');
    expect(logText).not.toMatch(createIbanPattern(OTHER_IBAN));
  });

  test('is not quoted by a refusal', async () => {
    const mistypedIban = IBAN.replace('TR33', 'TR34');
    const call = server.call(await server.seeder.addInspector(), 'changeIban', {
      iban: mistypedIban,
    });
    await expect(call).rejects.toMatchObject({
      message: 'changeIban input is invalid: iban: invalid_checksum',
    });
  });
});
