import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../basics/Icon';
import { layout } from '../basics/layout';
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
  /** One low line across both columns, for an odd last tile. */
  wide?: boolean;
  onPress: () => void;
}

/** A solid tile with a count, named "Low stock, 3" for screen readers. */
export function Tile({ label, icon, count, tone = 'primary', wide, onPress }: TileProps): ReactNode {
  const styles = useStyles();
  const { tones, colors } = useTheme();
  const name = (
    <Text variant="strong" maxFontSizeMultiplier={1.6} style={[styles.ink, styles.label, wide && layout.fill]}>
      {label}
    </Text>
  );

  return (
    <Touchable
      ink={colors.white}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      onPress={onPress}
      style={[styles.tile, wide && styles.wide, { backgroundColor: tones[tone].deep }]}
    >
      <View style={styles.top}>
        <Icon name={icon} size={40} color={colors.white} />
        {wide && name}
        <Text variant="display" maxFontSizeMultiplier={1.3} style={styles.ink}>
          {count ?? '–'}
        </Text>
      </View>
      {!wide && name}
    </Touchable>
  );
}

/** Lays tiles out in two columns. */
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
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  wide: { flexBasis: '100%', paddingVertical: spacing.md },
  top: {
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  ink: { color: colors.white },
  label: { fontSize: 16 },
}));
