import { Children, isValidElement, type ReactNode } from 'react';
import { View, type FlexStyle, type StyleProp, type ViewStyle } from 'react-native';

import { hasLargeText } from '../theme/largeText';
import { spacing, type Space } from '../theme/themes';

interface StackProps {
  children: ReactNode;
  gap?: Space | 'none';
  padding?: Space;
  align?: FlexStyle['alignItems'];
  style?: StyleProp<ViewStyle>;
}

interface InlineProps extends StackProps {
  justify?: FlexStyle['justifyContent'];
  /** Moves what does not fit to the next line. A row with a `Grow` does so by itself when text is large. */
  wrap?: boolean;
}

/** Children one under another, evenly spaced. */
export function Stack({ children, gap = 'md', padding, align, style }: StackProps): ReactNode {
  const spaces = { gap: gap === 'none' ? 0 : spacing[gap], padding: padding && spacing[padding] };
  return <View style={[{ ...spaces, alignItems: align }, style]}>{children}</View>;
}

/** Children side by side, evenly spaced. */
export function Inline({ gap = 'sm', align = 'center', justify, wrap, style, ...rest }: InlineProps): ReactNode {
  const wraps = wrap ?? (hasLargeText() && Children.toArray(rest.children).some(isGrow));
  const row: ViewStyle = { flexDirection: 'row', justifyContent: justify, flexWrap: wraps ? 'wrap' : 'nowrap' };
  return <Stack {...rest} gap={gap} align={align} style={[row, style]} />;
}

/** Inside an `Inline`, takes an equal share of the room that is left. */
export function Grow({ children }: { children?: ReactNode }): ReactNode {
  return <View style={hasLargeText() ? { flexGrow: 1, flexShrink: 1 } : { flex: 1 }}>{children}</View>;
}

function isGrow(child: ReactNode): boolean {
  return isValidElement(child) && child.type === Grow;
}
