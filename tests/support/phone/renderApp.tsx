import { App } from '../../../app/src/App';
import { launchApp, type LaunchOptions, type TestApp } from './launchApp';

export function renderApp(options?: LaunchOptions): Promise<TestApp> {
  return launchApp(
    ({ services, navigationRef }) => <App services={services} navigationRef={navigationRef} />,
    options,
  );
}
