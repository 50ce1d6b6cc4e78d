import { expectedCount, owedOf, unitCostCents, worthOf } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { selectStockWithProducts } from '../stock/stock-rows';
import { money, write } from './csv';
import { pagesOf } from './pages';

/** Its headings are those that the import reads. */
export function inventory(books: Books): AsyncGenerator<string> {
  const rows = selectStockWithProducts(books)
    .selectAll('stock')
    .select(['sku', 'name', 'barcode', 'description', 'source', 'priceCents', 'wholesaleCents', 'discontinued']);
  return write(pagesOf(rows, { by: { 'stock.search': 'text', productId: 'text' } }), {
    SKU: (row) => row.sku,
    Name: (row) => row.name,
    Price: (row) => money(row.priceCents),
    Cost: (row) => money(row.wholesaleCents),
    'On hand': (row) => expectedCount(row),
    Minimum: (row) => row.minQty,
    Owed: (row) => owedOf(row),
    Incoming: (row) => row.incoming,
    'Average cost': (row) => money(unitCostCents(row.wholesaleCents, row)),
    'Value at cost': (row) => money(row.needsCost ? null : worthOf(row)),
    'Value at retail': (row) => money(row.priceCents * Math.max(0, row.qty)),
    Barcode: (row) => row.barcode,
    Description: (row) => row.description,
    'Product source': (row) => row.source,
    Discontinued: (row) => Boolean(row.discontinued),
  });
}
