import { calculateDistanceM } from '../geometry';
import type { JobTerms, Photo, PhotoMetadata, Submission } from '../model';
import { MINUTE_MS } from '../time';

/** Retries on a weak connection take less. After that, only the phone vouches for the time. */
const MAX_ARRIVAL_DELAY_MS = 10 * MINUTE_MS;

interface PhotoWarning {
  type: 'reused_photo' | 'old_photo' | 'library_photo';
  photoIds: string[];
}

export type ReviewWarning =
  | PhotoWarning
  | { type: 'late_arrival'; delayMs: number }
  | { type: 'wrong_clock'; clockOffsetMs: number }
  | { type: 'outdated_pin'; currentDistanceM: number };

interface ReviewEvidence {
  submission: Submission;
  /** With the current pin. */
  job: Pick<JobTerms, 'lat' | 'lng' | 'windowStart'>;
  /** The stored photos of this assignment, and those of others that share a checksum with them. */
  storedPhotos: Pick<Photo, 'id' | 'assignmentId' | 'sha256' | 'uploadedAt'>[];
}

/** The app stamps a camera photo with the device clock. A library photo has its own EXIF time. */
export function getCorrectedPhotoTime(
  { source, takenAt }: PhotoMetadata,
  { clockOffsetMs }: Pick<Submission, 'clockOffsetMs'>,
): number {
  return source === 'camera' ? takenAt + clockOffsetMs : takenAt;
}

function isPhotoReused(photo: PhotoMetadata, { submission, storedPhotos }: ReviewEvidence) {
  const uploadedAt = storedPhotos.find(({ id }) => id === photo.id)?.uploadedAt ?? Infinity;
  return storedPhotos.some(
    (other) =>
      other.sha256 === photo.sha256 &&
      other.assignmentId !== submission.assignmentId &&
      other.uploadedAt <= uploadedAt,
  );
}

/** Returns what a reviewer should weigh, the most serious first. No warning blocks approval. */
export function listReviewWarnings(evidence: ReviewEvidence): ReviewWarning[] {
  const { submission, job } = evidence;
  const { clockOffsetMs } = submission;
  const delayMs = submission.receivedAt - submission.submittedAt;
  const warnings: ReviewWarning[] = [];

  function checkPhotos(type: PhotoWarning['type'], isAffected: (photo: PhotoMetadata) => boolean) {
    const photoIds = submission.photos.filter(isAffected).map(({ id }) => id);
    if (photoIds.length > 0) warnings.push({ type, photoIds });
  }

  checkPhotos('reused_photo', (photo) => isPhotoReused(photo, evidence));
  checkPhotos('old_photo', (photo) => getCorrectedPhotoTime(photo, submission) < job.windowStart);
  if (submission.isSiteOutdated) {
    warnings.push({ type: 'outdated_pin', currentDistanceM: calculateDistanceM(submission, job) });
  }
  if (clockOffsetMs !== 0) warnings.push({ type: 'wrong_clock', clockOffsetMs });
  if (delayMs > MAX_ARRIVAL_DELAY_MS) warnings.push({ type: 'late_arrival', delayMs });
  checkPhotos('library_photo', (photo) => photo.source === 'library');
  return warnings;
}
