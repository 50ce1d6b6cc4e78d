import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, View, type ModalProps } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { layout } from '../basics/layout';

/**
 * On iOS a `Modal` presents a view controller, and the screen freezes if one comes while another goes. This is a plain
 * view over the window, so any number can come and go together, and the share sheet can open at once.
 */
export function SystemModal({ children, onRequestClose }: ModalProps & { onRequestClose: () => void }): ReactNode {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View style={layout.fill} onAccessibilityEscape={onRequestClose} onStartShouldSetResponder={() => true}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
