import { type Assignment, UNSUBMITTED_STATUSES } from '@orada/domain';

import { RefusalError } from '../core/RefusalError';

/** After a submission, only its review can end the assignment. */
export function assertUnsubmitted({ status }: Assignment): void {
  if (UNSUBMITTED_STATUSES.includes(status)) return;
  throw new RefusalError(
    'work_submitted',
    `assignment status must be ${UNSUBMITTED_STATUSES.join(' or ')}, is ${status}`,
  );
}
