import type { ProductChange, ProductInput } from '@direct-sales/contract';
import { Conflict, correctCost, InvalidInput, writeOffDeleted, type Product } from '@direct-sales/domain';
import { BLANK_PRODUCT, formatMoney, parentNameOf, MAX_PRICE_CENTS } from '@direct-sales/domain';
import { sql } from 'kysely';
import { OPERATOR_ID } from '../../db/account';
import type { Books, Transaction } from '../../db/books';
import { found } from '../../errors';
import { newId } from '../../ids';
import { openLoanWith } from '../loans/loan-rows';
import { openOrderWith } from '../orders/line-rows';
import { changeShelves, type Shelves } from '../stock/shelves';
import { removeUpload } from '../uploads/uploads';
import { wholesaleCentsOf } from './bundles';
import { assertBarcodeFree, duplicateSku, newSku, productWithSameKey, withFullName } from './identity';
import { findProducts, loadProduct, matchKeyOf, toProduct, toProductRow } from './product-rows';

/** When a product of hers takes or gives up a shared one's SKU, that hides or shows it, and moves its coupons. */
async function markSharedTwins(tx: Transaction, matchKeys: string[]): Promise<void> {
  const twins = await tx.find('products', 'matchKey', matchKeys, [OPERATOR_ID]);
  if (twins.length === 0) return;
  for (const { id } of twins) tx.markChanged('products', id);
  for (const { id } of await tx.selectShared('coupons').select('id').execute()) tx.markChanged('coupons', id);
}

/**
 * The one writer of products. One with no `before` is new. Each that is not a bundle gets its place in her inventory,
 * where `stocking` may change it in the same write.
 */
export async function storeProducts(
  tx: Transaction,
  changes: readonly { before?: Product; after: Product }[],
  stocking: (shelves: Shelves) => unknown = () => undefined,
): Promise<void> {
  const rows = changes.filter(({ before, after }) => before !== after).map(({ after }) => toProductRow(after));
  await tx.upsert('products', ['id'], rows);
  await tx.insert(
    'priceChanges',
    changes.flatMap(({ before, after }) =>
      before && before.priceCents !== after.priceCents
        ? [{ productId: after.id, id: newId(), at: tx.now, previousPriceCents: before.priceCents }]
        : [],
    ),
  );
  if (tx.isOperator) return;
  await markSharedTwins(
    tx,
    changes.flatMap(({ before, after }) => {
      const keys = (before ? [before, after] : [after]).map(matchKeyOf);
      return keys[0] === keys[1] ? [] : keys;
    }),
  );
  const stocked = changes.filter(({ after }) => after.source !== 'bundle');
  const products = new Map(stocked.map(({ after }) => [after.id, after]));
  const newIds = new Set(stocked.filter(({ before }) => !before).map(({ after }) => after.id));
  await changeShelves(tx, products.keys(), stocking, { products, newIds });
}

/** Merges repeated components, and gives the bundle their cost. */
async function withCheckedComponents(books: Books, product: Product): Promise<Product> {
  if (product.source !== 'bundle') {
    if (product.components.length > 0) throw new InvalidInput('components', 'Only a bundle has components.');
    return product;
  }
  if (product.components.length === 0) throw new InvalidInput('components', 'Add at least one item to the bundle.');
  const quantities = new Map<string, number>();
  for (const { productId, qty } of product.components)
    quantities.set(productId, (quantities.get(productId) ?? 0) + qty);

  const products = await findProducts(books, quantities.keys());
  if ([...quantities.keys()].some((id) => found(products.get(id), 'product').source === 'bundle')) {
    throw new InvalidInput('components', 'A bundle cannot contain a bundle.');
  }
  const bundle = { ...product, components: [...quantities].map(([productId, qty]) => ({ productId, qty })) };
  const wholesaleCents = wholesaleCentsOf(books, bundle, products);
  if ((wholesaleCents ?? 0) > MAX_PRICE_CENTS) {
    throw new InvalidInput('components', `A bundle’s items can cost you at most ${formatMoney(MAX_PRICE_CENTS)}.`);
  }
  return { ...bundle, wholesaleCents };
}

