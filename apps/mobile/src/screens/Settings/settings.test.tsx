import { sampleUser } from '@direct-sales/stand-ins';
import { fireEvent, screen } from '@testing-library/react-native';
import { authenticateAsync, hasHardwareAsync } from 'expo-local-authentication';
import { press, renderScreen, type, wait } from '../../test/render-app';
import { joinBlocks } from './chat-blocks';
import { describeTimeZone, findTimeZones } from './time-zones';

const getMailStatus = { canSend: true };

test('face unlock is hidden on a phone without it', async () => {
  await renderScreen('Settings', { answers: { getMailStatus } });
  expect(screen.getByText('Change password')).toBeTruthy();
  expect(screen.queryByLabelText('Face unlock')).toBeNull();
});

test('face unlock turns on only once the phone has seen her face', async () => {
  jest.mocked(hasHardwareAsync).mockResolvedValue(true);
  jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  const api = await renderScreen('Settings', { answers: { getMailStatus, updateSettings: sampleUser() } });
  for (const calls of [[], [{ body: { biometricEnabled: true } }]]) {
    fireEvent(screen.getByLabelText('Face unlock'), 'valueChange', true);
    await wait();
    expect(api.callsTo('updateSettings')).toMatchObject(calls);
  }
});

test('her address shows as confirmed once she has followed the link', async () => {
  const api = await renderScreen('Settings', { answers: { getMailStatus, requestEmailConfirmation: () => undefined } });
  await press('Send a confirmation link');
  expect(screen.getByText('Not confirmed')).toBeTruthy();
  api.answer({ getAccount: sampleUser({ emailConfirmed: true }) });
  await wait(5000);
  expect(await screen.findByText('Confirmed')).toBeTruthy();
});

test('asking for a reset link does not say whether the address has an account', async () => {
  await renderScreen('SignIn', { answers: { getMailStatus, requestPasswordReset: () => undefined } });
  await press('Forgot your password?');
  type('E-mail', 'Dana@Example.com');
  await press('Send the link');
  expect(await screen.findByText(/If dana@example.com has an account/)).toBeTruthy();
});

test('chat hours that touch or overlap on one day become one block', () => {
  const block = (day: number, start: string, end: string) => ({ day, start, end });
  const blocks = [block(2, '10:00', '11:00'), block(1, '12:00', '17:00'), block(1, '09:00', '12:00')];
  expect(joinBlocks([...blocks, block(1, '13:00', '14:00'), block(1, '19:00', '24:00')])).toEqual([
    block(1, '09:00', '17:00'),
    block(1, '19:00', '24:00'),
    block(2, '10:00', '11:00'),
  ]);
});

test.each([
  ['America/Chicago', 'Central time'],
  ['America/Argentina/Buenos_Aires', 'Buenos Aires time'],
  ['Etc/GMT+6', 'UTC−6'],
  ['Etc/GMT-10', 'UTC+10'],
])('the zone %s reads as %s', (zone, words) => {
  expect(describeTimeZone(zone)).toBe(words);
});

test.each([
  ['Dallas', 'America/Chicago'],
  ['el paso, texas', 'America/Denver'],
  ['Seattle', 'America/Los_Angeles'],
  ['atlanta', 'America/New_York'],
  ['Utah', 'America/Denver'],
  ['Montréal', 'America/Toronto'],
  ['Mumbai', 'Asia/Kolkata'],
])('a search for %s finds %s first', (text, zone) => {
  expect(findTimeZones(text, [])[0]?.zone).toBe(zone);
});
