import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { AppLifecycle, NetworkStatus } from '../types/adapters';

export function createNetworkStatus(lifecycle: AppLifecycle): NetworkStatus {
  const store = createStore(() => ({ isOnline: true, isReachable: false }));

  // Some networks block the reachability probe, so its result never means offline.
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    store.setState({ isOnline: isConnected !== false, isReachable: isInternetReachable === true }),
  );
  // iOS reports no change that happened in the background.
  lifecycle.subscribe((isForeground) => {
    if (isForeground) void NetInfo.refresh();
  });

  return {
    isOnline: () => store.getState().isOnline,
    subscribe: (listener) =>
      store.subscribe((current, previous) => {
        const becameReachable = current.isReachable && !previous.isReachable;
        if (current.isOnline !== previous.isOnline || becameReachable) listener(current.isOnline);
      }),
  };
}
