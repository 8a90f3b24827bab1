import {
  type AnswerValue,
  isAnswered,
  type Language,
  LIMITS,
  type Question,
  type QuestionType,
  RATING_VALUES,
  validateDraftAnswer,
} from '@orada/domain';
import type { TFunction } from 'i18next';

import type { Formatters } from './formatters';

const EXPECTED_ANSWER_KEYS = {
  yes_no: 'form.failure.chooseAnswer',
  single_choice: 'form.failure.chooseAnswer',
  multi_choice: 'form.failure.chooseAtLeastOne',
  number: 'form.failure.enterNumber',
  text: 'form.failure.writeAnswer',
  rating: 'form.failure.chooseAnswer',
  photo: 'form.failure.addPhoto',
} as const satisfies Record<QuestionType, string>;

/** `Yes`, `4 of 5`, `2.5`, `Milk, Cheese`, `3 photos` or `Not answered`. */
export function formatAnswer(
  t: TFunction,
  { formatDecimal }: Pick<Formatters, 'formatDecimal'>,
  { type }: Pick<Question, 'type'>,
  value: AnswerValue | undefined,
): string {
  if (!isAnswered(value)) return t('form.answer.none');
  if (typeof value === 'boolean') return t(value ? 'form.answer.yes' : 'form.answer.no');
  if (typeof value === 'string') return value.trim();
  if (typeof value === 'number') {
    return type === 'rating' ? formatRating(t, value) : formatDecimal(value);
  }
  return type === 'photo'
    ? t('formSummary.exactPhotos', { count: value.length })
    : value.join(', ');
}

/** `4 of 5`. */
export function formatRating(t: TFunction, value: number): string {
  return t('form.answer.rating', { value, max: RATING_VALUES.length });
}

/** Returns how to fix a draft's answer, or undefined if it is valid. */
export function getAnswerError(
  t: TFunction,
  language: Language,
  question: Question,
  value: AnswerValue | undefined,
): string | undefined {
  const text = typeof value === 'string' ? value.trim() : '';
  const photoCount = Array.isArray(value) ? value.length : 0;
  switch (validateDraftAnswer(question, value, language)) {
    case null:
      return undefined;
    case 'required':
    case 'invalid_answer':
    case 'invalid_number':
      return t(EXPECTED_ANSWER_KEYS[question.type]);
    case 'ambiguous_number': {
      const [leadingDigits, trailingDigits] = text.split(/[.,]/);
      return t('form.failure.ambiguousNumber', { leadingDigits, trailingDigits });
    }
    case 'text_too_long':
      return t('form.failure.textTooLong', { limit: LIMITS.textAnswerLength });
    case 'too_few_photos':
      return t(photoCount === 0 ? 'form.failure.noPhotos' : 'form.failure.tooFewPhotos', {
        count: Math.max(question.minPhotos - photoCount, 1),
      });
    case 'too_many_photos':
      return t('form.failure.tooManyPhotos', { count: photoCount - question.maxPhotos });
  }
}
