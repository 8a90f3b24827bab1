import { getJsonByteLength } from '../byteLength';
import { listQuestions } from '../formSummary';
import { LIMITS } from '../limits';
import type { Question, TemplateContent } from '../model';
import { normalizeTemplate } from './normalizeTemplate';
import { findConditionFailure, findOptionFailure, findPhotoFailure } from './questionRules';
import {
  TEMPLATE_FAILURE_LIMITS,
  type TemplateFailure,
  type TemplateField,
  type TemplateIssue,
} from './templateIssues';

const MAX_TEXT_LENGTHS = {
  name: LIMITS.nameLength,
  title: LIMITS.nameLength,
  label: LIMITS.noteLength,
};

function findTextFailure(
  field: keyof typeof MAX_TEXT_LENGTHS,
  text: string,
): TemplateFailure | null {
  if (text === '') return `${field}_blank`;
  return text.length > MAX_TEXT_LENGTHS[field] ? `${field}_too_long` : null;
}

function findSizeFailure(template: TemplateContent): TemplateFailure | null {
  const questions = listQuestions(template);
  if (template.sections.length === 0) return 'no_sections';
  if (template.sections.length > LIMITS.templateSectionCount) return 'too_many_sections';
  if (questions.length > LIMITS.templateQuestionCount) return 'too_many_questions';
  // Conditional questions count, so that no set of answers makes the form impossible to submit.
  const requiredPhotoCount = questions.reduce((sum, { minPhotos }) => sum + minPhotos, 0);
  if (requiredPhotoCount > LIMITS.submissionPhotoCount) return 'too_many_required_photos';
  return getJsonByteLength(template) > LIMITS.templateBytes ? 'too_large' : null;
}

/** Returns what prevents publishing, in the order of the form, with at most one issue a field. */
export function validateTemplate(content: TemplateContent): TemplateIssue[] {
  const template = normalizeTemplate(content);
  const questionIds = new Set(listQuestions(template).map(({ id }) => id));
  const earlierQuestionsById = new Map<string, Question>();
  const issues: TemplateIssue[] = [];

  function addIssue(
    field: TemplateField,
    reason: TemplateFailure | null,
    location?: Pick<TemplateIssue, 'sectionIndex' | 'questionId'>,
  ) {
    if (reason) issues.push({ field, reason, limit: TEMPLATE_FAILURE_LIMITS[reason], ...location });
  }

  addIssue('name', findTextFailure('name', template.name));
  addIssue('sections', findSizeFailure(template));
  for (const [sectionIndex, { title, questions }] of template.sections.entries()) {
    addIssue('title', findTextFailure('title', title), { sectionIndex });
    if (questions.length === 0) addIssue('questions', 'no_questions', { sectionIndex });
    for (const question of questions) {
      const location = { sectionIndex, questionId: question.id };
      const conditionFailure = findConditionFailure(question, earlierQuestionsById, questionIds);
      if (earlierQuestionsById.has(question.id)) addIssue('id', 'duplicate_id', location);
      addIssue('label', findTextFailure('label', question.label), location);
      addIssue('options', findOptionFailure(question), location);
      addIssue('photos', findPhotoFailure(question), location);
      addIssue('visibleIf', conditionFailure, location);
      earlierQuestionsById.set(question.id, question);
    }
  }
  return issues;
}
