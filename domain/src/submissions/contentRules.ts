import { getJsonByteLength } from '../byteLength';
import { LIMITS } from '../limits';
import { listPhotoAnswers, selectAnsweredPhotos, validateAnswers } from './answers';
import type { FrozenForm, RuleViolation } from './contracts';
import type { FormSections } from './visibility';

/** Checks the limits, the answers, and that `photos` describes exactly the photos they name. */
export function findContentViolation(
  template: FormSections,
  { answers, photos }: Pick<FrozenForm, 'answers' | 'photos'>,
): RuleViolation | null {
  const byteCount = getJsonByteLength(answers);
  if (byteCount > LIMITS.answersBytes) {
    return {
      reason: 'answers_too_large',
      message: `answers must be at most ${LIMITS.answersBytes} bytes, received ${byteCount}`,
      parameters: { limit: LIMITS.answersBytes / 1_000 },
    };
  }
  if (photos.length > LIMITS.submissionPhotoCount) {
    return {
      reason: 'submission_photo_limit',
      message: `photos.length must be at most ${LIMITS.submissionPhotoCount}, received ${photos.length}`,
      parameters: { limit: LIMITS.submissionPhotoCount },
    };
  }
  const [issue] = validateAnswers(template, answers);
  if (issue) {
    return { reason: 'answers_invalid', message: `answer ${issue.questionId}: ${issue.reason}` };
  }
  const answeredPhotoCount = listPhotoAnswers(template, answers).length;
  const describedPhotoCount = selectAnsweredPhotos(template, answers, photos).length;
  if (photos.length !== answeredPhotoCount || describedPhotoCount !== answeredPhotoCount) {
    return { reason: 'answers_invalid', message: 'photos must match the photo ids in answers' };
  }
  return null;
}
