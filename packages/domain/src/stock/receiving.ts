import { Conflict, InvalidInput } from '../errors';
import { groupBy } from '../group-by';
import { percentOf, scale, shareOfUnits, sumOf } from '../money';
import { dueQty } from '../orders/lines';
import type { Arrival, ArrivedLine, Order, OrderLine } from '../orders/model';
import { assertAction } from '../orders/states';
import { countOf } from '../text';
import { incomingOf } from './buying';
import { handOut } from './shelf';

/** What came of one product. */
export interface Delivered {
  productId: string;
  qty: number;
  damagedQty?: number;
  /** The company gives back what the damaged units cost. */
  damageRefunded?: boolean;
  /** The price of a unit as billed, after any coupon. */
  unitCents?: number;
}

/** Adds an arrival's figures to a wholesale order, or with a `sign` of −1 takes them off again. */
function withFigures(order: Order, arrived: readonly ArrivedLine[], sign: 1 | -1): Order {
  const byLine = groupBy(arrived, ({ lineId }) => lineId);
  const sum = (lines: readonly ArrivedLine[], figure: Exclude<keyof ArrivedLine, 'lineId' | 'costCents'>): number =>
    sign * sumOf(lines, (line) => line[figure]);
  const lines = order.lines.map((line) => {
    const own = byLine.get(line.id);
    if (!own) return line;
    return {
      ...line,
      deliveredQty: line.deliveredQty + sum(own, 'qty'),
      damagedQty: (line.damagedQty ?? 0) + sum(own, 'damagedQty'),
      withdrawnQty: line.withdrawnQty + sum(own, 'damagedQty') + sum(own, 'shortQty'),
      discountCents: line.discountCents + sum(own, 'discountCents'),
      totalCents: line.totalCents - sum(own, 'discountCents'),
      netCents: line.netCents - sum(own, 'discountCents'),
      taxCents: line.taxCents - sum(own, 'taxOffCents'),
    };
  });
  return {
    ...order,
    lines,
    discountCents: order.discountCents + sum(arrived, 'discountCents'),
    taxCents: order.taxCents - sum(arrived, 'taxOffCents'),
    totalCents: order.totalCents - sum(arrived, 'discountCents') - sum(arrived, 'taxOffCents'),
  };
}

function placedLines(order: Order): OrderLine[] {
  return withFigures(order, order.arrivals?.flatMap((arrival) => arrival.lines) ?? [], -1).lines;
}

/** What a unit of each product for her shelf was ordered at, after coupons. One with no price is left out. */
export function orderedUnitCents(order: Order): Map<string, number> {
  const priced = placedLines(order).filter((line) => line.fulfillment !== 'dropship' && line.unitCents > 0);
  return new Map(
    [...groupBy(priced, (line) => line.productId)].map(([productId, lines]) => [
      productId,
      scale(
        sumOf(lines, (line) => line.netCents),
        1,
        sumOf(lines, (line) => line.qty),
      ),
    ]),
  );
}

type Units = Pick<ArrivedLine, 'qty' | 'damagedQty' | 'shortQty'>;
type Billing = Pick<Delivered, 'unitCents' | 'damageRefunded'>;

/** Prices the next units of an order's lines. Each unit carries its share of its line as it was placed. */
function biller(order: Order): (line: OrderLine, units: Units, billing?: Billing) => ArrivedLine {
  const placed = new Map(placedLines(order).map((line) => [line.id, line]));
  return (line, units, { unitCents, damageRefunded } = {}) => {
    const { netCents, taxCents } = placed.get(line.id) ?? line;
    const from = line.qty - dueQty(line);
    const share = (cents: number, count: number): number =>
      shareOfUnits(cents, line.qty, from + count) - shareOfUnits(cents, line.qty, from);
    const billed = (count: number): number => (unitCents === undefined ? share(netCents, count) : count * unitCents);

    const all = units.qty + units.damagedQty + units.shortQty;
    const [askedCents, askedTaxCents] = [share(netCents, all), share(taxCents, all)];
    const paidCents = billed(units.qty + (damageRefunded ? 0 : units.damagedQty));
    const paidTaxCents =
      askedCents > 0 ? scale(askedTaxCents, paidCents, askedCents) : percentOf(paidCents, order.taxPercent);
    const isUnpriced = unitCents === undefined && line.unitCents === 0 && units.qty > 0;
    return {
      lineId: line.id,
      ...units,
      costCents: isUnpriced ? null : billed(units.qty),
      lostCents: paidCents - billed(units.qty),
      discountCents: askedCents - paidCents,
      taxOffCents: askedTaxCents - paidTaxCents,
    };
  };
}

