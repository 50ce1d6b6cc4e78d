import type { PartyInput } from '@direct-sales/contract';
import { shiftDay } from '@direct-sales/domain';
import { newId } from '../../ids';
import { iso } from '../../time';
import { requestChat } from '../chat/entry';
import { updateSalesPage } from '../chat/sales-page';
import { updateContact } from '../contacts/contacts';
import { createFollowUp, listFollowUps, markFollowUp } from '../follow-ups/follow-ups';
import { createInvoice, sendInvoice } from '../invoices/invoices';
import { createLink } from '../links/links';
import { returnOrder } from '../orders/after-sale';
import { placeOrder } from '../orders/on-account';
import { addGuest } from '../parties/guests';
import { createParty } from '../parties/parties';
import { completeParty, startParty } from '../parties/stages';
import { sendRefunds } from '../payments/refunds';
import { adjust } from '../stock/moves';
import { changeCart, checkOut } from '../wholesale/cart-changes';
import { receiveOrder } from '../wholesale/receiving';
import type { SampleCustomer } from './sample-catalog';
import { recordExpenses } from './sample-expenses';
import { openSampleShop } from './sample-opening';
import { CARD, CASH, VENMO, type SampleShop } from './sample-shop';

const CREDIT_RULE: PartyInput['creditRule'] = {
  auto: true,
  percent: 10,
  thresholdCents: 20_000,
  halfPriceItems: 0,
  tiers: [{ percent: 15, thresholdCents: 40_000, halfPriceItems: 2 }],
  bookingCents: 1500,
  lifeDays: null,
};

function planParty(
  shop: SampleShop,
  title: string,
  at: number,
  hosts: SampleCustomer[],
  guests: SampleCustomer[],
  bookedFromId?: string,
): Promise<string> {
  return shop.books.transact(async (tx) => {
    const hostIds = hosts.map((name) => shop.idOf(name));
    const party = { title, startsAt: iso(at), location: '12 Sample Street', hostIds, bookedFromId };
    const { id } = await createParty(tx, { ...party, type: 'inPerson', creditRule: CREDIT_RULE, saveAsDefault: true });
    for (const name of guests) await addGuest(tx, id, { contactId: shop.idOf(name), response: 'yes' });
    return id;
  });
}

/** Gives the id of the party that was held. */
async function firstWeeks(shop: SampleShop): Promise<string> {
  shop.daysAgo(29);
  await shop.sell('Ana Ruiz', { 'CAN-101': 2, 'WAX-201': 2 }, CASH, { couponCodes: ['WELCOME10'] });
  await shop.sell(null, { 'SKN-404': 3 }, CASH);
  shop.daysAgo(27, '10:30');
  await shop.sell('Beth Olsen', { 'SKN-402': 1, 'SKN-403': 1 }, { ...CARD, saveCard: true });
  shop.daysAgo(24, '16:15');
  await shop.sell('Carla Diaz', { 'SET-001': 2 }, VENMO);
  await shop.sell('Dana Kim', { 'WAX-201': 4, 'WAX-202': 2, 'HOM-301': 1 }, CARD, { couponCodes: ['MELTS'] });

  shop.daysAgo(21, '19:00');
  const guests: SampleCustomer[] = ['Carla Diaz', 'Erin Walsh', 'Faith Okoro', 'Grace Liu'];
  const partyId = await planParty(
    shop,
    'Candle night at Ana’s',
    shop.timeOn(-21, '18:30'),
    ['Ana Ruiz', 'Beth Olsen'],
    guests,
  );
  await shop.sell('Carla Diaz', { 'CAN-101': 3, 'SKN-401': 2 }, CARD, { partyId });
  await shop.sell('Erin Walsh', { 'CAN-102': 3, 'WAX-202': 4 }, CASH, { partyId });
  const split = await shop.order('Faith Okoro', { 'HOM-301': 2, 'WAX-201': 6 }, { partyId });
  await shop.pay(await shop.pay(split, { ...CASH, amountCents: 6000 }), CARD);
  await shop.sell('Grace Liu', { 'CAN-101': 2, 'CAN-102': 2, 'SKN-402': 1 }, { method: 'check' }, { partyId });
  await shop.books.transact((tx) => completeParty(tx, partyId));

  shop.daysAgo(20, '09:00');
  await shop.books.transact((tx) => changeCart(tx, { couponCodes: ['RESTOCK5'], shippingRateCents: 895 }));
  const refill = await shop.pay(await shop.books.transact((tx) => checkOut(tx, { leaveOut: [] })), CARD);
  shop.daysAgo(15);
  await shop.books.transact((tx) => receiveOrder(tx, refill.id, { lines: refill.lines }));
  return partyId;
}

