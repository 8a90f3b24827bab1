import { type User, type UserPreferences, userSchema } from '@orada/domain';
import { onAuthStateChanged } from 'firebase/auth';
import { doc, updateDoc } from 'firebase/firestore';
import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';

import type { Adapters, Unsubscribe } from '../../types/adapters';
import { fetchDocument, READ_TIMEOUT_MS } from '../firestore/documents';
import { watchDocument, withResubscription } from '../firestore/listeners';
import { getUserDocumentKey, getUserKey } from '../storage/storageKeys';
import { readReplaceableValue, StoredValue } from '../storage/StoredValue';
import { withTimeout } from '../withTimeout';

export interface AccountState {
  /** Null if the user has not registered. Undefined until the server or the cache has answered. */
  user: User | null | undefined;
  /** When the server last confirmed `user`. */
  syncedAt?: number;
  /** `lost` means that Firebase has no session for this user. Local work continues. */
  authStatus: 'restoring' | 'active' | 'lost';
}

/** The signed-in user's document: first from local storage, then live from the server. */
export class Account {
  readonly store = createStore<AccountState>(() => ({ user: undefined, authStatus: 'restoring' }));
  private readonly storedUser: StoredValue<User | null>;
  private readonly storedSyncTime: StoredValue<number>;
  private stopAuthListener?: Unsubscribe;
  private stopUserListener?: Unsubscribe;

  constructor(
    private readonly adapters: Pick<Adapters, 'firebase' | 'storage' | 'clock' | 'crashReporter'>,
    private readonly userId: string,
  ) {
    const key = getUserDocumentKey(userId);
    this.storedUser = new StoredValue(adapters.storage, key, userSchema.nullable());
    this.storedSyncTime = new StoredValue(
      adapters.storage,
      getUserKey(userId, 'userSyncedAt'),
      z.number(),
    );
  }

  /** Awaits no network call. Calls `onUserMissing` if the server no longer has a known user. */
  async start(onUserMissing: () => void): Promise<void> {
    this.store.setState({
      user: await readReplaceableValue(this.storedUser),
      syncedAt: await readReplaceableValue(this.storedSyncTime),
    });
    this.stopAuthListener = onAuthStateChanged(this.adapters.firebase.auth, (authUser) => {
      const isActive = authUser?.uid === this.userId;
      this.stopUserListener?.();
      this.stopUserListener = isActive ? this.watchUser(onUserMissing) : undefined;
      this.store.setState({ authStatus: isActive ? 'active' : 'lost' });
    });
  }

  stop(): void {
    this.stopAuthListener?.();
    this.stopUserListener?.();
  }

  /** Resolves when `authStatus` is no longer `restoring`. */
  async waitForAuthSession(): Promise<void> {
    if (this.store.getState().authStatus !== 'restoring') return;
    await new Promise<void>((resolve) => {
      const unsubscribe = this.store.subscribe(({ authStatus }) => {
        if (authStatus === 'restoring') return;
        unsubscribe();
        resolve();
      });
    });
  }

  /** Reads the user document once. Unlike the listener, it fails when the server is unreachable. */
  async fetchUser(): Promise<User | null> {
    const user = await fetchDocument(this.adapters.firebase.firestore, 'users', this.userId);
    await this.publishUser(user);
    return user;
  }

  updatePreferences(preferences: Partial<UserPreferences>): Promise<void> {
    const reference = doc(this.adapters.firebase.firestore, 'users', this.userId);
    return withTimeout(updateDoc(reference, preferences), READ_TIMEOUT_MS);
  }

  private watchUser(onUserMissing: () => void): Unsubscribe {
    const { firebase, crashReporter } = this.adapters;
    const reportError = (error: unknown) => crashReporter.reportError(error);
    const subscribe = withResubscription(watchDocument(firebase.firestore, 'users', this.userId));
    return subscribe((user) => {
      if (user === null && this.store.getState().user) onUserMissing();
      else this.publishUser(user).catch(reportError);
    }, reportError);
  }

  private async publishUser(user: User | null): Promise<void> {
    const authUser = this.adapters.firebase.auth.currentUser;
    if (user?.role === 'admin' && authUser) {
      // A token issued before the grant lacks the claim that the rules require.
      const { claims } = await authUser.getIdTokenResult();
      if (claims.admin !== true) await authUser.getIdToken(true);
    }
    const syncedAt = this.adapters.clock.now();
    this.store.setState({ user, syncedAt });
    await this.storedUser.write(user);
    await this.storedSyncTime.write(syncedAt);
  }
}
