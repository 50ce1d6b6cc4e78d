import { partsOf } from '../catalog';
import { allocate, scale, shareOfUnits, sumOf } from '../money';
import { stockChange } from '../orders/footprint';
import type { Order, OrderLine } from '../orders/model';
import { isSold } from '../orders/progress';

/*
 * A line keeps the cost of the units that it has off the shelf, part by part. Units bring that cost back with them, so
 * what the ledger has booked to an order always equals what its lines say.
 */

type PartCost = number | null;

/** The right cost of a unit in place of a mistaken one, or nothing if that one stands. */
export type RightCost = (statedCents: number) => number | undefined;

/** Where costs come from. Each gives null for an item whose cost is unknown. */
export interface CostSource {
  /** Takes units off an item's shelf, and gives their cost. */
  take(productId: string, units: number): PartCost;
  /** What the company asks for units that it ships itself. */
  quote(productId: string, units: number): PartCost;
}

interface Lot {
  units: number;
  cents: PartCost;
}

const NO_LOT: Lot = { units: 0, cents: 0 };

function join(a: Lot, b: Lot): Lot {
  return { units: a.units + b.units, cents: a.cents === null || b.cents === null ? null : a.cents + b.cents };
}

/** Up to `wanted` units of a lot, and the rest of it. */
function split(lot: Lot, wanted: number): [Lot, Lot] {
  if (wanted <= 0) return [NO_LOT, lot];
  if (wanted >= lot.units) return [lot, NO_LOT];
  const cents = lot.cents && shareOfUnits(lot.cents, lot.units, wanted);
  return [
    { units: wanted, cents },
    { units: lot.units - wanted, cents: lot.cents && lot.cents - (cents ?? 0) },
  ];
}

/** A look-up of the units that an order's lines have off the shelf. */
function takenOn(order: Order | null): (line: OrderLine, productId: string) => number {
  const changes = order ? stockChange(null, order) : [];
  const taken = new Map(changes.map((change) => [`${change.lineId} ${change.productId}`, change.taken]));
  return (line, productId) => taken.get(`${line.id} ${productId}`) ?? 0;
}

function withCosts(line: OrderLine, partCosts: PartCost[] | undefined, costCents: number | null): OrderLine {
  return Object.assign({}, line, { partCosts, costCents });
}

/** A line with its parts' costs, which cover `units` of its own units. */
function costed(line: OrderLine, partCosts: PartCost[], units: number): OrderLine {
  const isUnknown = partCosts.every((cents) => cents === null);
  const known = sumOf(partCosts, (cents) => cents ?? 0);
  return withCosts(line, partCosts, isUnknown ? null : scale(known, line.qty, units));
}

/** The dropship lines whose cost is to be frozen now. */
export function dropshipToCost(before: Order | null, after: Order): OrderLine[] {
  if (!isSold(after) || (before && isSold(before))) return [];
  return after.lines.filter((line) => line.fulfillment === 'dropship');
}

/** The order's lines with their costs: carried over from `before`, less what went back, and with what is newly taken. */
export function carryCosts(before: Order | null, after: Order, source: CostSource): OrderLine[] {
  const [takenBefore, takenAfter] = [takenOn(before), takenOn(after)];
  const linesBefore = new Map(before?.lines.map((line) => [line.id, line]));
  const toQuote = new Set(dropshipToCost(before, after));

  // Units that only move from one line to another, as when a line is split, take their cost along.
  const freed = new Map<string, Lot>();
  const kept = new Map<string, Lot>();
  for (const line of linesBefore.values()) {
    if (line.fulfillment === 'dropship') continue;
    partsOf(line).forEach(({ productId }, index) => {
      const lot = { units: takenBefore(line, productId), cents: line.partCosts ? (line.partCosts[index] ?? null) : 0 };
      const [back, rest] = split(lot, lot.units - takenAfter(line, productId));
      freed.set(productId, join(freed.get(productId) ?? NO_LOT, back));
      kept.set(`${line.id} ${productId}`, rest);
    });
  }

  function lotOf(line: OrderLine, productId: string): Lot {
    const own = kept.get(`${line.id} ${productId}`) ?? NO_LOT;
    const more = takenAfter(line, productId) - own.units;
    const [moved, rest] = split(freed.get(productId) ?? NO_LOT, more);
    freed.set(productId, rest);
    const units = more - moved.units;
    return join(join(own, moved), units > 0 ? { units, cents: source.take(productId, units) } : NO_LOT);
  }

  return after.lines.map((line) => {
    const was = linesBefore.get(line.id);
    const parts = partsOf(line);
    const isPast = isSold(after) || after.status === 'cancelled';
    const pastCents = isPast ? (was?.costCents ?? null) : null;
    if (toQuote.has(line)) {
      const quotes = parts.map(({ productId, qty }) => source.quote(productId, qty * line.qty));
      return costed(line, quotes, line.qty);
    }
    if (line.fulfillment === 'dropship') return withCosts(line, isPast ? was?.partCosts : undefined, pastCents);

    const [first] = parts;
    const units = first ? takenAfter(line, first.productId) : 0;
    if (!first || units === 0) return withCosts(line, undefined, pastCents);
    const partCosts = parts.map(({ productId }) => lotOf(line, productId).cents);
    const stands = was?.qty === line.qty && units <= takenBefore(line, first.productId);
    return stands ? withCosts(line, partCosts, was.costCents) : costed(line, partCosts, units / first.qty);
  });
}

