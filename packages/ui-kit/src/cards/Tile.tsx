import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../basics/Icon';
import { Inline } from '../basics/Stack';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import type { Tone } from '../theme/themes';
import { makeStyles, useTheme } from '../theme/useTheme';

interface TileProps {
  label: string;
  icon: IconName;
  /** Left out while it is not known. */
  count?: number;
  tone?: Tone;
  onPress: () => void;
}

/** A solid tile with a count, named "Low stock, 3" for screen readers. */
export function Tile({ label, icon, count, tone = 'primary', onPress }: TileProps): ReactNode {
  const styles = useStyles();
  const { tones, colors } = useTheme();
  return (
    <Touchable
      filled
      aria-label={count === undefined ? label : `${label}, ${count}`}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor: tones[tone].deep }]}
    >
      <View style={styles.top}>
        <Icon name={icon} size={40} color={colors.white} />
        <Text variant="display" maxFontSizeMultiplier={1.3} style={styles.ink}>
          {count ?? '–'}
        </Text>
      </View>
      <Text variant="strong" style={[styles.ink, styles.label]}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays tiles out in two columns. An odd last tile takes the whole width. */
export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  return (
    <Inline wrap gap="md" align="stretch">
      {children}
    </Inline>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 112,
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  ink: { color: colors.white },
  label: { fontSize: 16 },
}));
