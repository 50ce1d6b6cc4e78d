import { CoveredContext } from '@direct-sales/ui-kit';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // A phone detaches a covered screen. A browser skips it, keeps its size and scroll position, and lets no focus in.
  covered: { ...Platform.select({ web: { visibility: 'hidden', contentVisibility: 'hidden' } }) } as ViewStyle,
});

function Scene({ children }: { children: ReactNode }): ReactElement {
  const covered = !useIsFocused();
  return (
    <CoveredContext value={covered}>
      <View style={[styles.scene, covered && styles.covered]}>{children}</View>
    </CoveredContext>
  );
}

/** A navigator's `screenLayout`, which makes a covered screen cost next to nothing. */
export function sceneLayout({ children }: { children: ReactNode }): ReactElement {
  return <Scene>{children}</Scene>;
}
