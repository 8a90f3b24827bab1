import type { Job } from '../model';

/** A job's status, refined by what it is waiting for. */
export type JobStage =
  | 'not_sent'
  | 'offered'
  | 'unmatched'
  | 'no_active_offers'
  | 'reopened'
  | 'window_ended'
  | 'assigned'
  | 'overdue'
  | 'in_review'
  | 'completed'
  | 'cancelled';

export function isSendExpired(job: Job, now: number): boolean {
  return job.offersExpireAt !== null && job.offersExpireAt <= now;
}

function getOpenJobStage(job: Job, now: number): JobStage {
  if (job.windowEnd <= now) return 'window_ended';
  if (job.offersExpireAt === null) return job.cancelledAssignmentId ? 'reopened' : 'not_sent';
  // Creating or editing a job sets both times, and only an offer moves `actionDueAt` on.
  if (job.actionDueAt === job.editedAt) return 'unmatched';
  // `actionDueAt` precedes the expiry when every offer was declined.
  const hasActiveOffers = !isSendExpired(job, now) && job.actionDueAt === job.offersExpireAt;
  return hasActiveOffers ? 'offered' : 'no_active_offers';
}

export function getJobStage(job: Job, now: number): JobStage {
  if (job.status === 'open') return getOpenJobStage(job, now);
  if (job.status !== 'assigned') return job.status;
  if (job.actionDueAt === null) return 'in_review';
  return job.actionDueAt <= now ? 'overdue' : 'assigned';
}
