import type { LineInput } from '@direct-sales/contract';
import { blankOrder, PLAIN_AMOUNT, type Order } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { digest } from '../../ids';
import { iso } from '../../time';
import { findForSale } from '../catalog/bundles';
import { carriedCoupons } from '../coupons/applying';
import { createOrder } from '../orders/building';
import { toLineInput } from '../orders/entered-lines';
import { priceOrder } from '../orders/pricing';
import { enterDetails, type CheckoutDetails } from './checkout';
import { addOrderPage, findOrderPage, type OrderPage } from './order-page';

/** Something that any visitor can buy: a link's cart, or a featured product. */
export interface OpenCart {
  lines: LineInput[];
  couponCodes: string[];
  partyId: string | null;
}

/** The lines as she can sell them today: each by the way it names, else by her default mode, else not at all. */
export async function sellableLines(books: Books, lines: LineInput[]): Promise<LineInput[]> {
  const { defaultOrderMode, fulfillmentOptions } = books.account.settings;
  const products = await findForSale(
    books,
    lines.map(({ productId }) => productId),
  );
  return lines.flatMap((line) => {
    if (line.productId === PLAIN_AMOUNT) return [line];
    const product = products.get(line.productId);
    if (!product) return [];
    const ways = product.discontinued ? (['inventory'] as const) : [line.fulfillment, defaultOrderMode];
    const fulfillment = ways.find((way) => way && fulfillmentOptions.includes(way));
    return fulfillment ? [{ ...line, fulfillment }] : [];
  });
}

/** The order that buying a cart would make today, without storing it. What has gone since is left out. */
export async function priceOpenCart(books: Books, { lines, couponCodes, partyId }: OpenCart): Promise<Order> {
  const party = partyId
    ? await books.select('parties').select(['id', 'type']).where('id', '=', partyId).executeTakeFirst()
    : undefined;
  const start: Order = {
    ...blankOrder({ id: '', number: 0, kind: 'customer', createdAt: iso(books.now) }),
    partyId: party?.id ?? null,
    handOver: party?.type === 'inPerson',
    couponEntries: carriedCoupons(couponCodes),
  };

  const { order } = await priceOrder(books, start, { lines: await sellableLines(books, lines) });
  return { ...order, balanceCents: order.totalCents };
}

/** Makes a visit's purchase an order of its own. The same `purchaseKey` again finds that order's page. */
export async function buyCart(
  tx: Transaction,
  cart: OpenCart & { linkId?: string },
  purchaseKey: string,
  details: CheckoutDetails,
): Promise<OrderPage> {
  const secret = digest(`${tx.account.id} ${purchaseKey}`).slice(0, 24);
  const earlier = await findOrderPage(tx, 'secret', secret);
  if (earlier) return earlier;

  const { lines, coupons, partyId } = await priceOpenCart(tx, cart);
  const input = { lines: lines.map(toLineInput), couponCodes: coupons.map(({ code }) => code), partyId };
  const order = await createOrder(tx, input, { linkId: cart.linkId ?? null });
  const page = await addOrderPage(tx, order.id, secret);
  await enterDetails(tx, order.id, details);
  return page;
}
