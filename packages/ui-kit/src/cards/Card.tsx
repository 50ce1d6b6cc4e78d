import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Surface } from 'react-native-paper';

import { Button, type Action } from '../basics/Button';
import { Text } from '../basics/Text';
import { hasLargeText } from '../theme/largeText';
import { makeStyles } from '../theme/useTheme';

interface CardProps {
  children?: ReactNode;
  title?: string;
  /** A text button beside the title. */
  action?: Action;
  /** No padding, for a card of `ListRow`s. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A white panel that groups what belongs together. */
export function Card({ children, title, action, flush, style }: CardProps): ReactNode {
  const styles = useStyles();
  const large = hasLargeText();
  return (
    <Surface elevation={0} style={[styles.card, style]}>
      {title ? (
        <View style={[styles.head, large && styles.wrapping]}>
          <Text variant="strong" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          {action && <Button {...action} compact variant={large ? 'outlined' : 'text'} style={large && styles.apart} />}
        </View>
      ) : null}
      <View style={flush ? styles.rows : [styles.padded, title ? styles.underTitle : null]}>{children}</View>
    </Surface>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  head: { flexDirection: 'row', alignItems: 'center', minHeight: 44 },
  apart: { marginHorizontal: spacing.md, marginVertical: spacing.xs, flexShrink: 1 },
  wrapping: { flexWrap: 'wrap' },
  title: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  padded: { padding: spacing.md, gap: spacing.xs },
  underTitle: { paddingTop: 0 },
  // Hides the last row's rule under the card's own border.
  rows: { marginBottom: -1 },
}));
