import type { ExportName } from '@direct-sales/contract';
import { costOfUnits, describeDay, wallClock, type Order } from '@direct-sales/domain';
import { OPERATOR_ID } from '../../db/account';
import type { Books } from '../../db/books';
import type { ContactRow } from '../../db/tables/contacts';
import { BY_NUMBER } from '../orders/many-orders';
import { ORDER, toOrder } from '../orders/order-rows';
import { expenses } from './expenses';
import { selectContacts, toContact } from '../contacts/contact-rows';
import { checkCodeOf } from '../imports/contacts/changes';
import { withCheckCode } from './check-code';
import { money, write, type Cell, type Columns } from './csv';
import { inventory } from './inventory';
import { pagesOf } from './pages';

/** In her time zone, and in a form that spreadsheets take for a date. */
function localTime(books: Books, at: number | string | null): Cell {
  return at === null ? null : wallClock(new Date(at).getTime(), books.account.settings.timeZone);
}

function stockMoves(books: Books): AsyncGenerator<string> {
  const rows = books
    .select('stockMoves')
    .leftJoin('products as own', (join) =>
      join.onRef('own.accountId', '=', 'stockMoves.accountId').onRef('own.id', '=', 'productId'),
    )
    .leftJoin('products as shared', (join) =>
      join.on('shared.accountId', '=', OPERATOR_ID).onRef('shared.id', '=', 'productId'),
    )
    .selectAll('stockMoves')
    .select(({ fn }) => [
      fn.coalesce('own.sku', 'shared.sku').as('sku'),
      fn.coalesce('own.name', 'shared.name').as('name'),
    ]);
  return write(pagesOf(rows, { by: { at: 'int', 'stockMoves.id': 'text' } }), {
    Time: (row) => localTime(books, row.at),
    SKU: (row) => row.sku,
    Product: (row) => row.name,
    Change: (row) => row.delta,
    Reason: (row) => row.reason,
    Kind: (row) => row.kind,
    Cause: (row) => row.cause,
    Counted: (row) => row.counted,
    Order: (row) => row.orderNumber,
    'Average cost': (row) => money(row.costMills === null ? null : costOfUnits(row.costMills, 1)),
    Note: (row) => row.note,
    Entry: (row) => row.entry,
    'Change in value': (row) => money(row.costMills === null ? null : row.valueCents),
  });
}

interface LineOfOrder {
  order: Order;
  line: Order['lines'][number] | undefined;
  isFirst: boolean;
  party: string | undefined;
  /** Worked out once for all the order's lines, since time zones are slow. */
  times: { created: Cell; paid: Cell };
}

async function* linesOfOrders(books: Books): AsyncGenerator<LineOfOrder[]> {
  const orders = books.select('orders').select(['number', ...ORDER]);
  for await (const rows of pagesOf(orders, BY_NUMBER, 100)) {
    const page = rows.map(toOrder);
    const parties = await books.find('parties', 'id', [...new Set(page.flatMap(({ partyId }) => partyId ?? []))]);
    yield page.flatMap((order) => {
      const party = parties.find(({ id }) => id === order.partyId)?.title;
      const times = { created: localTime(books, order.createdAt), paid: localTime(books, order.paidAt) };
      const lines = order.lines.length > 0 ? order.lines : [undefined];
      return lines.map((line, at) => ({ order, line, isFirst: at === 0, times, party }));
    });
  }
}

/** A row per line. An order's own amounts stand on its first row only, so that every column can be added up. */
function orders(books: Books): AsyncGenerator<string> {
  const ofLine =
    (field: Extract<keyof Order['lines'][number], `${string}Cents`>) =>
    ({ line }: LineOfOrder): Cell =>
      money(line?.[field] ?? null);
  const ofOrder =
    (field: Extract<keyof Order, `${string}Cents`>) =>
    ({ order, isFirst }: LineOfOrder): Cell =>
      money(isFirst ? order[field] : null);
  return write(linesOfOrders(books), {
    Order: ({ order }) => order.number,
    Created: ({ times }) => times.created,
    'Paid on': ({ times }) => times.paid,
    Kind: ({ order }) => order.kind,
    Status: ({ order }) => order.status,
    Customer: ({ order }) => order.contactName,
    SKU: ({ line }) => line?.sku,
    Product: ({ line }) => line?.name,
    Fulfillment: ({ line }) => line?.fulfillment,
    Quantity: ({ line }) => line?.qty,
    Delivered: ({ line }) => line?.deliveredQty,
    Returned: ({ line }) => line?.returnedQty,
    'Unit price': ofLine('unitCents'),
    Discount: ofLine('discountCents'),
    Coupons: ofLine('couponCents'),
    'Host credit': ofLine('creditCents'),
    Net: ofLine('netCents'),
    Cost: ofLine('costCents'),
    Tax: ofOrder('taxCents'),
    Shipping: ofOrder('shippingCents'),
    'Order total': ofOrder('totalCents'),
    Paid: ofOrder('paidCents'),
    Refunded: ofOrder('refundedCents'),
    Balance: ofOrder('balanceCents'),
    'Coupon codes': ({ order }) => order.coupons.map(({ code }) => code).join(', '),
    Note: ({ order, isFirst }) => (isFirst ? order.note : null),
    'Tax rate': ({ order }) => order.taxPercent,
    'Tax place': ({ order }) => order.taxName,
    Address: ({ order }) => order.address,
    Party: ({ party }) => party,
  });
}

