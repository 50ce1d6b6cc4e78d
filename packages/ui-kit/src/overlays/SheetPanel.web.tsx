import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '../elements';
import { makeStyles } from '../theme/useTheme';

const { slide } = StyleSheet.create({
  slide: {
    animationKeyframes: { from: { transform: 'translateY(32px)' } },
    animationDuration: '160ms',
    animationTimingFunction: 'ease-out',
  } as ViewStyle,
});

/** In a browser the panel is laid out and slid by CSS. The phone's would measure and move it in script, frame by frame. */
export function SheetPanel({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Box style={styles.room}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.panel, slide]}
        contentContainerStyle={{ paddingBottom: bottom }}
      >
        {children}
      </ScrollView>
    </Box>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  room: { flex: 1, justifyContent: 'flex-end', paddingTop: spacing.xl, overflow: 'hidden', pointerEvents: 'box-none' },
  panel: {
    flexGrow: 0,
    paddingTop: spacing.md,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
}));
