import { updateCurrentUser } from 'firebase/auth';

import { createFakeAdapters, type FakeAdapters } from './createFakeAdapters';

/**
 * Returns the adapters of the process that starts after that of `previous` is killed. Storage and
 * disk are copies and `previous` goes offline, so its unfinished work has no further effect.
 * The clock, the backend, the auth session and the network status carry over. Faults do not.
 */
export async function restartFakeAdapters(previous: FakeAdapters): Promise<FakeAdapters> {
  const { clock, storage, disk, backend, network, firebase } = previous;
  const next = createFakeAdapters({ clock, backend, storage: storage.clone(), disk: disk.clone() });
  next.network.setOnline(network.isOnline());
  network.setOnline(false);
  await updateCurrentUser(next.firebase.auth, firebase.auth.currentUser);
  return next;
}
