import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from '../theme/themes';
import { makeStyles } from '../theme/useTheme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Shows a press by fading, for a control with a fill of its own. Otherwise its ground is tinted. */
  filled?: boolean;
}

/** The base of every control: a button of at least 44 points that shows when it is pressed. */
export function Touchable({ style, filled, role = 'button', ...rest }: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      {...rest}
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && (filled ? styles.faded : styles.tinted)]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  tinted: { backgroundColor: colors.pressed },
  faded: { opacity: 0.75 },
}));
