import type { Job, OfferStatus } from '@orada/domain';

import { buildJob, buildOffer } from '../../../../dev/seed/builders';
import { getFirestoreAs, seedDocument } from '../../../../tests/rules/rulesEnvironment';
import { fetchOfferSummary } from './jobOffers';

const NO_OFFERS = { sent: 0, accepted: 0, declined: 0, expired: 0, withdrawn: 0 };
const EXPIRES_AT = Date.UTC(2027, 0, 10);

test.each<[string, OfferStatus, Partial<Job>, number]>([
  ['before its expiry', 'sent', {}, EXPIRES_AT - 1],
  ['at its expiry', 'expired', {}, EXPIRES_AT],
  ['after an edit of the job', 'withdrawn', { offerRound: 2 }, EXPIRES_AT - 1],
  ['after the job is cancelled', 'withdrawn', { status: 'cancelled' }, EXPIRES_AT - 1],
])('%s, an offer stored as sent counts as %s', async (_description, status, jobChanges, now) => {
  const job = buildJob();
  const offer = buildOffer(job, 'inspector-1', { expiresAt: EXPIRES_AT });
  await seedDocument(`offers/${offer.id}`, offer);

  const summary = await fetchOfferSummary(getFirestoreAs('admin'), { ...job, ...jobChanges }, now);

  expect(summary.countsByStatus).toEqual({ ...NO_OFFERS, [status]: 1 });
});
