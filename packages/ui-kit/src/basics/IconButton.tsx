import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Touchable } from '../elements';
import { radius, type Tone } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { steady } from './steady';

export interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers; not shown. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
  loading?: boolean;
}

/** A round button that shows only an icon. */
export const IconButton = steady(function IconButton({
  icon,
  label,
  onPress,
  tone = 'primary',
  disabled,
  loading,
}: IconButtonProps): ReactNode {
  const { color } = useTheme().tones[tone];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[styles.button, disabled && styles.dimmed]}
    >
      {loading ? <ActivityIndicator aria-hidden color={color} /> : <Icon name={icon} color={color} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  dimmed: { opacity: 0.35 },
});
