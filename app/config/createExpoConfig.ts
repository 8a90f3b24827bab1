import type { ExpoConfig } from 'expo/config';

import appPackage from '../package.json';
import { COLORS } from '../src/constants/theme';
import type { EmbeddedSettings } from '../src/types/configuration';
import { createPlugins } from './createPlugins';
import { BLOCKED_ANDROID_PERMISSIONS, IOS_PERMISSION_TEXTS } from './permissions';
import type { BuildVariables } from './readBuildVariables';
import { withAccentColor } from './withAccentColor';
import { withNotificationIcon } from './withNotificationIcon';

interface ExpoConfigOptions {
  /** The name under the icon. */
  name: string;
  /** The iOS bundle identifier and the Android package name. */
  applicationId: string;
  /** The path of app/, relative to the Expo root. */
  appDirectory: string;
  variables: BuildVariables;
}

function createEmbeddedSettings(variables: BuildVariables): EmbeddedSettings {
  return {
    FIREBASE_API_KEY: variables.FIREBASE_API_KEY,
    FIREBASE_PROJECT_ID: variables.FIREBASE_PROJECT_ID,
    FIREBASE_APP_ID: variables.FIREBASE_APP_ID,
    BUGSNAG_API_KEY: variables.BUGSNAG_API_KEY,
    AGENCY_EMAIL: variables.AGENCY_EMAIL,
    AGENCY_PHONE: variables.AGENCY_PHONE,
    hasMapsKey: {
      android: variables.GOOGLE_MAPS_ANDROID_API_KEY !== undefined,
      ios: variables.GOOGLE_MAPS_IOS_API_KEY !== undefined,
    },
  };
}

export function createExpoConfig({
  name,
  applicationId,
  appDirectory,
  variables,
}: ExpoConfigOptions): ExpoConfig {
  const assetsDirectory = `${appDirectory}/assets`;
  const config: ExpoConfig = {
    name,
    slug: 'orada',
    version: appPackage.version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: COLORS.light.brand,
    icon: `${assetsDirectory}/icon.png`,
    locales: { en: { ios: IOS_PERMISSION_TEXTS.en }, tr: { ios: IOS_PERMISSION_TEXTS.tr } },
    ios: {
      bundleIdentifier: applicationId,
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...IOS_PERMISSION_TEXTS.en, CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: applicationId,
      // Drafts and photos are a client's data, and a restored session cannot be decrypted.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetsDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetsDirectory}/adaptive-icon.png`,
        backgroundColor: COLORS.light.brand,
      },
      permissions: ['android.permission.POST_NOTIFICATIONS'],
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: createPlugins(appDirectory, variables),
    extra: { ...createEmbeddedSettings(variables), eas: { projectId: variables.EAS_PROJECT_ID } },
  };
  return withNotificationIcon(withAccentColor(config), `${assetsDirectory}/notification-icon.png`);
}
