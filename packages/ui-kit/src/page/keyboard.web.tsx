/* A browser keeps the focused field above its keyboard by itself. */
import type { ReactNode } from 'react';

import { Box } from '../elements';
import type { BoxProps } from '../elements/props';

export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardAwareScrollView } from 'react-native';

function PlainBox({ style, children }: BoxProps): ReactNode {
  return <Box style={style}>{children}</Box>;
}

export { PlainBox as KeyboardAvoidingView, PlainBox as MeasuredFooter };
