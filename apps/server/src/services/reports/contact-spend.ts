import type { ContactSpend } from '@direct-sales/contract';
import { dayOf, isSold, keptOf, ledgerFigures, PLAIN_AMOUNT } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { Tally } from '../check/audit';
import { loadContact } from '../contacts/contacts';
import { pagesOf } from '../exports/pages';
import { ORDER, toOrder } from '../orders/order-rows';
import { productNames } from './product-names';

const USUAL = 5;

export async function contactSpend(books: Books, contactId: string): Promise<ContactSpend> {
  const { id } = await loadContact(books, contactId);
  const rows = books
    .select('orders')
    .select(['number', ...ORDER])
    .where('contactId', '=', id);
  const [times, units, cents] = [new Tally(), new Tally(), new Tally()];
  let [orders, goodsCents, lastAt] = [0, 0, 0];

  for await (const page of pagesOf(rows, { by: { number: 'int' } }, 100)) {
    for (const order of page.map(toOrder)) {
      const figures = ledgerFigures(order);
      orders += figures.orders;
      goodsCents += figures.goodsCents;
      if (figures.orders > 0) lastAt = Math.max(lastAt, Date.parse(order.paidAt ?? order.createdAt));
      if (!isSold(order)) continue;
      const kept = order.lines.filter((line) => line.qty > line.returnedQty && line.productId !== PLAIN_AMOUNT);
      for (const productId of new Set(kept.map((line) => line.productId))) times.add(productId, 1);
      for (const line of kept) {
        units.add(line.productId, line.qty - line.returnedQty);
        cents.add(line.productId, keptOf(line, line.netCents));
      }
    }
  }

  const ids = units
    .ranked()
    .sort((a, b) => times.of(b) - times.of(a))
    .slice(0, USUAL);
  const nameOf = await productNames(books, ids);
  return {
    orders,
    goodsCents,
    lastOn: orders > 0 ? dayOf(lastAt, books.account.settings.timeZone) : null,
    usual: ids.map((productId) => ({
      ...{ productId, ...nameOf(productId), orders: times.of(productId) },
      ...{ qty: units.of(productId), goodsCents: cents.of(productId) },
    })),
  };
}
