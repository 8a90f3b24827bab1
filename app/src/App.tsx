import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ToastHost } from './components/ui';
import { ServicesContext, useServices } from './contexts/ServicesContext';
import { ThemeProvider } from './contexts/ThemeContext';
import { useLanguageSelection } from './hooks/useLanguage';
import { RootNavigator, type RootNavigatorProps } from './navigation/RootNavigator';
import { CrashScreen } from './screens/errors/CrashScreen';
import type { Services } from './services/createServices';

const FONTS = { DMSans_400Regular, DMSans_500Medium, DMSans_700Bold };

/** Keeps the splash screen until the fonts and the local session are loaded. */
function AppContent(props: RootNavigatorProps) {
  const services = useServices();
  const isSessionLoaded = useStore(services.session.store, (state) => state.status !== 'loading');
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = isSessionLoaded && (areFontsLoaded || fontError !== null);
  useLanguageSelection();

  useEffect(() => void services.restore(), [services]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={(error) => services.crashReporter.reportError(error)}
    >
      <RootNavigator {...props} />
      <ToastHost />
    </ErrorBoundary>
  );
}

export function App({ services, ...props }: RootNavigatorProps & { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeProvider>
              <StatusBar style="auto" />
              <AppContent {...props} />
            </ThemeProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
