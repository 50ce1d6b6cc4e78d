import { ApiError } from '@direct-sales/api-client';
import type { Coupon } from '@direct-sales/domain';
import { onePage, sampleContact, sampleProduct, sampleUser } from '@direct-sales/stand-ins';
import { fireEvent, screen } from '@testing-library/react-native';
import { press, renderScreen, type, wait } from '../../test/render-app';

const contact = sampleContact({ note: 'Likes rose' });
const refuse = (status: number, code: string, details?: unknown) => () => {
  throw new ApiError(status, { code, message: 'Refused.', details });
};

async function choose(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name }));
  await wait();
}

test('payment instructions are saved without the tax rate', async () => {
  const user = { taxPercent: 7, paymentInstructions: 'Cash' };
  const api = await renderScreen('OrderSettings', { user, answers: { updateSettings: sampleUser(user) } });
  type('Payment instructions', 'Venmo @dana');
  await press('Save');
  expect(api.callsTo('updateSettings')[0]?.body).toEqual({
    paymentInstructions: 'Venmo @dana',
    was: { paymentInstructions: 'Cash' },
  });
});

test('a price that another device changed is shown, and saving again keeps hers', async () => {
  const balm = { ...sampleProduct(), parts: [] };
  const answers = { getProduct: balm, updateProduct: refuse(409, 'changedElsewhere', { priceCents: 2200 }) };
  const api = await renderScreen('ProductEditor', { params: { productId: balm.id }, answers });
  type('Price', '25');
  await press('Save');
  expect(screen.getByText('Another device changed this to $22.00. Save again to keep yours.')).toBeOnTheScreen();
  api.answer({ updateProduct: balm });
  await press('Save');
  expect(api.callsTo('updateProduct').map(({ body }) => body)).toEqual([
    { priceCents: 2500, was: { priceCents: 2000 } },
    { priceCents: 2500, was: { priceCents: 2200 } },
  ]);
});

test('a field that she puts back after a lost answer is sent again', async () => {
  const answers = { getContact: contact, updateContact: contact };
  const api = await renderScreen('ContactEditor', { params: { contactId: contact.id }, answers });
  api.answer({ updateContact: refuse(500, 'internal') });
  type('Note', 'Likes mint');
  await press('Save');
  type('Note', 'Likes rose');
  await press('Save');
  expect(api.callsTo('updateContact')[1]?.body).toMatchObject({ note: 'Likes rose' });
});

describe('Back during a save', () => {
  async function saveAndGoBack(delayMs: number, updateContact: typeof contact | (() => never)): Promise<void> {
    const api = await renderScreen('ContactEditor', {
      params: { contactId: contact.id },
      answers: { getContact: contact, updateContact },
    });
    type('Note', 'Likes mint');
    api.delayMs = delayMs;
    await press('Save');
    await press('Back');
    await wait(delayMs + 1000);
    await wait(1000);
    expect(screen.queryByText('Still saving')).toBeNull();
  }

  test.each([500, 3000])('that fails after %i ms keeps her text', async (delayMs) => {
    await saveAndGoBack(delayMs, refuse(409, 'no'));
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Likes mint');
    expect(screen.getByText('Refused.')).toBeOnTheScreen();
  });

  test.each([500, 3000])('that works after %i ms leaves', async (delayMs) => {
    await saveAndGoBack(delayMs, contact);
    expect(screen.getByRole('button', { name: 'New sale' })).toBeOnTheScreen();
  });
});

describe('a coupon', () => {
  const bogo: Coupon = {
    ...{ id: 'coupon-1', owner: 'consultant', code: 'TWO', scope: 'bogo', productIds: [], type: 'percent', value: 100 },
    ...{ minSpendCents: null, maxUses: null, uses: 0, startsAt: null, endsAt: null, active: true, shared: false },
  };

  test('is saved as a BOGO, whatever she left in its hidden percentage', async () => {
    const api = await renderScreen('CouponEditor', { answers: { createCoupon: bogo } });
    type('Code', 'TWO');
    type('Percent off', 'half');
    await choose('Buy one, get one');
    await press('Save');
    expect(api.callsTo('createCoupon')).toMatchObject([{ body: { code: 'TWO', scope: 'bogo' } }]);
  });

  test('that was a BOGO starts with no percentage as a cart coupon', async () => {
    const api = await renderScreen('CouponEditor', {
      params: { couponId: bogo.id },
      answers: { getCoupon: bogo, updateCoupon: bogo },
    });
    await choose('Whole cart');
    expect(screen.getByLabelText('Percent off')).toHaveDisplayValue('');
    type('Percent off', '100');
    await press('Save');
    expect(api.callsTo('updateCoupon')[0]?.body).toEqual({ scope: 'cart', value: 100, was: { scope: 'bogo' } });
  });
});

test('a party is saved whatever she left in its hidden link and tiers', async () => {
  const creditRule = {
    auto: true,
    percent: 10,
    thresholdCents: 20_000,
    halfPriceItems: 0,
    tiers: [],
    bookingCents: 0,
    lifeDays: null,
  };
  const answers = { getDefaultCreditRule: creditRule, listContacts: onePage(contact), createParty: refuse(409, 'no') };
  const api = await renderScreen('PartyEditor', { answers });
  type('Party name', 'Spa night');
  await press(/^Add (a|the|another) host/);
  await press(new RegExp(contact.name));
  await choose('Virtual');
  type('Link to join', 'not a link');
  await choose('In person');
  await press('Add a higher tier');
  for (const field of screen.getAllByLabelText('Credit')) fireEvent.changeText(field, 'lots');
  fireEvent(screen.getByLabelText('Work it out automatically'), 'valueChange', false);
  await wait();
  await press('Save');
  expect(api.callsTo('createParty')).toMatchObject([
    { body: { onlineUrl: null, creditRule: { ...creditRule, auto: false } } },
  ]);
});
