import { LIMITS } from '../limits';
import type { Question } from '../model';
import type { TemplateFailure } from './templateIssues';

// These rules expect normalized questions.

export function findOptionFailure({ options }: Question): TemplateFailure | null {
  if (!options) return null;
  if (options.length === 0) return 'no_options';
  if (options.length > LIMITS.questionOptionCount) return 'too_many_options';
  if (options.includes('')) return 'option_blank';
  const distinctOptions = new Set(options.map((option) => option.toLowerCase()));
  return distinctOptions.size < options.length ? 'duplicate_option' : null;
}

export function findPhotoFailure(question: Question): TemplateFailure | null {
  const { type, required, minPhotos, maxPhotos } = question;
  if (type !== 'photo') return null;
  if (maxPhotos === 0) return 'no_photos_allowed';
  if (maxPhotos > LIMITS.questionPhotoCount) return 'too_many_photos';
  if (minPhotos > maxPhotos) return 'minimum_above_maximum';
  if (required && minPhotos === 0) return 'required_without_minimum';
  if (!required && minPhotos > 0) return 'optional_with_minimum';
  return null;
}

export function findConditionFailure(
  { visibleIf }: Question,
  earlierQuestionsById: ReadonlyMap<string, Question>,
  questionIds: ReadonlySet<string>,
): TemplateFailure | null {
  if (!visibleIf) return null;
  const { questionId, equals } = visibleIf;
  if (!questionIds.has(questionId)) return 'condition_question_deleted';
  const controllingQuestion = earlierQuestionsById.get(questionId);
  if (!controllingQuestion) return 'condition_question_later';
  const { type, options } = controllingQuestion;
  if (type !== 'yes_no' && type !== 'single_choice') return 'condition_question_unsuitable';
  const answers: (string | boolean)[] = options ?? [true, false];
  return answers.includes(equals) ? null : 'condition_answer_removed';
}
