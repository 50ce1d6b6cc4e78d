import { useState } from 'react';
import type { TextInputProps } from 'react-native';

import { TOUCH_TARGET } from '../theme/themes';
import { makeStyles, useTheme } from '../theme/useTheme';

/** Dresses a bare `TextInput`, and tells its frame when to show the focus. */
export function useInputLook(onBlur?: () => void): { focused: boolean; inputProps: TextInputProps } {
  const styles = useStyles();
  const { tones, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  return {
    focused,
    inputProps: {
      style: styles.input,
      placeholderTextColor: tones.neutral.color,
      keyboardAppearance: dark ? 'dark' : 'light',
      onFocus: () => setFocused(true),
      onBlur: () => {
        setFocused(false);
        onBlur?.();
      },
    },
  };
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
