import type { Answers, FormTemplate, Question, QuestionType } from '@orada/domain';

import { buildQuestion } from '../../builders';
import type { PhotoName } from '../../photoFiles';

export interface DemoForm {
  template: FormTemplate;
  /** Answers to all but the photo questions, from a good visit and from a poor one. */
  answers: { good: Answers; poor: Answers };
  photosByQuestionId: Record<string, PhotoName[]>;
}

export function defineQuestion(
  id: string,
  type: QuestionType,
  label: string,
  overrides?: Partial<Question>,
): Question {
  return buildQuestion({ id, type, label, ...overrides });
}
