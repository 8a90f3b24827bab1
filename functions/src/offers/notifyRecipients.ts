import { SEND_OFFERS_TIMEOUT_MS } from '@orada/domain';
import * as logger from 'firebase-functions/logger';

import type { ServerContext } from '../core/context';
import { notifyUser, type Recipient, type UserMessage } from '../notifications/notifyUser';
import {
  createRetentionField,
  getOutboxCollection,
  getRecipientReference,
  type OutboxEntry,
  outboxEntrySchema,
} from './sendRecords';

/** It is sent with the recipient's first offer, before the number of offers is known. */
const NEW_OFFERS_MESSAGE: UserMessage = {
  push: {
    en: { title: 'New offers near you', body: 'See the place, time and fee before they expire.' },
    tr: {
      title: 'Yakınınızda yeni teklifler var',
      body: 'Süresi dolmadan yeri, zamanı ve ücreti inceleyin.',
    },
  },
  target: { screen: 'offers' },
};

async function deliverOutboxEntry(
  context: ServerContext,
  { id, sendId }: OutboxEntry,
  recipients: Recipient[],
): Promise<void> {
  const getReference = (recipient: Recipient) =>
    getRecipientReference(context, sendId, recipient.id);
  const records =
    recipients.length > 0 ? await context.firestore.getAll(...recipients.map(getReference)) : [];
  const newRecipients = recipients.filter((_recipient, index) => !records[index]?.exists);
  await Promise.all(
    newRecipients.map((recipient) => notifyUser(context, recipient, NEW_OFFERS_MESSAGE)),
  );

  const batch = context.firestore.batch();
  for (const recipient of newRecipients) {
    batch.set(getReference(recipient), createRetentionField(context));
  }
  batch.delete(getOutboxCollection(context).doc(id));
  await batch.commit();
}

/**
 * Notifies the `recipients` that no earlier page of the send notified, and then removes `entry`.
 * It never rejects: an entry that remains is delivered by `finishInterruptedNotifications`.
 */
export async function notifyRecipients(
  context: ServerContext,
  entry: OutboxEntry,
  recipients: Recipient[],
): Promise<void> {
  try {
    await deliverOutboxEntry(context, entry, recipients);
  } catch (error) {
    logger.error(`notification failed for sendId ${entry.sendId}`, error);
  }
}

/** A newer entry can belong to a `sendOffers` call that is still running. */
export async function finishInterruptedNotifications(context: ServerContext): Promise<void> {
  const { docs } = await getOutboxCollection(context)
    .where('createdAt', '<=', context.clock.now() - SEND_OFFERS_TIMEOUT_MS)
    .get();
  for (const document of docs) {
    const entry = outboxEntrySchema.parse(document.data());
    const users = await Promise.all(
      entry.recipientIds.map((id) => context.collections.users.doc(id).get()),
    );
    const recipients = users.flatMap((user) => user.data() ?? []);
    await notifyRecipients(context, entry, recipients);
  }
}
