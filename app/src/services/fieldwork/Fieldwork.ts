import type { AnswerValue, Assignment, FormTemplate, Language, PhotoMetadata } from '@orada/domain';
import type { StoreApi } from 'zustand/vanilla';

import type { PositionFix } from '../../types/adapters';
import type { CaptureTarget, FieldworkState, UnsentWork } from '../../types/fieldwork';

/**
 * One user's assignments, drafts, photos and queues. It works without a connection.
 * A promise rejects only where its comment says so.
 */
export interface Fieldwork {
  store: StoreApi<FieldworkState>;
  /** Loads all local work and awaits no network call. Rejects if storage cannot be listed. */
  start: () => Promise<void>;
  /** Resolves when no more writes to local storage can follow. */
  stop: () => Promise<void>;

  /** Stores an assignment that a callable returned. Without `template`, it is downloaded. */
  storeAssignment: (assignment: Assignment, template?: FormTemplate) => void;
  /** Reads the list again and repeats failed downloads. */
  refreshAssignments: () => Promise<void>;
  /** Deletes the draft and photos of a cancelled or released job. Rejects if storage fails. */
  discardWork: (assignmentId: string) => Promise<void>;

  /** A `number` answer is the typed text. Undefined clears the answer. Not for photo questions. */
  setAnswer: (assignmentId: string, questionId: string, value: AnswerValue | undefined) => void;
  setSectionIndex: (assignmentId: string, sectionIndex: number) => void;
  /** Repeats every failed read and write, and stores the photos that waited for disk space. */
  retryStorage: () => Promise<void>;
  /** Continues from the latest submitted copy, or from an empty form. Rejects if storage fails. */
  resetDamagedDraft: (assignmentId: string) => Promise<void>;

  /** Resolves when the photos are in `Work.photos`, or a failure in `Work.captureFailures`. */
  capturePhotos: (target: CaptureTarget, source: PhotoMetadata['source']) => Promise<void>;
  /** Call it after opening the question of `interruptedCapture`. */
  dismissInterruptedCapture: () => void;
  /** Returns a function that undoes the removal. Ignores a photo while `isProcessing`. */
  removePhoto: (assignmentId: string, photoId: string) => () => void;
  retryPhoto: (assignmentId: string, photoId: string) => void;
  /**
   * Resolves to the local file, else to a server URL that is valid for `PHOTO_URL_LIFETIME_MS`,
   * else to null. Rejects if the server cannot be asked.
   */
  getPhotoUri: (assignmentId: string, photoId: string) => Promise<string | null>;

  /**
   * Freezes the form with its proof, and resolves when both are stored. `Work.delivery` then shows
   * the progress. Rejects with `ApiError` if a rule fails, and with `Error` if storage does or a
   * picked photo is not stored yet.
   */
  submitForm: (assignmentId: string, fix: PositionFix, language: Language) => Promise<void>;
  /** Takes a form out of the queue, so that it can be edited. Rejects if storage fails. */
  discardProof: (assignmentId: string) => Promise<void>;
  /** Sends a refused form again as it was frozen. Rejects if storage fails. */
  retrySubmission: (assignmentId: string) => Promise<void>;
  /** Runs both queues, refused photos included. Resolves when the forms have been tried. */
  sendNow: () => Promise<void>;
  /** Resolves when every queued form and photo has been tried and the outcomes are stored. */
  drainQueues: () => Promise<void>;
  getUnsentWork: () => UnsentWork;
}
