import type { CartRow, WholesaleCart } from '@direct-sales/contract';
import {
  blankOrder,
  cartNeeds,
  computeTotals,
  costOfUnits,
  MAX_ORDER_LINES,
  newLine,
  refillNeed,
} from '@direct-sales/domain';
import {
  requiredWaiting,
  usableTerms,
  withTotals,
  type CartNeed,
  type Order,
  type Product,
  type Shelf,
  type UnpricedLine,
} from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { countRows } from '../../db/count';
import { found } from '../../errors';
import { iso } from '../../time';
import { findProducts } from '../catalog/product-rows';
import { resolveCoupons } from '../coupons/applying';
import { findHeads } from '../orders/many-orders';
import { couponProblems } from '../orders/pricing';
import { byProduct, readClaims, toShelf } from '../stock/stock-rows';

function toRow(shelf: Shelf, product: Product): CartRow {
  const { stock, packSize } = shelf;
  const { minQty, qty, incoming, waiting, refillQty, manualQty } = stock;
  return {
    productId: product.id,
    name: product.name,
    sku: product.sku,
    custom: product.source !== 'corporate',
    imageUrl: product.imageUrl,
    minQty,
    qty,
    incoming,
    waiting,
    requiredWaiting: requiredWaiting(stock),
    refillNeed: refillNeed(shelf),
    packSize,
    refillQty,
    manualQty,
    needsCost: shelf.wholesaleCents === null && stock.costMills === null,
  };
}

function toLines(shelf: Shelf, needs: CartNeed[], product: Product): UnpricedLine[] {
  return needs.map(({ tag, qty, dropship, buyers }) =>
    newLine(product, {
      id: `${product.id}-${dropship ? buyers[0]?.lineId.slice(-12) : tag}`,
      qty,
      unitCents: shelf.wholesaleCents ?? costOfUnits(shelf.stock.costMills ?? 0, 1),
      fulfillment: dropship ? 'dropship' : 'inventory',
      tag,
      damagedQty: 0,
      buyers,
    }),
  );
}

async function withDeliveryDetails(books: Books, lines: UnpricedLine[]): Promise<UnpricedLine[]> {
  const buyerOf = (line: UnpricedLine): string => (line.fulfillment === 'dropship' && line.buyers?.[0]?.orderId) || '';
  const orders = await findHeads(books, lines.map(buyerOf).filter(Boolean));
  return lines.map((line) => {
    const order = orders.get(buyerOf(line));
    if (!order) return line;
    return {
      ...line,
      shipTo: { orderId: order.id, orderNumber: order.number, name: order.contactName, address: order.address },
    };
  });
}

/** The cart's lines as an order at wholesale prices, with the coupons, shipping and tax that she has entered. */
export async function priceCartLines(
  books: Books,
  lines: readonly UnpricedLine[],
): Promise<{ order: Order; problems: string[] }> {
  const { id, couponCodes, shippingRateCents = 0, taxPercent = 0, taxCents, note = null } = books.account.cart;
  const entries = await resolveCoupons(books, couponCodes, 'wholesale');
  const totals = computeTotals({ lines, coupons: usableTerms(entries), shippingRateCents, taxPercent, taxCents });
  const blank = blankOrder({ id, number: 0, kind: 'wholesale', createdAt: iso(books.now) });
  const order = withTotals({ ...blank, shippingRateCents, taxPercent, note }, totals, entries);
  return { order: { ...order, balanceCents: order.totalCents }, problems: couponProblems(order.couponEntries) };
}

/** The cart is never stored: it follows from her stock. What customers wait for comes first, should it overflow. */
export async function loadCart(books: Books): Promise<WholesaleCart> {
  const inCart = books.select('stock').where('cartRank', 'is not', null);
  const stock = byProduct(
    await inCart.selectAll().orderBy('cartRank').orderBy('search').limit(MAX_ORDER_LINES).execute(),
  );
  const products = await findProducts(books, stock.keys());
  const productOf = (id: string): Product => found(products.get(id), 'product');

  const shelves = [...stock.values()].map((row) => toShelf(books, productOf(row.productId), row));
  await readClaims(books, shelves);

  const rows: CartRow[] = [];
  const lines: UnpricedLine[] = [];
  let whole = 0;
  for (const shelf of shelves) {
    const needs = cartNeeds(shelf);
    const room = MAX_ORDER_LINES - lines.length;
    if (room === 0) break;
    rows.push(toRow(shelf, productOf(shelf.productId)));
    lines.push(...toLines(shelf, needs.slice(0, room), productOf(shelf.productId)));
    if (needs.length <= room) whole += 1;
  }
  const { order, problems } = await priceCartLines(books, await withDeliveryDetails(books, lines));
  const moreProducts = (stock.size < MAX_ORDER_LINES ? stock.size : await countRows(inCart)) - whole;
  return { ...order, rows, couponCodes: books.account.cart.couponCodes, couponProblems: problems, moreProducts };
}
