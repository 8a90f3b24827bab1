import { z } from 'zod/v3';

import type { CallableContracts } from '../contract';
import {
  answersSchema,
  assignmentSchema,
  countSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  photoMetadataSchema,
} from '../model';
import { HOUR_MS } from '../time';

export const PHOTO_URL_LIFETIME_MS = HOUR_MS;
export const PHOTO_URL_BATCH_SIZE = 20;

/** Everything that is fixed at the Submit tap. Its times are on the device's clock. */
export const frozenFormSchema = z.object({
  submissionId: idSchema,
  assignmentId: idSchema,
  answers: answersSchema,
  photos: z.array(photoMetadataSchema),
  proof: z.object({
    lat: latitudeSchema,
    lng: longitudeSchema,
    accuracyM: z.number().nullable(),
    fixTime: instantSchema,
    submittedAt: instantSchema,
    isMocked: z.boolean(),
    /** As the phone computed it, to `Assignment.sites[siteVersion]`. */
    distanceM: z.number().nonnegative(),
    siteVersion: countSchema,
  }),
});
export type FrozenForm = z.infer<typeof frozenFormSchema>;

export const SUBMISSION_CONTRACTS = {
  /** Returns the assignment in its current state, which may be past `in_progress`. */
  startAssignment: {
    input: z.object({ assignmentId: idSchema }),
    output: z.object({ assignment: assignmentSchema }),
  },
  /** Returns the assignment in its current state, which after a replay may be past `submitted`. */
  submitForm: {
    input: frozenFormSchema.extend({ clientSentAt: instantSchema }),
    output: z.object({ assignment: assignmentSchema }),
  },
  uploadPhoto: {
    input: z.object({ assignmentId: idSchema, photo: photoMetadataSchema, base64: z.string() }),
    output: z.null(),
  },
  /** Omits the photos that have not arrived and those that the caller may not see. */
  getPhotoUrls: {
    input: z.object({ photoIds: z.array(idSchema).min(1).max(PHOTO_URL_BATCH_SIZE) }),
    output: z.object({ urlsByPhotoId: z.record(z.string()) }),
  },
} satisfies CallableContracts;

export const SUBMISSION_REFUSAL_REASONS = [
  'answers_invalid',
  'answers_too_large',
  'assignment_closed',
  'assignment_photo_limit',
  'fix_before_return',
  'form_already_received',
  'inspector_suspended',
  'location_mismatch',
  'low_accuracy',
  'mocked_fix',
  'photo_file_missing',
  'photo_has_metadata',
  'photo_mismatch',
  'photo_not_jpeg',
  'photo_store_refused',
  'photo_too_large',
  'proof_damaged',
  'proof_expired',
  'stale_fix',
  'submission_photo_limit',
  'window_ended',
  'window_not_started',
] as const;

/** The outcome of a rule that a request fails. */
export interface RuleViolation {
  reason: (typeof SUBMISSION_REFUSAL_REASONS)[number];
  /** For logs. Users see the text of `reason`. */
  message: string;
  parameters?: Record<string, number>;
}
