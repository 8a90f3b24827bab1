import { type Assignment, type Job, UNSUBMITTED_STATUSES } from '@orada/domain';

import { RefusalError } from '../core/RefusalError';

export function assertOpen({ status }: Job): void {
  if (status === 'open') return;
  throw new RefusalError('job_not_open', `job status must be open, is ${status}`);
}

/** After a submission, only its review can end the assignment. */
export function assertUnsubmitted({ status }: Assignment): void {
  if (UNSUBMITTED_STATUSES.includes(status)) return;
  throw new RefusalError(
    'work_submitted',
    `assignment status must be ${UNSUBMITTED_STATUSES.join(' or ')}, is ${status}`,
  );
}
