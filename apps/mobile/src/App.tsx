import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function App(): ReactElement {
  return <Text>Direct Sales Manager</Text>;
}
