import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { ServerContext } from '../core/context';
import { notifyUser, type Recipient, type UserMessage } from '../notifications/notifyUser';
import { hasGrpcStatus } from './hasGrpcStatus';
import { createRetentionField, getRecipientReference } from './sendRecords';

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

/** Notifies `recipient` unless an earlier job or call of the send did. It never rejects. */
export async function notifyRecipient(
  context: ServerContext,
  sendId: string,
  recipient: Recipient,
): Promise<void> {
  try {
    const reference = getRecipientReference(context, sendId, recipient.id);
    await reference.create(createRetentionField(context));
    await notifyUser(context, recipient, NEW_OFFERS_MESSAGE);
  } catch (error) {
    if (hasGrpcStatus(error, [GrpcStatus.ALREADY_EXISTS])) return;
    logger.error(`notification of sendId ${sendId} failed for userId ${recipient.id}`, error);
  }
}
