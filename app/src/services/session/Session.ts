import { Mutex } from 'async-mutex';
import { signInWithCustomToken, signOut } from 'firebase/auth';
import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';

import type { Adapters } from '../../types/adapters';
import { createApiClient } from '../api/ApiClient';
import { toApiError } from '../api/ApiError';
import { reportUnexpectedError } from '../reportUnexpectedError';
import { eraseUserData } from '../storage/eraseUserData';
import { getDeviceKey } from '../storage/storageKeys';
import { readReplaceableValue, StoredValue } from '../storage/StoredValue';
import { withTimeout } from '../withTimeout';
import { createUserServices, type Identity, type UserServices } from './createUserServices';

const SIGN_IN_TIMEOUT_MS = 20_000;

const identitySchema = z.object({ userId: z.string(), email: z.string() });

interface SessionState {
  status: 'loading' | 'storage_error' | 'ready';
  /** Null while nobody is signed in. */
  userServices: UserServices | null;
  /** Whether a user whose auth session was lost has opened the sign-in screens. */
  isReauthenticating: boolean;
}

/**
 * Who uses the app. This is recorded apart from Firebase's auth session, which can take a minute
 * to restore on a stalled connection and can be lost, neither of which may hide local work.
 */
export class Session {
  readonly store = createStore<SessionState>(() => ({
    status: 'loading',
    userServices: null,
    isReauthenticating: false,
  }));
  private readonly storedIdentity: StoredValue<Identity>;
  private readonly mutex = new Mutex();

  constructor(private readonly adapters: Adapters) {
    this.storedIdentity = new StoredValue(
      adapters.storage,
      getDeviceKey('session'),
      identitySchema,
    );
  }

  /** Restores the previous user from local storage. Does nothing once that has succeeded. */
  restore(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.store.getState().status === 'ready') return;
      try {
        const identity = await readReplaceableValue(this.storedIdentity);
        if (identity) await this.startUserServices(identity);
        this.store.setState({ status: 'ready' });
      } catch (error) {
        this.adapters.crashReporter.reportError(error);
        this.store.setState({ status: 'storage_error' });
      }
    });
  }

  signIn(email: string, customToken: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const request = signInWithCustomToken(this.adapters.firebase.auth, customToken);
      const { user } = await withTimeout(request, SIGN_IN_TIMEOUT_MS).catch((error: unknown) => {
        throw toApiError(error);
      });
      const identity = { userId: user.uid, email };
      await this.storedIdentity.write(identity);
      // Also for the same user, because the listeners of a lost auth session have failed.
      await this.stopUserServices();
      await this.startUserServices(identity);
    });
  }

  /** Keeps the user's drafts, photos and queues for their next sign-in. */
  signOut(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.storedIdentity.remove();
      await this.stopUserServices();
      await signOut(this.adapters.firebase.auth);
    });
  }

  /** Erases the local data of a deleted account, and signs it out if it is signed in. */
  eraseAccount(userId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const identity = await readReplaceableValue(this.storedIdentity);
      if (identity?.userId !== userId) {
        await eraseUserData(this.adapters, userId);
        return;
      }
      await this.stopUserServices();
      await this.storedIdentity.remove();
      try {
        await eraseUserData(this.adapters, userId);
      } finally {
        // After the sign-out, `watchAccountDeletions` repeats a failed erasure.
        await signOut(this.adapters.firebase.auth);
      }
    });
  }

  /** Calls `eraseAccount` only if the server confirms the deletion. */
  async eraseAccountIfDeleted(userId: string): Promise<void> {
    const publicApi = createApiClient(this.adapters.firebase, null);
    const { isDeleted } = await publicApi.call('getDeletionStatus', { userId });
    if (isDeleted) await this.eraseAccount(userId);
  }

  setReauthenticating(isReauthenticating: boolean): void {
    this.store.setState({ isReauthenticating });
  }

  private async startUserServices(identity: Identity): Promise<void> {
    const userServices = createUserServices(this.adapters, identity);
    const handleMissingUser = () => {
      this.eraseAccountIfDeleted(identity.userId).catch((error: unknown) =>
        reportUnexpectedError(this.adapters.crashReporter, error),
      );
    };
    try {
      await userServices.start(handleMissingUser);
    } catch (error) {
      await userServices.stop();
      throw error;
    }
    this.store.setState({ userServices });
  }

  private async stopUserServices(): Promise<void> {
    const { userServices } = this.store.getState();
    this.store.setState({ userServices: null, isReauthenticating: false });
    await userServices?.stop();
  }
}
