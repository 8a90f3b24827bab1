import { type Clock, DAY_MS, type DevicePlatform, type NotificationTarget } from '@orada/domain';
import { type Firestore, Timestamp } from 'firebase-admin/firestore';

import { type Collections, createCollections } from '../core/collections';
import type { PushGateway } from './PushGateway';

const RETENTION_MS = 30 * DAY_MS;

/** Delivers a notification as a document, which the app reads and displays. */
export class FirestorePushGateway implements PushGateway {
  private readonly collections: Collections;

  constructor(
    firestore: Firestore,
    private readonly clock: Clock,
  ) {
    this.collections = createCollections(firestore);
  }

  async register(token: string, platform: DevicePlatform, userId: string): Promise<void> {
    await this.collections.deviceTokens.doc(token).set({ id: token, userId, token, platform });
  }

  async send(
    userId: string,
    title: string,
    body: string,
    target?: NotificationTarget,
  ): Promise<void> {
    const reference = this.collections.notifications.doc();
    const createdAt = this.clock.now();
    const notification = {
      id: reference.id,
      userId,
      title,
      body,
      target: target ?? null,
      createdAt,
      isRead: false,
      deleteAt: Timestamp.fromMillis(createdAt + RETENTION_MS),
    };
    await reference.set(notification);
  }
}
