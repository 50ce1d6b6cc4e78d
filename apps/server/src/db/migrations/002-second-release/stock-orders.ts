import { sql } from 'kysely';
import type { SchemaBuilder } from '../schema-builder';
import { costOf } from './stock-ledger';

interface StoredLine {
  id: string;
  productId: string;
  components: { productId: string; qty: number }[];
  fulfillment: string;
  qty: number;
  unitCents: number;
  netCents: number;
  costCents: number | null;
  partCosts?: (number | null)[];
  deliveredQty: number;
  withdrawnQty: number;
  restockedQty: number;
  damagedQty?: number;
}

interface StoredOrder {
  id: string;
  kind: string;
  status: string;
  partyId: string | null;
  linkId: string | null;
  handOver: boolean;
  createdAt: string;
  paidAt: string | null;
  lines: StoredLine[];
  arrivals?: object[];
}

interface OrderMove {
  at: number;
  id: string;
  productId: string;
  valueCents: number;
  costMills: number | null;
}

/** What is known while one order is costed, and what that finds. */
interface Costing {
  /** The present cost of each item of the account. One that was deleted has none. */
  mills: Map<string, number | null>;
  moves: OrderMove[];
  /** What the order's moves must add up to, by product. */
  values: Map<string, number>;
  unknown: Set<string>;
  /** Cost that a sale gets now, since it was made before its item had one. */
  filledCents: number;
}

function shareOf(cents: number, qty: number, units: number): number {
  return Math.floor(cents / qty) * units + Math.min(cents % qty, units);
}

function partsOf({ productId, components }: StoredLine): StoredLine['components'] {
  return components.length > 0 ? components : [{ productId, qty: 1 }];
}

function add(sums: Map<string, number>, productId: string, amount: number): void {
  sums.set(productId, (sums.get(productId) ?? 0) + amount);
}

/** The cost of units that 0.1.0 had at $0: the item's own by now, or else unknown. */
function lateCost(costing: Costing, productId: string, units: number): number | null {
  const mills = costing.mills.get(productId);
  if (mills === null) costing.unknown.add(productId);
  return mills ? costOf(mills, units) : null;
}

/** Shares the cost frozen on a customer's line among its parts, for the units that it has off the shelf. */
function costLine(order: StoredOrder, line: StoredLine, costing: Costing): void {
  const sold = order.paidAt !== null && order.status !== 'cancelled';
  const dropship = line.fulfillment === 'dropship';
  const units = sold ? line.qty - (dropship ? 0 : line.restockedQty) : dropship ? 0 : line.deliveredQty;
  if (units === 0) return;
  const whole = line.costCents ?? 0;
  let left = whole - shareOf(whole, line.qty, line.qty - units);

  const parts = partsOf(line).map(({ productId, qty }) => {
    const move = costing.moves.find((each) => each.productId === productId);
    const mills = move && !dropship ? move.costMills : (costing.mills.get(productId) ?? 1);
    return { productId, qty, weight: whole > 0 ? qty * (line.components.length > 0 ? (mills ?? 0) : 1) : 0 };
  });
  if (whole > 0 && parts.every(({ weight }) => weight === 0)) parts.forEach((part) => (part.weight = 1));
  let weights = parts.reduce((sum, { weight }) => sum + weight, 0);
  let filled = 0;
  line.partCosts = parts.map(({ productId, qty, weight }) => {
    const cents = weight > 0 ? Math.round(left * (weight / weights)) : lateCost(costing, productId, qty * units);
    if (weight > 0) [left, weights] = [left - (cents ?? 0), weights - weight];
    else filled += cents ?? 0;
    if (!dropship) add(costing.values, productId, -(cents ?? 0));
    return cents;
  });

  const isUnknown = line.partCosts.every((cents) => cents === null);
  line.costCents = isUnknown ? null : whole + Math.round((filled * line.qty) / units);
  const keptOf = (cents: number): number => cents - shareOf(cents, line.qty, line.withdrawnQty);
  if (sold) costing.filledCents += dropship ? keptOf(whole + filled) - keptOf(whole) : filled;
}

