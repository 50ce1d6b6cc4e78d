import { ApiError } from '@direct-sales/api-client';
import type { GuestList, OutgoingMessage, Party, PartyCart } from '@direct-sales/contract';
import { onePage, sampleChanges } from '@direct-sales/stand-ins';
import { screen } from '@testing-library/react-native';
import { press, renderScreen, type } from '../../test/render-app';

const host = (contactId: string, name: string) => ({
  ...{ contactId, name, autoCents: 1505, manualCents: 0, halfPriceItems: 0, balanceCents: 0 },
  ...{ bookingCents: 0, balanceItems: 0, pageUrl: `https://shop.test/host/a/${contactId}` },
});

const party: Party = {
  ...{ id: 'party', type: 'inPerson', title: 'Spring Night', startsAt: '2030-03-01T19:00:00.000Z', status: 'active' },
  ...{ location: null, onlineUrl: null, rsvpUrl: 'https://shop.test/rsvp/a', urlIsPublic: true, completedAt: null },
  ...{
    salesCents: 30_100,
    paidOrders: 2,
    owedItems: [],
    bookedFromId: null,
    bookedFromTitle: null,
    bookings: [],
    giveaways: [],
    hostIds: ['maya', 'zoe'],
    hostNames: ['Maya Chen', 'Zoë Park'],
  },
  hosts: [host('maya', 'Maya Chen'), host('zoe', 'Zoë Park')],
  creditRule: {
    ...{ auto: true, percent: 10, thresholdCents: 20_000, halfPriceItems: 0, bookingCents: 0, lifeDays: null },
    tiers: [{ thresholdCents: 32_500, percent: 15, halfPriceItems: 0 }],
  },
};

const rsvp = {
  partyId: 'party',
  name: 'Ann Lee',
  email: null,
  phone: null,
  response: 'yes',
  remindedAt: null,
} as const;
const guests: GuestList = {
  rsvps: [
    { ...rsvp, id: '1', contactId: 'ann' },
    { ...rsvp, id: '3', contactId: 'other-ann', response: 'no' },
  ],
  carts: [
    {
      ...{ id: 'order', number: 3, status: 'awaitingPayment', contactId: 'ann', contactName: 'Ann Lee' },
      ...{ frozen: true, invoiceId: null, units: 1, totalCents: 5000, balanceCents: 2000, refundedCents: 0 },
      ...{ refundDueCents: 0, keptCents: 3000, writtenOffCents: 0, isRequest: false, isReward: false },
    },
  ],
};

const openParty = () =>
  renderScreen('PartyDetail', { params: { partyId: 'party' }, answers: { getParty: party, getGuestList: guests } });

test('the list starts empty, with a button that plans a party', async () => {
  await renderScreen('Parties', { answers: { listParties: onePage<never>(), getDefaultCreditRule: party.creditRule } });
  await press('Plan a party');
  await press('Save');
  expect(screen.getByText('Give the party a name.')).toBeTruthy();
  expect(screen.getByText('Choose at least one host.')).toBeTruthy();
});

test('the board shows the next tier, and keeps two guests of one name apart', async () => {
  await openParty();
  expect(screen.getByText('$24.00 more unlocks 15%')).toBeTruthy();
  expect(screen.getAllByText('Ann Lee')).toHaveLength(2);
  expect(screen.getAllByText('$20.00')).toHaveLength(1);
  expect(screen.getByText('Not coming')).toBeTruthy();
});

test.each<[string, Partial<PartyCart>[], RegExp]>([
  ['all that she owes', [{}, { id: 'other', balanceCents: 500 }], /\$25\.00.*due/],
  ['a stored cart as no debt', [{ status: 'draft', balanceCents: 5000 }], /\$50\.00.*in the cart/],
  ['what she paid before a write-off', [{ status: 'completed', writtenOffCents: 2000 }], /\$30\.00.*paid/],
])('a guest’s row shows %s', async (_name, changes, figure) => {
  const carts = changes.map((change) => ({ ...guests.carts[0]!, ...change }));
  const answers = { getParty: party, getGuestList: { rsvps: [], carts } };
  await renderScreen('PartyDetail', { params: { partyId: 'party' }, answers });
  expect(screen.getByRole('button', { name: /^Ann Lee/ })).toHaveTextContent(figure);
});

