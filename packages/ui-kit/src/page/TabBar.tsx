import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../basics/Icon';
import { steady } from '../basics/steady';
import { Text } from '../basics/Text';
import { Box, Touchable } from '../elements';
import { sharedStyle } from '../theme/sharedStyle';
import { makeStyles } from '../theme/useTheme';

export interface TabBarItem {
  label: string;
  icon: IconName;
  chosenIcon: IconName;
}

interface TabBarProps {
  items: readonly TabBarItem[];
  /** The label of the tab in view. */
  chosen: string | undefined;
  onChoose: (label: string) => void;
}

const Tab = steady(function Tab(props: TabBarItem & { chosen: boolean; onPress: () => void }): ReactNode {
  const { label, chosen } = props;
  const styles = useStyles();
  const tone = chosen ? 'primary' : 'neutral';
  return (
    <Touchable role="tab" aria-label={label} aria-selected={chosen} onPress={props.onPress} style={styles.tab}>
      <Icon name={chosen ? props.chosenIcon : props.icon} tone={tone} />
      <Text variant="label" tone={tone} maxFontSizeMultiplier={1.15} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
});

/** The bar at the bottom of the main screens, clear of the home bar. */
export function TabBar({ items, chosen, onChoose }: TabBarProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Box role="tablist" style={[styles.bar, sharedStyle({ paddingBottom: bottom })]}>
      {items.map((item) => (
        <Tab key={item.label} {...item} chosen={item.label === chosen} onPress={() => onChoose(item.label)} />
      ))}
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  tab: { flex: 1, minHeight: 57, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: 12, lineHeight: 16 },
}));
