import { createContext, type PropsWithChildren, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '../constants/theme';

const ColorSchemeContext = createContext<ColorScheme>('light');

export function ThemeProvider({ children }: PropsWithChildren) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>;
}

/** Gives its children the opposite colour scheme, so that they stand out from any screen. */
export function InverseThemeProvider({ children }: PropsWithChildren) {
  const scheme = useThemeScheme() === 'dark' ? 'light' : 'dark';
  return <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>;
}

export function useThemeScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return COLORS[useThemeScheme()];
}

/** Builds a style sheet once per colour scheme, and returns a hook for the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(COLORS.light)),
    dark: StyleSheet.create(createStyles(COLORS.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useThemeScheme()];
  };
}