function payments(books: Books): AsyncGenerator<string> {
  const rows = books
    .select('payments')
    .leftJoin('orders', (join) =>
      join.onRef('orders.accountId', '=', 'payments.accountId').onRef('orders.id', '=', 'orderId'),
    )
    .leftJoin('contacts', (join) =>
      join.onRef('contacts.accountId', '=', 'payments.accountId').onRef('contacts.id', '=', 'orders.contactId'),
    )
    .selectAll('payments')
    .select(['orders.number', 'contacts.name']);
  return write(pagesOf(rows, { by: { at: 'int', 'payments.id': 'text' } }), {
    Time: (row) => localTime(books, row.at),
    Order: (row) => row.number,
    'Order kind': (row) => row.orderKind,
    Customer: (row) => row.name,
    Kind: (row) => row.kind,
    Method: (row) => row.method,
    Label: (row) => row.label,
    Status: (row) => row.status,
    Amount: (row) => money(row.amountCents),
  });
}

function hostCredits(books: Books): AsyncGenerator<string> {
  const owner = 'creditEntries.accountId';
  const rows = books
    .select('creditEntries')
    .leftJoin('contacts', (join) =>
      join.onRef('contacts.accountId', '=', owner).onRef('contacts.id', '=', 'creditEntries.contactId'),
    )
    .leftJoin('parties', (join) =>
      join.onRef('parties.accountId', '=', owner).onRef('parties.id', '=', 'creditEntries.partyId'),
    )
    .leftJoin('orders', (join) =>
      join.onRef('orders.accountId', '=', owner).onRef('orders.id', '=', 'creditEntries.orderId'),
    )
    .selectAll('creditEntries')
    .select(['contacts.name', 'parties.title', 'orders.number']);
  return write(pagesOf(rows, { by: { 'creditEntries.revision': 'int', 'creditEntries.id': 'text' } }), {
    Time: (row) => localTime(books, row.at),
    Host: (row) => row.name,
    Kind: (row) => row.kind,
    Amount: (row) => money(row.amountCents),
    'Half-price items': (row) => row.halfPriceItems,
    Party: (row) => row.title,
    Order: (row) => row.number,
    Reason: (row) => row.reason,
  });
}

function contacts(books: Books): AsyncGenerator<string> {
  const columns: Columns<ContactRow> = {
    Name: (row) => row.name,
    'E-mail': (row) => row.email,
    Phone: (row) => row.phone,
    'Other e-mails': (row) => toContact(row).otherEmails.join('; '),
    'Other phones': (row) => toContact(row).otherPhones.join('; '),
    Address: (row) => row.address,
    Birthday: ({ birthday }) => (birthday?.length === 'MM-DD'.length ? describeDay(birthday) : birthday),
    Status: (row) => row.status,
    Tags: (row) => toContact(row).tags.join(', '),
    Note: (row) => row.note,
    'Host credit': (row) => money(row.creditBalanceCents),
    'Half-price items': (row) => row.halfPriceItems,
    Added: (row) => localTime(books, row.createdAt),
    'Contact ID': (row) => row.id,
  };
  const texts = ['Name', 'Phone', 'Other phones', 'Address', 'Tags', 'Note'];
  const rows = pagesOf(selectContacts(books).selectAll(), { by: { search: 'text', id: 'text' } });
  return write(
    rows,
    withCheckCode(columns, (row) => checkCodeOf(books, toContact(row)), texts),
  );
}

/** Each gives a CSV file in pieces. */
export const SHEETS: Record<ExportName, (books: Books) => AsyncGenerator<string>> = {
  inventory,
  'stock-moves': stockMoves,
  orders,
  payments,
  expenses,
  'host-credits': hostCredits,
  contacts,
};
