import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { layout } from '../basics/layout';
import { useTheme } from '../theme/useTheme';

interface ModalLayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A dimmed layer over the app, closed by a tap outside, Android's back button or Escape. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView style={layout.fill}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim, outlineStyle: 'solid', outlineWidth: 0 }]}
        />
        <View style={layout.column}>{children}</View>
      </GestureHandlerRootView>
    </Modal>
  );
}
