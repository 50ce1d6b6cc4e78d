import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { Platform } from 'react-native';
import { signedOutScreens } from './features/sign-in';
import type { ScreenEntry } from './screen-table';
import { signedInScreens } from './signed-in-screens';

const TAB_PATHS = { Home: '', Inventory: 'inventory', Orders: 'orders', Parties: 'parties', More: 'more' };

function pathsOf(screens: Record<string, ScreenEntry>): Record<string, Omit<ScreenEntry, 'component'>> {
  return Object.fromEntries(Object.entries(screens).map(([name, { path, parse }]) => [name, { path, parse }]));
}

function linkingOf(initialRouteName: string, screens: object): LinkingOptions<ParamListBase> {
  const config = { path: 'app', initialRouteName, screens } as LinkingOptions<ParamListBase>['config'];
  return { enabled: Platform.OS === 'web', prefixes: [], config };
}

/* In the web build each screen has an address under /app/, so that reload and the browser's Back work. */

export const signedInLinking = linkingOf('Tabs', { Tabs: { screens: TAB_PATHS }, ...pathsOf(signedInScreens) });
export const signedOutLinking = linkingOf('SignIn', pathsOf(signedOutScreens));
