import { buildJob } from '../../../dev/seed/builders';
import type { Job } from '../model';
import { HOUR_MS } from '../time';
import { getJobStage, type JobStage } from './jobStage';

const NOW = Date.now();
const LATER = NOW + HOUR_MS;

test.each<[string, JobStage, Partial<Job>]>([
  ['a new job', 'not_sent', {}],
  ['a new job on a clock that is behind', 'not_sent', { actionDueAt: NOW + 1 }],
  ['a job with unexpired offers', 'offered', { offersExpireAt: LATER, actionDueAt: LATER }],
  ['a job whose offers expired', 'no_active_offers', { offersExpireAt: NOW, actionDueAt: NOW }],
  ['a job whose send matched nobody', 'unmatched', { offersExpireAt: LATER }],
  ['a job that everyone declined', 'no_active_offers', { offersExpireAt: LATER, actionDueAt: NOW }],
  ['a released job', 'reopened', { cancelledAssignmentId: 'assignment-1' }],
  ['an open job after its window', 'window_ended', { windowEnd: NOW }],
  ['an accepted job', 'assigned', { status: 'assigned', actionDueAt: LATER }],
  ['a job whose form is late', 'overdue', { status: 'assigned', actionDueAt: NOW }],
  ['a job with a submitted form', 'in_review', { status: 'assigned', actionDueAt: null }],
  ['a cancelled job after its window', 'cancelled', { status: 'cancelled', windowEnd: NOW }],
])('%s has the stage %s', (_description, stage, overrides) => {
  expect(getJobStage(buildJob(overrides), NOW)).toBe(stage);
});
