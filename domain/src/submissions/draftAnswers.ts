import type { Language } from '../catalogues';
import { listQuestions } from '../formSummary';
import type { Answers, AnswerValue, Question } from '../model';
import {
  type AnswerFailure,
  type AnswerIssue,
  collectIssues,
  isAnswered,
  selectVisibleAnswers,
  validateAnswer,
} from './answers';
import { parseDecimal } from './decimal';
import type { FormSections } from './visibility';

// A draft differs from a submission in two ways: a `number` answer is the text as typed, and the
// answers to hidden questions are kept in case those questions reappear.

export function validateDraftAnswer(
  question: Question,
  value: AnswerValue | undefined,
  language: Language,
): AnswerFailure | null {
  if (question.type === 'number' && typeof value === 'string' && isAnswered(value)) {
    const result = parseDecimal(value, language);
    return result.ok ? null : result.reason;
  }
  return validateAnswer(question, value);
}

export function validateDraftAnswers(
  template: FormSections,
  draftAnswers: Answers,
  language: Language,
): AnswerIssue[] {
  return collectIssues(template, draftAnswers, (question, value) =>
    validateDraftAnswer(question, value, language),
  );
}

/** A number that cannot be parsed stays text, which `validateAnswers` reports. */
export function toSubmittedAnswers(
  template: FormSections,
  draftAnswers: Answers,
  language: Language,
): Answers {
  const answers = selectVisibleAnswers(template, draftAnswers);
  for (const { id, type } of listQuestions(template)) {
    const value = answers[id];
    if (type === 'number' && typeof value === 'string') {
      const result = parseDecimal(value, language);
      if (result.ok) answers[id] = result.value;
    }
  }
  return answers;
}

/** Returns text that `parseDecimal` reads back as `value` in `language`. */
function formatDraftNumber(value: number, language: Language): string {
  // `String` uses exponent notation below 1e-6.
  const text = String(value).includes('e-') ? value.toFixed(14).replace(/0+$/, '') : String(value);
  return language === 'tr' ? text.replace('.', ',') : text;
}

/** Converts submitted answers back for editing. */
export function toDraftAnswers(
  template: FormSections,
  answers: Answers,
  language: Language,
): Answers {
  const draftAnswers = { ...answers };
  for (const { id, type } of listQuestions(template)) {
    const value = answers[id];
    if (type === 'number' && typeof value === 'number') {
      draftAnswers[id] = formatDraftNumber(value, language);
    }
  }
  return draftAnswers;
}
