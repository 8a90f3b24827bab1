import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices, useUserServices } from '../contexts/ServicesContext';

/** Returns whether the signed-in user can reach the server, or why not. */
export function useConnectionStatus(): 'online' | 'offline' | 'signed_out' {
  const { network } = useServices();
  const authStatus = useStore(useUserServices().account.store, (state) => state.authStatus);
  const isOnline = useSyncExternalStore(
    useCallback((listener: () => void) => network.subscribe(listener), [network]),
    () => network.isOnline(),
  );
  if (!isOnline) return 'offline';
  return authStatus === 'lost' ? 'signed_out' : 'online';
}

/** Returns why an action that needs the server is disabled, or null if it is possible. */
export function useOfflineReason(): string | null {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  if (status === 'online') return null;
  return t(status === 'offline' ? 'connection.requiresConnection' : 'connection.requiresSignIn');
}
