import type { User } from '@direct-sales/contract';
import { FakeApi, onePage, sampleHome, sampleUser, type FakeAnswers } from '@direct-sales/stand-ins';
import { KitProvider } from '@direct-sales/ui-kit';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { tokenStorage } from '../device/token-storage';
import { AppNavigation } from '../navigation/AppNavigation';
import { RootStack } from '../navigation/RootStack';
import type { StackParams, TabParams } from '../navigation/types';
import { SessionProvider } from '../store/session/SessionProvider';

type AnyParams = StackParams & TabParams;

interface Options {
  answers?: FakeAnswers;
  user?: Partial<User>;
  /** The fake API of an earlier render, to start the app again with the phone's storage as it was left. */
  api?: FakeApi;
}

const TABS = ['Home', 'Inventory', 'Orders', 'Parties', 'More'];

beforeEach(() => Promise.all([AsyncStorage.clear(), tokenStorage.clear()]));

function stateAt(name: string, params?: object): InitialState {
  const route = { name, params };
  return { routes: TABS.includes(name) ? [{ name: 'Tabs', state: { routes: [route] } }] : [{ name: 'Tabs' }, route] };
}

/** Lets timers and answers run for a while. */
export async function wait(ms = 50): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Presses the button of that name and lets the app answer. */
export async function press(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await wait();
}

export function type(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function renderWith(content: ReactElement, signedIn: boolean, options: Options): Promise<FakeApi> {
  const user = sampleUser(options.user);
  const none = onePage<never>();
  const api =
    options.api ??
    new FakeApi({
      getAccount: user,
      getHome: sampleHome(),
      listProducts: none,
      listRecentProducts: none,
      listInventory: none,
      listContacts: none,
      listOrders: none,
      listFollowUps: none,
      listReminders: { items: [] },
    });
  api.answer(options.answers ?? {});
  const session = signedIn ? { token: 'token', serverUrl: 'http://server.test', user } : undefined;

  render(
    <KitProvider>
      <SessionProvider adapter={api.adapter} initialSession={session}>
        {content}
      </SessionProvider>
    </KitProvider>,
  );
  await wait();
  await wait();
  return api;
}

/** Renders the whole app against the fake API, open at one screen. It is signed in unless that screen is Sign in. */
export function renderScreen<Name extends keyof AnyParams>(
  name: Name,
  { params, ...options }: Options & { params?: AnyParams[Name] } = {},
): Promise<FakeApi> {
  const signedIn = name !== 'SignIn';
  return renderWith(<AppNavigation initialState={signedIn ? stateAt(name, params) : undefined} />, signedIn, options);
}

const Cover = (): null => null;

/** Renders one component as the first screen of a signed-in app. An empty one, `Cover`, can be pushed over it. */
export function renderPart(component: () => ReactElement, options: Options = {}): Promise<FakeApi> {
  const app = (
    <NavigationContainer>
      <RootStack screens={{ Part: { component }, Cover: { component: Cover } }} />
    </NavigationContainer>
  );
  return renderWith(app, true, options);
}
