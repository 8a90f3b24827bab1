import { LIMITS } from './limits';
import type { FormSummary, Question, TemplateContent } from './model';

const PHOTO_LABEL_COUNT = 3;

export function listQuestions(template: Pick<TemplateContent, 'sections'>): Question[] {
  return template.sections.flatMap((section) => section.questions);
}

export function summarizeTemplate(template: TemplateContent): FormSummary {
  const questions = listQuestions(template);
  const photoQuestions = questions.filter((question) => question.type === 'photo');
  const maxPhotoCount = photoQuestions.reduce((sum, question) => sum + question.maxPhotos, 0);
  return {
    name: template.name,
    sectionCount: template.sections.length,
    questionCount: questions.length,
    conditionalQuestionCount: questions.filter((question) => question.visibleIf).length,
    minPhotoCount: photoQuestions
      .filter((question) => !question.visibleIf)
      .reduce((sum, question) => sum + question.minPhotos, 0),
    maxPhotoCount: Math.min(maxPhotoCount, LIMITS.submissionPhotoCount),
    photoLabels: photoQuestions.slice(0, PHOTO_LABEL_COUNT).map((question) => question.label),
  };
}
