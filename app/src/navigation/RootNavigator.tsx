import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { type PropsWithChildren, type Ref, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import { useColors, useThemeScheme } from '../contexts/ThemeContext';
import { UserServicesProvider } from '../contexts/UserServicesProvider';
import { useUser } from '../hooks/useAccount';
import { useFieldworkState } from '../hooks/useFieldwork';
import { useLanguageSync } from '../hooks/useLanguage';
import { AccountLoadingScreen } from '../screens/auth/AccountLoadingScreen';
import { StorageErrorScreen } from '../screens/errors/StorageErrorScreen';
import { DeletionProgressScreen } from '../screens/profile/DeletionProgressScreen';
import type { AccountState } from '../services/session/Account';
import type { StackRoutes } from '../types/navigation';
import { AdminNavigator } from './AdminNavigator';
import { InspectorNavigator } from './InspectorNavigator';
import { PendingNavigator } from './PendingNavigator';
import { RegistrationNavigator } from './RegistrationNavigator';
import { SignInNavigator } from './SignInNavigator';

const FLOWS = {
  loading: AccountLoadingScreen,
  registration: RegistrationNavigator,
  pending: PendingNavigator,
  inspector: InspectorNavigator,
  deleting: DeletionProgressScreen,
  admin: AdminNavigator,
};

export interface RootNavigatorProps {
  navigationRef?: Ref<NavigationContainerRef<StackRoutes>>;
}

function selectFlowName(user: AccountState['user'], isAwaitingJobs: boolean): keyof typeof FLOWS {
  if (user === undefined) return 'loading';
  if (user === null) return 'registration';
  if (user.role === 'admin') return 'admin';
  if (user.deletionStartedAt !== null) return 'deleting';
  if (user.status !== 'approved') return 'pending';
  // The jobs decide which tab opens, and a first sign-in has none stored.
  return isAwaitingJobs ? 'loading' : 'inspector';
}

/** Each flow has its own container, so that no route of one flow carries over to the next. */
function FlowContainer({ navigationRef, children }: PropsWithChildren<RootNavigatorProps>) {
  const { background } = useColors();
  const baseTheme = useThemeScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
    >
      {children}
    </NavigationContainer>
  );
}

function SignedInFlow(props: RootNavigatorProps) {
  const user = useUser();
  const [isFirstSignIn] = useState(user === undefined);
  const areJobsLoading = useFieldworkState((state) => !state.syncedAt && !state.hasSyncError);
  const flowName = selectFlowName(user, isFirstSignIn && areJobsLoading);
  const Flow = FLOWS[flowName];
  useLanguageSync();
  return (
    <FlowContainer key={flowName} {...props}>
      <Flow />
    </FlowContainer>
  );
}

export function RootNavigator(props: RootNavigatorProps) {
  const { status, userServices, isReauthenticating } = useStore(useServices().session.store);
  if (status === 'storage_error') return <StorageErrorScreen />;
  if (!userServices || isReauthenticating) {
    return (
      <FlowContainer {...props}>
        <SignInNavigator knownEmail={userServices?.email} />
      </FlowContainer>
    );
  }
  return (
    <UserServicesProvider key={userServices.userId} userServices={userServices}>
      <SignedInFlow {...props} />
    </UserServicesProvider>
  );
}
