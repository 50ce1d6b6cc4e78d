import { dueQty, type Fulfillment, type Order } from '@direct-sales/domain';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { openBooks } from '../src/db/books';
import { checkAccount } from '../src/services/check/check-books';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';

const server = useServer();
afterEach(() => vi.useRealTimers());

const HOUR = 3_600_000;

interface World {
  shop: Shop;
  items: string[];
  orders: Order[];
  roll(limit: number): number;
  pick<T>(items: T[]): T;
}

const earlier = ({ roll }: World) => new Date(Date.now() - (1 + roll(60)) * HOUR + 1).toISOString();
const part = (world: World) => world.items[world.roll(2)]!;
const orderOf = (world: World, kind: string) =>
  world.pick(world.orders.filter((order) => order.kind === kind && order.status !== 'cancelled').slice(0, 4));

async function sell(world: World, soldAt?: string) {
  const lines = Array.from({ length: 1 + world.roll(2) }, () => ({
    productId: world.pick(world.items),
    qty: 1 + world.roll(3),
    fulfillment: world.pick<Fulfillment>(['inventory', 'inventory', 'openOrder']),
  }));
  const amountCents = world.roll(4) === 0 ? 100 : lines.reduce((sum, { qty }) => sum + 2000 * qty, 0);
  const body = { lines, soldAt, handOver: world.roll(2) === 0, payments: [{ method: 'cash' as const, amountCents }] };
  const refused = await world.shop.send('recordSale', { body });
  expect(soldAt ? [200, 201] : [200, 201, 409], 'a sale after the event is never refused').toContain(refused.status);
}

/** These may change what a past day was worth. */
const DATED: Record<string, (world: World) => Promise<unknown>> = {
  sellLate: (world) => sell(world, earlier(world)),
  countEarlier: (world) => world.shop.count(part(world), world.roll(7), earlier(world)),
  async undoReturn(world) {
    const params = world.pick(world.orders.filter(({ returns }) => returns?.length));
    if (params) await world.shop.call('undoReturn', { params });
  },
  takeBackCost(world) {
    const body = { costCents: world.roll(999), costWasWrong: true };
    return world.shop.call('setMinimum', { params: { productId: part(world) }, body });
  },
};

const STEPS: typeof DATED = {
  ...DATED,
  sell: (world) => sell(world),
  count: (world) => world.shop.count(part(world), world.roll(7)),
  setCost: (world) =>
    world.shop.call('setMinimum', { params: { productId: part(world) }, body: { costCents: world.roll(999) } }),
  async order(world) {
    await world.shop.call('addToWholesaleCart', { body: { productId: part(world), qty: 1 + world.roll(5) } });
    const placed = await world.shop.checkOut();
    if (world.roll(2) === 0 && placed.totalCents > 0) await world.shop.pay(placed);
  },
  async receive(world) {
    const params = orderOf(world, 'wholesale');
    const line = params?.lines.find((each) => dueQty(each) > 0);
    if (!line) return;
    const qty = world.roll(dueQty(line) + 1);
    const damage = { damagedQty: Number(qty < dueQty(line)), damageRefunded: world.roll(2) === 0 };
    const lines = [{ productId: line.productId, qty, ...damage, unitCents: world.pick([undefined, world.roll(1500)]) }];
    await world.shop.call('receiveOrder', { params, body: { lines, closeShort: world.roll(4) === 0 } });
  },
  async undo(world) {
    const params = orderOf(world, world.pick(['wholesale', 'wholesale', 'customer']));
    if (params) await world.shop.call('undoOrderStep', { params });
  },
  async cancel(world) {
    const params = orderOf(world, world.pick(['wholesale', 'customer', 'customer']));
    if (params) await world.shop.call('cancelOrder', { params });
  },
  async giveBack(world) {
    const params = orderOf(world, 'customer');
    const lines = params && [{ lineId: world.pick(params.lines).id, qty: 1, restock: world.roll(3) > 0 }];
    if (params) await world.shop.call('returnOrder', { params, body: { lines } });
  },
};

const RUNS = Number(process.env.MODEL_RUNS ?? 3);

test(
  'random costs, bills, undoing and late entries keep every cent in the ledger',
  { timeout: RUNS * 30_000 },
  async () => {
    const succeeded = new Set<string>();
    const run = fc.asyncProperty(fc.infiniteStream(fc.noBias(fc.nat())), async (rolls) => {
      const roll = (limit: number) => rolls.next().value % limit;
      const shop = await openShop(server);
      const parts = [
        await shop.product({ qty: 6, wholesaleCents: 333 }),
        await shop.product({ wholesaleCents: undefined }),
      ];
      const components = parts.map((productId, index) => ({ productId, qty: index + 1 }));
      const items = [...parts, await shop.product({ source: 'bundle', components })];
      const world: World = { shop, items, orders: [], roll, pick: (among) => among[roll(among.length || 1)]! };

      for (let step = 0; step < 60; step++) {
        vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 7 * HOUR });
        const query = { date: new Date(Date.now() - 24 * HOUR).toISOString().slice(0, 10) };
        const yesterday = await shop.call('getShelfValue', { query });
        const name = world.pick([...Object.keys(STEPS), 'sell', 'receive', 'receive']);
        await STEPS[name]!(world).then(
          () => succeeded.add(name),
          (error: Error) => expect(error.message).toContain('answered 409'),
        );
        world.orders = (await shop.call('listOrders')).items;
        expect(await checkAccount(await openBooks(server.app, shop.user.id)), name).toEqual([]);
        if (!DATED[name] && yesterday.uncostedItems === 0)
          expect(await shop.call('getShelfValue', { query }), name).toEqual(yesterday);
      }
    });
    await fc.assert(run, { seed: 5, numRuns: RUNS, endOnFailure: true });
    expect([...succeeded].sort()).toEqual(Object.keys(STEPS).sort());
  },
);
