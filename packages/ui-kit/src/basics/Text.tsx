import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import type { Tone } from '../theme/themes';
import { useTheme } from '../theme/useTheme';

const figures: TextStyle = { fontVariant: ['tabular-nums'] };

const variants = StyleSheet.create({
  display: { ...figures, fontSize: 32, fontWeight: '700' },
  title: { ...figures, fontSize: 20, fontWeight: '700' },
  heading: { ...figures, fontSize: 17, fontWeight: '700' },
  strong: { ...figures, fontSize: 15, fontWeight: '700' },
  body: { ...figures, fontSize: 15, lineHeight: 21 },
  label: { ...figures, fontSize: 13, fontWeight: '600' },
  caption: { ...figures, fontSize: 13, lineHeight: 18 },
});

export type TextTone = Tone | 'secondary';

interface TextProps extends NativeTextProps {
  'aria-level'?: 1 | 2 | 3;
  variant?: keyof typeof variants;
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
}

/** All text. Figures are tabular in every variant, so columns of money line up. */
export function Text({ variant = 'body', tone, align, style, ...rest }: TextProps): ReactNode {
  const { colors, tones } = useTheme();
  const color = tone === 'secondary' ? colors.secondaryText : tone ? tones[tone].color : colors.text;
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? 1.4 : 2}
      {...rest}
      style={[variants[variant], { color, textAlign: align }, style]}
    />
  );
}

/** A line of secondary text, or nothing when there is none to show. */
export function Caption({ children, ...rest }: Omit<TextProps, 'variant'>): ReactNode {
  if (!children) return null;
  return (
    <Text variant="caption" tone="secondary" {...rest}>
      {children}
    </Text>
  );
}
