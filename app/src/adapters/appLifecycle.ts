import { AppState } from 'react-native';

import type { AppLifecycle } from '../types/adapters';

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    // iOS can terminate an app from the app switcher, where it is `inactive`, with no other event.
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
