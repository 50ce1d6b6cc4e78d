import { expect, expectAccessible, field, PASSWORD, shown, test } from './support';

test('she changes her address, and goes from her practice account to a real one', async ({
  page,
  practiceConsultant,
  taps,
}) => {
  const { id, email } = practiceConsultant.session.user;
  const newEmail = `new.${email}`;
  await practiceConsultant.api.call('createContact', { body: { name: 'Made-up Mary' } });
  await practiceConsultant.open('settings');
  await taps.on(new RegExp(`^${email}`));
  await field(page, 'New e-mail').fill(newEmail);
  await field(page, 'Password').fill(PASSWORD);
  await expectAccessible(page);
  await taps.on('Save');
  await expect(page.getByRole('button', { name: new RegExp(`^${newEmail}`) })).toBeVisible();

  await taps.on(/^Start my real account/);
  await field(page, 'Password').fill(PASSWORD);
  await expectAccessible(page);
  await taps.on('Start my real account');
  await taps.on('Delete and start');
  await taps.on('Go to Home');
  await expect(page.getByRole('button', { name: 'New sale' })).toBeVisible();
  await expect(shown(page, 'Practice account')).toBeHidden();
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain(id);
  await page.goto('/app/settings');
  await expect(shown(page, newEmail)).toBeVisible();
});

test('after a lost answer, a changed password is not called wrong, and a deletion is told as one', async ({
  page,
  consultant,
  taps,
  network,
}) => {
  await consultant.open('settings');
  await taps.on('Change password');
  await field(page, 'Current password').fill(PASSWORD);
  await field(page, 'New password').fill('a brand new password');
  await network.loseNextAnswer(/\/auth\/password$/);
  await taps.on('Save');
  await expect(shown(page, 'You are offline').first()).toBeVisible();
  await expect(async () => {
    await taps.on('Save');
    await expect(shown(page, 'Password changed')).toBeVisible({ timeout: 3000 });
  }).toPass();

  await taps.on('Delete account');
  await field(page, 'Password').fill('a brand new password');
  await network.loseNextAnswer(/\/account$/);
  await taps.on('Delete my account');
  await taps.on('Delete');
  await expect(shown(page, 'Your account and all its data have been deleted.')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain(consultant.session.user.id);
});
