import type { GuestInput, GuestList, PartyCart, Rsvp, RsvpResponse } from '@direct-sales/contract';
import { Conflict, isRequest, keptCents, refundsDueOf, sumOf, type Order } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { countRows } from '../../db/count';
import type { RsvpRow } from '../../db/tables/parties';
import { found } from '../../errors';
import { newId } from '../../ids';
import { iso } from '../../time';
import { selectContacts } from '../contacts/contact-rows';
import { findOrCreateContact, loadContact } from '../contacts/contacts';
import { withdrawMessages } from '../messages/queue';
import { eachOrder } from '../orders/many-orders';
import { loadGuests, type Guest } from './guest-rows';
import { loadParty } from './party-rows';

const MAX_RSVPS = 1000;

type NewAnswer = Pick<RsvpRow, 'contactId' | 'name' | 'response'> &
  Partial<Pick<RsvpRow, 'tokenHash' | 'email' | 'phone'>>;

function toRsvp({ answerIds, latestId, isStranger, remindedAt, ...guest }: Guest): Rsvp {
  return { ...guest, remindedAt: remindedAt === null ? null : iso(remindedAt) };
}

function toCart(order: Order, isReward: boolean): PartyCart {
  const { id, number, status, contactId, frozen, invoiceId, totalCents, balanceCents, refundedCents } = order;
  return {
    ...{ id, number, status, contactId, frozen, invoiceId, totalCents, balanceCents, refundedCents },
    contactName: order.contactName ?? order.request?.name ?? null,
    units: sumOf(order.lines, (line) => line.qty - line.returnedQty),
    refundDueCents: refundsDueOf(order),
    keptCents: keptCents(order),
    writtenOffCents: order.writtenOffCents,
    isRequest: isRequest(order),
    isReward,
  };
}

/** A visitor who opened a link, or got as far as the card page, has ordered nothing yet. */
const isUnfinishedCheckout = ({ status, linkId, request }: Order): boolean =>
  status === 'draft' && (linkId !== null || request !== null);

export async function loadGuestList(books: Books, partyId: string): Promise<GuestList> {
  await loadParty(books, partyId);
  const orders = books.select('orders').where('partyId', '=', partyId);
  const rewards = books.select('rewardOrders').select('orderId').where('orderId', 'in', orders.select('id'));
  const rewardIds = new Set((await rewards.execute()).map(({ orderId }) => orderId));
  const carts: GuestList['carts'] = [];
  for await (const order of eachOrder(orders)) {
    const cart = toCart(order, rewardIds.has(order.id));
    if (!isUnfinishedCheckout(order) && (cart.status !== 'cancelled' || cart.refundDueCents > 0)) carts.push(cart);
  }
  return { rsvps: (await loadGuests(books, partyId)).map(toRsvp), carts };
}

export async function insertAnswers(tx: Transaction, partyId: string, answers: NewAnswer[]): Promise<void> {
  if ((await countRows(tx.select('rsvps').where('partyId', '=', partyId))) + answers.length > MAX_RSVPS) {
    throw new Conflict('partyFull', `The guest list of this party has room for ${MAX_RSVPS} answers, and no more.`);
  }
  const blank = {
    partyId,
    tokenHash: null,
    email: null,
    phone: null,
    answeredIn: tx.account.revision,
    remindedAt: null,
  };
  await tx.insert(
    'rsvps',
    answers.map((answer) => ({ ...blank, ...answer, id: newId() })),
  );
}

/** Makes one of a guest's answers the one that stands. */
export async function setResponse(
  tx: Transaction,
  guest: Guest,
  answerId: string,
  response: RsvpResponse,
): Promise<void> {
  const answer = tx.update('rsvps').where('partyId', '=', guest.partyId).where('id', '=', answerId);
  await answer.set({ response, answeredIn: tx.account.revision }).execute();
  if (response === 'no') await withdrawMessages(tx, ...guest.answerIds);
}

export async function addGuest(tx: Transaction, partyId: string, input: GuestInput): Promise<Rsvp> {
  const { newContact, response } = input;
  await loadParty(tx, partyId);
  const { id: contactId, name } = await (newContact
    ? findOrCreateContact(tx, newContact)
    : loadContact(tx, input.contactId ?? ''));
  const [listed] = await loadGuests(tx, partyId, contactId);
  if (listed) await setResponse(tx, listed, listed.latestId, response);
  else await insertAnswers(tx, partyId, [{ contactId, name, response }]);
  return toRsvp(found((await loadGuests(tx, partyId, contactId))[0], 'guest'));
}

export async function addGuests(
  tx: Transaction,
  partyId: string,
  contactIds: string[],
  response: RsvpResponse,
): Promise<{ added: number }> {
  await loadParty(tx, partyId);
  const contacts = await selectContacts(tx).select(['id', 'name']).where('id', 'in', contactIds).execute();
  const names = new Map(contacts.map(({ id, name }) => [id, name]));
  const listed = new Set((await loadGuests(tx, partyId)).map(({ contactId }) => contactId));
  const answers = [...new Set(contactIds)]
    .map((contactId) => ({ contactId, name: found(names.get(contactId), 'contact'), response }))
    .filter(({ contactId }) => !listed.has(contactId));
  await insertAnswers(tx, partyId, answers);
  return { added: answers.length };
}

export async function removeGuest(tx: Transaction, partyId: string, contactId: string): Promise<void> {
  await loadParty(tx, partyId);
  await loadContact(tx, contactId);
  const answers = tx.delete('rsvps').where('partyId', '=', partyId).where('contactId', '=', contactId);
  await withdrawMessages(tx, ...(await answers.returning('id').execute()).map(({ id }) => id));
}
