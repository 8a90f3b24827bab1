import type { Job } from '../model';

/** A job's status, refined by what it is waiting for. */
export type JobStage =
  | 'not_sent'
  | 'offered'
  | 'no_active_offers'
  | 'reopened'
  | 'window_ended'
  | 'assigned'
  | 'overdue'
  | 'in_review'
  | 'completed'
  | 'cancelled';

function getOpenJobStage(job: Job, now: number): JobStage {
  if (job.windowEnd <= now) return 'window_ended';
  if (job.offersExpireAt === null) return job.cancelledAssignmentId ? 'reopened' : 'not_sent';
  // `actionDueAt` precedes the expiry when the send matched nobody or every offer was declined.
  const hasActiveOffers = job.offersExpireAt > now && job.actionDueAt === job.offersExpireAt;
  return hasActiveOffers ? 'offered' : 'no_active_offers';
}

export function getJobStage(job: Job, now: number): JobStage {
  if (job.status === 'open') return getOpenJobStage(job, now);
  if (job.status !== 'assigned') return job.status;
  if (job.actionDueAt === null) return 'in_review';
  return job.actionDueAt <= now ? 'overdue' : 'assigned';
}
