import { VISIT_TEMPLATE } from '../../../tests/support/fieldwork/visitTemplate';
import { LANGUAGES } from '../catalogues';
import { toDraftAnswers, toSubmittedAnswers, validateDraftAnswers } from './draftAnswers';

test.each([
  ['-', 'invalid_number'],
  ['1.250', 'ambiguous_number'],
])('the typed number %j is reported as %s', (temperature, reason) => {
  const issues = validateDraftAnswers(VISIT_TEMPLATE, { greeted: true, temperature }, 'tr');
  expect(issues).toEqual([{ questionId: 'temperature', reason }]);
});

test('only number questions are parsed for submission', () => {
  const answers = toSubmittedAnswers(VISIT_TEMPLATE, { temperature: '2,5', note: '2,5' }, 'tr');
  expect(answers).toEqual({ temperature: 2.5, note: '2,5' });
});

test('hidden, blank and unknown answers are not submitted', () => {
  const draftAnswers = { greeted: true, complaint: 'hidden', note: ' ', shelves: [], unknown: 1 };
  expect(toSubmittedAnswers(VISIT_TEMPLATE, draftAnswers, 'tr')).toEqual({ greeted: true });
});

describe.each(LANGUAGES)('in %s', (language) => {
  test.each([0, -18, 1.125, 1250, 0.0000001])('%d survives a return unchanged', (temperature) => {
    const draftAnswers = toDraftAnswers(VISIT_TEMPLATE, { temperature }, language);
    expect(toSubmittedAnswers(VISIT_TEMPLATE, draftAnswers, language)).toEqual({ temperature });
  });
});
