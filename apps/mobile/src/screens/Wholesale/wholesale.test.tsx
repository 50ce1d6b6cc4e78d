import { ApiError } from '@direct-sales/api-client';
import type { WholesaleCart } from '@direct-sales/contract';
import { blankOrder, computeTotals, newLine, type Order } from '@direct-sales/domain';
import { onePage, sampleProduct } from '@direct-sales/stand-ins';
import { screen } from '@testing-library/react-native';
import { press, renderScreen, type, wait } from '../../test/render-app';

const balm = sampleProduct({ source: 'corporate' });
const line = newLine(balm, { id: 'line-1', qty: 2, unitCents: 1000, fulfillment: 'inventory', tag: 'minStock' });
const draft = blankOrder({ id: 'order-1', number: 0, kind: 'wholesale', createdAt: '2026-03-02T15:00:00.000Z' });
const priced = { ...draft, ...computeTotals({ lines: [line] }) };
const placed: Order = { ...priced, number: 7, status: 'awaitingPayment', balanceCents: 2700 };
const stock = {
  minQty: 3,
  qty: 1,
  incoming: 0,
  waiting: 0,
  requiredWaiting: 0,
  refillNeed: 2,
  refillQty: 2,
  manualQty: 0,
};
const cart: WholesaleCart = {
  ...priced,
  rows: [{ ...balm, ...stock, productId: balm.id, custom: false, needsCost: false }],
  couponCodes: [],
  couponProblems: [],
  moreProducts: 0,
};

test('the cart shows the sum behind a refill, and is placed at the total that she saw', async () => {
  const api = await renderScreen('WholesaleCart', {
    answers: {
      getWholesaleCart: cart,
      listCoupons: onePage(),
      updateOrder: cart,
      checkOutWholesaleCart: placed,
      getOrder: placed,
    },
  });
  expect(screen.getByText('You keep 3 and have 1, so you need 2.')).toBeTruthy();
  await press('Checkout');
  type('Shipping', '7');
  await press('Place order');
  expect(api.callsTo('checkOutWholesaleCart')[0]?.body).toEqual({ leaveOut: [], expectedTotalCents: 2700 });
  expect(await screen.findByText('Wholesale order #7')).toBeTruthy();
});

test('a checkout whose answer was lost leaves no word of that once it is known to be placed', async () => {
  const answers = { getWholesaleCart: cart, listCoupons: onePage<never>(), updateOrder: cart, getOrder: placed };
  const api = await renderScreen('WholesaleCart', { answers });
  api.answer({
    updateOrder: cart,
    checkOutWholesaleCart() {
      api.losingAnswers = api.callsTo('checkOutWholesaleCart').length === 1;
      api.answer({ getWholesaleCart: { ...cart, id: 'order-2' } });
      return placed;
    },
  });
  await press('Checkout');
  await press('Place order');
  api.losingAnswers = false;
  await wait(2500);
  await wait();
  expect(screen.getByText('Wholesale order #7')).toBeTruthy();
  expect(screen.queryByText(/No answer yet/)).toBeNull();
});

test('checkout sends only the charge that she changed, and shows the one that another device did', async () => {
  const api = await renderScreen('WholesaleCart', {
    answers: {
      getWholesaleCart: cart,
      listCoupons: onePage(),
      updateOrder: { ...cart, shippingRateCents: 700, taxCents: 300 },
      checkOutWholesaleCart: () => {
        throw new ApiError(409, { code: 'totalChanged', message: 'The total is now $30.00.' });
      },
    },
  });
  await press('Checkout');
  type('Shipping', '7');
  await press('Place order');
  expect(api.callsTo('updateOrder')[0]?.body).toEqual({ shippingRateCents: 700, was: { shippingRateCents: 0 } });
  expect(api.callsTo('checkOutWholesaleCart')[0]?.body).toMatchObject({ expectedTotalCents: 2700 });
  expect(screen.getByLabelText('Tax')).toHaveDisplayValue('3.00');
});

test('a whole delivery is received with one tap, and names who was waiting', async () => {
  const covered = [{ orderId: 'order-2', orderNumber: 4, contactName: 'Maya Chen', name: balm.name, qty: 2 }];
  const api = await renderScreen('Receive', {
    params: { orderId: placed.id },
    answers: { getOrder: placed, receiveOrder: { ...placed, covered } },
  });
  await press('Receive all 2');
  expect(api.callsTo('receiveOrder')[0]?.body).toEqual({ lines: [{ productId: balm.id, qty: 2, damagedQty: 0 }] });
  expect(screen.getByText('Maya Chen · #4')).toBeTruthy();
});

test('3 of 10 whose answer was lost are received once, and the other 7 are not offered in their place', async () => {
  const ten = { ...placed, lines: placed.lines.map((each) => ({ ...each, qty: 10 })) };
  const api = await renderScreen('Receive', { params: { orderId: placed.id }, answers: { getOrder: ten } });
  for (let missing = 0; missing < 7; missing += 1) await press(/^Decrease/);
  const after = { ...ten, lines: ten.lines.map((each) => ({ ...each, receivedQty: 3 })) };
  api.answer({ receiveOrder: { ...after, covered: [] }, getOrder: after });
  api.losingAnswers = true;
  await press('Receive 3');
  expect(screen.getByText(/^No answer yet/)).toBeTruthy();
  expect(screen.queryByText(/try again/i)).toBeNull();

  api.losingAnswers = false;
  await wait(2500);
  const [first, ...again] = api.callsTo('receiveOrder');
  expect(again).toEqual([first]);
  expect(screen.queryByRole('button', { name: /^Receive all/ })).toBeNull();
  expect(screen.getByText(/3 units/)).toBeTruthy();
});
