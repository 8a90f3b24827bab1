import type { Language, NotificationTarget, User } from '@orada/domain';
import * as logger from 'firebase-functions/logger';

import type { ServerContext } from '../core/context';

/** Push text can appear on a lock screen at the site: it names no client and no job type. */
export interface UserMessage {
  push?: Record<Language, { title: string; body: string }>;
  target?: NotificationTarget;
  /** The function must declare the secret `SMTP_URL`. */
  email?: Record<Language, { subject: string; text: string }>;
}

export type Recipient = Pick<User, 'id' | 'email' | 'language' | 'notifyEnabled'>;

async function logFailure(step: string, userId: string, promise: Promise<void>): Promise<void> {
  try {
    await promise;
  } catch (error) {
    logger.error(`${step} failed for userId ${userId}`, error);
  }
}

/**
 * Sends `message` in the recipient's language. Call it after the commit: it never rejects.
 * `notifyEnabled` stops the push. E-mails report changes to the account, so they are always sent.
 */
export async function notifyUser(
  context: ServerContext,
  recipient: Recipient,
  message: UserMessage,
): Promise<void> {
  const push = message.push?.[recipient.language];
  if (push && recipient.notifyEnabled) {
    const delivery = context.pushGateway.send(recipient.id, push.title, push.body, message.target);
    await logFailure('push delivery', recipient.id, delivery);
  }
  const email = message.email?.[recipient.language];
  if (email) {
    const delivery = context.mailer.sendMail({ to: recipient.email, ...email });
    await logFailure('e-mail delivery', recipient.id, delivery);
  }
}

/** Reads the recipient first. Does nothing if the account no longer exists. */
export async function notifyUserById(
  context: ServerContext,
  userId: string,
  message: UserMessage,
): Promise<void> {
  async function readAndNotifyUser() {
    const recipient = (await context.collections.users.doc(userId).get()).data();
    if (recipient) await notifyUser(context, recipient, message);
  }
  await logFailure('recipient lookup', userId, readAndNotifyUser());
}
