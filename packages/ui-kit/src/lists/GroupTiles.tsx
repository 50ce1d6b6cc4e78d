import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { makeStyles, useTheme } from '../theme/useTheme';

interface GroupTilesProps {
  /** Read by screen readers; not shown. */
  label: string;
  options: readonly { value: string; label: string }[];
  value: string;
  onChange: (value: string) => void;
}

/** A row of tiles above a list, one for each group of its rows. It scrolls sideways. */
export function GroupTiles({ label, options, value, onChange }: GroupTilesProps): ReactNode {
  const styles = useStyles();
  const { primary } = useTheme().tones;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={label} style={styles.tiles}>
        {options.map((option) => {
          const selected = option.value === value;
          const ink = selected ? primary.onColor : primary.color;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={selected}
              instant
              ink={ink}
              onPress={() => onChange(option.value)}
              style={[styles.tile, { backgroundColor: selected ? primary.color : primary.soft }]}
            >
              <Text variant="strong" maxFontSizeMultiplier={1.5} style={[styles.label, { color: ink }]}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ spacing, radius }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  tiles: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  tile: {
    minWidth: 64,
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  label: { fontSize: 14, textAlign: 'center' },
}));
