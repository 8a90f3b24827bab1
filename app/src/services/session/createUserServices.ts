import type { Adapters } from '../../types/adapters';
import { createApiClient } from '../api/ApiClient';
import { createFieldwork } from '../fieldwork/createFieldwork';
import { createFieldworkServer } from '../fieldwork/FieldworkServer';
import { Notifications } from '../notifications/Notifications';
import { createNotificationSource } from '../notifications/NotificationSource';
import { UserQueryCache } from '../queryCache/UserQueryCache';
import { Account } from './Account';

export interface Identity {
  userId: string;
  email: string;
}

/** Creates the services of one signed-in user. No state is shared between users. */
export function createUserServices(adapters: Adapters, { userId, email }: Identity) {
  const api = createApiClient(adapters.firebase, userId);
  const account = new Account(adapters, userId);
  const queryCache = new UserQueryCache(adapters.storage, userId);
  const fieldworkServer = createFieldworkServer(adapters.firebase.firestore, api, userId);
  const fieldwork = createFieldwork(adapters, userId, fieldworkServer, account.store);
  const notifications = new Notifications(adapters, {
    userId,
    api,
    source: createNotificationSource(adapters.firebase.firestore, userId),
    accountStore: account.store,
    fieldworkStore: fieldwork.store,
  });

  return {
    userId,
    email,
    api,
    account,
    queryCache,
    fieldwork,

    /** Loads local data and starts listeners. Awaits no network call. */
    async start(onUserMissing: () => void): Promise<void> {
      await queryCache.start();
      await account.start(onUserMissing);
      await fieldwork.start();
      notifications.start();
    },

    /** Sends queued work and displays notifications. What fails is left for the next run. */
    async runBackgroundWork(): Promise<void> {
      await account.waitForAuthSession();
      await Promise.allSettled([fieldwork.drainQueues(), notifications.displayUnread()]);
    },

    /** Resolves when no more writes to local storage can follow. */
    async stop(): Promise<void> {
      account.stop();
      queryCache.stop();
      await notifications.stop();
      await fieldwork.stop();
    },
  };
}

export type UserServices = ReturnType<typeof createUserServices>;
