import { countSchema, DAY_MS, idSchema, instantSchema } from '@orada/domain';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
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

/** The pending notifications of one page. It is committed with the page's offers. */
export const outboxEntrySchema = z.object({
  id: idSchema,
  sendId: idSchema,
  recipientIds: z.array(idSchema),
  createdAt: instantSchema,
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

export function getOutboxCollection(context: ServerContext) {
  return context.firestore.collection('offerSendOutbox');
}

export function writeOutboxEntry(
  context: ServerContext,
  transaction: Transaction,
  sendId: string,
  recipientIds: string[],
): OutboxEntry {
  const reference = getOutboxCollection(context).doc();
  const entry = { id: reference.id, sendId, recipientIds, createdAt: context.clock.now() };
  transaction.create(reference, entry);
  return entry;
}

/** Returns the field that the TTL policies of `offerSends` and `offerSendRecipients` read. */
export function createRetentionField(context: ServerContext) {
  return { deleteAt: Timestamp.fromMillis(context.clock.now() + RETENTION_MS) };
}
