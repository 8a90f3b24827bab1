import { countSchema, DAY_MS, idSchema } from '@orada/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod/v3';

import type { ServerContext } from '../core/context';

const RETENTION_MS = 7 * DAY_MS;

/** The progress of one send on one job. It is committed with the offers that it counts. */
export const sendProgressSchema = z.object({
  /** `Job.sendCount` after the start of this send. */
  sendNumber: countSchema,
  /** The last candidate that was handled, in document id order. */
  lastCandidateId: idSchema.nullable(),
  offerCount: countSchema,
  skippedCount: countSchema,
  isComplete: z.boolean(),
});
export type SendProgress = z.infer<typeof sendProgressSchema>;

export function getProgressReference(context: ServerContext, sendId: string, jobId: string) {
  return context.firestore.collection('offerSends').doc(`${sendId}_${jobId}`);
}

/** The document exists once `inspectorId` has been notified of the send. */
export function getRecipientReference(context: ServerContext, sendId: string, inspectorId: string) {
  return context.firestore.collection('offerSendRecipients').doc(`${inspectorId}_${sendId}`);
}

/** Returns the field that the TTL policies of both collections read. */
export function createRetentionField(context: ServerContext) {
  return { deleteAt: Timestamp.fromMillis(context.clock.now() + RETENTION_MS) };
}
