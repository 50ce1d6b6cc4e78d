import { Icon, Text, useTheme, type IconName } from '@direct-sales/ui-kit';
import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { InventoryScreen } from '../screens/Inventory/InventoryScreen';
import { MoreScreen } from '../screens/More/MoreScreen';
import { OrdersScreen } from '../screens/Orders/OrdersScreen';
import { PartiesScreen } from '../screens/Parties/PartiesScreen';
import { screenLayout } from './boundaries';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

const BAR_HEIGHT = 58;
const ICONS = {
  Home: 'home',
  Inventory: 'archive',
  Orders: 'clipboard-text',
  Parties: 'account-group',
  More: 'dots-horizontal-circle',
} as const satisfies Record<keyof TabParams, IconName>;

export function Tabs(): ReactElement {
  const { tones } = useTheme();
  const { bottom } = useSafeAreaInsets();

  function optionsOf(name: keyof TabParams): BottomTabNavigationOptions {
    return {
      headerShown: false,
      freezeOnBlur: true,
      tabBarStyle: { height: BAR_HEIGHT + bottom },
      tabBarLabelPosition: 'below-icon',
      tabBarInactiveTintColor: tones.neutral.color,
      tabBarIcon: ({ focused, color }) => (
        <Icon name={focused ? ICONS[name] : `${ICONS[name]}-outline`} color={color} />
      ),
      tabBarLabel: ({ color }) => (
        <Text variant="label" maxFontSizeMultiplier={1.15} style={{ color, fontSize: 12, lineHeight: 16 }}>
          {name}
        </Text>
      ),
    };
  }

  return (
    <Tab.Navigator screenLayout={screenLayout} screenOptions={({ route }) => optionsOf(route.name)}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Inventory" component={InventoryScreen} />
      <Tab.Screen name="Orders" component={OrdersScreen} />
      <Tab.Screen name="Parties" component={PartiesScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
