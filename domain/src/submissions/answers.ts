import { LIMITS } from '../limits';
import type { Answers, AnswerValue, Question } from '../model';
import type { DecimalFailure } from './decimal';
import { type FormSections, listVisibleQuestions } from './visibility';

export const RATING_VALUES = [1, 2, 3, 4, 5];

export type AnswerFailure =
  | DecimalFailure
  | 'required'
  | 'invalid_answer'
  | 'text_too_long'
  | 'too_few_photos'
  | 'too_many_photos';

export interface AnswerIssue {
  questionId: string;
  reason: AnswerFailure;
}

/** `false` and `0` are answers. Blank text and an empty list are not. */
export function isAnswered(value: AnswerValue | null | undefined): value is AnswerValue {
  if (typeof value === 'string') return value.trim() !== '';
  if (Array.isArray(value)) return value.length > 0;
  return typeof value === 'boolean' || typeof value === 'number';
}

function isDistinctList(value: AnswerValue): value is string[] {
  return Array.isArray(value) && new Set(value).size === value.length;
}

function matchesQuestionType({ type, options }: Question, value: AnswerValue): boolean {
  const isOption = (candidate: AnswerValue) => (options ?? []).some((text) => text === candidate);
  switch (type) {
    case 'yes_no':
      return typeof value === 'boolean';
    case 'single_choice':
      return isOption(value);
    case 'multi_choice':
      return isDistinctList(value) && value.every(isOption);
    case 'number':
      return Number.isFinite(value);
    case 'text':
      return typeof value === 'string';
    case 'rating':
      return typeof value === 'number' && RATING_VALUES.includes(value);
    case 'photo':
      return isDistinctList(value);
  }
}

export function validateAnswer(
  question: Question,
  value: AnswerValue | undefined,
): AnswerFailure | null {
  if (!isAnswered(value)) {
    if (!question.required) return null;
    return question.type === 'photo' ? 'too_few_photos' : 'required';
  }
  if (!matchesQuestionType(question, value)) {
    return question.type === 'number' ? 'invalid_number' : 'invalid_answer';
  }
  if (question.type === 'photo' && Array.isArray(value)) {
    if (value.length < question.minPhotos) return 'too_few_photos';
    if (value.length > question.maxPhotos) return 'too_many_photos';
  }
  if (typeof value === 'string' && value.length > LIMITS.textAnswerLength) return 'text_too_long';
  return null;
}

/** Applies `validate` to each visible question, in template order. */
export function collectIssues(
  template: FormSections,
  answers: Answers,
  validate: typeof validateAnswer,
): AnswerIssue[] {
  return listVisibleQuestions(template, answers).flatMap((question) => {
    const reason = validate(question, answers[question.id]);
    return reason ? [{ questionId: question.id, reason }] : [];
  });
}

/** Validates answers in their submitted form, in which a `number` answer is a number. */
export function validateAnswers(template: FormSections, answers: Answers): AnswerIssue[] {
  return collectIssues(template, answers, validateAnswer);
}

/** Drops blank answers and those to hidden or unknown questions. */
export function selectVisibleAnswers(template: FormSections, answers: Answers): Answers {
  const visibleAnswers: Answers = {};
  for (const { id } of listVisibleQuestions(template, answers)) {
    const value = answers[id];
    if (isAnswered(value)) visibleAnswers[id] = value;
  }
  return visibleAnswers;
}

/** Returns the photos that the visible answers name, each under its own question. */
export function selectAnsweredPhotos<Photo extends { id: string; questionId: string }>(
  template: FormSections,
  answers: Answers,
  photos: Photo[],
): Photo[] {
  const photosById = new Map(photos.map((photo) => [photo.id, photo]));
  return listPhotoAnswers(template, answers).flatMap(({ id, questionId }) => {
    const photo = photosById.get(id);
    return photo?.questionId === questionId ? [photo] : [];
  });
}

export function listPhotoAnswers(template: FormSections, answers: Answers) {
  return listVisibleQuestions(template, answers).flatMap(({ id: questionId, type }) => {
    const value = answers[questionId];
    return type === 'photo' && Array.isArray(value) ? value.map((id) => ({ id, questionId })) : [];
  });
}
