/*
 * React Native for Web gives every view a dozen hooks and a paint layer of its own, which is most of what a screen costs
 * to open. These are one HTML element each, with the same styles.
 */
import './elements.css';
import type { CSSProperties, HTMLAttributes, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { sharedStyle } from '../theme/sharedStyle';
import { TOUCH_TARGET } from '../theme/themes';
import { makeStyles } from '../theme/useTheme';
import type { BoxProps, TouchableProps, WordsProps } from './props';
import { usePress } from './usePress';

/** In a browser `StyleSheet` is also the function that turns styles into class names and inline CSS. */
const toCss = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];

function attributes(className: string, styles: StyleProp<TextStyle>[], aria: object): HTMLAttributes<HTMLElement> {
  const [classes, inline] = toCss(styles);
  return { ...aria, className: `${className} ${classes}`, style: inline ?? undefined };
}

export function Box({ style, accessible: _accessible, ...rest }: BoxProps): ReactNode {
  return <div {...attributes('box', [style], rest)} />;
}

export function Words(props: WordsProps): ReactNode {
  const {
    style,
    numberOfLines,
    maxFontSizeMultiplier: _most,
    allowFontScaling: _scales,
    selectable: _any,
    ...rest
  } = props;
  const Tag = rest.role === 'heading' ? (`h${rest['aria-level'] ?? 1}` as const) : 'span';
  const clamp =
    numberOfLines && numberOfLines > 1 ? sharedStyle({ WebkitLineClamp: numberOfLines } as TextStyle) : null;
  const className = clamp ? 'words clamped' : numberOfLines ? 'words one-line' : 'words';
  return <Tag {...attributes(className, [clamp, style], rest)} />;
}

export function Touchable(props: TouchableProps): ReactNode {
  const { style, filled, disabled, accessibilityHint, onPress, onLongPress, ...rest } = props;
  const { target } = useStyles();
  return (
    <button
      type="button"
      disabled={disabled}
      aria-description={accessibilityHint}
      {...usePress(onPress, disabled ? undefined : onLongPress)}
      {...attributes(filled ? 'box fades' : 'box tints', [target, style], rest)}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, '--pressed': colors.pressed } as TextStyle,
}));
