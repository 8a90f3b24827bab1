import { z } from 'zod/v3';

import { idSchema, instantSchema } from './primitives';

export const auditEntrySchema = z.object({
  id: idSchema,
  /** `<subject>_<past participle>`, such as `application_approved`. */
  action: z.string(),
  actorId: idSchema,
  /** The id of the document that the action changed. */
  subjectId: idSchema,
  /** The inspector concerned. Deleting that account erases `reason`, which is free text. */
  inspectorId: idSchema.nullable(),
  reason: z.string().nullable(),
  /** Ids, enum values and amounts. Never personal data. */
  details: z.record(z.union([z.string(), z.number(), z.boolean(), z.null()])),
  createdAt: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
