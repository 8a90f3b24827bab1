import type { Language } from '../catalogues';
import { listQuestions } from '../formSummary';
import type { Answers, Question } from '../model';
import { isAnswered } from './answers';
import { validateDraftAnswers } from './draftAnswers';
import { type FormSections, getVisibleQuestionIds } from './visibility';

/** Counts of visible questions. */
export interface Progress {
  questionCount: number;
  /** Questions with a valid answer. */
  answeredCount: number;
  /** Questions that block submission. */
  issueCount: number;
}

export interface FormProgress extends Progress {
  /** In the order of `template.sections`. */
  sections: Progress[];
}

export function calculateProgress(
  template: FormSections,
  draftAnswers: Answers,
  language: Language,
): FormProgress {
  const visibleIds = getVisibleQuestionIds(template, draftAnswers);
  const issues = validateDraftAnswers(template, draftAnswers, language);
  const invalidIds = new Set(issues.map((issue) => issue.questionId));

  function countQuestions(questions: Question[]): Progress {
    const ids = questions.map((question) => question.id).filter((id) => visibleIds.has(id));
    return {
      questionCount: ids.length,
      answeredCount: ids.filter((id) => isAnswered(draftAnswers[id]) && !invalidIds.has(id)).length,
      issueCount: ids.filter((id) => invalidIds.has(id)).length,
    };
  }

  return {
    ...countQuestions(listQuestions(template)),
    sections: template.sections.map((section) => countQuestions(section.questions)),
  };
}
