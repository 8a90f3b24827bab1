import { type Assignment, HOUR_MS, type Job } from '@orada/domain';

import { buildAssignment, buildJob } from '../../../../dev/seed/builders';
import type { Delivery, Work } from '../../types/fieldwork';
import { listJobRows, needsAction } from './jobGroups';

const now = Date.now();
const QUEUED = { status: 'queued' } as Delivery;
const REFUSED = { status: 'refused' } as Delivery;

function buildWork(
  assignment: Partial<Assignment>,
  job?: Partial<Job>,
  delivery: Delivery | null = null,
) {
  return { assignment: buildAssignment(buildJob(job), 'inspector', assignment), delivery } as Work;
}

function listRows(works: Work[], closedAssignments: Assignment[] = []) {
  const workById = Object.fromEntries(works.map((work) => [work.assignment.id, work]));
  return listJobRows(workById, closedAssignments);
}

describe('listJobRows', () => {
  it('puts the groups that need action first', () => {
    const rows = listRows([
      buildWork({ status: 'submitted' }),
      buildWork({ status: 'assigned' }),
      buildWork({ status: 'in_progress' }),
      buildWork({ status: 'returned' }),
      buildWork({ status: 'in_progress' }, {}, QUEUED),
      buildWork({ status: 'in_progress' }, {}, REFUSED),
    ]);

    const groups = rows.filter((row) => row.type === 'header').map((row) => row.group);
    expect(groups).toEqual([
      'refused',
      'queued',
      'returned',
      'in_progress',
      'assigned',
      'submitted',
    ]);
  });

  it('sorts open jobs by deadline', () => {
    const rows = listRows([
      buildWork({ id: 'later' }, { windowEnd: now + 2 * HOUR_MS }),
      buildWork({ id: 'sooner' }, { windowEnd: now + HOUR_MS }),
    ]);

    expect(rows.map((row) => row.key)).toEqual(['assigned', 'sooner', 'later']);
  });

  it('lists a cancelled job once when both the phone and the server have it', () => {
    const work = buildWork({ id: 'visit', status: 'cancelled' });

    expect(listRows([work], [work.assignment]).map((row) => row.key)).toEqual([
      'cancelled',
      'visit',
    ]);
  });

  it('lists a cancelled job with a queued form as cancelled', () => {
    const [header] = listRows([buildWork({ status: 'cancelled' }, {}, QUEUED)]);

    expect(header).toMatchObject({ group: 'cancelled' });
  });
});

describe('needsAction', () => {
  it('is true inside the window', () => {
    expect(needsAction(buildWork({}), now)).toBe(true);
  });

  it('is false before the window', () => {
    expect(needsAction(buildWork({}, { windowStart: now + HOUR_MS }), now)).toBe(false);
  });

  it('is true for a queued form after the window', () => {
    expect(needsAction(buildWork({}, { windowEnd: now - 1 }, QUEUED), now)).toBe(true);
  });

  it('is false for a submitted form', () => {
    expect(needsAction(buildWork({ status: 'submitted' }), now)).toBe(false);
  });
});
