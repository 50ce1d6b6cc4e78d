import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../basics/Text';
import { Box } from '../elements';
import { spacing, type Tone } from '../theme/themes';

export interface ValueRowProps {
  label: string;
  value: string | number;
  /** Under the label, such as how the value was worked out. */
  caption?: string;
  tone?: Tone;
  strong?: boolean;
}

/** A label with its value at the right. */
export function ValueRow({ label, value, caption, tone, strong }: ValueRowProps): ReactNode {
  const variant = strong ? 'strong' : 'body';
  return (
    <Box accessible style={styles.row}>
      <Box style={styles.label}>
        <Text variant={variant} tone={strong ? undefined : 'secondary'}>
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" tone="neutral">
            {caption}
          </Text>
        ) : null}
      </Box>
      <Text variant={variant} tone={tone} align="right" style={styles.value}>
        {value}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 3 },
  label: { flex: 1 },
  value: { maxWidth: '62%' },
});
