import {
  CommonActions,
  NavigationRouteContext,
  StackActions,
  useNavigation,
  type NavigationAction,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { use, useCallback, useMemo } from 'react';
import type { StackParams, TabParams } from './types';

type AppNavigation = StackNavigationProp<StackParams>;
type OpenTab = <Name extends keyof TabParams>(name: Name, params?: TabParams[Name]) => void;

/**
 * Opens any screen of the stack, from any component. `goBack`, `pop` and `replace` act on the screen that calls them,
 * and do nothing once it has gone. Left alone they act on whichever is on top, which after a slow save may be another.
 */
export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation<AppNavigation>();
  const ownKey = use(NavigationRouteContext)?.key;
  return useMemo(() => {
    function close(action: NavigationAction): void {
      const { key, routes } = navigation.getState();
      if (routes.some((route) => route.key === ownKey)) navigation.dispatch({ ...action, target: key });
    }
    return {
      ...navigation,
      goBack: () => close(CommonActions.goBack()),
      pop: (count) => close(StackActions.pop(count)),
      replace: (...[name, params]) => close(StackActions.replace(name, params)),
    };
  }, [navigation, ownKey]);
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
