import type { ServerContext } from '../core/context';
import { retryOnContention } from './retryOnContention';

/**
 * Makes an open job need action now if its last active offer is gone. It runs after the commit that
 * closed an offer, so that simultaneous declines do not contend for the job.
 */
export function updateActionDueTime(context: ServerContext, jobId: string): Promise<void> {
  const { jobs, offers } = context.collections;
  return retryOnContention(async () => {
    // A precondition replaces a read lock on the job, which would deadlock with `acceptOffer`.
    const jobSnapshot = await jobs.doc(jobId).get();
    const job = jobSnapshot.data();
    const now = context.clock.now();
    if (job?.status !== 'open' || job.actionDueAt === null || job.actionDueAt <= now) return;
    const activeOffers = offers
      .where('status', '==', 'sent')
      .where('jobId', '==', jobId)
      .where('round', '==', job.offerRound)
      .where('expiresAt', '>', now);
    const precondition = { lastUpdateTime: jobSnapshot.updateTime };
    await context.runTransaction(async (transaction) => {
      const { empty } = await transaction.get(activeOffers.limit(1));
      if (empty) transaction.update(jobSnapshot.ref, { actionDueAt: now }, precondition);
    });
  });
}
