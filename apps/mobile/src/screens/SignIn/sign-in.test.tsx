import { ApiError } from '@direct-sales/api-client';
import { sampleHome, sampleUser } from '@direct-sales/stand-ins';
import { screen } from '@testing-library/react-native';
import { authenticateAsync, hasHardwareAsync } from 'expo-local-authentication';
import { tokenStorage } from '../../device/token-storage';
import { press, renderScreen, type, wait } from '../../test/render-app';

async function signIn() {
  type('E-mail', 'consultant@example.com');
  type('Password', 'a long password');
  await press('Sign in');
  await wait();
}

test('a wrong password gets its message, and the e-mail stays', async () => {
  const api = await renderScreen('SignIn');
  api.refusing = new ApiError(401, { code: 'wrongPassword', message: 'The e-mail or password is wrong.' });
  await signIn();
  expect(screen.getByText('The e-mail or password is wrong.')).toBeTruthy();
  expect(screen.getByDisplayValue('consultant@example.com')).toBeTruthy();
});

test('without face unlock the token stays in memory only', async () => {
  const api = await renderScreen('SignIn', { answers: { signIn: { token: 'secret', user: sampleUser() } } });
  await signIn();
  expect(screen.getByRole('button', { name: 'New sale' })).toBeTruthy();
  expect(api.callsTo('getHome')[0]?.token).toBe('secret');
  expect(await tokenStorage.load()).toBeNull();
});

test('face unlock, once turned on, opens the saved app with no connection, and only for her face', async () => {
  jest.mocked(hasHardwareAsync).mockResolvedValue(true);
  let user = sampleUser();
  const api = await renderScreen('Home', {
    answers: {
      getHome: sampleHome({ lowStock: 3 }),
      getAccount: () => user,
      updateSettings: () => (user = sampleUser({ biometricEnabled: true })),
    },
  });
  await press('Turn on face unlock');
  screen.unmount();

  api.offline = true;
  jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  await renderScreen('SignIn', { api });
  expect(screen.queryByRole('button', { name: 'New sale' })).toBeNull();
  await press('Unlock as Dana Reyes');
  expect(await screen.findByRole('button', { name: 'Low stock, 3' })).toBeTruthy();
});

test('face unlock is offered with its reason at each account’s first sign-in, and the phone keeps its key', async () => {
  jest.mocked(hasHardwareAsync).mockResolvedValue(true);
  let user = sampleUser();
  const answers = { signIn: () => ({ token: 'secret', user }), getAccount: () => user };
  const api = await renderScreen('SignIn', { answers });
  const reason = () => screen.queryByText(/Your password can only be checked online/);
  async function signInAgain() {
    screen.unmount();
    await renderScreen('SignIn', { api });
    await signIn();
  }

  await signIn();
  expect(reason()).toBeTruthy();
  await press('Not now');
  await signInAgain();
  expect(screen.getByRole('button', { name: 'New sale' })).toBeTruthy();
  expect(reason()).toBeNull();
  user = sampleUser({ id: 'another' });
  await signInAgain();
  expect(reason()).toBeTruthy();

  const keys = api.callsTo('signIn').map(({ body }) => (body as { deviceKey: string }).deviceKey);
  expect(keys).toEqual([expect.stringMatching(/.{32}/), keys[0], keys[0]]);
});

test('sample data reopens after the app was closed, until its day or until the server has dropped it', async () => {
  const user = sampleUser({ expiresAt: new Date(Date.now() + 60_000).toISOString() });
  const api = await renderScreen('SignIn', {
    answers: { openSampleAccount: { token: 'sample', user }, getAccount: user },
  });
  async function restart() {
    screen.unmount();
    await renderScreen('SignIn', { api });
  }
  await press('Try with sample data');
  await restart();
  await press('Back to sample data');
  expect(await screen.findByText(/^Sample data, kept until/)).toBeTruthy();
  expect(api.callsTo('openSampleAccount')).toHaveLength(1);

  await restart();
  api.refusing = new ApiError(401, { code: 'unauthorized', message: 'Please sign in again.' });
  await press('Back to sample data');
  await wait();
  api.refusing = null;
  await press('Try with sample data');
  await wait(61_000);
  await restart();
  expect(screen.getByRole('button', { name: 'Try with sample data' })).toBeTruthy();
});