/** All that a wholesale order has had becomes one arrival, which leaves its total as it was. */
function addArrival(order: StoredOrder, costing: Costing): void {
  const lines = order.lines
    .filter((line) => line.deliveredQty + line.withdrawnQty > 0)
    .map(({ id: lineId, productId, deliveredQty: qty, damagedQty = 0, ...line }) => {
      const forShelf = line.fulfillment !== 'dropship';
      const isUnpriced = line.unitCents === 0 && qty > 0 && forShelf;
      const costCents = isUnpriced ? lateCost(costing, productId, qty) : shareOf(line.netCents, line.qty, qty);
      if (forShelf) add(costing.values, productId, costCents ?? 0);
      const shortQty = line.withdrawnQty - damagedQty;
      return { lineId, qty, damagedQty, shortQty, costCents, lostCents: 0, discountCents: 0, taxOffCents: 0 };
    });
  const at = new Date(costing.moves.at(-1)?.at ?? order.createdAt).toISOString();
  if (lines.length > 0) order.arrivals = [{ at, lines }];
}

/** Makes an order's moves add up to its costs: the last of each product's takes the difference. */
async function valueMoves({ db }: SchemaBuilder, accountId: string, { moves, values }: Costing): Promise<void> {
  for (const move of moves) add(values, move.productId, -move.valueCents);
  for (const { productId, at, id } of new Map(moves.map((move) => [move.productId, move])).values()) {
    if (!values.get(productId)) continue;
    await sql`update "stockMoves" set "valueCents" = "valueCents" + ${values.get(productId)}
      where "accountId" = ${accountId} and at = ${at} and id = ${id}`.execute(db);
  }
}

/** Only the units of her own drafts are counted in from now on. */
async function countHandedOver({ db }: SchemaBuilder, accountId: string, order: StoredOrder): Promise<void> {
  if (order.status !== 'draft' || !order.handOver || order.linkId) return;
  for (const line of order.lines.filter(({ fulfillment }) => fulfillment === 'inventory')) {
    for (const { productId, qty } of partsOf(line)) {
      await sql`update stock set "handedOver" = "handedOver" + ${qty * line.qty}
        where "accountId" = ${accountId} and "productId" = ${productId}`.execute(db);
    }
  }
}

async function costOrder(schema: SchemaBuilder, accountId: string, document: string, mills: Costing['mills']) {
  const { db } = schema;
  const order = JSON.parse(document) as StoredOrder;
  const own = sql`"accountId" = ${accountId} and "refId" = ${order.id}`;
  const { rows } = await sql<OrderMove>`select * from "stockMoves" where ${own}`.execute(db);
  const moves = rows.sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1));
  const costing: Costing = { mills, moves, values: new Map(), unknown: new Set(), filledCents: 0 };
  if (order.kind === 'wholesale') addArrival(order, costing);
  else for (const line of order.lines) costLine(order, line, costing);

  await sql`update orders set document = ${JSON.stringify(order)}
    where "accountId" = ${accountId} and id = ${order.id}`.execute(db);
  if (order.partyId) await sql`update "stockMoves" set "partyId" = ${order.partyId} where ${own}`.execute(db);
  await valueMoves(schema, accountId, costing);
  await countHandedOver(schema, accountId, order);

  const ofOrder = { accountId, orderId: order.id, at: Date.parse(order.paidAt ?? order.createdAt) };
  await schema.insert(
    'uncostedOrders',
    [...costing.unknown].map((productId) => ({ ...ofOrder, productId })),
  );
  if (costing.filledCents === 0) return;
  const figures = { orders: 0, goodsCents: 0, taxCents: 0, shippingCents: 0, costCents: costing.filledCents };
  await schema.insert('sales', [{ ...ofOrder, id: `${order.id}-cost`, partyId: order.partyId, ...figures }]);
}

/** Gives every order of 0.1.0 the costs that its moves are to add up to. */
export async function costOrders(schema: SchemaBuilder): Promise<void> {
  let account = { id: '', mills: new Map<string, number | null>() };
  type Row = { accountId: string; id: string; document: string };
  for await (const rows of schema.batches<Row>('orders', ['accountId', 'id'])) {
    for (const { accountId, document } of rows) {
      if (account.id !== accountId) {
        const stock = await sql<{ productId: string; costMills: number | null }>`select "productId", "costMills"
          from stock where "accountId" = ${accountId}`.execute(schema.db);
        account = { id: accountId, mills: new Map(stock.rows.map((row) => [row.productId, row.costMills])) };
      }
      await costOrder(schema, accountId, document, account.mills);
    }
  }
}
