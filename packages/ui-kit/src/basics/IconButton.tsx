import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator, IconButton as PaperIconButton } from 'react-native-paper';

import { TOUCH_TARGET, type Tone } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { useTapGuard } from './useTapGuard';

export interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers; not shown. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
  loading?: boolean;
  /** Takes a tap however soon after another, as a stepper's buttons do. */
  instant?: boolean;
}

/** A round button that shows only an icon. */
export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, label, tone = 'primary', disabled, loading } = props;
  const { color } = useTheme().tones[tone];
  const tap = useTapGuard({ ...props, disabled: disabled || loading, meaning: label });
  return (
    <PaperIconButton
      {...tap}
      // Paper would grey its own icon for as long as the guard holds.
      icon={() =>
        loading ? <ActivityIndicator aria-hidden size={20} color={color} /> : <Icon name={icon} color={color} />
      }
      accessibilityLabel={label}
      aria-busy={loading}
      hitSlop={0}
      contentStyle={tap.style}
      style={[styles.button, disabled && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0, borderRadius: TOUCH_TARGET / 2 },
  dimmed: { opacity: 0.35 },
});
