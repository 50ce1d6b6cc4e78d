import { sampleContact, sampleProduct } from '@direct-sales/stand-ins';
import { EMPTY_CART, setProductQty } from '../../../components/cart';
import type { BuilderParams } from '../../../navigation/params/selling';
import type { Draft } from '../../../store/drafts';
import { withRewards } from './rewards';
import { findDraft, startingDraft, withCustomer } from './starting';

const AT = '2026-03-10T15:00:00.000Z';
const maya = sampleContact({ address: '1 Elm St' });
const draft = (id: string, params: BuilderParams, contact?: typeof maya): Draft => ({
  ...startingDraft(id, params, { contact }),
  updatedAt: AT,
});

test('a guest resumes only her own draft, at the same party', () => {
  const drafts = [
    draft('a', { partyId: 'p1' }, maya),
    draft('b', { partyId: 'p2' }, maya),
    draft('c', { partyId: 'p1', contactId: 'unsaved', contactName: 'Ana Ruiz' }),
  ];
  const resumed = (params: BuilderParams) => findDraft(drafts, params, Date.parse(AT))?.id;
  expect(resumed({ partyId: 'p2', contactId: maya.id })).toBe('b');
  expect(resumed({ partyId: 'p1', contactId: 'unsaved' })).toBe('c');
  expect(resumed({ partyId: 'p1', contactId: 'namesake', contactName: 'Ana Ruiz' })).toBeUndefined();
  expect(resumed({ partyId: 'p1' })).toBeUndefined();
  expect(resumed({ productId: 'product-1' })).toBeUndefined();
});

test('a product from the catalog joins a recent draft, and not an old one', () => {
  const after = (minutes: number) => findDraft([draft('a', {})], { productId: 'p' }, Date.parse(AT) + minutes * 60_000);
  expect(after(14)?.id).toBe('a');
  expect(after(16)).toBeUndefined();
});

test('one customer’s address and rewards never pass to the next', () => {
  const hers = draft('a', {}, maya);
  const cart = withRewards(setProductQty(hers.cart, sampleProduct(), 1, 'inventory'), {
    creditBalanceCents: 500,
    halfPriceItems: 1,
  });
  expect(cart).toMatchObject({ address: '1 Elm St', creditCents: 500, lines: [{ halfPriceQty: 1 }] });
  expect(withCustomer({ ...hers, cart }, sampleContact({ id: 'other' })).cart).toMatchObject({
    address: null,
    creditCents: 0,
    lines: [{ halfPriceQty: 0 }],
  });
});

test('half-price items go to the dearest units, and overdrawn credit is not offered', () => {
  const cheap = setProductQty(EMPTY_CART, sampleProduct(), 3, 'inventory');
  const cart = setProductQty(cheap, sampleProduct({ id: 'dear', priceCents: 9000 }), 1, 'inventory');
  expect(withRewards(cart, { creditBalanceCents: -100, halfPriceItems: 2 })).toMatchObject({
    creditCents: 0,
    lines: [{ halfPriceQty: 1 }, { halfPriceQty: 1 }],
  });
});
