import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { registerBackgroundTask } from './src/adapters/backgroundTask';
import { App } from './src/App';
import type { Services } from './src/services/createServices';

/** Registers both ways in which a phone starts the app: with its screens, and in the background. */
export function registerApp(services: Services): void {
  // App hides the splash screen when the first screen is ready.
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
  registerBackgroundTask(() => services.runBackgroundWork(), services.crashReporter);
}
