import { DAY_MS, HOUR_MS, MINUTE_MS } from '@orada/domain';

import { expectRefusal, server } from '../../../tests/support/server';
import { RecipientRejectedError } from '../mail/Mailer';
import { getIpRecordReference, getRecordDeleteTime } from './signInRecords';

const EMAIL = 'deniz@example.com';

async function requestCode({ email = EMAIL, language = 'en', headers = {} } = {}) {
  await server.call(null, 'requestSignInCode', { email, language }, headers);
  return server.mailer.messages.at(-1).text.match(/\d{6}/)[0];
}

async function verifyCode(code, { email = EMAIL, attemptId = 'attempt-1' } = {}) {
  const { customToken } = await server.call(null, 'verifySignInCode', { email, code, attemptId });
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url').toString()).uid;
}

function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

async function failAttempts(code, attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    await expect(verifyCode(createWrongCode(code))).rejects.toThrow();
  }
}

describe('verifySignInCode', () => {
  test('a first sign-in creates a user whose uid is a UUID', async () => {
    const uid = await verifyCode(await requestCode());
    expect(uid).toMatch(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
  });

  test('a returning user keeps their uid, however the address is typed', async () => {
    const inspector = await server.seeder.addInspector({ email: EMAIL });
    const code = await requestCode({ email: ' Deniz@Example.COM' });
    expect(await verifyCode(code)).toBe(inspector.id);
  });

  test('a wrong code reports the remaining attempts', async () => {
    await expect(verifyCode(createWrongCode(await requestCode()))).rejects.toMatchObject({
      details: { reason: 'code_incorrect', parameters: { count: 4 } },
    });
  });

  test('a code works for 10 minutes', async () => {
    const code = await requestCode();
    server.clock.advanceTime(10 * MINUTE_MS);
    await expect(verifyCode(code)).resolves.toEqual(expect.any(String));
  });

  test('a code expires after 10 minutes', async () => {
    const code = await requestCode();
    server.clock.advanceTime(10 * MINUTE_MS + 1);
    await expectRefusal(verifyCode(code), 'code_expired');
  });

  test('a used code is refused on another device', async () => {
    const code = await requestCode();
    await verifyCode(code);
    await expectRefusal(verifyCode(code, { attemptId: 'attempt-2' }), 'code_expired');
  });

  test('a retry after a lost response signs in the same user', async () => {
    const code = await requestCode();
    expect(await verifyCode(code)).toBe(await verifyCode(code));
  });

  test('a new code voids the previous one', async () => {
    const previousCode = await requestCode();
    server.clock.advanceTime(MINUTE_MS);
    await requestCode();
    await expectRefusal(verifyCode(previousCode), 'code_incorrect');
  });

  test('a code does not work for another address', async () => {
    const code = await requestCode();
    await expectRefusal(verifyCode(code, { email: 'umut@example.com' }), 'code_expired');
  });

  test('five wrong attempts void the code', async () => {
    const code = await requestCode();
    await failAttempts(code, 5);
    await expectRefusal(verifyCode(code), 'code_expired');
  });

  describe('after twenty wrong attempts', () => {
    beforeEach(async () => {
      for (let index = 0; index < 4; index++) {
        await failAttempts(await requestCode(), 5);
        server.clock.advanceTime(HOUR_MS);
      }
    });

    test('the address is blocked', async () => {
      await expectRefusal(requestCode(), 'rate_limited');
    });

    test('the address works again a day later', async () => {
      server.clock.advanceTime(DAY_MS);
      await expect(verifyCode(await requestCode())).resolves.toEqual(expect.any(String));
    });
  });
});

describe('requestSignInCode', () => {
  test('the e-mail is in the requested language', async () => {
    const code = await requestCode({ language: 'tr' });
    expect(server.mailer.messages).toMatchObject([
      { to: EMAIL, subject: `Orada giriş kodunuz: ${code}` },
    ]);
  });

  test('the stored record holds neither the code nor the address', async () => {
    const code = await requestCode();
    const [record] = (await server.firestore.collection('signInCodes').get()).docs;
    expect(JSON.stringify([record.id, record.data()])).not.toMatch(
      new RegExp(`\\b${code}\\b|deniz`),
    );
  });

  test('a second code within a minute is refused', async () => {
    await requestCode();
    server.clock.advanceTime(MINUTE_MS - 1);
    await expectRefusal(requestCode(), 'code_already_sent');
  });

  test('a used code is not reported as already sent', async () => {
    await verifyCode(await requestCode());
    await expectRefusal(requestCode(), 'rate_limited');
  });

  test('a void code is not reported as already sent', async () => {
    await failAttempts(await requestCode(), 5);
    await expectRefusal(requestCode(), 'rate_limited');
  });

  test('a sixth code within an hour is refused', async () => {
    for (let index = 0; index < 5; index++) {
      await requestCode();
      server.clock.advanceTime(MINUTE_MS);
    }
    await expectRefusal(requestCode(), 'rate_limited');
  });

  test('the IP limit applies to the last forwarded address', async () => {
    const now = server.clock.now();
    await getIpRecordReference(server.context, '203.0.113.7').set({
      requestTimes: Array(200).fill(now),
      deleteAt: getRecordDeleteTime(now),
    });
    const headers = { 'x-forwarded-for': '198.51.100.1, 203.0.113.7' };
    await expectRefusal(requestCode({ headers }), 'rate_limited');
  });

  test('a request can be repeated at once after an SMTP outage', async () => {
    server.mailer.sendError = new Error('connection refused');
    await expect(requestCode()).rejects.toThrow('connection refused');
    server.mailer.sendError = null;
    await expect(requestCode()).resolves.toMatch(/^\d{6}$/);
  });

  test('an address that the SMTP server rejects is reported as undeliverable', async () => {
    server.mailer.sendError = new RecipientRejectedError('response code 550');
    await expectRefusal(requestCode(), 'email_undeliverable');
  });
});
