import type { ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { TOUCH_TARGET } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import { useTapGuard, type GuardedControl } from './useTapGuard';

interface TouchableProps extends GuardedControl, AccessibilityProps {
  /** The colour of its words, as `#RRGGBB`, where it has a fill of its own. A press shows in a tint of it. */
  ink?: string;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a button of at least 44 points that shows when it is pressed. */
export function Touchable(props: TouchableProps): ReactNode {
  const { ink, role = 'button', onLongPress, style, children, meaning, instant, ...rest } = props;
  const { colors } = useTheme();
  const tap = useTapGuard(props);
  return (
    <TouchableRipple
      {...rest}
      {...tap}
      borderless
      role={role}
      rippleColor={ink ? `${ink}33` : colors.pressed}
      onLongPress={onLongPress && (() => onLongPress())}
      style={[styles.target, style, tap.style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({ target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET } });
