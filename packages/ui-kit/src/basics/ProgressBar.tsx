import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import type { Tone } from '../theme/themes';
import { makeStyles, useTheme } from '../theme/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  /** Read by screen readers; not shown. */
  label: string;
  tone?: Tone;
}

/** How far along something is. */
export function ProgressBar({ value, label, tone = 'primary' }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const progress = Math.min(1, Math.max(0, value || 0));
  // In a browser Paper's bar is as tall as its parent.
  return (
    <View>
      <PaperProgressBar
        aria-label={label}
        aria-valuenow={Math.round(progress * 100)}
        progress={progress}
        color={tones[tone].mark}
        style={styles.track}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: { height: 8, borderRadius: radius.round, backgroundColor: colors.border },
}));
