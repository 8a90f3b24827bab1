import {
  AndroidConfig,
  type ConfigPlugin,
  type Mod,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

import { COLORS } from '../src/constants/theme';

type ResourceMod = Mod<AndroidConfig.Resources.ResourceXML>;

const { Colors, Styles } = AndroidConfig;

function createColorMod(value: string): ResourceMod {
  return (config) => {
    config.modResults = Colors.assignColorValue(config.modResults, { name: 'colorAccent', value });
    return config;
  };
}

const addThemeItem: ResourceMod = (config) => {
  config.modResults = Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/colorAccent',
  });
  return config;
};

/**
 * Colours Android's date and time dialogs and its text selection handles.
 * The date picker's own plugin would force a light dialog in dark mode.
 */
export const withAccentColor: ConfigPlugin = (config) => {
  config = withAndroidColors(config, createColorMod(COLORS.light.primary));
  config = withAndroidColorsNight(config, createColorMod(COLORS.dark.primary));
  return withAndroidStyles(config, addThemeItem);
};
