import type { LineInput } from '@direct-sales/contract';
import { InvalidInput, matchLines, newLine, PLAIN_AMOUNT, PLAIN_AMOUNT_NAME, saleObstacle } from '@direct-sales/domain';
import type { Fulfillment, Order, OrderLine, Product, UnpricedLine } from '@direct-sales/domain';
import { OPERATOR_ID } from '../../db/account';
import type { Books } from '../../db/books';
import { found } from '../../errors';
import { newId } from '../../ids';
import { findForSale } from '../catalog/bundles';
import { findProducts, toProduct } from '../catalog/product-rows';
import type { LateSale } from './follower';

/** What a line is for: a product, or something with no stock behind it. */
type Goods = Pick<Product, 'id' | 'sku' | 'name' | 'source' | 'components' | 'priceCents'> &
  Partial<Pick<Product, 'discontinued'> & Pick<OrderLine, 'stockless'>>;

/** All that she entered for a line. */
export function toLineInput(line: OrderLine): Required<LineInput> {
  const { id, productId, name, qty, fulfillment, discount, halfPriceQty } = line;
  const unitCents = line.ownPrice ? line.unitCents : null;
  return { id, productId, name, qty, unitCents, fulfillment, discount, halfPriceQty };
}

function plainAmount({ name, unitCents }: LineInput, index: number): Goods {
  if (typeof unitCents !== 'number') throw new InvalidInput(`lines.${index}.unitCents`, 'Enter the amount.');
  const words = { sku: '', name: name ?? PLAIN_AMOUNT_NAME };
  return { id: PLAIN_AMOUNT, ...words, source: 'custom', components: [], priceCents: unitCents, stockless: true };
}

/** Deleting a product wrote its units off, so selling one moves no stock and costs nothing more. */
async function findDeleted(books: Books, ids: string[], late: LateSale): Promise<Map<string, Goods>> {
  const deleted = new Map<string, Goods>();
  for (const product of (await books.find('products', 'id', ids, [books.account.id, OPERATOR_ID])).map(toProduct)) {
    const parts = await findProducts(
      books,
      product.components.map(({ productId }) => productId),
    );
    const components = product.components.filter(({ productId }) => parts.has(productId));
    deleted.set(product.id, { ...product, components, ...(components.length === 0 && { stockless: true }) });
    late.notices.push(`${product.name} has been deleted since. It is on this sale all the same.`);
  }
  return deleted;
}

function freshLine(
  goods: Goods,
  id: string,
  { qty, fulfillment }: Pick<OrderLine, 'qty' | 'fulfillment'>,
): UnpricedLine {
  const line = newLine(goods, { id, qty, fulfillment, unitCents: goods.priceCents });
  return goods.stockless ? { ...line, stockless: true } : line;
}

function withEntered(line: UnpricedLine, input: LineInput, index: number): UnpricedLine {
  const { qty, unitCents, halfPriceQty = 0 } = input;
  if (halfPriceQty > qty) {
    throw new InvalidInput(`lines.${index}.halfPriceQty`, `This line has only ${qty} to put at half price.`);
  }
  return Object.assign({}, line, {
    qty,
    halfPriceQty,
    discount: halfPriceQty > 0 ? null : (input.discount ?? null),
    ...(typeof unitCents === 'number' && { unitCents, ownPrice: true }),
    ...(line.productId === PLAIN_AMOUNT && input.name && { name: input.name }),
  });
}

export interface Lines {
  lines: UnpricedLine[];
  products: Map<string, Product>;
}

function productIdsOf(lines: readonly Pick<LineInput, 'productId'>[]): string[] {
  return lines.map(({ productId }) => productId).filter((id) => id !== PLAIN_AMOUNT);
}

/** The lines of an order that is not frozen, at today's prices. */
export async function currentLines(books: Books, { lines }: Order): Promise<Lines> {
  const products = await findForSale(books, productIdsOf(lines));
  const current = (line: OrderLine, index: number): UnpricedLine => {
    if (line.stockless) return line;
    const input = toLineInput(line);
    return withEntered(freshLine(found(products.get(line.productId), 'product'), line.id, line), input, index);
  };
  return { lines: lines.map(current), products };
}

/** The lines that she entered. Those that a frozen order already has keep their prices, and the others take today's. */
export async function enteredLines(books: Books, order: Order, given: LineInput[], late?: LateSale): Promise<Lines> {
  const { defaultOrderMode, fulfillmentOptions } = books.account.settings;
  const ids = productIdsOf(given);
  const products = await findForSale(books, ids);
  const missing = ids.filter((id) => !products.has(id));
  const deleted = late && missing.length > 0 ? await findDeleted(books, [...new Set(missing)], late) : undefined;

  const inputs = given.map((input) => {
    const stockless = input.productId === PLAIN_AMOUNT || deleted?.get(input.productId)?.stockless;
    const fulfillment: Fulfillment = stockless ? 'inventory' : (input.fulfillment ?? defaultOrderMode);
    return Object.assign({}, input, { fulfillment });
  });
  const staying = matchLines(order.frozen ? order.lines : [], inputs);
  const lines = inputs.map((input, index) => {
    const stays = staying[index];
    if (stays && (input.qty <= stays.qty || stays.stockless)) return withEntered(stays, input, index);
    const goods: Goods =
      input.productId === PLAIN_AMOUNT
        ? plainAmount(input, index)
        : found(products.get(input.productId) ?? deleted?.get(input.productId), 'product');
    const obstacle = !late && !goods.stockless && saleObstacle(goods, input.fulfillment, fulfillmentOptions);
    if (obstacle) throw new InvalidInput(`lines.${index}.fulfillment`, obstacle.message);
    return withEntered(stays ?? freshLine(goods, newId(), input), input, index);
  });
  return { lines, products };
}
