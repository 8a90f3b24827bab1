import type { ServerContext } from '../core/context';
import { defineScheduledFunction } from '../core/defineFunction';
import { expireOffers, withdrawOutdatedOffers } from './closeOffers';
import { finishInterruptedNotifications } from './notifyRecipients';

/** Returns the next job that has a `sent` offer. It reads one offer, however many the job has. */
async function findNextJobId(
  context: ServerContext,
  previousJobId: string,
): Promise<string | undefined> {
  const offers = await context.collections.offers
    .where('status', '==', 'sent')
    .where('jobId', '>', previousJobId)
    .orderBy('jobId')
    .limit(1)
    .get();
  return offers.docs[0]?.data().jobId;
}

async function finishInterruptedWithdrawals(context: ServerContext): Promise<void> {
  let jobId = await findNextJobId(context, '');
  while (jobId !== undefined) {
    await withdrawOutdatedOffers(context, jobId);
    jobId = await findNextJobId(context, jobId);
  }
}

/** Finishes interrupted work and updates stored statuses. `acceptOffer` does not depend on it. */
export const updateOfferStatuses = defineScheduledFunction(
  { schedule: 'every 15 minutes', timeoutSeconds: 840 },
  async (context) => {
    await finishInterruptedNotifications(context);
    await finishInterruptedWithdrawals(context);
    await expireOffers(context);
  },
);
