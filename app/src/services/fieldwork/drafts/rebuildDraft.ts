import { type FormTemplate, type Language, type Submission, toDraftAnswers } from '@orada/domain';

import { type Draft, EMPTY_DRAFT } from '../records/schemas';

type FormFields = Pick<Draft, 'answers' | 'photos'>;

/** Converts the answers and photos of a submitted form back to their draft form. */
export function toDraftFields(
  template: FormTemplate,
  form: FormFields,
  language: Language,
): FormFields {
  const answers = toDraftAnswers(template, form.answers, language);
  for (const { questionId } of form.photos) delete answers[questionId];
  return { answers, photos: form.photos };
}

/** Prefers the answers of `newer`. Keeps the photos of both, since one may exist nowhere else. */
function mergeFields(older: FormFields, newer: FormFields): FormFields {
  const newerPhotoIds = new Set(newer.photos.map((photo) => photo.id));
  const olderPhotos = older.photos.filter((photo) => !newerPhotoIds.has(photo.id));
  return {
    answers: { ...older.answers, ...newer.answers },
    photos: [...olderPhotos, ...newer.photos],
  };
}

/** Combines a submission from another phone with this phone's draft. The later of the two wins. */
export function rebuildDraft(
  template: FormTemplate,
  submission: Submission,
  localDraft: Draft,
  language: Language,
): Draft {
  const submitted = toDraftFields(template, submission, language);
  const isDraftNewer = (localDraft.editedAt ?? 0) > submission.submittedAt;
  const draft = isDraftNewer
    ? { ...localDraft, ...mergeFields(submitted, localDraft) }
    : { ...EMPTY_DRAFT, ...mergeFields(localDraft, submitted) };
  return { ...draft, baseSubmissionId: submission.id };
}
