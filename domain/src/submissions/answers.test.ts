import { buildQuestion } from '../../../dev/seed/builders';
import type { AnswerValue, Question, QuestionType } from '../model';
import { validateAnswers } from './answers';

function validateValue(overrides: Pick<Question, 'type'> & Partial<Question>, value?: AnswerValue) {
  const question = buildQuestion({ id: 'q', options: ['A', 'B'], ...overrides });
  const template = { sections: [{ title: '', questions: [question] }] };
  return validateAnswers(template, value === undefined ? {} : { q: value })[0]?.reason;
}

test.each<[QuestionType, AnswerValue]>([
  ['yes_no', false],
  ['single_choice', 'A'],
  ['multi_choice', ['B', 'A']],
  ['number', 0],
  ['text', 'Raf boş'],
  ['rating', 5],
  ['photo', ['p1']],
])('a %s question accepts %j', (type, value) => {
  expect(validateValue({ type }, value)).toBeUndefined();
});

test.each<[QuestionType, AnswerValue | undefined, string]>([
  ['yes_no', undefined, 'required'],
  ['yes_no', 'true', 'invalid_answer'],
  ['single_choice', 'C', 'invalid_answer'],
  ['multi_choice', [], 'required'],
  ['multi_choice', ['A', 'A'], 'invalid_answer'],
  ['multi_choice', ['A', 'C'], 'invalid_answer'],
  ['number', '12', 'invalid_number'],
  ['text', ' \n', 'required'],
  ['rating', 0, 'invalid_answer'],
  ['rating', 2.5, 'invalid_answer'],
  ['rating', 6, 'invalid_answer'],
  ['photo', [], 'too_few_photos'],
  ['photo', ['p1', 'p1'], 'invalid_answer'],
  ['photo', ['p1', 'p2', 'p3', 'p4', 'p5'], 'too_many_photos'],
])('a %s question refuses %j as %s', (type, value, reason) => {
  expect(validateValue({ type }, value)).toBe(reason);
});

test('one photo is too few when two are required', () => {
  expect(validateValue({ type: 'photo', minPhotos: 2 }, ['p1'])).toBe('too_few_photos');
});

test.each([
  [4_000, undefined],
  [4_001, 'text_too_long'],
])('a text of %d characters gives %s', (length, reason) => {
  expect(validateValue({ type: 'text' }, 'x'.repeat(length))).toBe(reason);
});

test('an optional question may be blank', () => {
  expect(validateValue({ type: 'text', required: false }, '')).toBeUndefined();
});

describe('a chain of conditional questions', () => {
  const questions = [
    buildQuestion({ id: 'lift', type: 'yes_no' }),
    buildQuestion({ id: 'works', type: 'yes_no', visibleIf: { questionId: 'lift', equals: true } }),
    buildQuestion({ id: 'fault', type: 'text', visibleIf: { questionId: 'works', equals: false } }),
  ];
  const template = { sections: [{ title: '', questions }] };

  test('requires a question whose condition holds', () => {
    const issues = validateAnswers(template, { lift: true, works: false });
    expect(issues).toEqual([{ questionId: 'fault', reason: 'required' }]);
  });

  test('skips a question whose condition fails', () => {
    expect(validateAnswers(template, { lift: true, works: true })).toEqual([]);
  });

  test('skips a question whose controlling question is hidden', () => {
    expect(validateAnswers(template, { lift: false, works: false })).toEqual([]);
  });
});
