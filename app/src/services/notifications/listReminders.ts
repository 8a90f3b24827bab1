import { EDITABLE_STATUSES, HOUR_MS } from '@orada/domain';

import type { Work } from '../../types/fieldwork';
import { isDeliveryPending } from '../myJobs/deliveries';

const LEAD_TIMES_MS = { window: 2 * HOUR_MS, proof: 4 * HOUR_MS };
/** Android keeps at most 50 scheduled notifications, and iOS 64. */
const MAX_REMINDER_COUNT = 40;

export interface Reminder {
  kind: keyof typeof LEAD_TIMES_MS;
  assignmentId: string;
  deadline: number;
  triggerAt: number;
}

type RemindedWork = Pick<Work, 'assignment' | 'delivery'>;

function findDeadline({ assignment, delivery }: RemindedWork) {
  if (!EDITABLE_STATUSES.includes(assignment.status)) return null;
  return isDeliveryPending(delivery)
    ? ({ kind: 'proof', deadline: delivery.expiresAt } as const)
    : ({ kind: 'window', deadline: assignment.job.windowEnd } as const);
}

/** Returns the future reminders of a closing window or an expiring proof, soonest first. */
export function listReminders(works: RemindedWork[], now: number): Reminder[] {
  return works
    .flatMap((work) => {
      const due = findDeadline(work);
      if (!due) return [];
      const triggerAt = due.deadline - LEAD_TIMES_MS[due.kind];
      return triggerAt > now ? [{ ...due, assignmentId: work.assignment.id, triggerAt }] : [];
    })
    .sort((left, right) => left.triggerAt - right.triggerAt)
    .slice(0, MAX_REMINDER_COUNT);
}
