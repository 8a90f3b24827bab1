import type { BrowserNotificationCenter } from '../fakes/browser/BrowserNotificationCenter';
import type { DeviceSettings } from '../fakes/browser/deviceSettings';

/** The query string of the page that shows only the phone's screen, with its system bars. */
export const PHONE_SCREEN_QUERY = '?phone';

/** What the panel and the tests can do to the running app. */
export interface PreviewControl {
  /** Signs in to an existing account without a code. */
  signIn(email: string): Promise<void>;
  /** Ends Firebase's session without the app's knowledge, as an expired refresh token does. */
  loseAuthSession(): Promise<void>;
  updateSettings(settings: Partial<DeviceSettings>): void;
  notificationCenter: BrowserNotificationCenter;
}

declare global {
  interface Window {
    previewControl: PreviewControl;
  }
}
