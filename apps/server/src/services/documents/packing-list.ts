import { dueQty, type OrderLine } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import type { Download } from '../../download';
import { findProducts } from '../catalog/product-rows';
import type { Block, Column } from './blocks';
import { loadOrderOfKind, printOrder, textBlock } from './paper';

const COLUMNS: Column[] = [
  { title: '', width: 12 },
  { title: 'SKU', width: 80 },
  { title: 'Item' },
  { title: 'Ordered', width: 52, align: 'right' },
  { title: 'Delivered', width: 52, align: 'right' },
  { title: 'To deliver', width: 52, align: 'right' },
];

const PARTS_AT_ONCE = 500;

/** A few at a time, since whole products are large and an order can have thousands of parts. */
async function namesOfParts(books: Books, lines: OrderLine[]): Promise<Map<string, { sku: string; name: string }>> {
  const ids = [...new Set(lines.flatMap((line) => line.components.map(({ productId }) => productId)))];
  const names = new Map<string, { sku: string; name: string }>();
  while (ids.length > 0) {
    for (const [id, { sku, name }] of await findProducts(books, ids.splice(0, PARTS_AT_ONCE)))
      names.set(id, { sku, name });
  }
  return names;
}

export async function packingListPdf(books: Books, id: string): Promise<Download> {
  const order = await loadOrderOfKind(books, id, 'customer');
  const lines = order.lines.filter((line) => line.withdrawnQty < line.qty);
  const parts = await namesOfParts(books, lines);

  const rowsOf = (line: OrderLine): string[][] => {
    const units = (each: number): string[] =>
      [line.qty - line.withdrawnQty, line.deliveredQty, dueQty(line)].map((qty) => String(qty * each));
    const partRows = line.components.map(({ productId, qty }) => {
      const { sku = '', name = 'A deleted product' } = parts.get(productId) ?? {};
      return ['', sku, `↳ ${name}`, ...units(qty)];
    });
    return [[dueQty(line) > 0 ? '☐' : '☑', line.sku, line.name, ...units(1)], ...partRows];
  };
  const table = (dropship: boolean, heading?: string): Block[] => {
    const rows = lines.filter((line) => (line.fulfillment === 'dropship') === dropship).flatMap(rowsOf);
    return rows.length > 0 ? [{ kind: 'table', heading, columns: COLUMNS, rows }] : [];
  };

  return printOrder(books, order, 'Packing list', [
    ...textBlock('Deliver to', order.contactName, order.address),
    ...table(false),
    ...table(true, 'Shipped separately'),
  ]);
}
