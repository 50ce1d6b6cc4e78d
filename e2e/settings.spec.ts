import { expect, expectAccessible, field, PASSWORD, shown, test } from './support';

test('she sets how orders start, and what they charge', async ({ page, consultant, taps }) => {
  await consultant.open('settings');
  await expect(shown(page, 'This server sends no e-mail')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Face unlock' })).toHaveCount(0);
  await expectAccessible(page);

  await taps.on(/Orders, shipping and tax/);
  await taps.on(page.getByRole('checkbox', { name: 'Inventory' }));
  await expect(page.getByRole('radio', { name: 'Dropship' })).toBeChecked();
  await taps.on(page.getByRole('radio', { name: 'Open-order' }));
  await field(page, 'Minimum shipping charge').fill('7');
  await field(page, 'Sales tax').fill('825');
  await field(page, 'Payment instructions').fill('Venmo @dana');
  await taps.on('Save');
  await expect(shown(page, 'Enter a percentage from 0 to 100.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Sales tax').fill('8.25');
  await taps.on('Save');
  await expect(shown(page, 'Open-order by default · $7.00 shipping · 8.25% tax')).toBeVisible();

  await taps.on(/Name and time zone/);
  await field(page, 'Your name').fill('Dana’s Shop');
  await taps.on('Time zone, Central time');
  await field(page, 'Search by city').fill('sydney');
  await taps.on(/^Sydney time/);
  await taps.on('Time zone, Sydney time');
  await taps.on(/^Pacific time/);
  await taps.on('Save');
  await expect(shown(page, 'Dana’s Shop · Pacific time')).toBeVisible();
  expect(await consultant.api.call('getSettings')).toMatchObject({
    fulfillmentOptions: ['dropship', 'openOrder'],
    defaultOrderMode: 'openOrder',
    minShippingCents: 700,
    taxPercent: 8.25,
    paymentInstructions: 'Venmo @dana',
    timeZone: 'America/Los_Angeles',
  });
});

test('she adds chat hours for several days, up to midnight, and removes one', async ({ page, consultant, taps }) => {
  const choose = async (group: string, name: string) =>
    taps.on(page.getByRole('radiogroup', { name: group, exact: true }).getByRole('radio', { name, exact: true }));
  await consultant.open('settings/chat-hours');
  await taps.on('Add hours');
  await taps.on('Save hours');
  await expect(shown(page, 'Choose a day.')).toBeVisible();
  for (const name of ['Mon', 'Tue']) await taps.on(page.getByRole('checkbox', { name }));
  await taps.on('Until, 5:00 PM');
  await choose('Half of the day', 'AM');
  await taps.on('Done');
  await taps.on('Until, 5:00 AM');
  await choose('Hour', '9');
  await taps.on('Done');
  await taps.on('Save hours');
  await expect(shown(page, 'The end must differ from the start.')).toBeVisible();
  await taps.on('Until, 9:00 AM');
  await choose('Hour', '12');
  await taps.on('Done');
  await taps.on('Save hours');

  await taps.on('Remove Tuesday, 9:00 AM – 12:00 AM');
  await expect(shown(page, 'Hours removed')).toBeVisible();
  await expectAccessible(page);
  expect((await consultant.api.call('getSettings')).chatBlocks).toEqual([{ day: 1, start: '09:00', end: '24:00' }]);
});

test('she changes her password, signs out, and signs in with the new one', async ({ page, consultant, taps }) => {
  await consultant.open('settings');
  await taps.on('Change password');
  await field(page, 'Current password').fill('not this one');
  await field(page, 'New password').fill('a brand new password');
  await taps.on('Save');
  await expect(shown(page, 'That password is wrong.')).toBeVisible();
  await field(page, 'Current password').fill(PASSWORD);
  await taps.on('Save');
  await expect(shown(page, 'Password changed')).toBeVisible();

  await taps.on('Sign out');
  await taps.on('Forgot your password?');
  await expect(shown(page, 'This server cannot send e-mail')).toBeVisible();
  await taps.on('Back to sign in');
  await field(page, 'E-mail').fill(consultant.session.user.email);
  await field(page, 'Password').fill('a brand new password');
  await taps.on('Sign in');
  await expect(page.getByRole('button', { name: 'New sale' })).toBeVisible();
});

test('deleting the account leaves nothing on the server or the phone', async ({ page, consultant, taps }) => {
  const { id, email } = consultant.session.user;
  await consultant.open('settings');
  await taps.on('Delete account');
  await taps.on('Delete my account');
  await expect(shown(page, 'Enter your password.')).toBeVisible();
  await field(page, 'Password').fill(PASSWORD);
  await taps.on('Delete my account');
  await taps.on('Delete');

  await expect(shown(page, 'Your account and all its data have been deleted.')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain(id);
  await expect(consultant.api.call('signIn', { body: { email, password: PASSWORD } })).rejects.toMatchObject({
    status: 401,
  });
});
