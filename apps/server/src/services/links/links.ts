import type { Link, LinkInput, Page, PageQuery } from '@direct-sales/contract';
import { blankOrder } from '@direct-sales/domain';
import { sql } from 'kysely';
import type { App } from '../../app';
import { openBooks, type Books, type Transaction } from '../../db/books';
import { readPage } from '../../db/paging';
import type { LinkRow } from '../../db/tables/invoices';
import { found } from '../../errors';
import { newId, newSecret } from '../../ids';
import { iso } from '../../time';
import { carriedCoupons } from '../coupons/applying';
import { couponProblems, priceOrder } from '../orders/pricing';
import { partyTerms } from '../parties/order-terms';
import { priceOpenCart, sellableLines, type OpenCart } from './cart';
import { closingOfParty } from './closing';

type StoredLink = Omit<LinkRow, 'accountId'>;

const NO_FIGURES = { clicks: 0, uniqueClicks: 0, salesCount: 0, revenueCents: 0 };
const EMPTY_CART: OpenCart = { lines: [], couponCodes: [], partyId: null };

export function cartOf({ cart }: StoredLink): OpenCart {
  return JSON.parse(cart) as OpenCart;
}

async function toLink(books: Books, row: StoredLink): Promise<Link> {
  const { id, slug, title, clicks, uniqueClicks, salesCount, revenueCents } = row;
  const { lines, couponEntries, partyId, totalCents } = await priceOpenCart(books, cartOf(row));
  return {
    id,
    slug,
    url: `${books.origin}/l/${slug}`,
    urlIsPublic: books.originIsPublic,
    title,
    active: Boolean(row.active),
    fixed: Boolean(row.fixed),
    partyId,
    partyCalledOff: (await closingOfParty(books, cartOf(row).partyId)) !== null,
    cartLines: lines.map((line, index) => ({ ...line, id: `${id}-${index}` })),
    couponCodes: couponEntries.map(({ code }) => code),
    couponProblems: couponProblems(couponEntries),
    totalCents,
    clicks,
    uniqueClicks,
    salesCount,
    revenueCents,
    createdAt: iso(row.createdAt),
  };
}

async function loadRow(books: Books, id: string): Promise<StoredLink> {
  return found(await books.select('links').selectAll().where('id', '=', id).executeTakeFirst(), 'link');
}

/** What she enters is checked as an order's would be; what the cart already had is carried over. */
async function changedCart(books: Books, before: OpenCart, change: Partial<LinkInput>): Promise<OpenCart> {
  const { cartLines: lines = before.lines, couponCodes = before.couponCodes, partyId = before.partyId } = change;
  if (change.partyId) await partyTerms(books, change.partyId);
  if (change.cartLines ?? change.couponCodes) {
    const blank = blankOrder({ id: '', number: 0, kind: 'customer', createdAt: iso(books.now) });
    const checked = change.cartLines ?? (await sellableLines(books, lines));
    const had = { ...blank, couponEntries: carriedCoupons(before.couponCodes) };
    await priceOrder(books, had, { lines: checked, couponCodes: change.couponCodes });
  }
  return { lines, couponCodes, partyId };
}

async function saveLink(tx: Transaction, before: StoredLink, change: Partial<LinkInput>): Promise<Link> {
  const { title = before.title, active = before.active, fixed = before.fixed } = change;
  const cart = JSON.stringify(await changedCart(tx, cartOf(before), change));
  const row = { ...before, title, active: Number(active), fixed: Number(fixed), cart };
  await tx.upsert('links', ['id'], [row]);
  return toLink(tx, row);
}

export function createLink(tx: Transaction, input: LinkInput): Promise<Link> {
  const blank = {
    id: newId(),
    slug: newSecret(12),
    title: null,
    active: 1,
    fixed: 0,
    cart: JSON.stringify(EMPTY_CART),
  };
  return saveLink(tx, { ...blank, ...NO_FIGURES, createdAt: tx.now }, input);
}

export async function updateLink(tx: Transaction, id: string, change: Partial<LinkInput>): Promise<Link> {
  return saveLink(tx, await loadRow(tx, id), change);
}

export async function loadLink(books: Books, id: string): Promise<Link> {
  return toLink(books, await loadRow(books, id));
}

export async function listLinks(books: Books, query: PageQuery): Promise<Page<Link>> {
  // A cart is stored as ids and quantities, and is many times larger once it is priced.
  const sort = { by: { id: 'text' }, descending: true, bytes: sql<number>`20 * octet_length(cart)` } as const;
  const page = await readPage(books.select('links').selectAll(), sort, query);
  return { ...page, items: await Promise.all(page.items.map((row) => toLink(books, row))) };
}

export async function deleteLink(tx: Transaction, id: string): Promise<void> {
  found(await tx.delete('links').where('id', '=', id).returning('id').executeTakeFirst(), 'link');
}

export async function openLink(app: App, slug: string, origin: string): Promise<{ books: Books; link: LinkRow }> {
  const links = app.database.reader.selectFrom('links').selectAll();
  const link = found(await links.where('slug', '=', slug).executeTakeFirst(), 'link');
  return { books: await openBooks(app, link.accountId, origin), link };
}
