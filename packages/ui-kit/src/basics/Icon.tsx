import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/themes';
import { useTheme } from '../theme/useTheme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** A Material Community icon. Screen readers skip it, so its meaning must also be in words. */
export function Icon({ name, size = 24, tone = 'primary', color }: IconProps): ReactNode {
  const { tones } = useTheme();
  // The box keeps the icon's room while its font loads.
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialCommunityIcons name={name} size={size} color={color ?? tones[tone].color} />
    </View>
  );
}

/** An icon on a solid disc, as at the start of a row. */
export function RoundIcon({ name, size = 36, tone = 'accent' }: Omit<IconProps, 'color'>): ReactNode {
  const { tones, colors } = useTheme();
  const { mark, onColor } = tones[tone];
  const color = tone === 'accent' ? colors.white : onColor;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: mark }]}>
      <MaterialCommunityIcons name={name} size={size * 0.6} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center', borderRadius: '50%' } });
