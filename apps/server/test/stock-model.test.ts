import { dueQty, partsOf, sumOf, type Fulfillment, type Order } from '@direct-sales/domain';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { openBooks } from '../src/db/books';
import { checkAccount } from '../src/services/check/check-books';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';

const server = useServer();
afterEach(() => vi.useRealTimers());

/** One consultant's business, with the test's own account of what each product's quantity and minimum must be. */
interface World {
  shop: Shop;
  items: string[];
  bundle: string;
  qty: Map<string, number>;
  minQty: Map<string, number>;
  orders: Order[];
  /** The next number below `limit`. */
  roll(limit: number): number;
}

const pick = <T>({ roll }: World, items: T[]): T | undefined => items[roll(items.length)];
const ordersOf = (world: World, kind: string, ...statuses: string[]) =>
  world.orders.filter((order) => order.kind === kind && statuses.includes(order.status));
const move = (world: World, productId: string, delta: number) =>
  world.qty.set(productId, world.qty.get(productId)! + delta);

/** Units of a product that the given orders' lines stand for. */
function units(orders: Order[], productId: string, of: (line: Order['lines'][number]) => number) {
  const lines = orders.flatMap((order) => order.lines).filter((line) => line.fulfillment !== 'dropship');
  return sumOf(
    lines,
    (line) => of(line) * sumOf(partsOf(line), (part) => (part.productId === productId ? part.qty : 0)),
  );
}
const held = (world: World, productId: string) =>
  units(
    ordersOf(world, 'customer', 'awaitingPayment').filter((order) =>
      order.payments.some(({ status }) => status !== 'failed'),
    ),
    productId,
    (line) => (line.fulfillment === 'inventory' ? dueQty(line) : 0),
  );
const taken = (orders: Order[], productId: string) =>
  units(
    orders.filter(({ kind, status }) => kind === 'customer' && status !== 'cancelled'),
    productId,
    (line) => line.deliveredQty,
  ) +
  units(
    orders.filter(({ kind, status }) => kind === 'customer' && ['paid', 'fulfilling'].includes(status)),
    productId,
    dueQty,
  ) -
  units(orders, productId, (line) => line.restockedQty - Math.min(line.restockedQty, line.withdrawnQty));

async function payPart(world: World, order: Order) {
  const left = order.balanceCents - order.pendingCents;
  const cardToken = pick(world, ['test_succeeded', 'test_succeeded', 'test_succeeded', 'test_failed', 'test_pending']);
  const cash = world.roll(2) === 0 && order.lines.every((line) => line.fulfillment !== 'dropship');
  const amountCents = world.roll(3) === 0 ? Math.ceil(left / 2) : left;
  if (left > 0)
    await world.shop.pay(order, { amountCents, cardToken: cash ? undefined : cardToken, deliver: world.roll(4) === 0 });
}

const STEPS: Record<string, (world: World) => Promise<unknown>> = {
  async sell(world) {
    const lines = Array.from({ length: 1 + world.roll(3) }, () => ({
      productId: pick(world, [...world.items, world.bundle])!,
      qty: 1 + world.roll(3),
      fulfillment: pick<Fulfillment>(world, ['inventory', 'inventory', 'openOrder', 'openOrder', 'dropship']),
    }));
    await payPart(world, await world.shop.order(lines, { handOver: world.roll(2) === 0, taxPercent: 8.25 }));
  },
  async payMore(world) {
    const order = pick(world, ordersOf(world, 'customer', 'draft', 'awaitingPayment'));
    if (order?.pendingCents) await world.shop.decidePending(order, pick(world, ['approve', 'reject'] as const)!);
    else if (order) await payPart(world, await world.shop.call('coverShortages', { params: order }));
  },
  async count(world) {
    const [productId, counted] = [pick(world, world.items)!, world.roll(7)];
    const owed = Math.max(0, held(world, productId) - world.qty.get(productId)!);
    await world.shop.count(productId, counted);
    world.qty.set(productId, counted - owed);
  },
  async countEarlier(world) {
    const productId = pick(world, world.items)!;
    const { delta } = await world.shop.count(
      productId,
      world.roll(7),
      new Date(Date.now() - world.roll(5000) - 500).toISOString(),
    );
    move(world, productId, delta);
  },
  async adjust(world) {
    const [productId, delta] = [pick(world, world.items)!, pick(world, [-2, -1, 2])!];
    await world.shop.call('addStockMove', { body: { productId, kind: 'adjust', delta, cause: 'correction' } });
    expect(delta > 0 || world.qty.get(productId)! + delta >= held(world, productId)).toBe(true);
    move(world, productId, delta);
  },
  async setMinimum(world) {
    const [productId, minQty] = [pick(world, world.items)!, world.roll(6)];
    await world.shop.call('setMinimum', { params: { productId }, body: { minQty } });
    world.minQty.set(productId, minQty);
  },
  addByHand: (world) =>
    world.shop.call('addToWholesaleCart', { body: { productId: pick(world, world.items)!, qty: 2 } }),
  checkOut: (world) => world.shop.checkOut(),
  async receive(world) {
    const order = pick(world, ordersOf(world, 'wholesale', 'awaitingPayment', 'fulfilling'));
    const line =
      order &&
      pick(
        world,
        order.lines.filter((each) => each.fulfillment !== 'dropship' && dueQty(each) > 0),
      );
    if (!order || !line) return;
    const good = world.roll(dueQty(line) + 1);
    await world.shop.receive(order, line.productId, good, good < dueQty(line) ? 1 : 0);
    move(world, line.productId, good);
  },
  async closeShort(world) {
    const order = pick(world, ordersOf(world, 'wholesale', 'fulfilling'));
    if (order) await world.shop.call('setOrderStatus', { params: order, body: { status: 'completed' } });
  },
  async cancel(world) {
    const order = pick(world, world.orders);
    if (order) await world.shop.call('cancelOrder', { params: order });
  },
  async deliverOrReturn(world) {
    const order = pick(world, ordersOf(world, 'customer', 'paid', 'fulfilling', 'completed'));
    if (!order) return;
    const lines = [
      {
        lineId: pick(world, order.lines)!.id,
        qty: 1 + world.roll(2),
        restock: world.roll(2) === 0,
        delivered: world.roll(2) === 0,
      },
    ];
    await world.shop.call(world.roll(3) === 0 ? 'returnOrder' : 'deliverOrder', { params: order, body: { lines } });
  },
  async voidPayment(world) {
    const payment = pick(
      world,
      world.orders.flatMap((order) => order.payments).filter(({ method }) => method === 'cash'),
    );
    if (payment) await world.shop.call('voidPayment', { params: { id: payment.orderId, paymentId: payment.id } });
  },
};
const WEIGHTED = [...Object.keys(STEPS), 'sell', 'sell', 'sell', 'payMore', 'receive', 'receive', 'deliverOrReturn'];

