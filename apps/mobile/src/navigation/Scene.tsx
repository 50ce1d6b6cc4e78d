import { Box, CoveredContext } from '@direct-sales/ui-kit';
import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';

const IN_BROWSER = Platform.OS === 'web';

// A phone detaches a covered screen. A browser skips it, keeps its size and scroll position, and lets no focus in.
const styles = StyleSheet.create({
  scene: (IN_BROWSER ? { position: 'absolute', inset: 0, contain: 'strict' } : { flex: 1 }) as ViewStyle,
  behind: IN_BROWSER ? { zIndex: -1 } : {},
  skipped: (IN_BROWSER ? { contentVisibility: 'hidden' } : {}) as ViewStyle,
});

function Scene({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  // Skipping a screen has its cost too, which can wait until the next is in view.
  const skipped = useDeferredValue(!focused) && !focused;
  return (
    <CoveredContext value={!focused}>
      <Box
        aria-hidden={IN_BROWSER && !focused}
        style={[styles.scene, !focused && styles.behind, skipped && styles.skipped]}
      >
        {children}
      </Box>
    </CoveredContext>
  );
}

/** A navigator's `screenLayout`, which makes a covered screen cost next to nothing. */
export function sceneLayout({ children }: { children: ReactNode }): ReactElement {
  return <Scene>{children}</Scene>;
}
