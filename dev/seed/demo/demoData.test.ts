import { parseIban, QUESTION_TYPES, validateAnswers } from '@orada/domain';

import { createIban } from './createIban';
import { fireSafetyForm } from './forms/fireSafetyForm';
import { serviceCheckForm } from './forms/serviceCheckForm';
import { storeVisitForm } from './forms/storeVisitForm';
import { INSPECTORS } from './inspectors';

describe.each([storeVisitForm, serviceCheckForm, fireSafetyForm])('$template.name', (form) => {
  test('uses every question type', () => {
    const questions = form.template.sections.flatMap((section) => section.questions);

    expect(new Set(questions.map(({ type }) => type))).toEqual(new Set(QUESTION_TYPES));
  });

  test.each(['good', 'poor'] as const)('has valid answers from a %s visit', (outcome) => {
    const answers = { ...form.answers[outcome], ...form.photosByQuestionId };

    expect(validateAnswers(form.template, answers)).toEqual([]);
  });
});

test('every inspector has a valid IBAN', () => {
  const ibans = Object.values(INSPECTORS).map((_, index) => createIban(index));

  expect(ibans.filter((iban) => !parseIban(iban).ok)).toEqual([]);
});
