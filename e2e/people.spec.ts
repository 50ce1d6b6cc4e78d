import type { Page } from '@playwright/test';
import { expect, expectAccessible, field, shown, test } from './support';
import { chooseFile } from './support/files';
import { row, stockUp } from './support/selling';
import type { Taps } from './support/taps';

const checkbox = (page: Page, name: RegExp) => page.getByRole('checkbox', { name });

async function choose(taps: Taps, action: string, menu = 'More actions') {
  await taps.on(menu);
  await taps.on(action);
}

test('a couple who share an address come to a party, a second is booked from it, and a third is called off', async ({
  page,
  context,
  consultant,
  taps,
}) => {
  test.setTimeout(180_000);
  const { api } = consultant;
  await stockUp(consultant, 'Gift set', 21_400);
  await stockUp(consultant, 'Rose balm', 900);
  const host = await api.call('createContact', { body: { name: 'Maya Chen' } });
  const startsAt = new Date(Date.now() + 3 * 86_400_000).toISOString();
  const creditRule = { percent: 10, thresholdCents: 20_000, tiers: [{ percent: 15, thresholdCents: 50_000 }] };
  const plan = (title: string) =>
    api.call('createParty', { body: { type: 'inPerson', title, startsAt, hostIds: [host.id], creditRule } });
  const [first, third] = [await plan('Spring Night'), await plan('Summer Social')];

  const guest = await context.newPage();
  for (const name of ['Mary Smith', 'Tom Smith']) {
    await guest.goto(first.rsvpUrl);
    await guest.getByLabel('Your name').fill(name);
    await guest.getByLabel('E-mail').fill('smiths@example.com');
    await guest.getByRole('button', { name: 'Send my answer' }).click();
    await expect(guest.getByText('You’re on the list.')).toBeVisible();
  }

  await test.step('the first party', async () => {
    await page.bringToFront();
    await consultant.open(`parties/${first.id}`);
    await taps.on('Edit party');
    await field(page, 'Booking reward').fill('15');
    await field(page, 'Credit lasts (days)').fill('30');
    await taps.on('Save');
    await expect(shown(page, '$15.00 for each booking · Credit lasts 30 days')).toBeVisible();

    await taps.on(row(page, 'Tom Smith'));
    await taps.on(row(page, 'Gift set'));
    await taps.on(row(page, 'Take payment'));
    await taps.on(row(page, 'Cash'));
    await taps.on('Record payment');
    await taps.on('Done');
    await expect(row(page, 'Tom Smith')).toContainText(/\$214\.00\s*paid/);
    await expect(row(page, 'Mary Smith')).not.toContainText('$');

    await choose(taps, 'Prize or sample');
    await taps.on(row(page, 'Rose balm'));
    await taps.on('Save');
    await taps.on(page.getByRole('tab', { name: /Given \(1\)/ }));
    await expect(shown(page, 'Door prizes')).toBeVisible();
    await taps.on(page.getByRole('tab', { name: /Guests/ }));
    await taps.on('Complete party');
    await taps.on('Complete and post credit');
    await expect(row(page, 'credited')).toContainText('$21.40');
  });

  await test.step('the second, booked from it', async () => {
    await choose(taps, 'Book a party', 'More for Mary Smith');
    await expect(field(page, 'Party name')).toHaveValue('Mary Smith’s party');
    await taps.on('Save');
    await expect(row(page, 'Booked from Spring Night')).toBeVisible();
    await taps.on('Complete party');
    await expect(page.getByRole('dialog', { name: 'Complete party' })).toContainText('Booking reward for Maya Chen');
    await taps.on('Complete and post credit');
    await taps.on('Back');
    await expect(row(page, '$15.00 for bookings')).toContainText('$36.40');
    await expectAccessible(page);

    await choose(taps, 'Share the host’s page');
    await guest.goto(await shown(page, /\/host\//).innerText());
    await expect(guest.getByRole('main')).toContainText('$36.40 to spend now');
    await expect(guest.getByRole('main')).not.toContainText('Smith');
    await expectAccessible(guest);
  });

  await test.step('the third, called off', async () => {
    await consultant.open(`parties/${third.id}`);
    await taps.on('Add guests');
    await taps.on(row(page, 'From an earlier party'));
    await taps.on(row(page, 'Spring Night'));
    await expect(checkbox(page, /Maya Chen/)).toBeDisabled();
    await taps.on(row(page, 'Everyone'));
    await expectAccessible(page);
    await taps.on('Add 2 guests');
    await choose(taps, 'Call off party');
    await taps.on('Call off');
    await expect(page.getByRole('button', { name: 'Bring party back' })).toBeVisible();
    await taps.on('Send');
    await expect(row(page, 'Called off: Summer Social')).toHaveCount(1);
    await guest.goto(third.rsvpUrl);
    await expect(guest.getByText('This party was called off')).toBeVisible();
  });
});

test('she is warned of a twin, merges two, and deletes many', async ({ page, consultant, taps }) => {
  const add = (name: string, phone?: string) => consultant.api.call('createContact', { body: { name, phone } });
  const maya = await add('Maya Chen', '312.555.0188');
  await consultant.api.call('addHostCredit', { body: { contactId: maya.id, amountCents: 1000, reason: 'Gift' } });
  for (const name of ['Old Lead', 'Older Lead']) await add(name);
  await consultant.open('contacts');
  await field(page, 'Search contacts').fill('+1 312 555 0188');
  await expect(row(page, /Maya|Lead$/)).toHaveText([/Maya Chen/]);
  await field(page, 'Search contacts').fill('');

  await taps.on('New contact');
  await field(page, 'Name').fill('Chen, Maya');
  await field(page, 'Phone').fill('312-555-0188');
  await field(page, 'Birthday').fill('3/14');
  await expect(page.getByRole('button', { name: 'Open Maya Chen' })).toBeVisible();
  await taps.on('Save');
  await taps.on('Add anyway');
  await expect(shown(page, 'Birthday March 14')).toBeVisible();
  await taps.on('Back');

  await choose(taps, 'Find duplicates');
  await taps.on(row(page, 'Maya Chen and Chen, Maya'));
  await taps.on('Not the same person');
  await expect(shown(page, 'No likely duplicates')).toBeVisible();
  await taps.on('Undo');
  await taps.on(row(page, 'Maya Chen and Chen, Maya'));
  await expectAccessible(page);
  await taps.on('Merge contacts');
  await expect(shown(page, 'No likely duplicates')).toBeVisible();
  await taps.on('Back');

  await choose(taps, 'Select contacts');
  await taps.on('Select all');
  await taps.on('Delete');
  await taps.on(page.getByRole('dialog').getByRole('button', { name: 'Delete' }));
  await expect(shown(page, '2 contacts deleted. Maya Chen has a host credit balance of $10.00')).toBeVisible();
  expect((await consultant.api.call('listContacts')).items).toMatchObject([{ name: 'Maya Chen', birthday: '03-14' }]);
});

test('an import shows each match by name, and she joins, splits and leaves out rows', async ({
  page,
  consultant,
  taps,
}) => {
  for (const [name, phone] of [
    ['Jennifer Cole', '312 555 0101'],
    ['Jo Reed', undefined],
  ] as const) {
    await consultant.api.call('createContact', { body: { name, phone } });
  }
  await consultant.open('import?kind=contacts');
  await chooseFile(
    page,
    'people.csv',
    'Name,Phone\nJen,312-555-0101\n"Reed, Jo",312-555-0102\nPizza Place,312-555-0103',
  );
  await expect(row(page, 'Reed, Jo')).toContainText('Same person as Jo Reed');
  await expectAccessible(page);
  for (const [name, choice, result] of [
    ['May be Jennifer Cole', 'Join to Jennifer Cole', 'Same person as Jennifer Cole'],
    ['Reed, Jo', 'Add as another person', 'Kept apart from Jo Reed'],
    ['Pizza Place', 'Leave it out', 'You chose to leave it out.'],
  ] as const) {
    await taps.on(row(page, name));
    await taps.on(choice);
    await expect(shown(page, result)).toBeVisible();
  }
  await taps.on('Import 2 contacts');
  await expect(shown(page, /contacts? imported/)).toBeVisible();
  const { items } = await consultant.api.call('listContacts');
  expect(items.map(({ name }) => name)).toEqual(['Jennifer Cole', 'Jo Reed', 'Jo Reed']);
});

test('a guest gets a second cart, a doubtful customer is asked about, and a correction names its party', async ({
  page,
  consultant,
  taps,
}) => {
  const { api } = consultant;
  await stockUp(consultant, 'Rose balm', 900);
  const host = await api.call('createContact', { body: { name: 'Jennifer Cole', phone: '312 555 0101' } });
  const creditRule = { percent: 10, thresholdCents: 0 };
  const party = await api.call('createParty', {
    body: {
      type: 'inPerson',
      title: 'Spring Night',
      startsAt: new Date().toISOString(),
      hostIds: [host.id],
      creditRule,
    },
  });
  await consultant.open(`parties/${party.id}`);
  for (let cart = 0; cart < 2; cart++) {
    await choose(taps, 'Start another cart', 'More for Jennifer Cole');
    await taps.on(row(page, 'Rose balm'));
    await taps.on('Review cart');
    await taps.on('Back');
  }
  await expect(page.getByRole('tab', { name: /Carts \(2\)/ })).toBeVisible();

  await taps.on('New cart');
  await taps.on(row(page, 'Rose balm'));
  await taps.on('Review cart');
  await taps.on('New customer');
  await field(page, 'Name').fill('Jen');
  await field(page, 'Phone').fill('(312) 555-0101');
  await taps.on('Use Jennifer Cole');
  await expect(page.getByRole('button', { name: /^Customer/ })).toContainText('Jennifer Cole');

  await consultant.open(`credits/${host.id}`);
  await taps.on('Credit by hand');
  await taps.on(page.getByRole('radio', { name: 'Take away' }));
  await field(page, 'Half-price items').fill('3');
  await expect(shown(page, 'This leaves Jennifer Cole 3 half-price items overdrawn.')).toBeVisible();
  await taps.on(/^For which party/);
  await taps.on(page.getByRole('radio', { name: 'Spring Night' }));
  await taps.on('Correction');
  await taps.on('Take credit away');
  await expect(shown(page, 'and 3 half-price items overdrawn')).toBeVisible();
  await taps.on('Correct: Correction');
  await taps.on('Add credit');
  await expect(shown(page, 'and 3 half-price items overdrawn')).toBeHidden();
  expect((await api.call('listHostCredits')).items).toMatchObject(
    [-3, 3].map((halfPriceItems) => ({ partyId: party.id, halfPriceItems })),
  );
});
