import { buildAssignment, buildJob, buildOffer } from '../../../dev/seed/builders';
import { DAY_MS, HOUR_MS } from '../time';
import { calculateOfferExpiry, findExcludedInspectorIds } from './offerRules';

const NOW = Date.UTC(2027, 0, 9);

describe('calculateOfferExpiry', () => {
  test.each([
    ['24 h after sending for a later window', 2 * DAY_MS, 3 * DAY_MS, DAY_MS],
    ['at the start of a window that opens sooner', HOUR_MS, 3 * DAY_MS, HOUR_MS],
    ['at the end of a window that is already open', -HOUR_MS, 2 * HOUR_MS, 2 * HOUR_MS],
    ['at the end of a window that opens at that instant', 0, 2 * HOUR_MS, 2 * HOUR_MS],
    ['24 h after sending for a long open window', -HOUR_MS, 3 * DAY_MS, DAY_MS],
  ])('an offer expires %s', (_name, startOffsetMs, endOffsetMs, expectedOffsetMs) => {
    const job = { windowStart: NOW + startOffsetMs, windowEnd: NOW + endOffsetMs };
    expect(calculateOfferExpiry(NOW, job)).toBe(NOW + expectedOffsetMs);
  });
});

describe('findExcludedInspectorIds', () => {
  const EDITED_AT = NOW - HOUR_MS;
  const job = buildJob({ offerRound: 2, editedAt: EDITED_AT, offersExpireAt: NOW + HOUR_MS });

  function isExcluded({ offers = [], assignments = [] }) {
    return findExcludedInspectorIds(job, { offers, assignments }, NOW).has('inspector-1');
  }

  test.each([
    ['an active offer excludes', {}, true],
    ['an offer at its expiry does not exclude', { expiresAt: NOW }, false],
    ['an offer of an earlier round does not exclude', { round: 1 }, false],
    ['a withdrawn offer does not exclude', { status: 'withdrawn' }, false],
    ['an offer for another job does not exclude', { jobId: 'job-2' }, false],
    ['a decline since the edit excludes', { status: 'declined', closedAt: EDITED_AT + 1 }, true],
    [
      'a decline before the edit does not exclude',
      { status: 'declined', closedAt: EDITED_AT - 1 },
      false,
    ],
  ])('%s its inspector', (_name, overrides, expected) => {
    expect(isExcluded({ offers: [buildOffer(job, 'inspector-1', overrides)] })).toBe(expected);
  });

  test.each([
    ['a release since the edit excludes', 'released', EDITED_AT + 1, true],
    ['a release before the edit does not exclude', 'released', EDITED_AT - 1, false],
    ['an unassignment before the edit excludes', 'unassigned', EDITED_AT - 1, true],
    ['a rejection before the edit excludes', 'rejected', EDITED_AT - 1, true],
  ])('%s its inspector', (_name, cancelReason, updatedAt, expected) => {
    const overrides = { status: 'cancelled', cancelReason, updatedAt };
    expect(isExcluded({ assignments: [buildAssignment(job, 'inspector-1', overrides)] })).toBe(
      expected,
    );
  });
});
