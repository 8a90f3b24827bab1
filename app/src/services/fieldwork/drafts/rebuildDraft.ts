import { type FormTemplate, type Language, type Submission, toDraftAnswers } from '@orada/domain';

import { type Draft, EMPTY_DRAFT } from '../records/schemas';

type Content = Pick<Draft, 'answers' | 'photos'>;

/** Converts the answers and photos of a submitted form back to their draft form. */
export function toDraftContent(template: FormTemplate, form: Content, language: Language): Content {
  const answers = toDraftAnswers(template, form.answers, language);
  for (const { questionId } of form.photos) delete answers[questionId];
  return { answers, photos: form.photos };
}

/** Takes each question from `newer` if it is answered there, and from `older` if not. */
function mergeContent(older: Content, newer: Content): Content {
  const newerQuestionIds = new Set(newer.photos.map((photo) => photo.questionId));
  const olderPhotos = older.photos.filter((photo) => !newerQuestionIds.has(photo.questionId));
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
  const submitted = toDraftContent(template, submission, language);
  const isDraftNewer = (localDraft.editedAt ?? 0) > submission.submittedAt;
  const draft = isDraftNewer
    ? { ...localDraft, ...mergeContent(submitted, localDraft) }
    : { ...EMPTY_DRAFT, ...mergeContent(localDraft, submitted) };
  return { ...draft, baseSubmissionId: submission.id };
}
