import type { ServerContext } from '../core/context';

/**
 * Makes an open job need action now if its last active offer is gone. It runs after the commit that
 * closed an offer, so that simultaneous declines do not contend for the job.
 */
export function updateActionDueTime(context: ServerContext, jobId: string): Promise<void> {
  const { jobs, offers } = context.collections;
  return context.firestore.runTransaction(async (transaction) => {
    const job = (await transaction.get(jobs.doc(jobId))).data();
    const now = context.clock.now();
    if (job?.status !== 'open' || job.actionDueAt === null || job.actionDueAt <= now) return;
    const activeOffers = await transaction.get(
      offers
        .where('status', '==', 'sent')
        .where('jobId', '==', jobId)
        .where('round', '==', job.offerRound)
        .where('expiresAt', '>', now)
        .limit(1),
    );
    if (activeOffers.empty) transaction.update(jobs.doc(jobId), { actionDueAt: now });
  });
}
