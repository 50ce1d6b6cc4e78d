import type { RouteName } from '@direct-sales/contract';
import { isSold, ledgerFigures, sumOf, type Order } from '@direct-sales/domain';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { afterEach, expect, test, vi } from 'vitest';
import { HOUR } from '../src/time';
import { profitOf, yearOf } from './support/results';
import { useServer } from './support/server';
import type { Shop } from './support/shop';
import { businessAims } from './support/walk/business-aims';
import { orderAims } from './support/walk/order-aims';
import { World, type Aims } from './support/walk/world';

/* A seeded year of business, with some weeks on either side. WALK_SEED takes it elsewhere. */

const server = useServer();
afterEach(() => vi.useRealTimers());

const AIMS: Aims = { ...orderAims, ...businessAims };
const OFTEN = ['createOrder', 'recordSale', 'payOrder', 'addStockMove', 'receiveOrder', 'createExpense'];
const STEPS = [...Object.keys(AIMS), ...OFTEN, ...OFTEN, ...OFTEN] as RouteName[];

/** Her net profit over all time, from "Export everything" and with none of the reports' code or the sales ledger. */
async function netProfitFromExports(shop: Shop): Promise<number> {
  const files = unzipSync(await shop.call('exportEverything'));
  const table = (name: string) => JSON.parse(strFromU8(files[`data/${name}.json`]!));
  const sheet = (name: string) =>
    parse<Record<string, string>>(strFromU8(files[`${name}.csv`]!), { bom: true, columns: true });
  const cents = (cell = '') => Math.round(Number(cell) * 100);
  const left = (amount: number, qty: number, gone: number) =>
    amount - Math.floor(amount / qty) * gone - Math.min(amount % qty, gone);

  const orders: Order[] = table('orders').map(({ document }: { document: string }) => JSON.parse(document));
  const live = orders.filter(({ status }) => status !== 'cancelled');
  const sales = live.filter((order) => order.kind === 'customer' && (order.paidAt ?? order.writtenOffAt));
  const numbers = new Set(sales.map(({ number }) => String(number)));
  const moves = sheet('stock-moves');
  const moved = (fits: (move: Record<string, string>) => boolean) =>
    sumOf(moves.filter(fits), (move) => cents(move['Change in value']));

  const earned = sumOf(sales, (order) => {
    const kept = order.paidCents - order.refundedCents;
    if (order.writtenOffAt) return kept - taxInWriteOff(order, kept);
    const dropship = order.lines.filter(({ fulfillment }) => fulfillment === 'dropship');
    const onShipping = order.shippingReturned ? 0 : order.taxCents - sumOf(order.lines, (line) => line.taxCents);
    const tax = onShipping + sumOf(order.lines, (line) => left(line.taxCents, line.qty, line.returnedQty));
    return kept - tax - sumOf(dropship, (line) => left(line.costCents ?? 0, line.qty, line.withdrawnQty));
  });
  const loans = sumOf(table('loans') as { id: string; closedAt: number | null; moneyCents: number }[], (loan) => {
    const own = (table('stockMoves') as { loanId: string; valueCents: number }[]).filter((m) => m.loanId === loan.id);
    return loan.closedAt === null ? 0 : loan.moneyCents + sumOf(own, ({ valueCents }) => valueCents);
  });
  return (
    earned +
    loans +
    moved((move) => move.Entry === 'sale' && numbers.has(move.Order!)) +
    moved((move) => ['used', 'count', 'correction'].includes(move.Entry!) && move.Cause !== 'personalUse') +
    sumOf(sheet('expenses'), (row) => (row.Kind === 'income' ? 1 : -1) * cents(row.Amount)) -
    sumOf(live, (order) => (order.kind === 'wholesale' ? order.shippingCents : 0))
  );
}

/** How the money of a written-off order is shared out is the one figure taken from the domain. */
function taxInWriteOff(order: Order, kept: number): number {
  return kept > 0 ? ledgerFigures(order).taxCents : 0;
}

test('a random year adds up to the cent, and its profit equals the exports', { timeout: 240_000 }, async () => {
  const walk = fc.asyncProperty(fc.infiniteStream(fc.noBias(fc.nat())), async (rolls) => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date('2025-11-01T12:00:00Z') });
    const world = await World.start(server, (limit) => rolls.next().value % limit);
    const { shop } = world;

    while (Date.now() < Date.parse('2027-02-01')) {
      vi.setSystemTime(Date.now() + (1 + world.roll(60)) * HOUR);
      const name = world.pick(STEPS);
      if (name === 'checkOutWholesaleCart') {
        const body = { shippingRateCents: world.pick([0, 595, 1195]) };
        await shop.call('updateOrder', { params: await shop.call('getWholesaleCart'), body });
      }
      const request = AIMS[name]?.(world);
      if (!request) continue;
      expect([200, 201, 204, 409, 422], name).toContain((await shop.send(name, request)).status);
      world.orders = (await shop.call('listOrders', { query: { limit: 200 } })).items;
    }

    const years = [await yearOf(shop, 2025), await yearOf(shop, 2026), await yearOf(shop, 2027)];
    const shelfOn = async (date?: string) => (await shop.call('getShelfValue', { query: { date } })).costCents;
    const shelves = [0, await shelfOn('2025-12-31'), await shelfOn('2026-12-31'), await shelfOn()];
    expect(years.map(({ stock }) => stock.openingCents)).toEqual(shelves.slice(0, 3));
    expect(years.map(({ stock }) => stock.closingCents)).toEqual(shelves.slice(1));
    expect(sumOf(years, ({ stock }) => stock.lines.deliveredUnpaid + stock.lines.deliveredApart)).toBe(
      0 - unpaidDeliveries(world.orders),
    );

    const profit = await profitOf(shop, { from: '2026-01-01', to: '2026-12-31' });
    expect(profit).toEqual(years[1]!.profit);
    expect(Object.values(profit.lines).filter(Boolean).length, 'lines that the year has used').toBeGreaterThan(7);
    expect(sumOf(years, (year) => year.profit.netCents)).toBe(await netProfitFromExports(shop));
    await profitOf(shop, { partyId: world.parties[0] });
  });
  await fc.assert(walk, { seed: Number(process.env.WALK_SEED ?? 20), numRuns: 1, endOnFailure: true });
});

/** The cost of what customers have, on orders that are no sale yet. */
function unpaidDeliveries(orders: Order[]): number {
  const unpaid = orders.filter((order) => order.kind === 'customer' && !(isSold(order) || order.writtenOffAt));
  const lines = unpaid.flatMap((order) => order.lines).filter(({ fulfillment }) => fulfillment !== 'dropship');
  return sumOf(lines, (line) => sumOf(line.partCosts ?? [], (cost) => cost ?? 0));
}
