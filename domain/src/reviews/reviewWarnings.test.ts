import { buildAssignment, buildJob, buildSubmission } from '../../../dev/seed/builders';
import { calculateDestination } from '../geometry';
import { DAY_MS, MINUTE_MS } from '../time';
import { listReviewWarnings } from './reviewWarnings';

const job = buildJob();
const assignment = buildAssignment(job, 'inspector');
const photo = {
  id: 'front',
  questionId: 'shelves',
  sha256: 'a',
  source: 'camera',
  takenAt: job.windowStart,
} as const;
const storedPhoto = { ...photo, assignmentId: assignment.id, uploadedAt: 2_000 };

function listWarnings(overrides = {}, storedPhotos = []) {
  const submission = buildSubmission(assignment, { photos: [photo], ...overrides });
  return listReviewWarnings({ submission, job, storedPhotos });
}

test('an ordinary submission has no warning', () => {
  expect(listWarnings({}, [storedPhoto])).toEqual([]);
});

test('a delay of 10 minutes is not a late arrival', () => {
  expect(listWarnings({ submittedAt: 0, receivedAt: 10 * MINUTE_MS })).toEqual([]);
});

test('a longer delay is a late arrival', () => {
  const delayMs = 10 * MINUTE_MS + 1;
  expect(listWarnings({ submittedAt: 0, receivedAt: delayMs })).toEqual([
    { type: 'late_arrival', delayMs },
  ]);
});

test.each([DAY_MS, -DAY_MS])('a clock offset of %i ms is reported', (clockOffsetMs) => {
  expect(listWarnings({ clockOffsetMs, photos: [] })).toEqual([
    { type: 'wrong_clock', clockOffsetMs },
  ]);
});

test('an outdated pin is reported with the distance to the current one', () => {
  expect(listWarnings({ isSiteOutdated: true, ...calculateDestination(job, 900, 0) })).toEqual([
    { type: 'outdated_pin', currentDistanceM: expect.closeTo(900) },
  ]);
});

test('only the photos from the library are reported as such', () => {
  const photos = [photo, { ...photo, id: 'picked', source: 'library' }];
  expect(listWarnings({ photos })).toEqual([{ type: 'library_photo', photoIds: ['picked'] }]);
});

describe('the age of a photo', () => {
  const oldPhotoWarning = { type: 'old_photo', photoIds: ['front'] };
  const oldPhoto = { ...photo, takenAt: job.windowStart - 1 };

  test('a photo from before the window is old', () => {
    expect(listWarnings({ photos: [oldPhoto] })).toEqual([oldPhotoWarning]);
  });

  test('a slow device clock does not make a camera photo old', () => {
    const warnings = listWarnings({ photos: [oldPhoto], clockOffsetMs: DAY_MS });
    expect(warnings).not.toContainEqual(oldPhotoWarning);
  });

  test('a slow device clock does not hide an old library photo', () => {
    const photos = [{ ...oldPhoto, source: 'library' }];
    expect(listWarnings({ photos, clockOffsetMs: DAY_MS })).toContainEqual(oldPhotoWarning);
  });
});

describe('a photo with the checksum of another', () => {
  const reuseWarning = { type: 'reused_photo', photoIds: ['front'] };
  const copy = { ...storedPhoto, id: 'copy', assignmentId: 'other', uploadedAt: 1_000 };

  test('is reused if another job had the bytes first', () => {
    expect(listWarnings({}, [storedPhoto, copy])).toEqual([reuseWarning]);
  });

  test('is reused even before its own upload arrives', () => {
    expect(listWarnings({}, [copy])).toEqual([reuseWarning]);
  });

  test('is not reused if the other job had the bytes later', () => {
    expect(listWarnings({}, [storedPhoto, { ...copy, uploadedAt: 3_000 }])).toEqual([]);
  });

  test('is not reused within one assignment', () => {
    expect(listWarnings({}, [storedPhoto, { ...copy, assignmentId: assignment.id }])).toEqual([]);
  });
});
