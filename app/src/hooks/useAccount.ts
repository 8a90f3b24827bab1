import type { Inspector } from '@orada/domain';
import { useStore } from 'zustand';

import { useUserServices } from '../contexts/ServicesContext';

/** Returns the user document: null if unregistered, undefined while it is unknown. */
export function useUser() {
  return useStore(useUserServices().account.store, (state) => state.user);
}

export function useAccountSyncTime(): number | undefined {
  return useStore(useUserServices().account.store, (state) => state.syncedAt);
}

/** For screens that only a registered inspector can open. */
export function useInspector(): Inspector {
  const user = useUser();
  if (user?.role !== 'inspector') {
    throw new Error(`user.role must be inspector, received ${user?.role}`);
  }
  return user;
}
