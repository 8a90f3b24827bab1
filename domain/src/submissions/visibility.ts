import { listQuestions } from '../formSummary';
import type { Answers, Question, TemplateContent } from '../model';

export type FormSections = Pick<TemplateContent, 'sections'>;

/** A question is hidden if its condition fails or its controlling question is hidden. */
export function getVisibleQuestionIds(template: FormSections, answers: Answers): Set<string> {
  const visibleIds = new Set<string>();
  // One pass suffices, because a condition names an earlier question.
  for (const { id, visibleIf } of listQuestions(template)) {
    const isVisible =
      !visibleIf ||
      (visibleIds.has(visibleIf.questionId) && answers[visibleIf.questionId] === visibleIf.equals);
    if (isVisible) visibleIds.add(id);
  }
  return visibleIds;
}

export function listVisibleQuestions(template: FormSections, answers: Answers): Question[] {
  const visibleIds = getVisibleQuestionIds(template, answers);
  return listQuestions(template).filter((question) => visibleIds.has(question.id));
}
