import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { lightTheme, type Theme } from './themes';

export const ThemeContext = createContext(lightTheme);

/** The light or dark theme, as the system is set. */
export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Turns a style sheet written from the theme into a hook. The sheet is built once per theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
