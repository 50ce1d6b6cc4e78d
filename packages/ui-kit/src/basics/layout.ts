import { StyleSheet } from 'react-native';

import { COLUMN_WIDTH } from '../theme/themes';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
});
