import { LIMITS } from '../limits';
import {
  ACTIVE_STATUSES,
  type Assignment,
  type Inspector,
  type Photo,
  type PhotoMetadata,
} from '../model';
import type { RuleViolation } from './contracts';
import { stripJpegMetadata } from './jpeg';
import { findStatusViolation } from './submissionRules';

/** What the server knows when a new photo arrives. */
interface UploadReceipt {
  assignment: Pick<Assignment, 'status'>;
  inspector: Pick<Inspector, 'status'>;
  /** The photos that the assignment's submissions list. */
  listedPhotos: PhotoMetadata[];
  storedPhotoCount: number;
}

/** Checks the size, the type and the checksum. `sha256` is the digest of `bytes`. */
export function findPhotoFileViolation(
  photo: PhotoMetadata,
  { bytes, sha256 }: { bytes: Uint8Array; sha256: string },
): RuleViolation | null {
  if (bytes.length > LIMITS.photoBytes) {
    return {
      reason: 'photo_too_large',
      message: `file must be at most ${LIMITS.photoBytes} bytes, received ${bytes.length}`,
      parameters: { limit: LIMITS.photoBytes / 1_000_000 },
    };
  }
  const strippedBytes = stripJpegMetadata(bytes);
  if (!strippedBytes) return { reason: 'photo_not_jpeg', message: 'file must be a JPEG' };
  if (strippedBytes.length < bytes.length) {
    return { reason: 'photo_has_metadata', message: 'file must have no metadata segment' };
  }
  if (sha256 !== photo.sha256) {
    return { reason: 'photo_mismatch', message: `sha256 is ${sha256}, received ${photo.sha256}` };
  }
  return null;
}

/** A photo id names the same bytes, assignment and question for ever. */
export function findStoredPhotoViolation(
  photo: PhotoMetadata,
  assignmentId: string,
  storedPhoto: Pick<Photo, 'assignmentId' | 'questionId' | 'sha256'>,
): RuleViolation | null {
  const isSamePhoto =
    storedPhoto.assignmentId === assignmentId &&
    storedPhoto.questionId === photo.questionId &&
    storedPhoto.sha256 === photo.sha256;
  if (isSamePhoto) return null;
  return { reason: 'photo_mismatch', message: `photo ${photo.id} differs from the stored photo` };
}

/** Checks whether the assignment accepts a photo that is not stored yet. */
export function findUploadViolation(
  photo: PhotoMetadata,
  { assignment, inspector, listedPhotos, storedPhotoCount }: UploadReceipt,
): RuleViolation | null {
  const listings = listedPhotos.filter(({ id }) => id === photo.id);
  if (listings.some(({ sha256 }) => sha256 !== photo.sha256)) {
    return { reason: 'photo_mismatch', message: `photo ${photo.id} differs from the listed photo` };
  }
  // Approval waits for a listed photo, so neither a suspension nor the count may keep it out.
  if (listings.length > 0 && ACTIVE_STATUSES.includes(assignment.status)) return null;

  const statusViolation = findStatusViolation(assignment);
  if (statusViolation) return statusViolation;
  if (inspector.status === 'suspended') {
    return { reason: 'inspector_suspended', message: `no submission lists photo ${photo.id}` };
  }
  if (storedPhotoCount >= LIMITS.assignmentPhotoCount) {
    return {
      reason: 'assignment_photo_limit',
      message: `assignment already has ${storedPhotoCount} photos`,
      parameters: { limit: LIMITS.assignmentPhotoCount },
    };
  }
  return null;
}
