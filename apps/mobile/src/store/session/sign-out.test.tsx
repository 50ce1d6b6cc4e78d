import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { press, renderScreen, wait } from '../../test/render-app';

const SHA256_OF_TOKEN = '3c469e9d6c5875d37a43f353d4f88e61fcf812c66eee3457465a40b0da4153e0';

test('signing out with no signal revokes the token once there is one, and keeps only its hash meanwhile', async () => {
  const api = await renderScreen('Settings', { answers: { revokeSession: undefined } });
  api.offline = true;
  await press(/Sign out/);
  await wait();
  expect(await AsyncStorage.getItem('device/revocations')).toContain(SHA256_OF_TOKEN);
  screen.unmount();

  await renderScreen('SignIn', { api });
  act(() => jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({} as never));
  await wait();
  api.offline = false;
  await wait(2500);
  await wait();
  expect(await AsyncStorage.getItem('device/revocations')).not.toContain(SHA256_OF_TOKEN);
  expect(api.callsTo('revokeSession')).toMatchObject([{ body: { tokenSha256: SHA256_OF_TOKEN }, token: undefined }]);
});
