import {
  answersSchema,
  countSchema,
  frozenFormSchema,
  idSchema,
  photoMetadataSchema,
} from '@orada/domain';
import { z } from 'zod/v3';

import { refusalSchema } from '../../api/ApiError';

export const draftSchema = z.object({
  /** Without the answers to photo questions, which follow from `photos`. */
  answers: answersSchema,
  photos: z.array(photoMetadataSchema),
  sectionIndex: z.number(),
  /** Time of the latest edit, or null before the first. It increases with every edit. */
  editedAt: z.number().nullable(),
  /** The submission from which the draft was rebuilt, if any. */
  baseSubmissionId: idSchema.nullable(),
});
export type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = {
  answers: {},
  photos: [],
  sectionIndex: 0,
  editedAt: null,
  baseSubmissionId: null,
};

/**
 * One Submit tap. A `withdrawn` attempt is no longer sent, but it is remembered: its request may
 * have arrived with the response lost, and the server then waits for its photos.
 */
export const attemptSchema = z.object({
  form: frozenFormSchema,
  status: z.enum(['queued', 'sent', 'refused', 'withdrawn']),
  refusal: refusalSchema.nullable(),
  /** `Assignment.submissionCount` at the tap. */
  priorSubmissionCount: countSchema,
  /** `Draft.editedAt` at the tap. */
  draftEditedAt: z.number().nullable(),
  /** Kept apart, because only the latest attempt keeps its answers. */
  answerCount: countSchema,
});
export type Attempt = z.infer<typeof attemptSchema>;

/** By photo id. A photo without an outcome waits for its upload. */
export const uploadOutcomesSchema = z.record(z.union([z.literal('done'), refusalSchema]));
export type UploadOutcomes = z.infer<typeof uploadOutcomesSchema>;

export const captureSchema = z.object({
  /** Written before the picker opens, because Android can kill the app while it is open. */
  openPicker: photoMetadataSchema.pick({ questionId: true, source: true }).nullable(),
  /** Picked files that are not in the draft yet. */
  pendingPhotos: z.array(photoMetadataSchema.omit({ sha256: true }).extend({ uri: z.string() })),
  /** How often the compression of the first pending photo has started. */
  compressionAttemptCount: countSchema.default(0),
});
export type Capture = z.infer<typeof captureSchema>;
export type PendingPhoto = Capture['pendingPhotos'][number];

export const EMPTY_CAPTURE: Capture = {
  openPicker: null,
  pendingPhotos: [],
  compressionAttemptCount: 0,
};
