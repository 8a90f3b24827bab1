import type { FormPhoto, Refusal } from '../../../types/fieldwork';
import type { Draft, PendingPhoto, UploadOutcomes } from '../records/schemas';
import type { Activity } from './Activity';

export const FILE_MISSING_REFUSAL: Refusal = { reason: 'photo_file_missing', parameters: {} };

function describeUpload(
  photoId: string,
  outcomes: UploadOutcomes,
  activity: Activity,
): Pick<FormPhoto, 'uploadState' | 'refusal'> {
  const outcome = outcomes[photoId];
  if (outcome === 'done') return { uploadState: 'done', refusal: null };
  if (activity.photoIdsWithoutFile.includes(photoId)) {
    return { uploadState: 'failed', refusal: FILE_MISSING_REFUSAL };
  }
  if (outcome) return { uploadState: 'failed', refusal: outcome };
  if (activity.uploadingPhotoId === photoId) return { uploadState: 'uploading', refusal: null };
  const hasFailed = activity.failedPhotoIds.includes(photoId);
  return { uploadState: hasFailed ? 'failed' : 'local', refusal: null };
}

export function describePhotos(
  draft: Draft,
  pendingPhotos: PendingPhoto[],
  outcomes: UploadOutcomes,
  activity: Activity,
): FormPhoto[] {
  const photos = draft.photos.map(({ sha256, ...photo }): FormPhoto => ({
    ...photo,
    ...describeUpload(photo.id, outcomes, activity),
    previewUri: null,
    isProcessing: false,
  }));
  for (const { uri, ...photo } of pendingPhotos) {
    const isRecorded = photos.some(({ id }) => id === photo.id);
    if (isRecorded) continue;
    const isProcessing = !activity.isDiskFull;
    photos.push({ ...photo, uploadState: 'local', refusal: null, previewUri: uri, isProcessing });
  }
  return photos;
}

/** A photo counts if its bytes are on this phone or on the server. */
export function toPhotoAnswers(photos: FormPhoto[]): Record<string, string[]> {
  const photoIdsByQuestionId = new Map<string, string[]>();
  for (const { id, questionId, refusal } of photos) {
    if (refusal?.reason === FILE_MISSING_REFUSAL.reason) continue;
    photoIdsByQuestionId.set(questionId, [...(photoIdsByQuestionId.get(questionId) ?? []), id]);
  }
  return Object.fromEntries(photoIdsByQuestionId);
}
