import { VISIT_TEMPLATE } from '../../../tests/support/fieldwork/visitTemplate';
import type { Answers, PhotoMetadata } from '../model';
import { findContentViolation } from './contentRules';

function buildPhoto(id: string, questionId = 'shelves'): PhotoMetadata {
  return { id, questionId, sha256: '0'.repeat(64), source: 'camera', takenAt: 0 };
}

function findViolation(answers: Answers, photos: PhotoMetadata[] = []) {
  return findContentViolation(VISIT_TEMPLATE, { answers: { greeted: true, ...answers }, photos });
}

test('photos that match the answers pass', () => {
  expect(findViolation({ shelves: ['p1'] }, [buildPhoto('p1')])).toBeNull();
});

test.each<[string, Answers, PhotoMetadata[]]>([
  ['an answered photo without metadata', { shelves: ['p1'] }, []],
  ['a photo that no answer names', {}, [buildPhoto('p1')]],
  ['a photo of another question', { shelves: ['p1'] }, [buildPhoto('p1', 'entrance')]],
  [
    'one photo id under two questions',
    { shelves: ['p1'], entrance: ['p1'] },
    [buildPhoto('p1'), buildPhoto('p1', 'entrance')],
  ],
])('%s is refused', (_, answers, photos) => {
  expect(findViolation(answers, photos).reason).toBe('answers_invalid');
});

test('answers above 500 kB are refused with the limit', () => {
  const expected = { reason: 'answers_too_large', parameters: { limit: 500 } };
  expect(findViolation({ note: 'ş'.repeat(250_000) })).toMatchObject(expected);
});

test('more than 300 photos are refused with the limit', () => {
  const photos = Array.from({ length: 301 }, (_, index) => buildPhoto(`p${index}`));
  const expected = { reason: 'submission_photo_limit', parameters: { limit: 300 } };
  expect(findViolation({}, photos)).toMatchObject(expected);
});
