import { dayOf } from '@direct-sales/domain';
import { expect, expectAccessible, field, shown, test } from './support';
import { handedOn } from './support/other-apps';
import { stockProduct } from './support/stock';

test('she works through today’s follow-ups, and takes a mistake back', async ({ page, consultant, taps, network }) => {
  const { api, session } = consultant;
  const today = dayOf(Date.now(), session.user.timeZone);
  await api.call('createContact', { body: { name: 'Ana Ruiz', phone: '202 555 0110', birthday: today.slice(5) } });
  const bea = await api.call('createContact', { body: { name: 'Bea Ortiz', email: 'bea@example.com' } });
  const productId = await stockProduct(api, 'Rose balm');

  await consultant.open(`contacts/${bea.id}`);
  await taps.on('Add a follow-up');
  await taps.on(page.getByRole('radio', { name: 'When a product is back' }));
  await taps.on('Save');
  await expect(shown(page, 'Choose a product.')).toBeVisible();
  await taps.on(/^Product/);
  await taps.on(/^Rose balm/);
  await field(page, 'Note').fill('Wants two');
  await taps.on('Save');
  await expect(page.getByRole('button', { name: /^Asked for Rose balm · Wants two/ })).toBeVisible();
  await api.call('addStockMove', { body: { productId, kind: 'count', counted: 4 } });

  await consultant.open();
  await taps.on(/^Follow-ups.*2 due today/);
  await expect(shown(page, 'Rose balm is in stock · Wants two')).toBeVisible();
  await expectAccessible(page);
  expect(await handedOn(page, taps, 'Text: Ana Ruiz')).toMatch(/^sms:2025550110\?body=Hi Ana, .* Happy birthday!/);
  await expect(page.getByRole('button', { name: 'Text: Ana Ruiz' })).toBeHidden();

  await taps.on('Done, put off or skip: Bea Ortiz');
  await taps.on('Put off for a week');
  await expect(shown(page, 'Nobody to follow up with today')).toBeVisible();
  await taps.on('Undo');
  const mail = await handedOn(page, taps, 'E-mail: Bea Ortiz');
  expect(mail).toContain('Rose balm is back in stock');
  expect(mail).not.toContain('Wants two');

  await taps.on(page.getByRole('tab', { name: 'Done' }));
  await taps.on('Put back: Ana Ruiz');
  await taps.on(page.getByRole('tab', { name: 'Today' }));
  await expect(page.getByRole('button', { name: 'Call: Ana Ruiz' })).toBeVisible();
  await network.disconnect();
  expect(await handedOn(page, taps, 'Call: Ana Ruiz')).toBe('tel:2025550110');
  await expect(shown(page, 'Nobody to follow up with today')).toBeVisible();
  await network.reconnect();
  await expect.poll(async () => (await api.call('getHome')).followUpsDue).toBe(0);
  await expect(shown(page, 'You are offline')).toBeHidden();

  await taps.on('Follow-up settings');
  await field(page, 'Say thanks').fill('');
  await field(page, 'Check in').fill('10');
  await taps.on('Save');
  await expect(shown(page, 'Settings saved')).toBeVisible();
  expect(await api.call('getSettings')).toMatchObject({ thankYouDays: null, checkInDays: 10, reorderDays: 60 });
});

test('she tags a contact, and lists those of one tag', async ({ page, consultant, taps }) => {
  const { api } = consultant;
  await api.call('createContact', { body: { name: 'Ana Ruiz', tags: ['VIP'] } });
  const bea = await api.call('createContact', { body: { name: 'Bea Ortiz' } });
  await consultant.open(`contacts/${bea.id}`);
  await taps.on('Edit');
  await field(page, 'Tags').pressSequentially('Book club, bride');
  await taps.on('VIP');
  await taps.on('Save');
  await expect(shown(page, 'Tags: Book club, bride, VIP')).toBeVisible();

  await consultant.open('contacts');
  await taps.on('Show a tag');
  await taps.on('bride');
  await expect(page.getByRole('button', { name: /^(Ana|Bea)/ })).toHaveText([/Bea Ortiz/]);
  await taps.on('Remove bride');
  await expect(page.getByRole('button', { name: /^(Ana|Bea)/ })).toHaveCount(2);
});
