import { randomInt } from 'node:crypto';

import {
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_CODE_RESEND_INTERVAL_MS,
} from '@orada/domain';
import { FieldValue } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { definePublicCallable } from '../core/defineFunction';
import { RefusalError } from '../core/RefusalError';
import { RecipientRejectedError } from '../mail/Mailer';
import { createSignInCodeEmail } from './signInCodeEmail';
import {
  type EmailRecord,
  enforceRateLimit,
  FAILURE_LIMIT,
  getEmailRecordReference,
  getIpRecordReference,
  getRecordDeleteTime,
  hashValues,
  type RateLimit,
} from './signInRecords';

const EMAIL_REQUEST_LIMIT: RateLimit = { maxCount: 5, periodMs: HOUR_MS };
/** High, because mobile carriers put many subscribers behind one address. */
const IP_REQUEST_LIMIT: RateLimit = { maxCount: 200, periodMs: HOUR_MS };

/** The app opens the code screen on `code_already_sent`, so that reason needs a usable code. */
function enforceResendInterval({ code, requestTimes }: EmailRecord, now: number): void {
  const remainingMs = Math.max(...requestTimes) + SIGN_IN_CODE_RESEND_INTERVAL_MS - now;
  if (remainingMs <= 0) return;
  const message = `next code is possible in ${remainingMs} ms`;
  const isCodeUsable = code !== null && code.usedByHash === null;
  throw isCodeUsable
    ? new RefusalError('code_already_sent', message, { count: Math.ceil(remainingMs / SECOND_MS) })
    : new RefusalError('rate_limited', message, { count: Math.ceil(remainingMs / MINUTE_MS) });
}

function storeCode(
  context: ServerContext,
  { email, ipAddress, code, now }: { email: string; ipAddress: string; code: string; now: number },
): Promise<void> {
  const emailReference = getEmailRecordReference(context, email);
  const ipReference = getIpRecordReference(context, ipAddress);
  return context.runTransaction(async (transaction) => {
    const emailRecord = (await transaction.get(emailReference)).data();
    const ipRecord = (await transaction.get(ipReference)).data();
    if (emailRecord) enforceResendInterval(emailRecord, now);
    const failureTimes = enforceRateLimit(emailRecord?.failureTimes, FAILURE_LIMIT, now);
    const requestTimes = enforceRateLimit(emailRecord?.requestTimes, EMAIL_REQUEST_LIMIT, now);
    const ipRequestTimes = enforceRateLimit(ipRecord?.requestTimes, IP_REQUEST_LIMIT, now);

    const deleteAt = getRecordDeleteTime(now);
    transaction.set(ipReference, { requestTimes: [...ipRequestTimes, now], deleteAt });
    transaction.set(emailReference, {
      code: {
        hash: hashValues(context, email, code),
        expiresAt: now + SIGN_IN_CODE_LIFETIME_MS,
        failedAttemptCount: 0,
        usedByHash: null,
      },
      requestTimes: [...requestTimes, now],
      failureTimes,
      deleteAt,
    });
  });
}

/** Never reads the account, so known and unknown addresses get the same response. */
export const requestSignInCode = definePublicCallable(
  'requestSignInCode',
  { secrets: ['SIGN_IN_CODE_KEY', 'SMTP_URL'] },
  async (context, { email, language }, ipAddress) => {
    const now = context.clock.now();
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    await storeCode(context, { email, ipAddress, code, now });
    try {
      await context.mailer.sendMail({ to: email, ...createSignInCodeEmail(code, language) });
    } catch (error) {
      // An undelivered code does not count against the address, so Retry works at once.
      await getEmailRecordReference(context, email).update({
        requestTimes: FieldValue.arrayRemove(now),
      });
      if (!(error instanceof RecipientRejectedError)) throw error;
      throw new RefusalError('email_undeliverable', error.message);
    }
    return null;
  },
);
