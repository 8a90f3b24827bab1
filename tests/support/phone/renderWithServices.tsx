import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '../../../app/src/components/ui';
import { ServicesContext } from '../../../app/src/contexts/ServicesContext';
import { UserServicesProvider } from '../../../app/src/contexts/UserServicesProvider';
import { i18n } from '../../../app/src/i18n';
import { launchApp, type LaunchOptions, type TestApp } from './launchApp';

/** Renders `element` inside the providers that a screen of a signed-in user has. */
export function renderWithServices(
  element: ReactElement,
  options?: LaunchOptions,
): Promise<TestApp> {
  return launchApp(
    ({ services, userServices, navigationRef }) => (
      <GestureHandlerRootView>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <UserServicesProvider userServices={userServices}>
              <NavigationContainer ref={navigationRef}>{element}</NavigationContainer>
              <ToastHost />
            </UserServicesProvider>
          </ServicesContext>
        </I18nextProvider>
      </GestureHandlerRootView>
    ),
    options,
  );
}
