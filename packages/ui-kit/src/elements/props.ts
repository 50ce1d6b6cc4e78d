import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, TextStyle, ViewStyle } from 'react-native';

/** What a phone and a browser both tell a screen reader. */
type Aria = Pick<
  AccessibilityProps,
  'role' | Exclude<Extract<keyof AccessibilityProps, `aria-${string}`>, 'aria-modal'>
>;

export interface BoxProps extends Aria {
  style?: StyleProp<ViewStyle>;
  /** On a phone, a screen reader takes the box and its contents as one. */
  accessible?: boolean;
  children?: ReactNode;
}

export interface WordsProps extends Aria {
  style?: StyleProp<TextStyle>;
  id?: string;
  'aria-level'?: 1 | 2 | 3;
  numberOfLines?: number;
  /** How far the phone's text size may enlarge it. */
  maxFontSizeMultiplier?: number | null;
  allowFontScaling?: boolean;
  selectable?: boolean;
  children?: ReactNode;
}

export interface TouchableProps extends Omit<BoxProps, 'accessible'> {
  /** Shows a press by fading, for a control with a fill of its own. Otherwise its ground is tinted. */
  filled?: boolean;
  disabled?: boolean;
  accessibilityHint?: string;
  onPress?: () => void;
  onLongPress?: () => void;
}
