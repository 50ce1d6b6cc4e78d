import { StyleSheet, type TextStyle } from 'react-native';

const known = new Map<string, TextStyle>();

/**
 * A style that is worked out from props, with few possible values. In a browser an inline style is compiled again at
 * every render, and one from a sheet only once.
 */
export function sharedStyle<Style extends TextStyle>(style: Style): Style {
  const key = JSON.stringify(style);
  if (!known.has(key)) known.set(key, StyleSheet.create({ style }).style);
  return known.get(key) as Style;
}
