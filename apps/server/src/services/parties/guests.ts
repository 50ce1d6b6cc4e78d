import type { GuestInput, GuestList, PartyCart, Rsvp, RsvpResponse } from '@direct-sales/contract';
import { Conflict, sumOf, type Order } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { countRows } from '../../db/count';
import type { RsvpRow } from '../../db/tables/parties';
import { newId } from '../../ids';
import { iso } from '../../time';
import { findOrCreateContact, loadContact } from '../contacts/contacts';
import { withdrawMessages } from '../messages/queue';
import { ORDER, toOrder } from '../orders/order-rows';
import { loadParty } from './party-rows';

const MAX_RSVPS = 1000;

type StoredRsvp = Omit<RsvpRow, 'accountId'>;

function toRsvp({ id, partyId, contactId, name, email, phone, response, remindedAt }: StoredRsvp): Rsvp {
  return {
    id,
    partyId,
    contactId,
    name,
    email,
    phone,
    response,
    remindedAt: remindedAt === null ? null : iso(remindedAt),
  };
}

function toCart(order: Order): PartyCart {
  const { id, number, status, contactId, contactName, frozen, invoiceId, totalCents, balanceCents, refundedCents } =
    order;
  const units = sumOf(order.lines, (line) => line.qty - line.returnedQty);
  return {
    id,
    number,
    status,
    contactId,
    contactName,
    frozen,
    invoiceId,
    units,
    totalCents,
    balanceCents,
    refundedCents,
  };
}

export async function loadGuestList(books: Books, partyId: string): Promise<GuestList> {
  await loadParty(books, partyId);
  const rsvps = await books.select('rsvps').selectAll().where('partyId', '=', partyId).orderBy('id').execute();
  const orders = await books.select('orders').select(ORDER).where('partyId', '=', partyId).orderBy('number').execute();
  const carts = orders.map(toOrder).filter(({ status }) => status !== 'cancelled');
  return { rsvps: rsvps.map(toRsvp), carts: carts.map(toCart) };
}

export async function insertRsvp(tx: Transaction, rsvp: Omit<StoredRsvp, 'id' | 'remindedAt'>): Promise<Rsvp> {
  if ((await countRows(tx.select('rsvps').where('partyId', '=', rsvp.partyId))) >= MAX_RSVPS) {
    throw new Conflict('partyFull', 'The guest list of this party is full.');
  }
  const row = { ...rsvp, id: newId(), remindedAt: null };
  await tx.insert('rsvps', [row]);
  return toRsvp(row);
}

export async function setResponse(tx: Transaction, { partyId, id }: StoredRsvp, response: RsvpResponse): Promise<void> {
  await tx.update('rsvps').set({ response }).where('partyId', '=', partyId).where('id', '=', id).execute();
  if (response === 'no') await withdrawMessages(tx, id);
}

function rsvpsOf(books: Books, partyId: string, contactId: string): Promise<RsvpRow[]> {
  const rsvps = books.select('rsvps').selectAll().where('partyId', '=', partyId);
  return rsvps.where('contactId', '=', contactId).orderBy('id').execute();
}

export async function addGuest(tx: Transaction, partyId: string, input: GuestInput): Promise<Rsvp> {
  const { contactId = '', newContact, response } = input;
  await loadParty(tx, partyId);
  const { id, name, email, phone } = await (newContact
    ? findOrCreateContact(tx, newContact)
    : loadContact(tx, contactId));
  const answers = await rsvpsOf(tx, partyId, id);
  for (const answer of answers) await setResponse(tx, answer, response);
  if (answers[0]) return toRsvp({ ...answers[0], response });
  return insertRsvp(tx, { partyId, contactId: id, tokenHash: null, name, email, phone, response });
}

export async function removeGuest(tx: Transaction, partyId: string, contactId: string): Promise<void> {
  await loadParty(tx, partyId);
  await loadContact(tx, contactId);
  await withdrawMessages(tx, ...(await rsvpsOf(tx, partyId, contactId)).map(({ id }) => id));
  await tx.delete('rsvps').where('partyId', '=', partyId).where('contactId', '=', contactId).execute();
}