/** Books an arrival. One that leaves nothing to come to her shelf ends the order, and takes its dropship as shipped. */
function withArrival(order: Order, at: string, arrived: ArrivedLine[]): Order {
  const isLast = withFigures(order, arrived, 1).lines.every((line) => incomingOf(line) === 0);
  const bill = biller(order);
  const shipped = isLast ? order.lines.filter((line) => line.fulfillment === 'dropship') : [];
  const lines = [...arrived, ...shipped.map((line) => bill(line, { qty: dueQty(line), damagedQty: 0, shortQty: 0 }))];
  const arrivals = [...(order.arrivals ?? []), { at, lines }];
  return { ...withFigures(order, lines, 1), status: isLast ? 'completed' : 'fulfilling', arrivals };
}

/**
 * Books a delivery against a wholesale order's lines. Good units go to the lines that customers wait for first. With
 * `closeShort` the rest will never come, and comes off the order's total.
 */
export function receive(order: Order, deliveries: readonly Delivered[], at: string, closeShort = false): Order {
  assertAction(order, 'receive');
  const bill = biller(order);
  const forShelf = order.lines.filter((line) => line.fulfillment !== 'dropship').map((line) => ({ ...line }));
  const byProduct = groupBy(forShelf, (line) => line.productId);
  const arrived = deliveries.flatMap(({ productId, qty, damagedQty = 0, ...billing }, index) => {
    const own = byProduct.get(productId);
    if (!own) throw new InvalidInput(`lines.${index}.productId`, 'This order brings none of that to your shelf.');
    const due = sumOf(own, dueQty);
    if (qty + damagedQty > due) {
      throw new Conflict('tooMany', `${own[0].name}: ${due} still due. Enter any extra units as a count.`);
    }
    const shares = own.map((line) => ({ line, qty: 0, damagedQty: 0, shortQty: 0 }));
    const room = (share: (typeof shares)[number]): number => dueQty(share.line) - share.qty;
    handOut(qty, shares, room, (share, units) => (share.qty = units));
    handOut(damagedQty, [...shares].reverse(), room, (share, units) => (share.damagedQty = units));
    return shares.flatMap(({ line, ...units }) => {
      if (units.qty + units.damagedQty === 0) return [];
      const billed = bill(line, units, billing);
      // The same product can come again further down, at another price.
      line.deliveredQty += units.qty;
      line.withdrawnQty += units.damagedQty;
      return [billed];
    });
  });
  const missing = closeShort ? forShelf.filter((line) => dueQty(line) > 0) : [];
  const short = missing.map((line) => bill(line, { qty: 0, damagedQty: 0, shortQty: dueQty(line) }));
  return withArrival(order, at, [...arrived, ...short]);
}

export function latestArrival(order: Order): Arrival | undefined {
  return order.arrivals?.at(-1);
}

/** P14: a wholesale order as it was before its latest arrival, and that arrival. */
export function takeBackArrival(order: Order): { order: Order; arrival: Arrival } {
  const arrival = latestArrival(order);
  if (!arrival) throw new Conflict('nothingToUndo', 'Nothing on this order has been received yet.');
  const arrivals = order.arrivals?.slice(0, -1);
  const status = arrivals?.length ? 'fulfilling' : 'awaitingPayment';
  return { order: { ...withFigures(order, arrival.lines, -1), status, arrivals }, arrival };
}

/** `Received 6 units, and 1 damaged`, `Closed 3 units short`. */
export function describeArrival(order: Order, arrival: Arrival): string {
  const dropship = new Set(order.lines.filter((line) => line.fulfillment === 'dropship').map(({ id }) => id));
  const lines = arrival.lines.filter(({ lineId }) => !dropship.has(lineId));
  const units = (kind: keyof Units): number => sumOf(lines, (line) => line[kind]);
  const [good, damaged, short] = [units('qty'), units('damagedQty'), units('shortQty')];
  if (good + damaged === 0) return short > 0 ? `Closed ${countOf(short, 'unit')} short` : 'Closed';
  const rest = `${damaged > 0 ? `, and ${damaged} damaged` : ''}${short > 0 ? `; closed ${short} short` : ''}`;
  return `Received ${countOf(good, 'unit')}${rest}`;
}
