import {
  type Assignment,
  getOfferId,
  type Job,
  type JobTerms,
  jobTermsSchema,
  type Offer,
} from '../model';
import { DAY_MS } from '../time';

/** A window that is already open ends the offer at `windowEnd`, so a released job can be offered. */
export function calculateOfferExpiry(
  sentAt: number,
  job: Pick<JobTerms, 'windowStart' | 'windowEnd'>,
): number {
  return Math.min(sentAt + DAY_MS, sentAt < job.windowStart ? job.windowStart : job.windowEnd);
}

/** Returns the offer of send number `job.sendCount` for `inspectorId`. */
export function createOffer(
  job: Job,
  inspectorId: string,
  { sentAt, expiresAt }: Pick<Offer, 'sentAt' | 'expiresAt'>,
): Offer {
  return {
    id: getOfferId(job.id, inspectorId, job.sendCount),
    jobId: job.id,
    inspectorId,
    round: job.offerRound,
    job: jobTermsSchema.parse(job),
    status: 'sent',
    sentAt,
    expiresAt,
    closedAt: null,
    lostAt: null,
    declineReason: null,
  };
}

/** `expiresAt` decides, because the stored status is updated only on a schedule. */
export function isOfferOpen(offer: Offer, now: number): boolean {
  return offer.status === 'sent' && now < offer.expiresAt;
}

/** Returns the first round whose offers need no withdrawal. */
export function getFirstValidRound(job: Job): number {
  return job.status === 'open' ? job.offerRound : job.offerRound + 1;
}

/** Whether `offer` can still win `job`. The job decides, because withdrawal follows the commit. */
export function isOfferActive(offer: Offer, job: Job, now: number): boolean {
  return isOfferOpen(offer, now) && job.status === 'open' && offer.round === job.offerRound;
}

function isExcludedByAssignment(assignment: Assignment, job: Job): boolean {
  if (assignment.cancelReason === 'released') return assignment.updatedAt >= job.editedAt;
  return assignment.cancelReason === 'unassigned' || assignment.cancelReason === 'rejected';
}

function isExcludedByOffer(offer: Offer, job: Job, now: number): boolean {
  if (offer.status === 'declined') return (offer.closedAt ?? offer.sentAt) >= job.editedAt;
  return isOfferActive(offer, job, now);
}

/** Returns the inspectors who get no new offer for `job`. Other jobs' documents are ignored. */
export function findExcludedInspectorIds(
  job: Job,
  history: { offers: Offer[]; assignments: Assignment[] },
  now: number,
): Set<string> {
  const documents = [
    ...history.offers.filter((offer) => isExcludedByOffer(offer, job, now)),
    ...history.assignments.filter((assignment) => isExcludedByAssignment(assignment, job)),
  ];
  return new Set(
    documents.filter(({ jobId }) => jobId === job.id).map(({ inspectorId }) => inspectorId),
  );
}
