import type { ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { layout } from '../basics/layout';
import { useTheme } from '../theme/useTheme';
import { SingleModal } from './SingleModal';

const SystemModal = Platform.OS === 'ios' ? SingleModal : Modal;

export interface ModalLayerProps {
  label: string;
  onClose: () => void;
  /** Another modal is over this one, so screen readers on the web and iOS must be told to skip it. */
  covered?: boolean;
  children: ReactNode;
}

/** A dimmed layer over the app, closed by a tap outside, Android's back button or Escape. */
export function ModalLayer({ label, onClose, covered, children }: ModalLayerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SystemModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={Platform.OS === 'web' && covered}
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView aria-hidden={Platform.OS === 'ios' && covered} style={layout.fill}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim, outlineStyle: 'solid', outlineWidth: 0 }]}
        />
        <View style={layout.column}>{children}</View>
      </GestureHandlerRootView>
    </SystemModal>
  );
}
