import { onAuthStateChanged } from 'firebase/auth';

import type { Adapters } from '../../types/adapters';
import { reportUnexpectedError } from '../reportUnexpectedError';
import { listStoredUserIds } from '../storage/listStoredUserIds';
import type { Session } from './Session';

/**
 * Erases the local data of accounts that were deleted on another phone. It covers the accounts
 * without an auth session, for which `Account` cannot listen to the user document.
 */
export function watchAccountDeletions(
  { firebase, storage, network, lifecycle, crashReporter }: Adapters,
  session: Session,
): void {
  async function eraseDeletedAccounts(): Promise<void> {
    await firebase.auth.authStateReady();
    for (const userId of await listStoredUserIds(storage)) {
      if (userId !== firebase.auth.currentUser?.uid) await session.eraseAccountIfDeleted(userId);
    }
  }

  function startCheck(): void {
    if (!network.isOnline()) return;
    eraseDeletedAccounts().catch((error: unknown) => reportUnexpectedError(crashReporter, error));
  }

  // The first call follows the launch.
  onAuthStateChanged(firebase.auth, startCheck);
  network.subscribe(startCheck);
  lifecycle.subscribe((isForeground) => {
    if (isForeground) startCheck();
  });
}
