import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status or a tag, as a word on its colour. It cannot be pressed; a `Chip` can. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { tones } = useTheme();
  return (
    <View style={styles.line}>
      <View style={[styles.badge, { backgroundColor: tones[tone].soft }]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="label" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.control,
  },
  label: { fontSize: 12, flexShrink: 1 },
});
