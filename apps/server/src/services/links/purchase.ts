import { Conflict, InvalidInput, isGivenUp, type Order } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { digest } from '../../ids';
import { createOrder } from '../orders/building';
import { loadOrder } from '../orders/order-rows';
import { priceOpenCart, sellableLines, type OpenCart } from './cart';
import { assertSeen, enterDetails, type CheckoutDetails } from './checkout';
import { checkoutTerms } from './checkout-terms';
import { addOrderPage, findOrderPage, type OrderPage } from './order-page';

export interface Purchase {
  linkId?: string;
  /** The cart as her page showed it, and with the quantities that she then typed. */
  shown: OpenCart;
  wanted: OpenCart;
  /** Stands for one blank form. */
  key: string;
  /** Stands for one browser at one offer. */
  shopper: string;
  details: CheckoutDetails;
}

/** The latest order that a browser made from an offer, while it is still to be paid. */
export async function findUnpaidPurchase(
  books: Books,
  shopper: string,
): Promise<{ page: OrderPage; order: Order } | null> {
  const pages = books.select('orderPages').selectAll().where('shopper', '=', shopper);
  const page = await pages.orderBy('orderId', 'desc').limit(1).executeTakeFirst();
  const order = page && (await loadOrder(books, page.orderId));
  return order && order.paidAt === null && !isGivenUp(order) ? { page, order } : null;
}

/** Lines that a shortage has split count together. */
function goodsOf({ lines, totalCents }: Order): string {
  const units = new Map<string, number>();
  for (const { productId, qty } of lines) units.set(productId, (units.get(productId) ?? 0) + qty);
  return JSON.stringify([totalCents, ...units]);
}

/** The order that this form has made already: it was sent twice, or filled in again after going back. */
async function findRepeat(tx: Transaction, { shopper, details }: Purchase, wanted: Order): Promise<OrderPage | null> {
  const earlier = await findUnpaidPurchase(tx, shopper);
  if (!earlier) return null;
  const { order, page } = earlier;
  const sameName = (order.request?.name ?? order.contactName)?.toLowerCase() === details.buyer?.name.toLowerCase();
  return sameName && goodsOf(order) === goodsOf(wanted) ? page : null;
}

/** Makes a visit's purchase an order of its own, of the goods that its visitor saw. */
export async function buyCart(tx: Transaction, purchase: Purchase): Promise<OrderPage> {
  const { details, shopper, linkId = null } = purchase;
  const wanted = await priceOpenCart(tx, purchase.wanted);
  if (wanted.lines.length === 0) throw new InvalidInput('qty', 'Choose at least one item.');
  const secret = digest(`${tx.account.id} ${purchase.key} ${JSON.stringify(purchase.wanted.lines)}`).slice(0, 24);
  const sentTwice = await findOrderPage(tx, 'secret', secret);
  if (sentTwice) return sentTwice;
  const repeat = await findRepeat(tx, purchase, wanted);
  if (repeat?.placedAt) {
    await enterDetails(tx, repeat.orderId, details);
    return repeat;
  }

  const shown = await priceOpenCart(tx, purchase.shown);
  const [shownTerms, terms] = [await checkoutTerms(tx, shown), await checkoutTerms(tx, wanted)];
  assertSeen(details, shown, shownTerms);
  if (terms.shortages.some(({ name }) => !shownTerms.shortages.some((each) => each.name === name))) {
    throw new Conflict('cartChanged', 'That is more than is in stock. Check it first.');
  }

  const { coupons, partyId, handOver, totalCents } = wanted;
  const lines = await sellableLines(tx, purchase.wanted.lines);
  const input = { lines, couponCodes: coupons.map(({ code }) => code), partyId, handOver };
  const page = repeat ?? (await addOrderPage(tx, (await createOrder(tx, input, { linkId })).id, { secret, shopper }));
  await enterDetails(tx, page.orderId, { ...details, totalCents, seen: terms.seen });
  return page;
}
