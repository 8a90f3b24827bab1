import type { ParsedCallableInput } from '@orada/domain';

import type { ServerContext } from '../core/context';
import { definePublicCallable } from '../core/defineFunction';
import { RefusalError } from '../core/RefusalError';
import { getOrCreateAuthUser } from './getOrCreateAuthUser';
import {
  enforceRateLimit,
  FAILURE_LIMIT,
  getEmailRecordReference,
  getRecordDeleteTime,
  hashValues,
} from './signInRecords';

const MAX_ATTEMPT_COUNT = 5;

/** Returns the refusal instead of throwing it, so that a failed attempt is committed. */
function consumeCode(
  context: ServerContext,
  { email, code, attemptId }: ParsedCallableInput<'verifySignInCode'>,
): Promise<RefusalError | null> {
  const reference = getEmailRecordReference(context, email);
  const attemptHash = hashValues(context, attemptId);
  return context.runTransaction(async (transaction) => {
    const now = context.clock.now();
    const record = (await transaction.get(reference)).data();
    const failureTimes = enforceRateLimit(record?.failureTimes, FAILURE_LIMIT, now);
    const storedCode = record?.code;
    const isUsedElsewhere = storedCode?.usedByHash && storedCode.usedByHash !== attemptHash;
    if (!storedCode || now > storedCode.expiresAt || isUsedElsewhere) {
      return new RefusalError('code_expired', 'email has no unused, unexpired code');
    }
    if (storedCode.hash === hashValues(context, email, code)) {
      transaction.update(reference, { code: { ...storedCode, usedByHash: attemptHash } });
      return null;
    }

    const failedAttemptCount = storedCode.failedAttemptCount + 1;
    const remainingAttemptCount = MAX_ATTEMPT_COUNT - failedAttemptCount;
    transaction.update(reference, {
      code: remainingAttemptCount > 0 ? { ...storedCode, failedAttemptCount } : null,
      failureTimes: [...failureTimes, now],
      deleteAt: getRecordDeleteTime(now),
    });
    return remainingAttemptCount > 0
      ? new RefusalError('code_incorrect', 'code does not match', { count: remainingAttemptCount })
      : new RefusalError('code_expired', `code is void after ${MAX_ATTEMPT_COUNT} failed attempts`);
  });
}

export const verifySignInCode = definePublicCallable(
  'verifySignInCode',
  { secrets: ['SIGN_IN_CODE_KEY'] },
  async (context, input) => {
    const refusal = await consumeCode(context, input);
    if (refusal) throw refusal;
    const { uid } = await getOrCreateAuthUser(context.auth, input.email);
    return { customToken: await context.auth.createCustomToken(uid) };
  },
);
