import type { UserNotification } from '@orada/domain';
import { Mutex } from 'async-mutex';
import { z } from 'zod/v3';

import type { Adapters } from '../../types/adapters';
import { getUserKey } from '../storage/storageKeys';
import { readReplaceableValue, StoredValue } from '../storage/StoredValue';
import { type NotificationSource, UNREAD_BATCH_SIZE } from './NotificationSource';

const MAX_DISPLAYED_ID_COUNT = 5 * UNREAD_BATCH_SIZE;

/**
 * Displays each of the server's notifications once. The ids are also kept on the phone, because a
 * read mark is lost if the app is killed before it reaches the server.
 */
export class NotificationInbox {
  private readonly displayedIds: StoredValue<string[]>;
  private readonly mutex = new Mutex();

  constructor(
    private readonly adapters: Pick<Adapters, 'notificationCenter' | 'storage' | 'crashReporter'>,
    private readonly source: Pick<NotificationSource, 'markRead'>,
    userId: string,
  ) {
    const key = getUserKey(userId, 'displayedNotificationIds');
    this.displayedIds = new StoredValue(adapters.storage, key, z.array(z.string()));
  }

  displayNotifications(notifications: UserNotification[]): Promise<void> {
    const { notificationCenter, crashReporter } = this.adapters;
    return this.mutex.runExclusive(async () => {
      let displayedIds = (await readReplaceableValue(this.displayedIds)) ?? [];
      for (const { id, title, body, target } of notifications) {
        if (!displayedIds.includes(id)) {
          await notificationCenter.displayNotification({ id, title, body, target });
          displayedIds = [...displayedIds, id].slice(-MAX_DISPLAYED_ID_COUNT);
        }
        this.source.markRead(id).catch((error) => crashReporter.reportError(error));
        await this.displayedIds.write(displayedIds);
      }
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.mutex.waitForUnlock();
  }
}
