import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './themes';

export const ThemeContext = createContext(lightTheme);

/** The light or dark theme, as the system is set. */
export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Turns a style sheet written from the theme into a hook. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const light = StyleSheet.create(build(lightTheme));
  const dark = StyleSheet.create(build(darkTheme));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
