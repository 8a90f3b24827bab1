import { z } from 'zod/v3';

import { photoMetadataSchema } from './photo';
import {
  countSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from './primitives';

/**
 * By question type: `yes_no` boolean, `single_choice` option text, `multi_choice` option texts,
 * `number` and `rating` number, `text` string, `photo` photo ids.
 */
export const answerValueSchema = z.union([
  z.boolean(),
  z.number().finite(),
  z.string(),
  z.array(z.string()),
]);
export type AnswerValue = z.infer<typeof answerValueSchema>;

/** Answers by question id. */
export const answersSchema = z.record(idSchema, answerValueSchema);
export type Answers = z.infer<typeof answersSchema>;

/** One immutable attempt. Its times are shifted by `clockOffsetMs`. */
export const submissionSchema = z.object({
  id: idSchema,
  assignmentId: idSchema,
  jobId: idSchema,
  inspectorId: idSchema,
  attemptNumber: z.number().int().positive(),
  answers: answersSchema,
  photos: z.array(photoMetadataSchema),
  submittedAt: instantSchema,
  receivedAt: instantSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: z.number(),
  fixTime: instantSchema,
  /** Computed by the server, to `Assignment.sites[siteVersion]`. */
  distanceM: z.number(),
  siteVersion: countSchema,
  /** Whether the assignment had a newer pin or radius when the submission arrived. */
  isSiteOutdated: z.boolean(),
  /** Server time minus device time, or 0 if they agreed within the tolerance. */
  clockOffsetMs: z.number().int(),
});
export type Submission = z.infer<typeof submissionSchema>;
