import { MINUTE_MS } from '@orada/domain';
import * as logger from 'firebase-functions/logger';

import { defineScheduledFunction } from '../core/defineFunction';
import { eraseAccount } from './eraseAccount';

/** Longer than the timeout of `deleteAccount`, so that its call has ended. */
const MIN_DELETION_AGE_MS = 10 * MINUTE_MS;

/** Completes the deletions that stopped midway and that no phone has resumed. */
export const finishAccountDeletions = defineScheduledFunction(
  { schedule: 'every 60 minutes', secrets: ['SIGN_IN_CODE_KEY'], timeoutSeconds: 1_800 },
  async (context) => {
    const latestStartTime = context.clock.now() - MIN_DELETION_AGE_MS;
    const { docs } = await context.collections.users
      .where('deletionStartedAt', '<=', latestStartTime)
      .get();
    for (const { id } of docs) {
      await eraseAccount(context, id).catch((error: unknown) =>
        logger.error(`account deletion failed for userId ${id}`, error),
      );
    }
  },
);
