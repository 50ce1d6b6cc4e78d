import { expectedCount, owedOf, unitCostCents, wholesaleCostOf, worthOf } from '@direct-sales/domain';
import type { Product, Stock } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { findComponents } from '../catalog/bundles';
import { findProducts } from '../catalog/product-rows';
import { describeItems } from '../imports/products/bundles';
import type { Cells } from '../imports/products/cells';
import { checkCodeOf, loadHistories } from '../imports/products/history';
import { withCheckCode } from './check-code';
import { money, write, type Cell, type Columns } from './csv';
import { pagesOf } from './pages';

interface Item {
  product: Product;
  /** A bundle has none. */
  stock?: Stock;
  cells: Cells;
  checkCode: string;
}

/** The cost is her own, so that a product with none goes on following her discount. */
function cellsOf(product: Product, stock: Stock | undefined, components: Map<string, Product>): Cells {
  const { sku, name, priceCents, discontinued } = product;
  return {
    ...{ sku, name, priceCents, discontinued },
    variant: product.variant ?? undefined,
    category: product.category ?? undefined,
    wholesaleCents: (stock && product.wholesaleCents) ?? undefined,
    qty: stock && expectedCount(stock),
    minQty: stock?.minQty,
    packSize: product.packSize ?? undefined,
    barcode: product.barcode ?? undefined,
    description: product.description ?? undefined,
    items: describeItems(product, components),
  };
}

async function toItems(books: Books, rows: { productId: string; stock?: Stock }[]): Promise<Item[]> {
  const ids = rows.map(({ productId }) => productId);
  const [products, histories] = [await findProducts(books, ids), await loadHistories(books, ids)];
  const components = await findComponents(books, products.values());
  return rows.flatMap(({ productId, stock }) => {
    const product = products.get(productId);
    if (!product) return [];
    const cells = cellsOf(product, stock, components);
    return { product, stock, cells, checkCode: checkCodeOf(books, cells, histories.get(productId)) };
  });
}

async function* itemsOf(books: Books): AsyncGenerator<Item[]> {
  for await (const rows of pagesOf(books.select('stock').selectAll(), { by: { search: 'text', productId: 'text' } })) {
    yield toItems(
      books,
      rows.map((stock) => ({ productId: stock.productId, stock })),
    );
  }
  const bundles = books.select('products').select(['id', 'search']).where('components', 'is not', null);
  for await (const rows of pagesOf(bundles, { by: { search: 'text', id: 'text' } }, 100)) {
    yield toItems(
      books,
      rows.map(({ id }) => ({ productId: id })),
    );
  }
}

/** Her items, and then her bundles. Its headings are those that the import reads. */
export function inventory(books: Books): AsyncGenerator<string> {
  const discount = books.account.settings.wholesaleDiscountPercent;
  const ofStock =
    (cell: (stock: Stock, product: Product) => Cell) =>
    ({ stock, product }: Item): Cell =>
      stock && cell(stock, product);
  const columns: Columns<Item> = {
    SKU: ({ cells }) => cells.sku,
    Name: ({ cells }) => cells.name,
    Price: ({ product }) => money(product.priceCents),
    Cost: ({ cells }) => money(cells.wholesaleCents ?? null),
    'On hand': ({ cells }) => cells.qty,
    Minimum: ({ cells }) => cells.minQty,
    Owed: ofStock(owedOf),
    Incoming: ofStock((stock) => stock.incoming),
    'Average cost': ofStock((stock, product) => money(unitCostCents(wholesaleCostOf(product, discount), stock))),
    'Value at cost': ofStock((stock) => money(stock.needsCost ? null : worthOf(stock))),
    'Value at retail': ofStock((stock, product) => money(product.priceCents * Math.max(0, stock.qty))),
    Barcode: ({ cells }) => cells.barcode,
    Description: ({ cells }) => cells.description,
    'Product source': ({ product }) => product.source,
    Discontinued: ({ cells }) => cells.discontinued,
    Category: ({ cells }) => cells.category,
    Variant: ({ cells }) => cells.variant,
    'Pack size': ({ cells }) => cells.packSize,
    'Bundle items': ({ cells }) => cells.items,
    'Product ID': ({ product }) => product.id,
  };
  const texts = ['SKU', 'Name', 'Barcode', 'Description', 'Category', 'Variant'];
  return write(
    itemsOf(books),
    withCheckCode(columns, ({ checkCode }) => checkCode, texts),
  );
}
