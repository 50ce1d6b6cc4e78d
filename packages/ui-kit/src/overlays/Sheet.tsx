import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../basics/IconButton';
import { Caption, Text } from '../basics/Text';
import { spacing, TOUCH_TARGET } from '../theme/themes';
import { HostLayer } from './HostLayer';
import { SheetPanel } from './SheetPanel';
import { Toast } from './Toast';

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
  const { top } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <HostLayer label={title} onClose={onClose}>
      <SheetPanel onClose={onClose}>
        <View style={styles.head}>
          <View style={styles.titles}>
            <Text variant="heading" role="heading" maxFontSizeMultiplier={1.8}>
              {title}
            </Text>
            <Caption maxFontSizeMultiplier={1.3}>{subtitle}</Caption>
          </View>
          <IconButton icon="close" label="Close" tone="neutral" onPress={onClose} />
        </View>
        <View style={!flush && styles.padded}>{children}</View>
      </SheetPanel>
      <View style={[styles.aloft, { top }]}>
        <Toast />
      </View>
    </HostLayer>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  titles: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  aloft: { position: 'absolute', left: 0, right: 0, height: 112, pointerEvents: 'box-none' },
  padded: { padding: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
});
