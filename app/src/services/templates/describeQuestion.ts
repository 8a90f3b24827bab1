import type { TFunction } from 'i18next';

import { formatPhotoRange } from '../../i18n/formSummaryTexts';
import { formatItemName, formatQuestionNumber } from '../../i18n/templateTexts';
import type { DraftQuestion } from './draftContent';
import type { LocatedQuestion } from './questionEdits';
import { getAnswerType, listConditionAnswers } from './questionFields';

/** `Yes / No`, `1 to 4 photos` or `Text · Optional`. */
export function describeQuestion(t: TFunction, question: DraftQuestion): string {
  const typeText =
    question.type === 'photo'
      ? formatPhotoRange(t, question.minPhotos, question.maxPhotos)
      : t(`templates.types.${getAnswerType(t, question)}`);
  return question.required ? typeText : `${typeText} · ${t('common.optional')}`;
}

/** `If 1.2 is “No”`. Returns undefined unless the condition names an answer that exists. */
export function describeCondition(
  t: TFunction,
  { visibleIf }: DraftQuestion,
  questionsById: ReadonlyMap<string, LocatedQuestion>,
): string | undefined {
  const controller = visibleIf && questionsById.get(visibleIf.questionId);
  if (!controller) return undefined;
  const answers = listConditionAnswers(t, controller.question);
  const answer = answers.find(({ id }) => id === visibleIf.answerId);
  if (!answer) return undefined;
  return t('templates.condition.summary', {
    number: formatQuestionNumber(controller),
    answer: formatItemName(t, 'option', answer.text),
  });
}