test('completing shows the sum and the unpaid carts first', async () => {
  const api = await openParty();
  api.answer({ completeParty: { ...party, status: 'completed' } });
  await press('Complete party');
  expect(screen.getByText('Ann Lee $20.00. A later payment tops the credit up.')).toBeTruthy();
  expect(api.callsTo('completeParty')).toHaveLength(0);
  await press('Complete and post credit');
  expect(screen.getByText('Party completed. $30.10 of credit posted.')).toBeTruthy();
});

test('credit by hand that is refused keeps what she typed', async () => {
  const api = await openParty();
  await press('Credit by hand for Zoë Park');
  type('Amount', '5');
  await press('Referral');
  api.answer({
    addHostCredit() {
      throw new ApiError(409, { code: 'refused', message: 'Not now.' });
    },
  });
  await press('Add credit');
  expect(api.callsTo('addHostCredit')).toMatchObject([
    { body: { contactId: 'zoe', partyId: 'party', amountCents: 500, reason: 'Referral' } },
  ]);
  expect(screen.getByText('Not now.')).toBeTruthy();
  expect(screen.getByDisplayValue('5')).toBeTruthy();
});

test('a message that the server could not mail says why, and offers only the ways that it can go', async () => {
  const message: OutgoingMessage = {
    ...{
      id: 'message',
      kind: 'partyReminder',
      refId: '1',
      openedAt: null,
      name: 'Ann Lee',
      email: 'ann@example.com',
      phone: null,
      subject: 'Reminder',
      text: 'Hello',
    },
    ...{ status: 'ready', problem: 'The mail server refused this message.', createdAt: party.startsAt, sentAt: null },
  };
  await renderScreen('ReadyToSend', { answers: { listOutbox: { items: [message], nextCursor: null } } });
  expect(screen.getByText('The mail server refused this message.')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'E-mail: Ann Lee' })).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Text: Ann Lee' })).toBeNull();
});

test('today’s party is there with no signal, though she never opened it', async () => {
  const listChanges = sampleChanges({ parties: [{ ...party, startsAt: new Date().toISOString() }] });
  const api = await renderScreen('Home', { answers: { listChanges } });
  screen.unmount();
  api.offline = true;
  await renderScreen('Parties', { api, params: { filter: 'today' } });
  await press(/Spring Night/);
  expect(screen.getByRole('heading', { name: 'Spring Night' })).toBeTruthy();
});

test('a ledger does not call her money overdrawn when only a half-price item is', async () => {
  const balance = { id: 'zoe', name: 'Zoë Park', balanceCents: 1500, halfPriceItems: -1 };
  const getCreditStatement = { ...balance, expiring: [], lines: [], parties: [] };
  await renderScreen('CreditLedger', { params: { contactId: 'zoe' }, answers: { getCreditStatement } });
  expect(screen.getByText('to spend, but 1 half-price item overdrawn')).toBeTruthy();
});

test('completing a reopened party says what stays expired, before and after', async () => {
  const staysExpired = [{ contactId: 'maya', name: 'Maya Chen', amountCents: 1105, halfPriceItems: 0 }];
  const completeParty: Party = { ...party, status: 'completed' };
  const answers = { getParty: { ...party, staysExpired }, getGuestList: guests, completeParty };
  await renderScreen('PartyDetail', { params: { partyId: 'party' }, answers });
  expect(screen.getByText('Host · $11.05 expired')).toBeTruthy();
  await press('Complete party');
  expect(screen.getByText('Of these rewards, that is $11.05 for Maya Chen.')).toBeTruthy();
  await press('Complete and post credit');
  expect(screen.getByText('Party completed. $11.05 stayed expired.')).toBeTruthy();
});
