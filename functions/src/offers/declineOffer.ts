import { isOfferOpen } from '@orada/domain';

import { defineCallable } from '../core/defineFunction';
import { RefusalError } from '../core/RefusalError';
import { requireOwnDocument } from '../core/requireDocument';
import { updateActionDueTime } from './updateActionDueTime';

export const declineOffer = defineCallable(
  'declineOffer',
  { callers: ['approved'] },
  async (context, { offerId }, inspector) => {
    const reference = context.collections.offers.doc(offerId);
    const { jobId } = await context.runTransaction(async (transaction) => {
      const offer = requireOwnDocument(await transaction.get(reference), inspector.id);
      if (offer.status === 'declined') return offer;
      const now = context.clock.now();
      if (!isOfferOpen(offer, now)) {
        throw new RefusalError(
          'unavailable',
          `offer ${offerId} has status ${offer.status} and expiresAt ${offer.expiresAt}`,
        );
      }
      transaction.update(reference, { status: 'declined', closedAt: now });
      return offer;
    });
    await updateActionDueTime(context, jobId);
    return null;
  },
);
