import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { Inline } from '../basics/Stack';
import { Text } from '../basics/Text';
import { useTheme } from '../theme/useTheme';

interface StepChartProps {
  /** In rising order of `x`. Each value holds until the next point. */
  points: readonly { x: number; y: number }[];
  /** What the chart shows, in a sentence, for screen readers. */
  summary: string;
  /** A dashed line, named under the chart. */
  threshold?: { value: number; label: string };
  startLabel?: string;
  endLabel?: string;
  height?: number;
}

const MARGIN = 6;

/** A level over time, drawn in steps against a threshold. */
export function StepChart({
  points,
  summary,
  threshold,
  startLabel,
  endLabel,
  height = 120,
}: StepChartProps): ReactNode {
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(0);
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return null;

  const low = points.reduce((least, { y }) => Math.min(least, y), 0);
  const high = points.reduce((most, { y }) => Math.max(most, y), Math.max(1, threshold?.value ?? 0));
  const right = width - MARGIN;
  const across = (x: number): number => ((x - first.x) / (last.x - first.x || 1)) * right;
  const up = (y: number): number => MARGIN + ((high - y) / (high - low)) * (height - 2 * MARGIN);
  const steps = `M0 ${up(first.y)}${points.map(({ x, y }) => `H${across(x)}V${up(y)}`).join('')}H${right}`;
  const caption = { variant: 'caption', tone: 'secondary', maxFontSizeMultiplier: 1.2 } as const;

  return (
    <View accessible role="img" aria-label={summary}>
      <Inline align="stretch">
        <View style={{ justifyContent: 'space-between', alignItems: 'flex-end' }}>
          <Text {...caption}>{high}</Text>
          <Text {...caption}>{low}</Text>
        </View>
        <View style={{ flex: 1, height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          {width > 0 && (
            <Svg width={width} height={height}>
              <Path d={`${steps}V${up(0)}H0Z`} fill={colors.highlight} fillOpacity={0.16} />
              <Line x1={0} x2={right} y1={up(0)} y2={up(0)} stroke={colors.border} />
              {threshold && (
                <Line
                  x1={0}
                  x2={right}
                  y1={up(threshold.value)}
                  y2={up(threshold.value)}
                  stroke={tones.danger.mark}
                  strokeWidth={1.5}
                  strokeDasharray="5 4"
                />
              )}
              <Path d={steps} fill="none" stroke={colors.primary} strokeWidth={2} strokeLinejoin="round" />
              <Circle cx={right} cy={up(last.y)} r={4} fill={colors.primary} />
            </Svg>
          )}
        </View>
      </Inline>
      <Inline wrap justify="space-between">
        <Text {...caption}>{startLabel}</Text>
        {threshold && <Text {...caption} tone="danger">{`- - ${threshold.label}`}</Text>}
        <Text {...caption}>{endLabel}</Text>
      </Inline>
    </View>
  );
}
