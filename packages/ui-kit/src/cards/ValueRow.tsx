import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../basics/Text';
import { hasLargeText } from '../theme/largeText';
import { spacing, type Tone } from '../theme/themes';

export interface ValueRowProps {
  label: string;
  value: string | number;
  /** Under the label, such as how the value was worked out. */
  caption?: string;
  tone?: Tone;
  strong?: boolean;
}

/** A label with its value at the right, or beneath it when text is large and the two do not fit. */
export function ValueRow({ label, value, caption, tone, strong }: ValueRowProps): ReactNode {
  const variant = strong ? 'strong' : 'body';
  const large = hasLargeText();
  return (
    <View accessible style={styles.row}>
      <Text variant={variant} tone={strong ? undefined : 'secondary'} style={large ? styles.whole : styles.label}>
        {label}
      </Text>
      <Text variant={variant} tone={tone} align="right" style={large ? styles.whole : styles.value}>
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" tone="neutral" style={styles.caption}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, paddingVertical: 3 },
  label: { flex: 1, minWidth: 0 },
  value: { maxWidth: '62%' },
  whole: { flexGrow: 1, maxWidth: '100%' },
  caption: { width: '100%' },
});
