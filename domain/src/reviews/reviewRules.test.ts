import { VISIT_TEMPLATE } from '../../../tests/support/fieldwork/visitTemplate';
import { findReviewConflict, listChangedQuestions, listMissingPhotoIds } from './reviewRules';

describe('findReviewConflict', () => {
  test.each([
    ['approve', 'submitted', null, null],
    ['return', 'submitted', null, null],
    ['reject', 'submitted', null, null],
    ['approve', 'returned', null, 'already_returned'],
    ['return', 'returned', null, 'already_returned'],
    ['reject', 'returned', null, null],
    ['reject', 'approved', null, 'already_approved'],
    ['approve', 'cancelled', 'rejected', 'already_rejected'],
    ['approve', 'cancelled', 'account_deleted', 'submission_withdrawn'],
  ] as const)('%s in status %s (%s) gives %s', (decision, status, cancelReason, expected) => {
    const assignment = { status, cancelReason, latestSubmissionId: 'first' };
    expect(findReviewConflict(assignment, 'first', decision)).toBe(expected);
  });
});

describe('listMissingPhotoIds', () => {
  const photo = { id: 'front', sha256: 'a' };

  test('ignores a stored photo that is not listed', () => {
    expect(listMissingPhotoIds([photo], [{ id: 'retaken', sha256: 'a' }])).toEqual(['front']);
  });

  test('treats a photo with another checksum as missing', () => {
    expect(listMissingPhotoIds([photo], [{ ...photo, sha256: 'b' }])).toEqual(['front']);
  });

  test('is empty when every photo is stored', () => {
    expect(listMissingPhotoIds([photo], [photo])).toEqual([]);
  });
});

test('listChangedQuestions lists added, changed and removed answers in form order', () => {
  const questions = listChangedQuestions(
    VISIT_TEMPLATE,
    { greeted: false, complaint: 'Nobody came.', shelves: ['a'], entrance: ['b'] },
    { greeted: true, temperature: 0, shelves: ['a'], entrance: ['c'] },
  );
  expect(questions.map(({ id }) => id)).toEqual([
    'greeted',
    'complaint',
    'temperature',
    'entrance',
  ]);
});
