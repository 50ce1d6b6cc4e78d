import { Icon, Text, useTheme, type IconName } from '@direct-sales/ui-kit';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { InventoryScreen } from '../screens/Inventory/InventoryScreen';
import { MoreScreen } from '../screens/More/MoreScreen';
import { OrdersScreen } from '../screens/Orders/OrdersScreen';
import { PartiesScreen } from '../screens/Parties/PartiesScreen';
import { sceneLayout } from './Scene';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

const BAR_HEIGHT = 58;
// The margin wins back the tab's padding, which "Inventory" needs on a narrow phone.
const LABEL = { fontSize: 12, lineHeight: 16, marginHorizontal: -5 };

const ICONS: Record<keyof TabParams, [chosen: IconName, other: IconName]> = {
  Home: ['home', 'home-outline'],
  Inventory: ['archive', 'archive-outline'],
  Orders: ['clipboard-text', 'clipboard-text-outline'],
  Parties: ['account-group', 'account-group-outline'],
  More: ['dots-horizontal-circle', 'dots-horizontal-circle-outline'],
};

export function Tabs(): ReactElement {
  const { colors, tones } = useTheme();
  const { bottom } = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenLayout={sceneLayout}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: tones.neutral.color,
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: ({ color }) => (
          <Text variant="label" maxFontSizeMultiplier={1.15} style={[LABEL, { color }]}>
            {route.name}
          </Text>
        ),
        tabBarStyle: { height: BAR_HEIGHT + bottom },
        tabBarIcon: ({ focused, color }) => <Icon name={ICONS[route.name][focused ? 0 : 1]} color={color} />,
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Inventory" component={InventoryScreen} />
      <Tab.Screen name="Orders" component={OrdersScreen} />
      <Tab.Screen name="Parties" component={PartiesScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
