import { focusManager, onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { i18n } from '../i18n';
import type { Adapters } from '../types/adapters';
import { createApiClient } from './api/ApiClient';
import { LanguagePreference } from './session/LanguagePreference';
import { Session } from './session/Session';
import { SignInFlow } from './session/SignInFlow';
import { watchAccountDeletions } from './session/watchAccountDeletions';

/** React Query and Firestore listen only to browser events, which a phone does not have. */
function forwardDeviceEvents({ network, lifecycle, firebase, crashReporter }: Adapters): void {
  onlineManager.setOnline(network.isOnline());
  network.subscribe((isOnline) => {
    if (isOnline && !onlineManager.isOnline()) {
      // Resets Firestore's reconnect backoff, which reaches 60 s. The SDK runs both in order.
      Promise.all([disableNetwork(firebase.firestore), enableNetwork(firebase.firestore)]).catch(
        (error: unknown) => crashReporter.reportError(error),
      );
    }
    onlineManager.setOnline(isOnline);
  });
  lifecycle.subscribe((isForeground) => focusManager.setFocused(isForeground));
}

export function createServices(adapters: Adapters) {
  forwardDeviceEvents(adapters);
  const session = new Session(adapters);
  const signInFlow = new SignInFlow(adapters, createApiClient(adapters.firebase, null), session);
  const languagePreference = new LanguagePreference(adapters.storage);
  watchAccountDeletions(adapters, session);

  return {
    ...adapters,
    session,
    signInFlow,
    languagePreference,

    /** Loads what the first screen needs from local storage. Awaits no network call. */
    async restore(): Promise<void> {
      await Promise.allSettled([languagePreference.restore(), signInFlow.restore()]);
      await session.restore();
    },

    /** The body of the periodic background task, which runs without React. */
    async runBackgroundWork(): Promise<void> {
      const isHeadless = session.store.getState().status === 'loading';
      await session.restore();
      const { userServices } = session.store.getState();
      const language = userServices?.account.store.getState().user?.language;
      if (isHeadless && language) await i18n.changeLanguage(language);
      await userServices?.runBackgroundWork();
    },
  };
}

export type Services = ReturnType<typeof createServices>;
