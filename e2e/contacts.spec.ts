import { expect, expectAccessible, field, shown, test } from './support';

test('she adds a contact from the empty list, and the list shows it', async ({ page, consultant, taps }) => {
  await consultant.open('contacts');
  await expect(shown(page, 'No contacts yet')).toBeVisible();
  await taps.on('Add a contact');
  await field(page, 'Name').fill('Maya Chen');
  await field(page, 'E-mail').fill('maya@');
  await taps.on('Save');
  await expect(shown(page, 'Enter an e-mail address')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'E-mail').fill('maya@example.com');
  await taps.on('Save');
  await expect(page.getByRole('heading', { name: 'Maya Chen' })).toBeVisible();
  await expectAccessible(page);
  await page.goBack();
  await expect(page.getByRole('button', { name: /Maya Chen/ })).toBeVisible();
  await expectAccessible(page);
});

test('search and the status filter work, online and offline', async ({ page, consultant, network, taps }) => {
  await consultant.api.call('createContact', { body: { name: 'Zoë Park', status: 'host' } });
  await consultant.api.call('createContact', { body: { name: 'Maya Chen', status: 'lead' } });
  const rows = page.getByRole('button', { name: /Park|Chen/ });
  await consultant.open('contacts');
  await expect(rows).toHaveCount(2);
  await taps.on(page.getByRole('tab', { name: 'Lead' }));
  await expect(rows).toHaveText([/Maya Chen/]);

  await network.disconnect();
  await page.reload();
  await expect(shown(page, 'You are offline')).toBeVisible();
  await field(page, 'Search contacts').fill('zoe');
  await expect(rows).toHaveText([/Zoë Park/]);
});

test('a long list loads page after page', async ({ page, consultant }) => {
  for (let n = 100; n < 230; n += 1) await consultant.api.call('createContact', { body: { name: `Guest ${n}` } });
  await consultant.open('contacts');
  await page.getByRole('button', { name: /Guest 103/ }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2500);
    await expect(shown(page, 'Guest 229')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('leaving an edit asks first', async ({ page, consultant, taps }) => {
  const { id } = await consultant.api.call('createContact', { body: { name: 'Maya Chen' } });
  await consultant.open(`contacts/${id}`);
  await taps.on('Edit');
  await field(page, 'Name').fill('Maya Ortiz');
  await taps.on('Back');
  await taps.on('Keep editing');
  await expect(field(page, 'Name')).toHaveValue('Maya Ortiz');
  await taps.on('Back');
  await taps.on('Discard');
  await expect(page.getByRole('heading', { name: 'Maya Chen' })).toBeVisible();
});

test('a contact whose answer is lost is sent again by itself, and added once', async ({
  page,
  consultant,
  network,
  taps,
}) => {
  await consultant.open('contact-editor');
  await field(page, 'Name').fill('Maya Chen');
  await network.loseNextAnswer(/\/contacts$/);
  await taps.on('Save');
  await expect(shown(page, 'No answer yet: Add a contact')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Maya Chen' })).toBeVisible();
  expect((await consultant.api.call('listContacts')).items).toHaveLength(1);
});
