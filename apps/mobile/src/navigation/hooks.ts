import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useCallback } from 'react';
import type { StackParams, TabParams } from './types';

type OpenTab = <Name extends keyof TabParams>(name: Name, params?: TabParams[Name]) => void;

/** Opens any screen of the stack, from any component. */
export function useAppNavigation(): StackNavigationProp<StackParams> {
  return useNavigation<StackNavigationProp<StackParams>>();
}

/** Goes to a tab, closing whatever covers the tabs. */
export function useOpenTab(): OpenTab {
  const navigation = useAppNavigation();
  return useCallback<OpenTab>(
    (screen, params) =>
      navigation.navigate('Tabs', { screen, params } as NavigatorScreenParams<TabParams>, { pop: true }),
    [navigation],
  );
}
