import { applyFootprint, carryCosts, Conflict, costByProduct, costOfUnits, countOf } from '@direct-sales/domain';
import { describeShortage, dropshipToCost, freeOf, groupBy, isOversold, moveStock } from '@direct-sales/domain';
import { partsOf, sellLate, shortagesOfChange, stockChange, sumOf, valueOfUnits } from '@direct-sales/domain';
import { assertOrderCost, linesToBound } from '@direct-sales/domain';
import type { Claim, CostSource, Holding, PastSale, Order, OrderLine } from '@direct-sales/domain';
import type { Shelf, StockFootprint } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import type { LateSale, SaveOptions } from '../orders/follower';
import { partyTerms } from '../parties/order-terms';
import { awaitFirstCost } from './first-cost';
import { firstCountSince, holdingsAt } from './history';
import { changeShelves, type Shelves } from './shelves';

function outOfStock(before: Order | null, after: Order, shelves: Shelves): Conflict {
  const free = new Map(shelves.all.map(({ productId, stock }) => [productId, freeOf(stock)]));
  const shortages = shortagesOfChange(before, after, (productId) => free.get(productId) ?? 0);
  const message = `There is not enough stock. ${shortages.slice(0, 3).map(describeShortage).join(' ')}`;
  return new Conflict('outOfStock', message, { shortages });
}

async function lateSalesOf(
  tx: Transaction,
  { all }: Shelves,
  late: LateSale | undefined,
): Promise<Map<string, PastSale>> {
  const sales = new Map<string, PastSale>();
  if (!late) return sales;
  for (const [productId, then] of await holdingsAt(tx, all, late.at)) {
    sales.set(productId, { then, count: then.counted ? await firstCountSince(tx, productId, late.at) : undefined });
  }
  return sales;
}

/** A dropship unit costs what the company asks today; any other costs what she had paid on average when it was sold. */
function costSource(shelves: Shelves, lateSales: Map<string, PastSale>, retaken?: Map<string, Holding>): CostSource {
  const left = new Map(retaken);
  return {
    take(productId, units) {
      const holding = left.get(productId) ?? lateSales.get(productId)?.then ?? shelves.of(productId).stock;
      if (holding.costMills === null) return null;
      const valueCents = valueOfUnits(holding, -units);
      left.set(productId, { ...holding, qty: holding.qty - units, valueCents: holding.valueCents + valueCents });
      return 0 - valueCents;
    },
    quote(productId, units) {
      const { wholesaleCents, stock } = shelves.of(productId);
      if (wholesaleCents !== null) return wholesaleCents * units;
      if (stock.costMills === null) stock.needsCost = 1;
      return stock.costMills === null ? null : costOfUnits(stock.costMills, units);
    },
  };
}

/** Writes the moves for what an order has taken or put back, whose cost is `cents` more than it was. */
function moveUnits(shelf: Shelf, changes: StockFootprint[], cents: number, sale?: PastSale, late?: LateSale): void {
  const units = sumOf(changes, (change) => change.taken);
  if (units === 0) return;
  if (!sale)
    return moveStock(shelf, {
      kind: units > 0 ? 'sale' : 'putBack',
      entry: 'sale',
      delta: -units,
      valueCents: 0 - cents,
    });

  const handed = sumOf(changes, (change) => change.delivered);
  const corrected = sellLate(shelf, sale, units, cents, handed);
  if (corrected === 0) return;
  const more = countOf(corrected, 'more unit');
  late?.notices.push(`You sold ${more} of ${shelf.name} than your inventory showed, so its quantity was corrected.`);
}

async function claimTag(tx: Transaction, { partyId }: Order, changes: StockFootprint[]): Promise<Claim['tag']> {
  const mayOwe = changes.some((change) => change.held > 0 || change.wanted > 0);
  return partyId && mayOwe && (await partyTerms(tx, partyId)).completed ? 'partyOwed' : 'customerOrder';
}

/** Brings stock and the wholesale cart in line with a customer order, and freezes the cost on units just taken. */
export async function followStock(
  tx: Transaction,
  before: Order | null,
  after: Order,
  { products, late, retaken }: SaveOptions,
): Promise<Order> {
  const changes = stockChange(before, after);
  const committed = linesToBound(before, after);
  const parts = [...changes, ...[...dropshipToCost(before, after), ...committed].flatMap(partsOf)];
  const byProduct = groupBy(changes, (change) => change.productId);
  const changesOf = ({ productId }: Shelf): StockFootprint[] => byProduct.get(productId) ?? [];
  const tag = await claimTag(tx, after, changes);

  let lines: OrderLine[] = [];
  const bought = { ...after.alreadyBought };
  const apply = async (shelves: Shelves): Promise<void> => {
    assertOrderCost(committed, (productId) => shelves.of(productId));
    const isShort = !late && shelves.all.some((shelf) => isOversold(shelf, changesOf(shelf)));
    if (isShort) throw outOfStock(before, after, shelves);
    const lateSales = await lateSalesOf(tx, shelves, late);
    lines = carryCosts(before, after, costSource(shelves, lateSales, retaken));
    const [costBefore, costAfter] = [costByProduct(before?.lines ?? []), costByProduct(lines)];
    for (const shelf of shelves.all) {
      const { productId } = shelf;
      const cents = (costAfter.get(productId) ?? 0) - (costBefore.get(productId) ?? 0);
      const move = (): void => moveUnits(shelf, changesOf(shelf), cents, lateSales.get(productId), late);
      bought[productId] = applyFootprint(shelf, after, changesOf(shelf), tag, move);
    }
  };
  const productIds = parts.map(({ productId }) => productId);
  const { shelves } = await changeShelves(tx, productIds, apply, { products, order: after });
  await awaitFirstCost(tx, after.id, shelves);

  const kept = after.status === 'awaitingPayment' ? Object.entries(bought).filter(([, units]) => units > 0) : [];
  return Object.assign({}, after, { lines, alreadyBought: kept.length > 0 ? Object.fromEntries(kept) : undefined });
}