async function checkWorld(world: World) {
  const before = world.orders;
  world.orders = (await world.shop.call('listOrders', { query: { limit: 200 } })).items;
  const cart = await world.shop.call('getWholesaleCart');
  for (const item of (await world.shop.call('listInventory')).items) {
    const { productId } = item;
    move(world, productId, taken(before, productId) - taken(world.orders, productId));
    const qty = world.qty.get(productId)!;
    const incoming = units(ordersOf(world, 'wholesale', 'awaitingPayment', 'fulfilling'), productId, dueQty);
    const inCart = (...tags: string[]) => units([cart], productId, (line) => (tags.includes(line.tag!) ? line.qty : 0));
    const waiting = inCart('customerOrder', 'partyOwed');
    expect(item).toMatchObject({ qty, incoming, held: held(world, productId) });
    expect(inCart('minStock')).toBe(Math.max(0, world.minQty.get(productId)! - qty - incoming - waiting));

    const open = units(ordersOf(world, 'customer', 'paid', 'fulfilling'), productId, (line) =>
      line.fulfillment === 'openOrder' ? dueQty(line) : 0,
    );
    expect(item.held - qty, 'only open-order units can be owed').toBeLessThanOrEqual(open);
    expect(item.owed, 'what is owed is coming or in the cart').toBeLessThanOrEqual(incoming + waiting);
  }
  expect(await checkAccount(await openBooks(server.app, world.shop.user.id))).toEqual([]);
}

const RUNS = Number(process.env.MODEL_RUNS ?? 6);

test(
  'random business keeps the ledger, the refill and every hold right after each step',
  { timeout: RUNS * 30_000 },
  async () => {
    const succeeded = new Set<string>();
    const run = fc.asyncProperty(fc.infiniteStream(fc.noBias(fc.nat())), async (rolls) => {
      const shop = await openShop(server, { practice: true });
      const items = [await shop.product({ qty: 6 }), await shop.product({ qty: 6, priceCents: 333 })];
      const bundle = await shop.product({
        source: 'bundle',
        components: items.map((productId, index) => ({ productId, qty: index + 1 })),
      });
      const start = (value: number) => new Map(items.map((id) => [id, value]));
      const world: World = {
        shop,
        items,
        bundle,
        qty: start(6),
        minQty: start(0),
        orders: [],
        roll: (limit) => rolls.next().value % limit,
      };

      for (let step = 0; step < 70; step++) {
        vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 1000 });
        const name = pick(world, WEIGHTED)!;
        await STEPS[name]!(world).then(
          () => succeeded.add(name),
          (error: Error) => expect(error.message).toContain('answered 409'),
        );
        await checkWorld(world);
      }
    });
    await fc.assert(run, { seed: 11, numRuns: RUNS, endOnFailure: true });
    expect([...succeeded].sort()).toEqual(Object.keys(STEPS).sort());
  },
);
