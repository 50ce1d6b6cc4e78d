import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../basics/Text';
import { makeStyles } from '../theme/useTheme';

interface BarChartProps {
  /** Up to about twelve, with short labels. `figure` is a value in words, shown over the bar where there is room. */
  bars: readonly { label: string; value: number; figure?: string }[];
  /** What the chart shows, in a sentence, for screen readers. */
  summary: string;
  height?: number;
}

const ROOM_FOR_FIGURES = 6;

/** Amounts side by side, the last one stressed. A negative amount hangs below the line. */
export function BarChart({ bars, summary, height = 120 }: BarChartProps): ReactNode {
  const styles = useStyles();
  const values = bars.map(({ value }) => value);
  const high = Math.max(0, ...values);
  const low = Math.min(0, ...values);
  const scale = height / (high - low || 1);
  const highest = values.indexOf(high);
  const small = { variant: 'caption', align: 'center', maxFontSizeMultiplier: 1.2 } as const;
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      {bars.map(({ label, value, figure }, index) => (
        <View key={index} style={styles.column}>
          {figure && (bars.length <= ROOM_FOR_FIGURES || index === highest) ? (
            <Text
              {...small}
              style={[styles.figure, index === 0 && styles.first, index === bars.length - 1 && styles.last]}
            >
              {figure}
            </Text>
          ) : null}
          <View
            style={[styles.bar, index === bars.length - 1 && styles.latest, { height: Math.max(0, value) * scale }]}
          />
          <View style={[styles.baseline, { height: 1 - low * scale }]}>
            <View style={[styles.loss, { height: Math.max(0, -value) * scale }]} />
          </View>
          <Text {...small} tone="secondary" numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, spacing }) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center' },
  figure: { width: 88, fontSize: 11, fontWeight: '600' },
  // A figure is wider than its bar, so at either end it leans inward.
  first: { alignSelf: 'flex-start', textAlign: 'left' },
  last: { alignSelf: 'flex-end', textAlign: 'right' },
  bar: {
    width: '64%',
    maxWidth: 40,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.highlight,
  },
  latest: { backgroundColor: colors.primary },
  baseline: { alignSelf: 'stretch', alignItems: 'center', borderTopWidth: 1, borderColor: colors.border },
  loss: { width: '64%', maxWidth: 40, backgroundColor: tones.danger.mark },
  label: { fontSize: 11, paddingTop: spacing.xs },
}));
