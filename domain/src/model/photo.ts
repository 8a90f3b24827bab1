import { z } from 'zod/v3';

import { countSchema, idSchema, instantSchema } from './primitives';

/** What the phone records about a photo. A submission lists one for each of its photos. */
export const photoMetadataSchema = z.object({
  id: idSchema,
  questionId: idSchema,
  /** Lower-case hexadecimal SHA-256 of the compressed file. */
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  source: z.enum(['camera', 'library']),
  takenAt: instantSchema,
});
export type PhotoMetadata = z.infer<typeof photoMetadataSchema>;

/** A photo whose bytes are on the server. */
export const photoSchema = photoMetadataSchema.extend({
  assignmentId: idSchema,
  jobId: idSchema,
  inspectorId: idSchema,
  storageKey: z.string(),
  byteCount: countSchema,
  uploadedAt: instantSchema,
});
export type Photo = z.infer<typeof photoSchema>;

export type UploadState = 'local' | 'uploading' | 'done' | 'failed';
