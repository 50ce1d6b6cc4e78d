import { countOf, freeOf, groupBy, handOut, queuedClaims, stockChange, sumOf } from '@direct-sales/domain';
import { takeableOf, type Order, type Shelf } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { findProducts } from '../catalog/product-rows';
import { notify } from '../notifications/notifications';
import type { LateSale } from '../orders/follower';
import { firstCountSince } from './history';
import { loadFreeUnits } from './inventory';
import { reopenUnits } from './reopen';
import { readClaims, toShelf } from './stock-rows';

/** Open-order lines whose units had come, and that have to wait again. The last in the queue give theirs up first. */
async function tellWhoWaits(tx: Transaction, shelf: Shelf, units: number, late: LateSale): Promise<void> {
  await readClaims(tx, [shelf]);
  const waits: { orderId: string; notice: string }[] = [];
  handOut(
    units,
    queuedClaims(shelf).reverse(),
    (claim) => claim.open - claim.short,
    ({ orderId, orderNumber }, taken) => {
      const what = `${countOf(taken, 'unit')} of ${shelf.name}`;
      waits.push({
        orderId,
        notice: `A sale took ${what} set aside for order #${orderNumber}, which now waits for more.`,
      });
    },
  );
  for (const { orderId, notice } of waits) {
    await notify(tx, 'stockShort', orderId, notice);
    late.notices.push(notice);
  }
}

/**
 * P13: goods that she has handed over are a fact. Before such a sale is saved, the units that it needs beyond the free
 * ones are taken from the orders that hold them or have them set aside, unless a later count already saw them gone.
 */
export async function makeRoomForLateSale(
  tx: Transaction,
  before: Order | null,
  order: Order,
  late: LateSale,
): Promise<void> {
  // What its cart has come to hold or take meanwhile is its own already.
  const handed = stockChange(before, order)
    .map((change) => ({ ...change, delivered: Math.min(change.delivered, change.taken + change.held) }))
    .filter(({ delivered }) => delivered > 0);
  const changes = groupBy(handed, (change) => change.productId);
  const unitsOf = (productId: string): number => sumOf(changes.get(productId) ?? [], (change) => change.delivered);
  const free = await loadFreeUnits(tx, handed);
  const shortIds = [...changes.keys()].filter((productId) => unitsOf(productId) > free(productId));
  for (const product of (await findProducts(tx, shortIds)).values()) {
    const { id: productId, name } = product;
    const units = unitsOf(productId);
    // Making room for one product can free another, where they were held in a bundle.
    const shelf = toShelf(tx, product, (await tx.find('stock', 'productId', [productId]))[0]);
    if (units <= freeOf(shelf.stock) || (await firstCountSince(tx, productId, late.at))) continue;

    await tellWhoWaits(tx, shelf, units - freeOf(shelf.stock), late);
    const { notices } = await reopenUnits(tx, {
      productId,
      units: units - takeableOf(shelf.stock),
      paidAfter: 0,
      describe: (taken, number) => `A sale took ${taken} of ${name} meant for order #${number}, now open-order.`,
    });
    late.notices.push(...notices);
  }
}
