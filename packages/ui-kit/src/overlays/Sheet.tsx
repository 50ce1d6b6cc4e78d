import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../basics/IconButton';
import { Caption, Text } from '../basics/Text';
import { Box } from '../elements';
import { spacing, TOUCH_TARGET } from '../theme/themes';
import { HostLayer } from './HostLayer';
import { SheetPanel } from './SheetPanel';

interface SheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** No padding or spacing, for `ListRow`s. */
  flush?: boolean;
  children: ReactNode;
}

/** A bottom sheet for a short form: a dialog named by its title. Its children exist only while it is visible. */
export function Sheet({ visible, title, subtitle, onClose, flush, children }: SheetProps): ReactNode {
  if (!visible) return null;
  return (
    <HostLayer label={title} onClose={onClose}>
      <SheetPanel onClose={onClose}>
        <Box style={styles.head}>
          <Box style={styles.titles}>
            <Text variant="heading" role="heading" maxFontSizeMultiplier={1.8}>
              {title}
            </Text>
            <Caption maxFontSizeMultiplier={1.3}>{subtitle}</Caption>
          </Box>
          <IconButton icon="close" label="Close" tone="neutral" onPress={onClose} />
        </Box>
        <Box style={!flush && styles.padded}>{children}</Box>
      </SheetPanel>
    </HostLayer>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  titles: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  padded: { padding: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
});
