import { type AnswerValue, isAnswered, type Question, RATING_VALUES } from '@orada/domain';
import type { TFunction } from 'i18next';

import type { Formatters } from './formatters';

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
