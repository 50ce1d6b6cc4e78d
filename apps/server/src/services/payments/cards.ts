import { cardLabelSchema, type CardInput, type Page, type PageQuery, type SavedCard } from '@direct-sales/contract';
import { InvalidInput, type Order } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { readPage } from '../../db/paging';
import { found } from '../../errors';
import { newId } from '../../ids';
import { loadContact } from '../contacts/contacts';
import { gatewayAccount, requireGateway } from './merchant';

const SELF = 'self';

type CardDetails = Pick<SavedCard, 'brand' | 'last4' | 'providerRef'>;

function selectCards(books: Books, contactId: string) {
  return books
    .select('savedCards')
    .select(['id', 'contactId', 'brand', 'last4', 'providerRef'])
    .where('contactId', '=', contactId);
}

/** Whose saved cards can pay for an order: hers for a wholesale order, and otherwise its customer's. */
export function cardHolderOf(order: Order): string | null {
  return order.kind === 'wholesale' ? SELF : order.contactId;
}

export function describeCard({ brand, last4 }: Pick<SavedCard, 'brand' | 'last4'>): string {
  return `${brand} ${last4}`;
}

export function listCards(books: Books, query: PageQuery & { contactId: string }): Promise<Page<SavedCard>> {
  return readPage(selectCards(books, query.contactId), { by: { id: 'text' } }, query);
}

export async function loadCardFor(books: Books, order: Order, id: string): Promise<SavedCard> {
  const cards = selectCards(books, cardHolderOf(order) ?? '');
  return found(await cards.where('id', '=', id).executeTakeFirst(), 'saved card');
}

/** Saving the same card again keeps one copy. */
export async function storeCard(tx: Transaction, contactId: string, details: CardDetails): Promise<SavedCard> {
  if (contactId !== SELF) await loadContact(tx, contactId);
  const { brand, last4, providerRef } = details;
  const same = await selectCards(tx, contactId)
    .where('brand', '=', brand)
    .where('last4', '=', last4)
    .executeTakeFirst();
  const card = {
    id: same?.id ?? newId(),
    contactId,
    brand,
    last4,
    providerRef: providerRef ?? same?.providerRef ?? null,
  };
  await tx.upsert('savedCards', ['id'], [card]);
  return card;
}

/** What is kept of a card: the gateway's reference to it or, for one of her own, just a label. */
export async function readCard(books: Books, input: CardInput): Promise<CardDetails> {
  if (input.cardToken) {
    const card = await requireGateway(books).keepCard(gatewayAccount(books), input.cardToken);
    if (!card) throw new InvalidInput('cardToken', 'The card processor does not know that card.');
    return card;
  }
  if (input.contactId !== SELF)
    throw new InvalidInput('cardToken', 'A customer’s card is saved through the card processor.');
  return { ...cardLabelSchema.parse(input), providerRef: null };
}

export async function removeCard(tx: Transaction, id: string): Promise<void> {
  found(await tx.delete('savedCards').where('id', '=', id).returning('id').executeTakeFirst(), 'saved card');
}
