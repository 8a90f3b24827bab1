import type { FormSummary } from '@orada/domain';
import type { TFunction } from 'i18next';

/** `18 questions in 4 sections`. */
export function formatFormSize(t: TFunction, form: FormSummary): string {
  return t(form.conditionalQuestionCount > 0 ? 'formSummary.conditionalSize' : 'formSummary.size', {
    questions: t('formSummary.questions', { count: form.questionCount }),
    sections: t('formSummary.sections', { count: form.sectionCount }),
  });
}

/** `2 to 4 photos`, `Up to 3 photos` or `1 photo`. */
export function formatPhotoRange(t: TFunction, minCount: number, maxCount: number): string {
  if (maxCount === 0) return t('formSummary.noPhotos');
  if (minCount === 0) return t('formSummary.maxPhotos', { count: maxCount });
  if (minCount === maxCount) return t('formSummary.exactPhotos', { count: maxCount });
  return t('formSummary.photoRange', { min: minCount, max: maxCount });
}
