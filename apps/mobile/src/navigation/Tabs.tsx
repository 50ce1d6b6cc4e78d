import { TabBar, type TabBarItem } from '@direct-sales/ui-kit';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CommonActions } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { InventoryScreen } from '../screens/Inventory/InventoryScreen';
import { MoreScreen } from '../screens/More/MoreScreen';
import { OrdersScreen } from '../screens/Orders/OrdersScreen';
import { PartiesScreen } from '../screens/Parties/PartiesScreen';
import { createBottomTabNavigator } from './navigators';
import { sceneLayout } from './Scene';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

const TABS: TabBarItem[] = [
  { label: 'Home', icon: 'home-outline', chosenIcon: 'home' },
  { label: 'Inventory', icon: 'archive-outline', chosenIcon: 'archive' },
  { label: 'Orders', icon: 'clipboard-text-outline', chosenIcon: 'clipboard-text' },
  { label: 'Parties', icon: 'account-group-outline', chosenIcon: 'account-group' },
  { label: 'More', icon: 'dots-horizontal-circle-outline', chosenIcon: 'dots-horizontal-circle' },
];

/** The other tabs are drawn one at a time while she reads the first, with room for a tap between them. */
const PRELOAD_GAP_MS = 100;
const SCREEN_OPTIONS = { headerShown: false };

/** In a browser it is given `state` and `navigation` alone. */
function Bar({ state, navigation }: BottomTabBarProps): ReactElement {
  useEffect(() => {
    function preload(at: number): void {
      const { routes, index } = navigation.getState();
      const route = routes[at];
      if (route && at !== index) navigation.dispatch(CommonActions.preload(route.name, route.params));
    }
    const timers = TABS.map((_, at) => setTimeout(preload, at * PRELOAD_GAP_MS, at));
    return () => timers.forEach(clearTimeout);
  }, [navigation]);

  function open(name: string): void {
    navigation.navigate(name, undefined, { merge: true });
  }
  return <TabBar items={TABS} chosen={state.routeNames[state.index]} onChoose={open} />;
}

const drawBar = (props: BottomTabBarProps): ReactElement => <Bar {...props} />;

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenLayout={sceneLayout} screenOptions={SCREEN_OPTIONS} tabBar={drawBar}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Inventory" component={InventoryScreen} />
      <Tab.Screen name="Orders" component={OrdersScreen} />
      <Tab.Screen name="Parties" component={PartiesScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
