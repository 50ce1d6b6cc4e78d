import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type Action } from '../basics/Button';
import { Text } from '../basics/Text';
import { makeStyles } from '../theme/useTheme';

interface SectionHeaderProps {
  title: string;
  /** At the right, such as a count or a sum. */
  figure?: string;
  action?: Action;
  /** No grey band and no indent, for a heading inside a padded form. */
  plain?: boolean;
}

/** The grey band over a group of rows. */
export function SectionHeader({ title, figure, action, plain }: SectionHeaderProps): ReactNode {
  const styles = useStyles();
  const variant = plain ? 'strong' : 'label';
  return (
    <View style={[styles.header, !plain && styles.band]}>
      <Text
        variant={variant}
        role="heading"
        aria-level={2}
        style={[styles.title, !plain && !figure && !action && styles.alone]}
      >
        {title}
      </Text>
      {figure ? <Text variant={variant}>{figure}</Text> : null}
      {action && <Button {...action} variant="text" style={!plain && styles.action} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  band: { paddingHorizontal: spacing.md, backgroundColor: colors.band },
  title: { flex: 1, paddingVertical: 6 },
  alone: { textAlign: 'center' },
  action: { marginRight: -spacing.md },
}));