/** What an order's lines have off each product's shelf, at cost. */
export function costByProduct(lines: readonly OrderLine[]): Map<string, number> {
  const costs = new Map<string, number>();
  for (const line of lines.filter(({ fulfillment }) => fulfillment !== 'dropship')) {
    partsOf(line).forEach(({ productId }, index) =>
      costs.set(productId, (costs.get(productId) ?? 0) + (line.partCosts?.[index] ?? 0)),
    );
  }
  return costs;
}

/** How many of the items that an order has sold have no cost yet. */
export function uncostedItemsOf({ lines }: Order): number {
  const parts = lines.flatMap((line) => partsOf(line).filter((_, index) => line.partCosts?.[index] === null));
  return new Set(parts.map(({ productId }) => productId)).size;
}

/** What a line has of one product: the units that its cost covers, and that cost. */
interface LinePart extends Lot {
  line: OrderLine;
  index: number;
  perUnit: number;
}

function costedParts(order: Order, productId: string): LinePart[] {
  const taken = takenOn(order.kind === 'customer' ? order : null);
  return order.lines.flatMap((line) => {
    const parts = partsOf(line);
    const index = parts.findIndex((part) => part.productId === productId);
    const [part, cents] = [parts[index], line.partCosts?.[index]];
    if (!part || cents === undefined) return [];
    const units = line.fulfillment === 'dropship' ? line.qty * part.qty : taken(line, productId);
    return [{ line, index, perUnit: part.qty, units, cents }];
  });
}

/** An order with new costs for some parts. A part that is given none keeps its own. */
function withPartCosts(order: Order, parts: LinePart[], costs: (number | undefined)[]): Order {
  const changed = new Map<OrderLine, OrderLine>();
  parts.forEach(({ line, index, perUnit, units, cents: was }, position) => {
    const cents = costs[position] ?? was;
    const partCosts = line.partCosts?.map((each, at) => (at === index ? cents : each)) ?? [];
    if (cents !== was) changed.set(line, costed(line, partCosts, units / perUnit));
  });
  return changed.size === 0 ? order : { ...order, lines: order.lines.map((line) => changed.get(line) ?? line) };
}

/** S16: an order whose units of a product that are off the shelf cost this much in all. */
export function withShelfCost(order: Order, productId: string, cents: number): Order {
  const parts = costedParts(order, productId).filter(({ line }) => line.fulfillment !== 'dropship');
  const weights = parts.map(({ units }) => units);
  return withPartCosts(order, parts, allocate(cents, weights));
}

/** S16: an order with the right cost on those of a product's dropship units that had a mistaken one. */
export function restateDropship(order: Order, productId: string, rightCost: RightCost): Order {
  const parts = costedParts(order, productId).filter(({ line }) => line.fulfillment === 'dropship');
  const costs = parts.map(({ units, cents }) => {
    const unitCents = rightCost(scale(cents ?? 0, 1, units));
    return unitCents === undefined ? undefined : units * unitCents;
  });
  return withPartCosts(order, parts, costs);
}

/** S12: an order with a product's first cost put in wherever it was unknown. */
export function fillInCost(order: Order, productId: string, unitCents: number): Order {
  const unknown = costedParts(order, productId).filter(({ cents }) => cents === null);
  const costs = unknown.map(({ units }) => units * unitCents);
  const { lines } = withPartCosts(order, unknown, costs);
  const lineIds = new Set(lines.filter((line) => line.productId === productId).map(({ id }) => id));
  const arrivals = order.arrivals?.map((arrival) => ({
    ...arrival,
    lines: arrival.lines.map((each) =>
      each.costCents === null && lineIds.has(each.lineId) ? { ...each, costCents: each.qty * unitCents } : each,
    ),
  }));
  return { ...order, lines, arrivals };
}
