import { defineCallable } from '../core/defineFunction';
import { RefusalError } from '../core/RefusalError';
import { requireOwnDocument } from '../core/requireDocument';

export const setDeclineReason = defineCallable(
  'setDeclineReason',
  { callers: ['approved'] },
  async (context, { offerId, reason }, inspector) => {
    const reference = context.collections.offers.doc(offerId);
    // `declined` is a final status, so the check needs no transaction.
    const { status } = requireOwnDocument(await reference.get(), inspector.id);
    if (status !== 'declined') {
      throw new RefusalError(
        'offer_not_declined',
        `status of offer ${offerId} must be declined, received ${status}`,
      );
    }
    await reference.update({ declineReason: reason });
    return null;
  },
);
