import type { HostCredit } from '@direct-sales/contract';
import { sumOf } from '@direct-sales/domain';
import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { runJobs } from '../src/jobs/scheduler';
import { DAY } from '../src/time';
import { creditOf, planParty, returnUnits } from './support/parties';
import { useServer } from './support/server';
import { openShop } from './support/shop';

const server = useServer();
afterEach(() => vi.useRealTimers());

const CARTS = 4;
const step = fc.record({
  action: fc.constantFrom(
    ...(['pay', 'pay', 'pay', 'pay', 'return', 'return', 'cancel', 'byHand', 'spend', 'spend'] as const),
    ...(['complete', 'complete', 'complete', 'callOff', 'reopen', 'wait', 'wait', 'merge'] as const),
    ...(['holdBooking', 'holdBooking', 'reopenBooking', 'callOffBooking'] as const),
  ),
  which: fc.nat(CARTS - 1),
  cents: fc.integer({ min: -900, max: 2000 }).filter((cents) => cents !== 0),
});
const story = fc.record({
  hosts: fc.integer({ min: 1, max: 3 }),
  lifeDays: fc.constantFrom(null, 3, 3),
  prices: fc.array(fc.integer({ min: 1, max: 9000 }), { minLength: CARTS, maxLength: CARTS }),
  steps: fc.array(step, { minLength: 20, maxLength: 32 }),
});
const RULE = {
  percent: 10,
  thresholdCents: 5000,
  tiers: [{ thresholdCents: 25_000, percent: 12.5, halfPriceItems: 2 }],
  bookingCents: 1000,
};

const split = (total: number, hosts: string[]) =>
  hosts.map((_id, index) => Math.floor(total / hosts.length) + (index === 0 ? total % hosts.length : 0));

it(
  'in any order of events, rewards equal the rule on the final state, entries by hand stay, and every cent is traced',
  { timeout: 180_000 },
  () =>
    fc.assert(
      fc.asyncProperty(story, async ({ hosts, lifeDays, prices, steps }) => {
        vi.useFakeTimers({ toFake: ['Date'], now: Date.now() });
        const shop = await openShop(server);
        const party = await planParty(shop, { hosts, creditRule: { ...RULE, lifeDays } });
        const bookings = [0, 1].map(() => ({ params: { id: '' }, held: false }));
        for (const booking of bookings) booking.params = (await planParty(shop, { bookedFromId: party.id })).params;
        const carts = [];
        for (const price of prices) carts.push({ order: await party.cart(price, 3), price, state: 'open', kept: 3 });
        const productId = await shop.product({ qty: 1000 });
        const [hostIds, byHand] = [[...party.hostIds], [] as number[]];
        let [completed, spentCents] = [false, 0];
        const wait = async (days: number) => {
          vi.setSystemTime(Date.now() + days * DAY);
          await runJobs(server.app, 'all');
        };

        for (const { action, which, cents } of steps) {
          const [cart, contactId, booking] = [carts[which]!, hostIds[which % hostIds.length]!, bookings[which % 2]!];
          if (action === 'complete') completed = (await shop.send('completeParty', { params: party.params })).ok;
          if (action === 'callOff' || action === 'reopen') {
            await (action === 'reopen' ? party.reopen() : party.cancel());
            completed = false;
          }
          if (action === 'holdBooking') booking.held = (await shop.send('completeParty', booking)).ok;
          if (action === 'reopenBooking' || action === 'callOffBooking') {
            await shop.call(action === 'reopenBooking' ? 'reopenParty' : 'cancelParty', booking);
            booking.held = false;
          }
          if (action === 'wait') await wait(2);
          if (action === 'merge' && hostIds.length > 1) {
            await shop.call('mergeContacts', { params: { id: hostIds[0]! }, body: { contactId: hostIds.pop()! } });
          }
          if (action === 'byHand') {
            await shop.call('addHostCredit', {
              body: { contactId, partyId: party.id, amountCents: cents, reason: 'Gift' },
            });
            byHand.push(cents);
          }
          if (action === 'spend') {
            const creditCents = Math.min(Math.abs(cents), Math.max(0, (await creditOf(shop, contactId))[0]));
            const partyId = completed && creditCents > 0 ? party.id : null;
            const hers = await shop.sell([{ productId, qty: 1 }], { contactId, creditCents, partyId });
            if (cents < 0) await returnUnits(shop, hers, 1);
            else spentCents += creditCents;
          }
          if (action === 'pay' && cart.state === 'open') {
            await shop.pay(cart.order);
            cart.state = 'paid';
          }
          if (action === 'return' && cart.state === 'paid' && cart.kept > 1) {
            await returnUnits(shop, cart.order, 1);
            cart.kept -= 1;
          }
          if (action === 'cancel' && cart.state !== 'cancelled') {
            await shop.call('cancelOrder', { params: { id: cart.order.id } });
            cart.state = 'cancelled';
          }
        }

        const sales = sumOf(carts, (cart) => (cart.state === 'paid' ? cart.price * cart.kept : 0));
        const rate = !completed || sales < 5000 ? 0 : sales >= 25_000 ? 125 : 100;
        const entries = await party.credits();
        const ofKind = (kind: HostCredit['kind']) => entries.filter((entry) => entry.kind === kind);
        const perHost = (kind: HostCredit['kind']) =>
          hostIds.map((id) => sumOf(ofKind(kind), (entry) => (entry.contactId === id ? entry.amountCents : 0)));
        const held = bookings.filter((booking) => booking.held).length;

        expect((await party.read()).salesCents).toBe(sales);
        expect(perHost('auto')).toEqual(split(Math.floor((sales * rate + 500) / 1000), hostIds));
        expect(sumOf(ofKind('auto'), (entry) => entry.halfPriceItems)).toBe(rate === 125 ? 2 : 0);
        expect(perHost('booking')).toEqual(split(1000, hostIds).map((cents) => cents * held));
        expect(ofKind('manual').map((entry) => entry.amountCents)).toEqual(byHand);
        expect(sumOf(entries, (entry) => entry.redeemedCents)).toBe(spentCents);
        if (lifeDays === null) expect(ofKind('expiry')).toEqual([]);
        for (const [index, id] of hostIds.entries()) {
          const left = sumOf(entries, (entry) =>
            entry.contactId === id ? entry.amountCents - entry.redeemedCents : 0,
          );
          expect(left).toBe((await creditOf(shop, id))[0]);
          // No more expires than the rule has given.
          expect(-perHost('expiry')[index]!).toBeLessThanOrEqual(perHost('auto')[index]! + perHost('booking')[index]!);
        }

        // Once its life is over, only credit by hand can be left.
        if (lifeDays === null) return;
        await wait(lifeDays + 1);
        const { outstandingCents } = await shop.call('getCreditTotals');
        expect(outstandingCents).toBeLessThanOrEqual(sumOf(byHand, (cents) => Math.max(0, cents)));
      }),
      { seed: 5, numRuns: 25 },
    ),
);
