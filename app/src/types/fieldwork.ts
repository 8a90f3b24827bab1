import type {
  Answers,
  Assignment,
  FormTemplate,
  PhotoMetadata,
  RefusalParameters,
  RefusalReason,
  UploadState,
} from '@orada/domain';

/** Its text is `refusals.<reason>`, interpolated with `parameters`. */
export interface Refusal {
  reason: RefusalReason;
  parameters: RefusalParameters;
}

/** After `error` the change is in memory only, and the previously saved version is intact. */
export type SaveState = 'saved' | 'saving' | 'error';

/**
 * - `downloading`: the template, or the answers of a returned form, are not on this phone yet.
 * - `read_failed`: storage could not be read. `retryStorage` can help.
 * - `damaged`: the stored draft is invalid. Only `resetDamagedDraft` replaces it.
 */
export type FormStatus = 'ready' | 'downloading' | 'read_failed' | 'damaged';

export interface FormPhoto extends Omit<PhotoMetadata, 'sha256'> {
  /** The picked file, until the photo is stored. Afterwards, use `getPhotoUri`. */
  previewUri: string | null;
  /** Whether it is being compressed. If not, a photo with a `previewUri` waits for disk space. */
  isProcessing: boolean;
  uploadState: UploadState;
  /** Why a `failed` photo waits for `retryPhoto`. Without one, it is retried automatically. */
  refusal: Refusal | null;
}

export interface CaptureTarget {
  assignmentId: string;
  questionId: string;
}

/** `interrupted` means that the system killed the app before the picker returned a photo. */
export type CaptureFailure =
  | 'camera_denied'
  | 'picker_failed'
  | 'unreadable_image'
  | 'storage_full'
  | 'form_photo_limit'
  | 'interrupted';

/** A form after the Submit tap. Only `sent` means that the server has it. */
export interface ActiveDelivery {
  status: 'queued' | 'sending' | 'sent';
  submittedAt: number;
  /** The proof expires unless the server has the form by then. */
  expiresAt: number;
  distanceM: number;
  answerCount: number;
  photoCount: number;
  uploadedPhotoCount: number;
}

/** The form is editable again. An expired proof has the reason `proof_expired`. */
interface RefusedDelivery {
  status: 'refused';
  refusal: Refusal;
}

export type Delivery = ActiveDelivery | RefusedDelivery;

/** All that this phone holds for one assignment. An unchanged part keeps its identity. */
export interface Work {
  /** Its status is `in_progress` from the first answer, before the server knows. */
  assignment: Assignment;
  /** Not null while `formStatus` is `ready`. */
  template: FormTemplate | null;
  formStatus: FormStatus;
  /** Whether the latest attempt to download the form failed. It is retried automatically. */
  hasDownloadFailed: boolean;
  /** Whether the form would open after a restart with no connection. */
  isReadyOffline: boolean;
  /** False while the form is not ready, queued, submitted or cancelled. Edits are then ignored. */
  isEditable: boolean;
  /** A `number` answer is the typed text. A `photo` answer lists the photos that count. */
  answers: Answers;
  /** In the order of attachment, including those whose file is missing. */
  photos: FormPhoto[];
  /** By question id, until the next capture for that question. */
  captureFailures: Record<string, CaptureFailure>;
  sectionIndex: number;
  saveState: SaveState;
  /** Whether the draft has changes that are in no queued or received submission. */
  hasUnsentEdits: boolean;
  /** Null before Submit, after a return, and for a form that another phone submitted. */
  delivery: Delivery | null;
}

export interface FieldworkState {
  /** Active assignments, and cancelled ones whose work the inspector has not discarded. */
  workById: Record<string, Work>;
  /** When the server last confirmed the list. Null until it first has on this phone. */
  syncedAt: number | null;
  /** Whether the latest attempt to read the list failed or timed out. */
  hasSyncError: boolean;
  /** The question to reopen, because the system killed the app while its picker was open. */
  interruptedCapture: CaptureTarget | null;
}

export interface UnsentWork {
  /** Forms with changes that have not been submitted. */
  draftCount: number;
  queuedFormCount: number;
  photoCount: number;
}
