import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { layout } from '../basics/layout';
import { SceneContext, useLayerScene, useTapGuard } from '../basics/useTapGuard';
import { useTheme } from '../theme/useTheme';
import { SystemModal } from './SystemModal';

export interface ModalLayerProps {
  label: string;
  onClose: () => void;
  /** Another modal is over this one, which a phone's screen reader knows and a browser's must be told. */
  covered?: boolean;
  children: ReactNode;
}

function Scrim({ onPress }: { onPress: () => void }): ReactNode {
  const { colors } = useTheme();
  const tapOutside = useTapGuard({ onPress });
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      {...tapOutside}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.scrim, outlineStyle: 'solid', outlineWidth: 0 },
        tapOutside.style,
      ]}
    />
  );
}

/** A dimmed layer over the app, closed by a tap outside, Android's back button or Escape. */
export function ModalLayer({ label, onClose, covered, children }: ModalLayerProps): ReactNode {
  const scene = useLayerScene();
  return (
    <SystemModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={Platform.OS === 'web' && covered}
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView style={layout.fill}>
        <SceneContext value={scene}>
          <Scrim onPress={onClose} />
          <View style={layout.column}>{children}</View>
        </SceneContext>
      </GestureHandlerRootView>
    </SystemModal>
  );
}
