import { screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { renderScreen } from '../test/render-app';

test('with the app in front, a notification sounds and shows no banner', async () => {
  const handler = jest.mocked(Notifications.setNotificationHandler).mock.lastCall?.[0];
  expect(await handler?.handleNotification({ request: { content: {} } } as Notifications.Notification)).toMatchObject({
    shouldPlaySound: true,
    shouldShowBanner: false,
    shouldShowList: Platform.OS === 'ios',
  });
});

test('a tap that started the app opens its subject once she is signed in', async () => {
  const data = { kind: 'invoicePaid', refId: 'invoice-1' };
  const tap = { notification: { request: { content: { data } } } } as unknown as Notifications.NotificationResponse;
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(tap);

  const api = await renderScreen('Home');
  expect(api.callsTo('getInvoice')).toMatchObject([{ params: { id: 'invoice-1' } }]);
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