async function lastWeeks(shop: SampleShop): Promise<void> {
  shop.daysAgo(13);
  await shop.sell('Ana Ruiz', { 'HOM-302': 1, 'BTH-502': 1 }, CASH, { creditCents: 2000 });
  const returned = await shop.sell('Hana Novak', { 'BTH-502': 2, 'SKN-401': 2 }, CARD);
  shop.daysAgo(11);
  const units = returned.lines.slice(0, 1).map(({ id }) => ({ lineId: id, qty: 1, restock: true }));
  await sendRefunds(
    shop.books,
    (await shop.books.transact((tx) => returnOrder(tx, returned.id, { lines: units }))).order,
  );
  await shop.books.transact((tx) =>
    adjust(tx, { productId: shop.idOf('SKN-401'), kind: 'adjust', delta: -1, cause: 'sample' }),
  );
  shop.daysAgo(8, '11:00');
  await shop.sell('Iris Patel', { 'CAN-103': 3, 'SKN-404': 4 }, VENMO);
  await shop.sell(null, { 'WAX-201': 3, 'SKN-401': 3 }, CASH);
  shop.daysAgo(5);
  await shop.books.transact((tx) => checkOut(tx, { leaveOut: [] }));
  await shop.books.transact(async (tx) => {
    const lines = shop.lines({ 'SKN-402': 1, 'BTH-501': 1 });
    const { id } = await createInvoice(tx, {
      contactId: shop.idOf('Dana Kim'),
      lines,
      dueDate: shiftDay(tx.today, 12),
    });
    await sendInvoice(tx, id);
  });
  shop.daysAgo(3, '17:30');
  await shop.sell('Erin Walsh', {}, CARD, { lines: shop.lines({ 'CAN-104': 4 }, 'openOrder') });
  await shop.sell('Beth Olsen', { 'CAN-102': 2, 'SKN-403': 1 }, CARD, { handOver: false, address: '19 Sample Street' });
  shop.daysAgo(1);
  await shop.pay(await shop.order('Grace Liu', { 'SET-001': 1, 'CAN-101': 1 }), { ...CASH, amountCents: 4000 });
  const onAccount = await shop.order('June Carver', { 'LIP-601': 1, 'LIP-603': 1 });
  await shop.books.transact((tx) => placeOrder(tx, onAccount.id, { deliver: true }));
}

/** Beside those that follow her deliveries: a birthday, a date, and two products. She has done the older ones. */
function planFollowUps(shop: SampleShop): Promise<void> {
  return shop.books.transact(async (tx) => {
    for (const { id } of (await listFollowUps(tx, { view: 'due', limit: 50 })).items.slice(2)) {
      await markFollowUp(tx, id, { status: 'done' });
    }
    const birthdayIn = (days: number): string => shiftDay(tx.today, days).slice('YYYY-'.length);
    await updateContact(tx, shop.idOf('Faith Okoro'), { birthday: birthdayIn(0) });
    await updateContact(tx, shop.idOf('Ana Ruiz'), { birthday: birthdayIn(11) });
    await createFollowUp(tx, { contactId: shop.idOf('Beth Olsen'), dueOn: tx.today, note: 'Ask about hosting again' });
    await createFollowUp(tx, { contactId: shop.idOf('Erin Walsh'), productId: shop.idOf('HOM-301') });
    await createFollowUp(tx, { contactId: shop.idOf('Iris Patel'), productId: shop.idOf('CAN-104') });
  });
}

async function today(shop: SampleShop, pastPartyId: string): Promise<void> {
  shop.earlierToday();
  const evening = shop.timeOn(0, '18:00');
  await planParty(shop, 'Skin-care brunch', shop.timeOn(9, '10:30'), ['Iris Patel'], ['June Carver']);
  const partyId = await planParty(
    shop,
    'Spa evening at Carla’s',
    evening,
    ['Carla Diaz'],
    ['Dana Kim', 'Hana Novak', 'June Carver'],
    pastPartyId,
  );
  // Opened in the daytime, the sample has guests who order ahead.
  await shop.books.transact(async (tx) => tx.now < evening && startParty(tx, partyId));
  await shop.sell('Dana Kim', { 'BTH-501': 2, 'BTH-502': 2, 'CAN-101': 1 }, CASH, { partyId });
  await shop.sell('Hana Novak', { 'HOM-302': 3 }, CARD, { partyId });
  await shop.books.transact(async (tx) => {
    await createLink(tx, { title: 'Gift set', cartLines: shop.lines({ 'SET-001': 1 }) });
    await updateSalesPage(tx, { featuredProductIds: [shop.idOf('SET-001'), shop.idOf('CAN-101')], showParties: true });
    await requestChat(tx, { key: newId(), name: 'Kelly', text: 'Hi! Do you still have the Fig & Cedar candle?' });
  });
}

/** A month with something on every screen: sales by each tender, two refills, a finished party and one going on. */
export async function liveSampleMonth(shop: SampleShop): Promise<void> {
  shop.daysAgo(30);
  await openSampleShop(shop);
  const partyId = await firstWeeks(shop);
  await lastWeeks(shop);
  await recordExpenses(shop, partyId);
  await today(shop, partyId);
  await planFollowUps(shop);
}
