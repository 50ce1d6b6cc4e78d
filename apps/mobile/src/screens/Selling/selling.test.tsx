import { ApiError } from '@direct-sales/api-client';
import { blankOrder, type Coupon, type Order, type Payment } from '@direct-sales/domain';
import { computeTotals, newLine, withProgress } from '@direct-sales/domain';
import { onePage, sampleProduct } from '@direct-sales/stand-ins';
import { fireEvent, screen } from '@testing-library/react-native';
import { press, renderScreen, wait } from '../../test/render-app';

const AT = '2026-03-10T15:00:00.000Z';
const balm = sampleProduct();
const { coupons, ...totals } = computeTotals({
  lines: [newLine(balm, { id: 'line-1', qty: 1, unitCents: 2000, fulfillment: 'inventory' })],
});
const unpaid: Order = withProgress(
  { ...blankOrder({ id: 'order-1', number: 1, kind: 'customer', createdAt: AT }), ...totals, coupons },
  AT,
);
const payment: Payment = {
  id: 'payment-1',
  orderId: unpaid.id,
  method: 'cash',
  label: null,
  amountCents: 2000,
  status: 'succeeded',
  viaGateway: false,
  providerRef: null,
  failure: null,
  deliver: false,
  at: AT,
};
const paid = withProgress({ ...unpaid, revision: 1, payments: [payment] }, AT);

const answers = {
  listProducts: onePage(balm),
  listCoupons: onePage<never>(),
  listCards: onePage<never>(),
  getMerchant: { status: 'none', gatewayConnected: false, cardPageUrl: null, testPaymentsUrl: null } as const,
  createOrder: unpaid,
  getOrder: unpaid,
};

test('a draft outlives a restart, and goes on to payment', async () => {
  const api = await renderScreen('OrderBuilder', { params: { draftId: 'draft-1' }, answers });
  await press(/Rose lip balm/);
  screen.unmount();

  await renderScreen('OrderBuilder', { params: { draftId: 'draft-1' }, api });
  expect(screen.getByText('1 × $20.00')).toBeTruthy();
  await press('Take payment');
  expect(await screen.findByText('Left to pay')).toBeTruthy();
  expect(api.callsTo('createOrder')).toMatchObject([{ body: { lines: [{ productId: balm.id, qty: 1 }] } }]);
});

test('a payment with no answer is asked about under the same key, and keeps its change', async () => {
  const api = await renderScreen('Payment', { params: { orderId: unpaid.id }, answers });
  await press(/Cash/);
  await press('$50');
  api.answer({ payOrder: { payment, order: paid }, getOrder: paid });
  api.losingAnswers = true;
  await press('Record payment');
  expect(screen.getByText('No answer yet: Cash, $20.00')).toBeTruthy();

  api.losingAnswers = false;
  await wait(2500);
  expect(await screen.findByText('$30.00')).toBeTruthy();
  const [first, second] = api.callsTo('payOrder');
  expect(second).toEqual(first);
});

test('cash for an order that another device has just settled is said not to be recorded', async () => {
  const api = await renderScreen('Payment', { params: { orderId: unpaid.id }, answers });
  api.answer({
    getOrder: paid,
    payOrder() {
      throw new ApiError(409, { code: 'orderState', message: 'This order is already paid.' });
    },
  });
  await press('Cash');
  await press('Record payment');
  expect(await screen.findByText('Paid in full: $20.00')).toBeTruthy();
  expect(screen.getByText('Not recorded: Cash, $20.00')).toBeTruthy();
});

test('with no card processor, the merchant screen says so and offers no application', async () => {
  await renderScreen('Merchant', { answers });
  expect(screen.getByText('Not connected')).toBeTruthy();
  expect(screen.queryByRole('button', { name: /Apply/ })).toBeNull();
});

test('an empty coupon list leads to the editor', async () => {
  await renderScreen('Coupons', { answers });
  await press('Create a coupon');
  expect(screen.getByLabelText('Percent off')).toBeTruthy();
});

test('a new coupon starts with the code that she had typed', async () => {
  await renderScreen('CouponEditor', { params: { owner: 'corporate', code: 'SPRING' }, answers });
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('SPRING');
});

test('a BOGO that becomes a cart coupon does not start at 100%', async () => {
  const getCoupon: Coupon = {
    ...{ id: 'pair', code: 'PAIR', owner: 'consultant', scope: 'bogo', productIds: [], type: 'percent', value: 100 },
    ...{ minSpendCents: null, maxUses: null, uses: 0, startsAt: null, endsAt: null, active: true, shared: false },
  };
  await renderScreen('CouponEditor', { params: { couponId: 'pair' }, answers: { ...answers, getCoupon } });
  fireEvent.press(await screen.findByText('Whole cart'));
  expect(await screen.findByLabelText('Percent off')).toHaveDisplayValue('');
});

test('a shortage is named before she takes any money', async () => {
  const listProducts = onePage({ ...balm, available: 0 });
  await renderScreen('Payment', { params: { orderId: unpaid.id }, answers: { ...answers, listProducts } });
  expect(await screen.findByText('Rose lip balm: 1 wanted, 0 free.')).toBeTruthy();
});
