import type { ReactNode } from 'react';

import { Box } from '../elements';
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
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Box style={[styles.done, { width: `${percent}%`, backgroundColor: tones[tone].mark }]} />
    </Box>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: { borderRadius: radius.round, backgroundColor: colors.border, overflow: 'hidden' },
  done: { height: 8, borderRadius: radius.round },
}));
