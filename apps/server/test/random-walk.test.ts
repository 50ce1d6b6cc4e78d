import { routes, type RouteName } from '@direct-sales/contract';
import { sumOf } from '@direct-sales/domain';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { openBooks } from '../src/db/books';
import { runJobs } from '../src/jobs/scheduler';
import { checkAccount } from '../src/services/check/check-books';
import { MINUTE } from '../src/time';
import { sampleRequest } from './support/route-samples';
import { useServer } from './support/server';
import { Shopper } from './support/shopper';
import { businessAims } from './support/walk/business-aims';
import { expectAllCanEnd } from './support/walk/endings';
import { orderAims } from './support/walk/order-aims';
import { World, type Aims } from './support/walk/world';

/*
 * A seeded walk over every route that writes. One with an aim is sent at the walk's own few records, many times. Any
 * other is walked with its sample request. WALK_SEED and WALK_RUNS make it longer, or take it elsewhere.
 */

const server = useServer();
afterEach(() => vi.useRealTimers());

const AIMS: Aims = { ...orderAims, ...businessAims };

const NOT_WALKED: Partial<Record<RouteName, string>> = {
  signUp: 'It makes another account.',
  openSampleAccount: 'It makes another account.',
  moveToRealAccount: 'It ends the practice account that test cards need.',
  signOut: 'It ends the session.',
  deleteAccount: 'It leaves no books to check.',
  applyForMerchant: 'The walk’s account is approved from the start.',
  requestEmailConfirmation: 'It needs a mail server, and writes nothing in the books.',
  requestPasswordReset: 'It needs a mail server, and writes nothing in the books.',
};

/** What happens to her books without a call of hers. */
const EVENTS: Record<string, (world: World) => Promise<unknown>> = {
  async gatewayDecides(world) {
    const order = world.pick(world.orders.filter(({ pendingCents }) => pendingCents > 0));
    if (order) await world.shop.decidePending(order, world.pick(['approve', 'reject'] as const));
  },
  async visitorBuys(world) {
    const link = world.pick((await world.shop.call('listLinks')).items);
    if (link) await new Shopper(server).buy(link.url, world.pick(['test_succeeded', 'test_failed', 'test_pending']));
  },
  jobsRun: () => runJobs(server.app, 'all'),
};

const WRITES = (Object.keys(routes) as RouteName[]).filter((name) => routes[name].method !== 'GET');
const WALKED = WRITES.filter((name) => !NOT_WALKED[name]);
const OFTEN = [
  'createOrder',
  'recordSale',
  'payOrder',
  'payOrder',
  'updateOrder',
  'deliverOrder',
  'returnOrder',
  'voidPayment',
];
const AIMED = [...Object.keys(AIMS), ...Object.keys(EVENTS), ...OFTEN, ...OFTEN];

const [SEED, RUNS] = [Number(process.env.WALK_SEED ?? 15), Number(process.env.WALK_RUNS ?? 3)];
const STEPS = 70;

async function checkWorld(world: World): Promise<void> {
  const { shop } = world;
  world.orders = (await shop.call('listOrders', { query: { limit: 200 } })).items;
  const books = await openBooks(server.app, shop.user.id);
  expect(await checkAccount(books)).toEqual([]);

  const sales = world.orders.filter(({ kind }) => kind === 'customer');
  const takings = await shop.call('getTakings');
  expect(takings.takenCents).toBe(sumOf(sales, (order) => order.paidCents - order.refundedCents));
  expect((await shop.call('getBalances')).owedCents).toBe(
    sumOf(sales, (order) => (order.status === 'awaitingPayment' && !order.request ? order.balanceCents : 0)),
  );
  await expectAllCanEnd(books, world.orders);
}

test(
  'random business over every route that writes leaves books that balance and can be closed',
  { timeout: RUNS * 120_000 },
  async () => {
    const succeeded = new Set<string>();

    async function step(world: World, name: string, bySample = false): Promise<void> {
      vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + (1 + world.roll(180)) * MINUTE });
      if (EVENTS[name]) await EVENTS[name](world);
      else {
        const route = name as RouteName;
        const request = bySample ? await sampleRequest(route, world.shop) : AIMS[route]?.(world);
        if (!request) return;
        const answer = await world.shop.send(route, request);
        const said = `${name} ${JSON.stringify(request).slice(0, 600)} answered ${answer.status}: ${await answer.text()}`;
        if (answer.ok) succeeded.add(name);
        else expect([409, 422], said).toContain(answer.status);
      }
      await checkWorld(world).catch((cause: unknown) => {
        throw new Error(`The books went wrong at ${name}.`, { cause });
      });
    }

    let runs = 0;
    const walk = fc.asyncProperty(fc.infiniteStream(fc.noBias(fc.nat())), async (rolls) => {
      const world = await World.start(server, (limit) => rolls.next().value % limit);
      for (let count = 0; count < STEPS; count++) await step(world, world.pick(AIMED));
      if (++runs < RUNS) return;
      // The other routes come last, on books that have a past, since their samples add many records.
      for (const name of WALKED.filter((each) => !succeeded.has(each))) await step(world, name, true);
    });
    await fc.assert(walk, { seed: SEED, numRuns: RUNS, endOnFailure: true });
    expect(
      WALKED.filter((name) => !succeeded.has(name)),
      'Give these a sample, or a reason in NOT_WALKED',
    ).toEqual([]);
  },
);
