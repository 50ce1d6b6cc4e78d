import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './themes';

export function toPaperTheme({ dark, colors, tones }: Theme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  const { card } = colors;
  return {
    ...base,
    roundness: 2,
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: tones.primary.onColor,
      primaryContainer: tones.primary.soft,
      onPrimaryContainer: colors.text,
      secondaryContainer: tones.primary.soft,
      onSecondaryContainer: colors.text,
      tertiaryContainer: tones.primary.soft,
      onTertiaryContainer: colors.text,
      background: colors.page,
      onBackground: colors.text,
      surface: card,
      onSurface: colors.text,
      surfaceVariant: colors.band,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: tones.danger.color,
      backdrop: colors.scrim,
      elevation: { level0: 'transparent', level1: card, level2: card, level3: card, level4: card, level5: card },
    },
  };
}
