import { getJobStage, isSendExpired, type Job, type OfferStatus, SECOND_MS } from '@orada/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import {
  fetchJobOfferPage,
  fetchOfferSummary,
  fetchUnansweredOfferCount,
} from '../services/queries/jobOffers';
import { usePagedQuery } from './usePagedQuery';

const SUMMARY_REFETCH_INTERVAL_MS = 30 * SECOND_MS;

export function useOfferSummary(job: Job) {
  const { firebase, clock } = useServices();
  return useQuery({
    queryKey: ['offers', 'summary', job.id, job.status, job.sendCount, job.actionDueAt],
    queryFn: () => fetchOfferSummary(firebase.firestore, job, clock.now()),
    placeholderData: keepPreviousData,
    // A decline does not change the job, and a count query cannot have a listener.
    refetchInterval: ({ state }) =>
      state.data?.countsByStatus.sent ? SUMMARY_REFETCH_INTERVAL_MS : false,
  });
}

/** Returns the number of offers of the latest send that expired, or 0 while it is unknown. */
export function useExpiredOfferCount(job: Job, now: number): number {
  const { firestore } = useServices().firebase;
  const { data: expiredCount = 0 } = useQuery({
    queryKey: ['offers', 'expiredCount', job.id, job.offersExpireAt],
    queryFn: () => fetchUnansweredOfferCount(firestore, job),
    enabled: getJobStage(job, now) === 'no_active_offers' && isSendExpired(job, now),
  });
  return expiredCount;
}

export function useJobOffers(jobId: string, status: OfferStatus) {
  const { firestore } = useServices().firebase;
  return usePagedQuery({
    queryKey: ['offers', 'ofJob', jobId, status],
    fetchPage: (cursor) => fetchJobOfferPage(firestore, { jobId, status }, cursor),
  });
}
