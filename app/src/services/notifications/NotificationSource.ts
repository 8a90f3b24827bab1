import type { UserNotification } from '@orada/domain';
import { doc, type Firestore, limit, orderBy, query, updateDoc, where } from 'firebase/firestore';

import { fetchDocuments, getCollection } from '../firestore/documents';
import { type Subscribe, watchDocuments, withResubscription } from '../firestore/listeners';

export const UNREAD_BATCH_SIZE = 20;

export interface NotificationSource {
  watchUnread: Subscribe<UserNotification[]>;
  fetchUnread(): Promise<UserNotification[]>;
  /** Stays pending while offline. */
  markRead(notificationId: string): Promise<void>;
}

export function createNotificationSource(firestore: Firestore, userId: string): NotificationSource {
  const notifications = getCollection(firestore, 'notifications');
  const unreadQuery = query(
    notifications,
    where('userId', '==', userId),
    where('isRead', '==', false),
    orderBy('createdAt'),
    limit(UNREAD_BATCH_SIZE),
  );
  return {
    watchUnread: withResubscription(watchDocuments(unreadQuery)),
    fetchUnread: () => fetchDocuments(unreadQuery),
    markRead: (notificationId) => updateDoc(doc(notifications, notificationId), { isRead: true }),
  };
}
