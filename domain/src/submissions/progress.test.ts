import { VISIT_TEMPLATE } from '../../../tests/support/fieldwork/visitTemplate';
import { calculateProgress } from './progress';

test('an empty form counts its visible questions by section', () => {
  expect(calculateProgress(VISIT_TEMPLATE, {}, 'tr')).toEqual({
    questionCount: 7,
    answeredCount: 0,
    issueCount: 1,
    sections: [
      { questionCount: 4, answeredCount: 0, issueCount: 1 },
      { questionCount: 3, answeredCount: 0, issueCount: 0 },
    ],
  });
});

test('a question that an answer reveals is counted', () => {
  const progress = calculateProgress(VISIT_TEMPLATE, { greeted: false }, 'tr');
  expect(progress).toMatchObject({ questionCount: 8, answeredCount: 1 });
});

test('the answer to a hidden question is not counted', () => {
  const progress = calculateProgress(VISIT_TEMPLATE, { greeted: true, complaint: 'x' }, 'tr');
  expect(progress.answeredCount).toBe(1);
});

test('an invalid number is an issue and not an answer', () => {
  const progress = calculateProgress(VISIT_TEMPLATE, { greeted: true, temperature: '-' }, 'tr');
  expect(progress).toMatchObject({ answeredCount: 1, issueCount: 1 });
});
