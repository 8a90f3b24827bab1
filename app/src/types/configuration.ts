import type { DevicePlatform } from '@orada/domain';

/** What the build embeds as `extra` in the Expo configuration. Upper-case keys are variables. */
export interface EmbeddedSettings {
  FIREBASE_API_KEY?: string;
  FIREBASE_PROJECT_ID?: string;
  FIREBASE_APP_ID?: string;
  BUGSNAG_API_KEY?: string;
  AGENCY_EMAIL?: string;
  AGENCY_PHONE?: string;
  hasMapsKey: Record<DevicePlatform, boolean>;
}

/** How an inspector reaches the agency that operates the app. */
export interface AgencyContact {
  email: string;
  /** In the format in which it is displayed. */
  phone: string | null;
}
