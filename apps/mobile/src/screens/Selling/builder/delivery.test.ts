import { sampleContact } from '@direct-sales/stand-ins';
import { saleWentAhead } from '../../../store/till';
import { tillSlice } from '../../../store/till/slice';
import { mustAskDelivery, withDelivery, withUsualDelivery } from './delivery';
import { startingDraft, withCustomer } from './starting';

const charged = { shippingRateCents: 0, minShippingCents: 700 };
const free = { shippingRateCents: 0, minShippingCents: 0 };
const walkUp = startingDraft('a', {}, {});
const named = withCustomer(walkUp, sampleContact());
const atParty = startingDraft('b', { partyId: 'p' }, { party: { title: 'Spring', type: 'virtual' } });
const after = (...drafts: (typeof walkUp)[]) =>
  drafts.map(saleWentAhead).reduce(tillSlice.reducer, tillSlice.getInitialState()).handsOver;

test('T7: at first a customer’s sale ships, and a walk-up is asked about only if shipping costs something', () => {
  expect(withUsualDelivery(named, after(), free).cart.handOver).toBe(false);
  expect(withUsualDelivery(walkUp, after(), free).cart.handOver).toBe(true);
  expect(withUsualDelivery(walkUp, after(), charged).cart.handOver).toBe(false);
  expect([walkUp, named, atParty].map((draft) => mustAskDelivery(draft, after(), 700))).toEqual([true, false, false]);
  expect(mustAskDelivery(walkUp, after(withDelivery(walkUp, false)), 700)).toBe(false);
});

test('T7: her choice is kept apart for sales with and without a customer, and a party teaches nothing', () => {
  const habits = after(withDelivery(walkUp, true), named, withDelivery(atParty, false));
  expect(habits).toEqual({ walkUp: true, customer: null });
  const started = withUsualDelivery(walkUp, habits, charged);
  expect(started.cart.handOver).toBe(true);
  expect(withUsualDelivery(withCustomer(started, sampleContact()), habits, charged).cart.handOver).toBe(false);
  expect(withUsualDelivery(withDelivery(named, true), habits, charged).cart.handOver).toBe(true);
  expect(withUsualDelivery(atParty, habits, charged).cart.handOver).toBe(false);
});
