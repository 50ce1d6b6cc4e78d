/* The three elements that nearly everything is drawn with. In a browser they are plain HTML: see the twin. */
import type { ComponentType, ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import { TOUCH_TARGET } from '../theme/themes';
import { makeStyles } from '../theme/useTheme';
import type { BoxProps, TouchableProps, WordsProps } from './props';

/** A `View` that only lays out. Use a real one to measure, to hear touches, or to place children absolutely. */
export const Box: ComponentType<BoxProps> = View;

/** Text with no look of its own. */
export const Words: ComponentType<WordsProps> = Text;

/** The base of every control: a button of at least 44 points that shows when it is pressed. */
export function Touchable({
  style,
  filled,
  role = 'button',
  onPress,
  onLongPress,
  ...rest
}: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      {...rest}
      role={role}
      onPress={onPress && (() => onPress())}
      onLongPress={onLongPress && (() => onLongPress())}
      style={({ pressed }) => [styles.target, style, pressed && (filled ? styles.faded : styles.tinted)]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  tinted: { backgroundColor: colors.pressed },
  faded: { opacity: 0.75 },
}));
