import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import { screenLayout } from './boundaries';
import type { ScreenEntry } from './screen-table';

const Stack = createStackNavigator();

const SCREEN_OPTIONS: StackNavigationOptions = { headerShown: false, freezeOnBlur: true, cardStyle: { flex: 1 } };

/** A stack of the given screens, which starts at the first. */
export function RootStack({ screens }: { screens: Record<string, Pick<ScreenEntry, 'component'>> }): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={screenLayout}>
      {Object.entries(screens).map(([name, { component }]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
