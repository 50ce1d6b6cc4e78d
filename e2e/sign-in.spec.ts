import { expect, expectAccessible, field, PASSWORD, shown, test } from './support';

test('she signs up for a practice account, which is marked and survives a reload', async ({ page, taps }) => {
  await page.goto('/app/');
  await taps.on('Create an account');
  await field(page, 'Your name').fill('Dana Reyes');
  await field(page, 'E-mail').fill(`${crypto.randomUUID()}@example.com`);
  await field(page, 'Password').fill('short');
  await taps.on(page.getByRole('switch', { name: 'Practice account' }));
  await taps.on('Sign up');
  await expect(shown(page, 'Use at least 8 characters.')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Password').fill(PASSWORD);
  await taps.on('Sign up');
  await expect(page.getByRole('button', { name: 'Low stock, 0' })).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Practice account')).toBeVisible();
  await expectAccessible(page);
  await taps.on(page.getByRole('tab', { name: 'More' }));
  await expectAccessible(page);
});

test('a wrong password gets a message, and the right one leads Home', async ({ page, consultant, taps }) => {
  await page.goto('/app/');
  await field(page, 'E-mail').fill(consultant.session.user.email);
  await field(page, 'Password').fill('not her password');
  await taps.on('Sign in');
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expectAccessible(page);

  await field(page, 'Password').fill(PASSWORD);
  await taps.on('Sign in');
  await expect(page.getByRole('button', { name: 'New sale' })).toBeVisible();
});

test('the offline notice comes and goes by itself', async ({ page, network }) => {
  await network.disconnect();
  await page.goto('/app/');
  await expect(shown(page, 'You are offline')).toBeVisible();
  await network.reconnect();
  await expect(shown(page, 'You are offline')).toBeHidden();
});

test('a revoked token returns her to Sign in', async ({ page, consultant }) => {
  await consultant.open('contacts');
  // With the app open, a read in the background could meet the revoked token first.
  await page.goto('/health');
  await consultant.api.call('signOut');
  await page.goto('/app/contacts');
  await expect(shown(page, 'Your session has ended')).toBeVisible();
  expect(await page.evaluate(() => sessionStorage.length)).toBe(0);
});
