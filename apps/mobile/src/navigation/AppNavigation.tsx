import { useTheme } from '@direct-sales/ui-kit';
import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SignedInServices } from '../services/SignedInServices';
import { useAppSelector } from '../store';
import { useConnectionWatch } from '../store/connection/hooks';
import { useRevocations } from '../store/session/use-revocations';
import { signedOutScreens } from './features/sign-in';
import { signedInLinking, signedOutLinking } from './linking';
import { RootStack } from './RootStack';
import { signedInScreens } from './signed-in-screens';
import { Tabs } from './Tabs';

const SIGNED_IN_STACK = { Tabs: { component: Tabs }, ...signedInScreens };
const DOCUMENT_TITLE = { formatter: () => 'Direct Sales Manager' };

export function AppNavigation({ initialState }: { initialState?: InitialState }): ReactElement {
  const signedIn = useAppSelector((state) => state.session.active !== null);
  const { dark, colors } = useTheme();
  useConnectionWatch();
  useRevocations();

  const { primary, page: background, card, text, border } = colors;
  const theme = { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, primary, background, card, text, border } };

  return (
    <NavigationContainer
      theme={theme}
      linking={signedIn ? signedInLinking : signedOutLinking}
      documentTitle={DOCUMENT_TITLE}
      initialState={initialState}
    >
      <RootStack screens={signedIn ? SIGNED_IN_STACK : signedOutScreens} />
      {signedIn && <SignedInServices />}
    </NavigationContainer>
  );
}
