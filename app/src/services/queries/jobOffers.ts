import {
  DECLINE_REASONS,
  type DeclineReason,
  type Job,
  type Offer,
  type OfferStatus,
} from '@orada/domain';
import { type Firestore, query, type QueryConstraint, where } from 'firebase/firestore';

import { fetchCount, getCollection } from '../firestore/documents';
import { fetchPage, type Page, type PageCursor } from '../firestore/pages';

interface OfferSummary {
  countsByStatus: Record<OfferStatus, number>;
  /** The reasons that were given, most frequent first. */
  declineReasons: { reason: DeclineReason; count: number }[];
}

function createOfferQuery(firestore: Firestore, jobId: string, ...constraints: QueryConstraint[]) {
  return query(getCollection(firestore, 'offers'), where('jobId', '==', jobId), ...constraints);
}

/** Makes 11 count queries, each of which costs one read per 1,000 matching offers. */
export async function fetchOfferSummary(
  firestore: Firestore,
  job: Job,
  now: number,
): Promise<OfferSummary> {
  const countOffers = (status: OfferStatus, ...constraints: QueryConstraint[]) =>
    fetchCount(createOfferQuery(firestore, job.id, where('status', '==', status), ...constraints));

  const [sent, unexpired, accepted, declined, expired, withdrawn, reasonCounts] = await Promise.all(
    [
      countOffers('sent'),
      countOffers('sent', where('round', '==', job.offerRound), where('expiresAt', '>', now)),
      countOffers('accepted'),
      countOffers('declined'),
      countOffers('expired'),
      countOffers('withdrawn'),
      Promise.all(
        DECLINE_REASONS.map(async (reason) => ({
          reason,
          count: await countOffers('declined', where('declineReason', '==', reason)),
        })),
      ),
    ],
  );

  // A stored `sent` lags behind the offer's expiry and the job's status, which are authoritative.
  const unansweredCounts =
    job.status === 'open'
      ? { sent: unexpired, expired: expired + Math.max(0, sent - unexpired), withdrawn }
      : { sent: 0, expired, withdrawn: withdrawn + sent };
  return {
    countsByStatus: { accepted, declined, ...unansweredCounts },
    declineReasons: reasonCounts
      .filter(({ count }) => count > 0)
      .sort((left, right) => right.count - left.count),
  };
}

/** Counts the offers of the job's latest send that got no answer. */
export function fetchUnansweredOfferCount(firestore: Firestore, job: Job): Promise<number> {
  return fetchCount(
    createOfferQuery(
      firestore,
      job.id,
      where('expiresAt', '==', job.offersExpireAt),
      where('status', 'in', ['sent', 'expired']),
    ),
  );
}

export function fetchJobOfferPage(
  firestore: Firestore,
  { jobId, status }: Pick<Offer, 'jobId' | 'status'>,
  cursor: PageCursor | null,
): Promise<Page<Offer>> {
  const offers = createOfferQuery(firestore, jobId, where('status', '==', status));
  return fetchPage(offers, { sortField: 'sentAt', direction: 'desc', cursor });
}
