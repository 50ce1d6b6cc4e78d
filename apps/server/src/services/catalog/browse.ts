import type { CatalogItem, Page, ProductDetail, ProductQuery } from '@direct-sales/contract';
import { partsOf, unitsAvailable, type Product } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { readPage } from '../../db/paging';
import { BY_NUMBER } from '../orders/many-orders';
import { ORDER, toOrder } from '../orders/order-rows';
import { loadFreeUnits } from '../stock/inventory';
import { findComponents, withCost, withCosts } from './bundles';
import { pageOfProducts } from './listing';
import { findProducts, loadProduct } from './product-rows';

const RECENT_ORDERS = 30;

export async function withAvailability(books: Books, products: Product[]): Promise<CatalogItem[]> {
  const items = (await withCosts(books, products)).map((product) => ({
    productId: product.id,
    components: product.components,
    product,
  }));
  const free = await loadFreeUnits(books, items.flatMap(partsOf));
  return items.map((item) => ({ available: unitsAvailable(item, free), ...item.product }));
}

export async function listProducts(books: Books, query: ProductQuery): Promise<Page<CatalogItem>> {
  const page = await pageOfProducts(books, query);
  return { ...page, items: await withAvailability(books, page.items) };
}

export async function listRecentProducts(books: Books, limit: number): Promise<Page<CatalogItem>> {
  const latest = books
    .select('orders')
    .select(['number', ...ORDER])
    .where('kind', '!=', 'wholesale');
  const orders = (await readPage(latest, { ...BY_NUMBER, descending: true }, { limit: RECENT_ORDERS })).items.map(
    toOrder,
  );
  const ids = [...new Set(orders.flatMap((order) => order.lines.map((line) => line.productId)))].slice(0, limit);
  const products = await findProducts(books, ids);
  const recent = ids.flatMap((id) => products.get(id) ?? []);
  return { items: await withAvailability(books, recent), nextCursor: null };
}

export async function describeProduct(books: Books, id: string): Promise<ProductDetail> {
  const product = await loadProduct(books, id);
  const item = { productId: id, components: product.components };
  const free = await loadFreeUnits(books, partsOf(item));
  const components = await findComponents(books, [product]);
  const parts = product.components.map((part) => {
    const { name = '', sku = '' } = components.get(part.productId) ?? {};
    return { ...part, name, sku, available: free(part.productId) };
  });
  return { ...withCost(books, product, components), available: unitsAvailable(item, free), parts };
}
