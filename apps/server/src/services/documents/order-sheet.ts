import { countOf, formatDecimal, formatMoney, orderSheet, type SheetRow } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import type { Download } from '../../download';
import { toCsv } from '../exports/csv';
import type { Block, Column } from './blocks';
import { loadOrderOfKind, printOrder, textBlock } from './paper';

const COLUMNS: Column[] = [
  { title: 'SKU', width: 80 },
  { title: 'Product' },
  { title: 'Qty', width: 50, align: 'right' },
  { title: 'Unit price', width: 80, align: 'right' },
  { title: 'Amount', width: 90, align: 'right' },
];

function cellsOf({ sku, name, qty, unitCents, totalCents }: SheetRow, money: (cents: number) => string): string[] {
  return [sku, name, String(qty), money(unitCents), money(totalCents)];
}

export async function orderSheetCsv(books: Books, id: string): Promise<Download> {
  const order = await loadOrderOfKind(books, id, 'wholesale');
  const rows = orderSheet(order).shipments.flatMap(({ shipTo, rows }) => {
    const destination = shipTo ? [shipTo.name ?? 'Customer', shipTo.address ?? '', shipTo.orderNumber] : ['Me', '', ''];
    return rows.map((row) => [...cellsOf(row, formatDecimal), ...destination]);
  });
  return {
    filename: `${books.account.practice ? 'practice-' : ''}order-sheet-${order.number}.csv`,
    content: toCsv([...COLUMNS.map(({ title }) => title), 'Ship to', 'Address', 'Customer order'], rows),
  };
}

export async function orderSheetPdf(books: Books, id: string): Promise<Download> {
  const order = await loadOrderOfKind(books, id, 'wholesale');
  const { shipments, couponCodes, units, subtotalCents } = orderSheet(order);
  const tables = shipments.map(({ heading, rows }): Block => ({
    kind: 'table',
    heading,
    columns: COLUMNS,
    rows: rows.map((row) => cellsOf(row, formatMoney)),
  }));
  const label = `${countOf(units, 'unit')}, before coupons, tax and shipping`;
  return printOrder(books, order, 'Order sheet', [
    ...tables,
    { kind: 'figures', figures: [{ label, value: formatMoney(subtotalCents), strong: true }] },
    ...textBlock('Coupons', couponCodes.join(', ')),
    ...textBlock('Note', order.note),
  ]);
}
