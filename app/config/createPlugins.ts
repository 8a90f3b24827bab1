import { posix } from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { COLORS } from '../src/constants/theme';
import { IOS_PERMISSION_TEXTS } from './permissions';
import type { BuildVariables } from './readBuildVariables';

export function createPlugins(
  appDirectory: string,
  variables: BuildVariables,
): ExpoConfig['plugins'] {
  // Gradle resolves the path from android/app, two levels below the Expo root.
  const notifeeRepository = posix.join(
    '../..',
    appDirectory,
    '../node_modules/@notifee/react-native/android/libs',
  );
  return [
    ['expo-build-properties', { android: { extraMavenRepos: [notifeeRepository] } }],
    'expo-background-task',
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(IOS_PERMISSION_TEXTS) }],
    [
      'expo-location',
      { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: `${appDirectory}/assets/splash-icon.png`,
        imageWidth: 120,
        backgroundColor: COLORS.light.brand,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: variables.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: variables.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
  ];
}
