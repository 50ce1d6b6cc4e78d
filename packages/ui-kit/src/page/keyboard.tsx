import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { BoxProps } from '../elements/props';

export { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardProvider } from 'react-native-keyboard-controller';

/** A footer that tells its height, so that a focused field can be kept clear of it. */
export function MeasuredFooter({ onHeight, ...box }: BoxProps & { onHeight: (height: number) => void }): ReactNode {
  return <View {...box} onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)} />;
}
