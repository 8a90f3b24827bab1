import { type Assignment, EDITABLE_STATUSES, findWindowFailure } from '@orada/domain';

import type { Work } from '../../types/fieldwork';

/** In the order of My jobs: what needs action comes first. */
const JOB_GROUPS = [
  'refused',
  'queued',
  'returned',
  'in_progress',
  'assigned',
  'cancelled',
  'submitted',
  'approved',
] as const;
export type JobGroup = (typeof JOB_GROUPS)[number];

export interface JobEntry {
  assignment: Assignment;
  /** Missing for a closed assignment that this phone no longer holds. */
  work?: Work;
}

type JobRow =
  | { type: 'header'; key: string; group: JobGroup; count: number }
  | { type: 'job'; key: string; entry: JobEntry };

export function getJobGroup({ assignment, work }: JobEntry): JobGroup {
  if (!work?.delivery || !EDITABLE_STATUSES.includes(assignment.status)) return assignment.status;
  return work.delivery.status === 'refused' ? 'refused' : 'queued';
}

/** Whether the inspector still has to submit the form. */
export function isFormDue(entry: JobEntry): boolean {
  return EDITABLE_STATUSES.includes(entry.assignment.status) && getJobGroup(entry) !== 'queued';
}

export function hasMissedWindow(entry: JobEntry, now: number): boolean {
  return isFormDue(entry) && findWindowFailure(entry.assignment.job, now) === 'window_ended';
}

/** Whether the job can be worked on at `now`, or has a form that has not reached the server. */
export function needsAction(work: Work, now: number): boolean {
  const { assignment, delivery } = work;
  if (!EDITABLE_STATUSES.includes(assignment.status)) return false;
  return delivery !== null || findWindowFailure(assignment.job, now) === null;
}

/** Open jobs by earliest deadline, and the others by latest change. */
function getSortValue({ assignment }: JobEntry): number {
  const { status, job, updatedAt } = assignment;
  return EDITABLE_STATUSES.includes(status) ? job.windowEnd : -updatedAt;
}

/** Where `closedAssignments` repeats an assignment of `workById`, the phone's own copy is used. */
export function listJobRows(
  workById: Record<string, Work>,
  closedAssignments: Assignment[],
): JobRow[] {
  const entries: JobEntry[] = [
    ...Object.values(workById).map((work) => ({ assignment: work.assignment, work })),
    ...closedAssignments.filter(({ id }) => !workById[id]).map((assignment) => ({ assignment })),
  ].sort((first, second) => getSortValue(first) - getSortValue(second));

  return JOB_GROUPS.flatMap((group): JobRow[] => {
    const rows = entries
      .filter((entry) => getJobGroup(entry) === group)
      .map((entry): JobRow => ({ type: 'job', key: entry.assignment.id, entry }));
    if (rows.length === 0) return [];
    return [{ type: 'header', key: group, group, count: rows.length }, ...rows];
  });
}
