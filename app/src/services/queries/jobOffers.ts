import {
  DECLINE_REASONS,
  type DeclineReason,
  type Inspector,
  type Job,
  type Offer,
  type OfferStatus,
} from '@orada/domain';
import { type Firestore, query, type QueryConstraint, where } from 'firebase/firestore';

import { fetchCount, getCollection } from '../firestore/documents';
import { fetchPage, type Page, type PageCursor } from '../firestore/pages';
import { fetchInspectorsById } from './inspectors';

interface OfferSummary {
  countsByStatus: Record<OfferStatus, number>;
  /** The reasons that were given, most frequent first. */
  declineReasons: { reason: DeclineReason; count: number }[];
}

export interface OfferWithInspector {
  offer: Offer;
  /** Null for a deleted account. */
  inspector: Inspector | null;
}

function createOfferQuery(firestore: Firestore, jobId: string, ...constraints: QueryConstraint[]) {
  return query(getCollection(firestore, 'offers'), where('jobId', '==', jobId), ...constraints);
}

/**
 * Makes up to 11 count queries, each of which costs one read per 1,000 matching offers.
 * A stored `sent` lags behind the offer's expiry and the job's status and round, which decide.
 */
export async function fetchOfferSummary(
  firestore: Firestore,
  job: Job,
  now: number,
): Promise<OfferSummary> {
  const countOffers = (status: OfferStatus, ...constraints: QueryConstraint[]) =>
    fetchCount(createOfferQuery(firestore, job.id, where('status', '==', status), ...constraints));
  const countCurrentOffers = (expiry: QueryConstraint) =>
    job.status === 'open' ? countOffers('sent', where('round', '==', job.offerRound), expiry) : 0;
  const countDeclines = async (reason: DeclineReason) => ({
    reason,
    count: await countOffers('declined', where('declineReason', '==', reason)),
  });

  const [total, sent, justExpired, storedExpired, accepted, declined, reasonCounts] =
    await Promise.all([
      fetchCount(createOfferQuery(firestore, job.id)),
      countCurrentOffers(where('expiresAt', '>', now)),
      countCurrentOffers(where('expiresAt', '<=', now)),
      countOffers('expired'),
      countOffers('accepted'),
      countOffers('declined'),
      Promise.all(DECLINE_REASONS.map(countDeclines)),
    ]);

  const expired = justExpired + storedExpired;
  // The remainder is exact while a withdrawal is running, which a count of its own would not be.
  const withdrawn = Math.max(0, total - sent - expired - accepted - declined);
  return {
    countsByStatus: { sent, accepted, declined, expired, withdrawn },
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

export async function fetchJobOfferPage(
  firestore: Firestore,
  { jobId, status }: Pick<Offer, 'jobId' | 'status'>,
  cursor: PageCursor | null,
): Promise<Page<OfferWithInspector>> {
  const offers = createOfferQuery(firestore, jobId, where('status', '==', status));
  const page = await fetchPage(offers, { sortField: 'sentAt', direction: 'desc', cursor });
  const inspectorIds = page.items.map((offer) => offer.inspectorId);
  const inspectorsById = await fetchInspectorsById(firestore, inspectorIds);
  const items = page.items.map((offer) => ({
    offer,
    inspector: inspectorsById[offer.inspectorId] ?? null,
  }));
  return { ...page, items };
}
