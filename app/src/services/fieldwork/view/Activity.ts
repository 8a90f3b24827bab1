import type { CaptureFailure } from '../../../types/fieldwork';

/** The state of one assignment's work that is not stored, so that a restart resets it. */
export interface Activity {
  isSending: boolean;
  hasDownloadFailed: boolean;
  uploadingPhotoId: string | null;
  /** Photos whose latest upload failed without a refusal. */
  failedPhotoIds: string[];
  /** Photos of the draft that have no file on this phone. */
  photoIdsWithoutFile: string[];
  /** Whether the pending photos wait for free disk space. */
  isDiskFull: boolean;
  captureFailures: Record<string, CaptureFailure>;
}

export const INITIAL_ACTIVITY: Activity = {
  isSending: false,
  hasDownloadFailed: false,
  uploadingPhotoId: null,
  failedPhotoIds: [],
  photoIdsWithoutFile: [],
  isDiskFull: false,
  captureFailures: {},
};
