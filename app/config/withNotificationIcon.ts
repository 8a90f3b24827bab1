import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

import { NOTIFICATION_ICON_NAME } from '../src/constants/androidResources';

/** Adds the 96 px image at `iconPath` as an Android drawable. Notifee has no config plugin. */
export const withNotificationIcon: ConfigPlugin<string> = (config, iconPath) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const drawablePath = `app/src/main/res/drawable-xxxhdpi/${NOTIFICATION_ICON_NAME}.png`;
      await cp(join(projectRoot, iconPath), join(platformProjectRoot, drawablePath));
      return modConfig;
    },
  ]);
