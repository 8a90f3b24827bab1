import type { Adapters } from '../../types/adapters';
import { createApiClient } from '../api/ApiClient';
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

  return {
    userId,
    email,
    api,
    account,
    queryCache,

    /** Loads local data and starts listeners. Awaits no network call. */
    async start(onAccountDeleted: () => void): Promise<void> {
      await queryCache.start();
      await account.start(onAccountDeleted);
    },

    /** Resolves when no more writes to local storage can follow. */
    async stop(): Promise<void> {
      account.stop();
      queryCache.stop();
    },
  };
}

export type UserServices = ReturnType<typeof createUserServices>;
