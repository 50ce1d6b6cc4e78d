import * as Notifications from 'expo-notifications';
import { screen } from '@testing-library/react-native';
import { press, renderScreen } from '../test/render-app';

const reminder = (refId: string, inMs: number) => ({
  ...{ id: `followUpsDue_${refId}`, kind: 'followUpsDue' as const, refId, text: 'You have 2 follow-ups today.' },
  at: new Date(Date.now() + inMs).toISOString(),
});
const scheduled = jest.mocked(Notifications.scheduleNotificationAsync);
const cancelled = jest.mocked(Notifications.cancelScheduledNotificationAsync);
const phoneHolds = (...ids: string[]) =>
  jest
    .mocked(Notifications.getAllScheduledNotificationsAsync)
    .mockResolvedValue(ids.map((identifier) => ({ identifier }) as Notifications.NotificationRequest));

beforeEach(() => {
  scheduled.mockClear();
  cancelled.mockClear();
});

test('reminders that lie ahead are scheduled, and outlast the app but not a sign-out', async () => {
  const next = reminder('next', 3_600_000);
  phoneHolds(next.id, 'partySoon_called-off');
  await renderScreen('Home', { answers: { listReminders: { items: [reminder('past', -1000), next] } } });
  expect(scheduled.mock.lastCall).toMatchObject([
    { identifier: next.id, content: { body: next.text }, trigger: { type: 'date', date: Date.parse(next.at) } },
  ]);
  expect(new Set(scheduled.mock.calls.map(([{ identifier }]) => identifier))).toEqual(new Set([next.id]));
  screen.unmount();
  await renderScreen('Settings', {
    answers: { listReminders: { items: [next] }, signOut: undefined, revokeSession: undefined },
  });
  expect(cancelled).toHaveBeenCalledWith('partySoon_called-off');
  expect(cancelled).not.toHaveBeenCalledWith(next.id);

  await press('Sign out');
  expect(cancelled).toHaveBeenCalledWith(next.id);
});

test('sample data rings nothing', async () => {
  const api = await renderScreen('Home', { user: { expiresAt: '2099-01-01T00:00:00.000Z' } });
  expect(api.callsTo('listReminders')).toEqual([]);
});

test('a reminder shows with the app in front, and a tap on it opens the list', async () => {
  const data = { kind: 'followUpsDue', refId: '2026-03-02', scheduled: true };
  const notification = { request: { content: { data } } } as unknown as Notifications.Notification;
  const handler = jest.mocked(Notifications.setNotificationHandler).mock.lastCall?.[0];
  expect(await handler?.handleNotification(notification)).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });

  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce({ notification, actionIdentifier: '' });
  await renderScreen('Home');
  expect(screen.getByText('Nobody to follow up with today')).toBeOnTheScreen();
});
