import type { BestCustomer, Seller, TakingsQuery } from '@direct-sales/contract';
import { PLAIN_AMOUNT } from '@direct-sales/domain';
import { sql } from 'kysely';
import type { Books } from '../../db/books';
import { Tally } from '../check/audit';
import { selectContacts } from '../contacts/contact-rows';
import { slicesOf, total } from './ledger';
import { productNames } from './product-names';

const SHOWN = 50;

/** `keptOf`, in SQL: the first units returned take the odd cents. */
const KEPT_CENTS = sql`("netCents" - "netCents" / qty * "returnedQty"
  - case when "returnedQty" < "netCents" % qty then "returnedQty" else "netCents" % qty end)`;

/** An entry that makes a sale has an `orders` of 1, and one that cancels it −1. */
export async function bestSellers(books: Books, query: TakingsQuery): Promise<Seller[]> {
  const [units, cents] = [new Tally(), new Tally()];
  const sums = books
    .select('sales')
    .crossJoin('orderLines')
    .whereRef('orderLines.accountId', '=', 'sales.accountId')
    .whereRef('orderLines.orderId', '=', 'sales.orderId')
    .where('orders', '!=', 0)
    .where('productId', '!=', PLAIN_AMOUNT)
    .select(['productId', total(sql`orders * (qty - "returnedQty")`).as('qty')])
    .select(total(sql`orders * ${KEPT_CENTS}`).as('cents'))
    .groupBy('productId');
  for await (const slice of slicesOf(books, 'sales', query)) {
    for (const row of await sums.where(slice).execute()) {
      units.add(row.productId, row.qty);
      cents.add(row.productId, row.cents);
    }
  }
  const ids = cents.ranked().slice(0, SHOWN);
  const nameOf = await productNames(books, ids);
  return ids.map((id) => ({ productId: id, ...nameOf(id), qty: units.of(id), goodsCents: cents.of(id) }));
}

export async function bestCustomers(books: Books, query: TakingsQuery): Promise<BestCustomer[]> {
  const [orders, cents] = [new Tally(), new Tally()];
  const buyer = books.select('orders').select('contactId').where('orders.id', '=', sql.ref<string>('sales.orderId'));
  const sales = books.select('sales').select(['orders', 'goodsCents', buyer.as('contactId')]);
  for await (const slice of slicesOf(books, 'sales', query)) {
    for (const row of await sales.where(slice).execute()) {
      if (!row.contactId) continue;
      orders.add(row.contactId, row.orders);
      cents.add(row.contactId, row.goodsCents);
    }
  }
  // Some of the first may have been deleted since.
  const ids = cents.ranked().slice(0, 2 * SHOWN);
  const named = selectContacts(books).select(['id', 'name']).where('id', 'in', ids);
  return (ids.length > 0 ? await named.execute() : [])
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .slice(0, SHOWN)
    .map(({ id, name }) => ({ contactId: id, name, orders: Math.max(0, orders.of(id)), goodsCents: cents.of(id) }));
}