export async function createProduct(tx: Transaction, input: ProductInput): Promise<Product> {
  const sku = input.sku || (await newSku(tx));
  const product = await withCheckedComponents(tx, withFullName({ id: newId(), ...BLANK_PRODUCT, ...input, sku }));
  const other = await productWithSameKey(tx, product);
  if (other && (!other.shared || product.source === 'bundle')) throw duplicateSku(other);

  // Her own row takes the id of the shared one that it hides, so that her stock and orders carry on under it.
  const after = { ...product, id: other?.id ?? product.id };
  await assertBarcodeFree(tx, after);
  await storeProducts(tx, [{ before: other, after }]);
  return after;
}

export async function loadOwnProduct(books: Books, id: string): Promise<Product> {
  const product = await loadProduct(books, id);
  if (product.shared)
    throw new Conflict(
      'sharedProduct',
      'This product comes from the company’s catalog, so you can change only its category and pack size, or discontinue it.',
    );
  return product;
}

export async function updateProduct(
  tx: Transaction,
  id: string,
  change: ProductChange & Partial<Pick<Product, 'imageUrl'>>,
): Promise<Product> {
  const before = await loadOwnProduct(tx, id);
  if (change.source && (change.source === 'bundle') !== (before.source === 'bundle')) {
    throw new InvalidInput('source', 'A product cannot become a bundle, nor a bundle a product.');
  }
  const { name = parentNameOf(before), sku: typed = before.sku } = change;
  const sku = typed || (before.sku && (await newSku(tx)));
  const parentName = parentNameOf({ name, variant: change.name === undefined ? null : before.variant });
  const after = await withCheckedComponents(tx, withFullName({ ...before, ...change, sku, name: parentName }));
  const other = await productWithSameKey(tx, after);
  if (other && other.id !== id) throw duplicateSku(other);
  if (after.barcode !== before.barcode) await assertBarcodeFree(tx, after);
  await storeProducts(tx, [{ before, after }], ({ all: [shelf] }) => {
    // Until an arrival or a correction says what she paid, the product's cost is all that there is to go by.
    const isCorrected = after.wholesaleCents !== before.wholesaleCents && shelf && !shelf.stock.ownCost;
    if (isCorrected && after.wholesaleCents !== null) correctCost(shelf, after.wholesaleCents);
  });
  if (after.imageUrl !== before.imageUrl) await removeUpload(tx, before.imageUrl);
  return after;
}

async function assertUnused(books: Books, { id, name }: Product): Promise<void> {
  const bundles = books.select('products').selectAll().where('source', '=', sql.lit('bundle'));
  const bundle = (await bundles.where('matchKey', 'is not', null).execute())
    .map(toProduct)
    .find(({ components }) => components.some(({ productId }) => productId === id));
  if (bundle) throw new Conflict('productInUse', `${name} is in the bundle ${bundle.name}, so it cannot be deleted.`);

  const loan = await openLoanWith(books, id);
  if (loan)
    throw new Conflict('productInUse', `${name} is on an open loan with ${loan.consultant}, so it cannot be deleted.`);

  const order = await openOrderWith(books, id);
  if (order) throw new Conflict('productInUse', `${name} is on open order #${order.number}, so it cannot be deleted.`);
}

/** What is left on the shelf is written off, so that the ledger still adds up. */
export async function deleteProduct(tx: Transaction, id: string): Promise<void> {
  const product = await loadOwnProduct(tx, id);
  await assertUnused(tx, product);
  await removeUpload(tx, product.imageUrl);
  await markSharedTwins(tx, [matchKeyOf(product)]);

  if (await tx.selectShared('products').select('id').where('id', '=', id).executeTakeFirst()) {
    // The shared product that hers was hiding shows again, with her stock.
    await tx.delete('products').where('id', '=', id).execute();
    await changeShelves(tx, [id], () => undefined);
    return;
  }
  if (product.source !== 'bundle') {
    await changeShelves(tx, [id], (shelves) => writeOffDeleted(shelves.of(id)));
    await tx.delete('uncostedOrders').where('productId', '=', id).execute();
    await tx.delete('claims').where('productId', '=', id).execute();
    await tx.delete('stock').where('productId', '=', id).execute();
  }
  await tx.update('products').set({ matchKey: null, barcodeKey: null, imageUrl: null }).where('id', '=', id).execute();
}
