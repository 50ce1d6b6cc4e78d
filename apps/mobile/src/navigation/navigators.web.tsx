/*
 * In a browser nothing slides or is swiped away, so these keep React Navigation's routers and leave out its animated
 * views, which are drawn again at every move.
 */
import { Box } from '@direct-sales/ui-kit';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createNavigatorFactory, StackRouter, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

type NavigatorProps = Parameters<typeof useNavigationBuilder>[1];

const styles = StyleSheet.create({ scenes: { flex: 1, position: 'relative', zIndex: 0 } });

function StackNavigator(props: NavigatorProps): ReactElement {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      <Box style={styles.scenes}>{state.routes.map(({ key }) => descriptors[key]?.render())}</Box>
    </NavigationContent>
  );
}

function TabNavigator({
  tabBar,
  ...props
}: NavigatorProps & { tabBar: (props: BottomTabBarProps) => ReactNode }): ReactElement {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, props);
  const { routes, index, preloadedRouteKeys } = state as BottomTabBarProps['state'];
  const [loaded, setLoaded] = useState<string[]>([]);
  const wanted = routes.filter(
    ({ key }, at) => at === index || preloadedRouteKeys.includes(key) || loaded.includes(key),
  );
  if (wanted.length > loaded.length) setLoaded(wanted.map(({ key }) => key));

  return (
    <NavigationContent>
      <Box style={styles.scenes}>{wanted.map(({ key }) => descriptors[key]?.render())}</Box>
      {tabBar({ state, navigation } as unknown as BottomTabBarProps)}
    </NavigationContent>
  );
}

export const createStackNavigator = createNavigatorFactory(StackNavigator);
export const createBottomTabNavigator = createNavigatorFactory(TabNavigator);
