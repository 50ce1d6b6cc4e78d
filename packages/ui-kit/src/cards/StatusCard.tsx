import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Badge } from '../basics/Badge';
import { IconButton, type IconButtonProps } from '../basics/IconButton';
import { layout } from '../basics/layout';
import { Inline } from '../basics/Stack';
import { Text } from '../basics/Text';
import { hasLargeText } from '../theme/largeText';
import { spacing, type Tone } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import { Card } from './Card';

interface StatusCardProps {
  title: string;
  /** The colour of the stripe and the badge. */
  tone?: Tone;
  /** The status as a word. */
  status?: string;
  /** Lines of detail under the title. Empty ones are left out. */
  lines?: readonly (string | null | undefined | false)[];
  leading?: ReactNode;
  action?: IconButtonProps;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The header card of a record, with a stripe in the colour of its status. */
export function StatusCard({
  title,
  tone = 'primary',
  status,
  lines = [],
  leading,
  action,
  children,
  style,
}: StatusCardProps): ReactNode {
  const { tones } = useTheme();
  return (
    <Card style={[{ borderLeftWidth: STRIPE, borderLeftColor: tones[tone].mark }, style]}>
      <Inline gap="md" align="flex-start">
        {!hasLargeText() && leading}
        <View style={styles.words}>
          <Inline wrap justify="space-between" gap="xs">
            <Text variant="heading" role="heading" aria-level={2} style={layout.shrink}>
              {title}
            </Text>
            {status ? <Badge label={status} tone={tone} /> : null}
          </Inline>
          {lines.filter(Boolean).map((line, index) => (
            <Text key={index} tone="secondary">
              {line}
            </Text>
          ))}
        </View>
        {action && (
          <View style={styles.action}>
            <IconButton {...action} />
          </View>
        )}
      </Inline>
      {children}
    </Card>
  );
}

const STRIPE = 7;

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
  action: { margin: -spacing.md + 2 },
});
