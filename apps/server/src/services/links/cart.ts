import type { LineInput } from '@direct-sales/contract';
import { blankOrder, PLAIN_AMOUNT, type Order } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { iso } from '../../time';
import { findForSale } from '../catalog/bundles';
import { carriedCoupons } from '../coupons/applying';
import { priceOrder } from '../orders/pricing';
import { partyTerms } from '../parties/order-terms';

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
  const start: Order = {
    ...blankOrder({ id: '', number: 0, kind: 'customer', createdAt: iso(books.now) }),
    partyId,
    handOver: partyId !== null && (await partyTerms(books, partyId)).handsOver,
    couponEntries: carriedCoupons(couponCodes),
  };

  const { order } = await priceOrder(books, start, { lines: await sellableLines(books, lines) });
  return { ...order, balanceCents: order.totalCents };
}
