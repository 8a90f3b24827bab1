import { LIMITS } from '../limits';

export type TemplateFailure =
  | 'name_blank'
  | 'name_too_long'
  | 'no_sections'
  | 'too_many_sections'
  | 'too_many_questions'
  | 'too_many_required_photos'
  | 'too_large'
  | 'title_blank'
  | 'title_too_long'
  | 'no_questions'
  | 'duplicate_id'
  | 'label_blank'
  | 'label_too_long'
  | 'no_options'
  | 'too_many_options'
  | 'option_blank'
  | 'duplicate_option'
  | 'no_photos_allowed'
  | 'too_many_photos'
  | 'minimum_above_maximum'
  | 'required_without_minimum'
  | 'optional_with_minimum'
  | 'condition_question_deleted'
  | 'condition_question_later'
  | 'condition_question_unsuitable'
  | 'condition_answer_removed';

/** `sections` stands for the template as a whole, and `questions` for a section as a whole. */
export type TemplateField =
  'name' | 'sections' | 'title' | 'questions' | 'id' | 'label' | 'options' | 'photos' | 'visibleIf';

export interface TemplateIssue {
  field: TemplateField;
  reason: TemplateFailure;
  /** The limit that is exceeded. For `too_large` it is in kB. */
  limit?: number;
  /** Present for an issue of a section or of one of its questions. */
  sectionIndex?: number;
  questionId?: string;
}

export const TEMPLATE_FAILURE_LIMITS: Partial<Record<TemplateFailure, number>> = {
  name_too_long: LIMITS.nameLength,
  too_many_sections: LIMITS.templateSectionCount,
  too_many_questions: LIMITS.templateQuestionCount,
  too_many_required_photos: LIMITS.submissionPhotoCount,
  too_large: LIMITS.templateBytes / 1_000,
  title_too_long: LIMITS.nameLength,
  label_too_long: LIMITS.noteLength,
  too_many_options: LIMITS.questionOptionCount,
  too_many_photos: LIMITS.questionPhotoCount,
};

function describeLocation({ sectionIndex, questionId }: TemplateIssue): string {
  if (questionId !== undefined) return `question ${questionId}`;
  return sectionIndex === undefined ? 'template' : `sections.${sectionIndex}`;
}

/** For error messages: `question shelves: too_many_photos (limit 20)`. */
export function describeTemplateIssue(issue: TemplateIssue): string {
  const limitText = issue.limit === undefined ? '' : ` (limit ${issue.limit})`;
  return `${describeLocation(issue)}: ${issue.reason}${limitText}`;
}
